"""The sending side of live updates. PostgreSQL delivers a notification only on commit."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Text, cast, func, select
from sqlalchemy.orm import Session

from aminote.profiles.models import Membership

PROFILE_CHANGED_CHANNEL = "profile_changed"
SESSION_ENDED_CHANNEL = "session_ended"


def notify_profiles_changed(
    session: Session, profile_ids: Collection[UUID], informed_session_id: UUID | None = None
) -> None:
    """Addresses each current member, so that API processes need no copy of the memberships.

    The payload is "<user ID> <profile ID> <informed_session_id>". That session is not prompted.
    """
    if profile_ids:
        payload = cast(Membership.user_id, Text) + " " + cast(Membership.profile_id, Text)
        payload += f" {informed_session_id}"
        session.execute(
            select(func.pg_notify(PROFILE_CHANGED_CHANNEL, payload)).where(
                Membership.profile_id.in_(profile_ids)
            )
        )


def notify_session_ended(session: Session, session_id: UUID) -> None:
    session.execute(select(func.pg_notify(SESSION_ENDED_CHANNEL, str(session_id))))
