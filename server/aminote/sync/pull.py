from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from aminote.clock import get_epoch_milliseconds
from aminote.health_records.models import ProfileDetails
from aminote.installation import get_epoch
from aminote.profiles.access import get_roles
from aminote.profiles.models import Profile
from aminote.profiles.permissions import PERMISSIONS
from aminote.profiles.schemas import ProfileSummary
from aminote.profiles.service import get_members
from aminote.sync.cursor import Cursor, encode_cursor
from aminote.sync.errors import EpochChangedError
from aminote.sync.records import Version, get_changes, list_versions_after
from aminote.sync.schemas import PullResponse

PAGE_SIZE = 500


def start_snapshot(session: Session) -> None:
    """Makes later reads see one state, so that a commit between two of them is not skipped."""
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def pull_changes(session: Session, user_id: UUID, cursor: Cursor | None) -> PullResponse:
    start_snapshot(session)
    epoch = get_epoch(session)
    cursor = cursor or Cursor(epoch, {})
    if cursor.epoch != epoch:
        raise EpochChangedError

    roles = get_roles(session, user_id)
    members = get_members(session, roles.keys())
    profile_rows = session.execute(
        select(Profile.id, Profile.sequence, ProfileDetails)
        .join(ProfileDetails)
        .where(Profile.id.in_(roles))
        .order_by(Profile.created_at)
    ).all()

    versions: list[Version] = []
    next_sequences: dict[UUID, int] = {}
    has_more = False
    for profile_id, latest_sequence, _details in profile_rows:
        sequence = cursor.sequences.get(profile_id, 0)
        if sequence > latest_sequence:
            # Only a restore moves a sequence backward; the epoch was not rotated after it.
            raise EpochChangedError
        if sequence < latest_sequence and len(versions) < PAGE_SIZE:
            versions += list_versions_after(
                session, profile_id, sequence, PAGE_SIZE - len(versions)
            )
            sequence = versions[-1].sequence
        next_sequences[profile_id] = sequence
        has_more = has_more or sequence < latest_sequence

    return PullResponse(
        epoch=epoch,
        server_time=get_epoch_milliseconds(),
        cursor=encode_cursor(Cursor(epoch, next_sequences)),
        has_more=has_more,
        changes=get_changes(session, versions),
        profiles=[
            ProfileSummary(
                id=profile_id,
                role=roles[profile_id],
                permissions=PERMISSIONS[roles[profile_id]],
                data=details,
                members=members[profile_id],
            )
            for profile_id, _sequence, details in profile_rows
        ],
    )
