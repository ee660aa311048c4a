"""The sending side of live updates. PostgreSQL delivers a notification only on commit."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.orm import Session

from aminote.bulk import match_any_id
from aminote.profiles.models import Membership

PROFILE_CHANGED_CHANNEL = "profile_changed"
SESSION_ENDED_CHANNEL = "session_ended"

NOTIFY_MEMBERS = select(
    func.pg_notify(
        PROFILE_CHANGED_CHANNEL,
        func.concat_ws(
            " ",
            Membership.user_id,
            Membership.profile_id,
            bindparam("informed_session_id", type_=Text),
        ),
    )
).where(match_any_id(Membership.profile_id))


def bind_notification(
    profile_ids: Collection[UUID], informed_session_id: UUID | None
) -> dict[str, object]:
    """The payload is "<user ID> <profile ID> <informed_session_id>". That session is skipped."""
    return {"ids": list(profile_ids), "informed_session_id": str(informed_session_id)}


def notify_profiles_changed(session: Session, profile_ids: Collection[UUID]) -> None:
    """Addresses each current member, so that API processes need no copy of the memberships."""
    if profile_ids:
        session.connection().execute(NOTIFY_MEMBERS, bind_notification(profile_ids, None))


def notify_session_ended(session: Session, session_id: UUID) -> None:
    session.execute(select(func.pg_notify(SESSION_ENDED_CHANNEL, str(session_id))))
