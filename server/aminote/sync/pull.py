from collections.abc import Container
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
from aminote.sync.pages import describe_downloads, read_page
from aminote.sync.records import get_changes
from aminote.sync.schemas import PullResponse


def start_snapshot(session: Session) -> None:
    """Makes later reads see one state, so that a commit between two of them is not skipped."""
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def pull_changes(
    session: Session, user_id: UUID, cursor: Cursor | None, known_write_ids: Container[UUID] = ()
) -> PullResponse:
    start_snapshot(session)
    epoch = get_epoch(session)
    cursor = cursor or Cursor(epoch)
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

    latest_sequences = {profile_id: sequence for profile_id, sequence, _details in profile_rows}
    versions, next_cursor = read_page(session, cursor, latest_sequences)
    return PullResponse(
        epoch=epoch,
        server_time=get_epoch_milliseconds(),
        cursor=encode_cursor(next_cursor),
        has_more=bool(next_cursor.downloads) or next_cursor.sequences != latest_sequences,
        changes=get_changes(
            session, [version for version in versions if version.write_id not in known_write_ids]
        ),
        downloads=describe_downloads(next_cursor),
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
