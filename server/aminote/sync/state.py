"""Everything that sync needs to know about its caller, read in one statement."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Executable, and_, bindparam, func, join, select, true
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import Session

from aminote.auth.models import UserSession
from aminote.auth.sessions import Caller, verify_session
from aminote.clock import get_current_time
from aminote.health_records.models.clinical import ProfileDetails
from aminote.installation import Installation
from aminote.profiles.access import is_membership_active
from aminote.profiles.models import FormerMember, Membership, Profile, Role
from aminote.profiles.permissions import PERMISSIONS, Action, EntityAccess, Permissions
from aminote.profiles.service import select_members
from aminote.sync.records import Version

# Covers the last 48 hours, which a hospital asks about, in every time zone.
HISTORY_BEFORE_JOINING = timedelta(days=3)


@dataclass
class ProfileState:
    id: UUID
    role: Role
    permissions: Permissions
    first_date: date
    """Dated records from before it are withheld."""
    sequence: int
    byte_count: int
    data: dict[str, Any] | None
    """None only between the creation of the profile and the write of its record."""
    members: list[dict[str, Any]]
    former_members: list[dict[str, Any]]

    def is_visible(self, version: Version) -> bool:
        """A record that was moved to an earlier date stays visible, or its old copy would count."""
        if self.permissions.get_access(version.entity) is EntityAccess.NONE:
            return False
        if version.filed_on >= self.first_date:
            return True
        earlier_dates = dict(version.history or {}).get("dates", [])
        return any(str(earlier) >= str(self.first_date) for earlier in earlier_dates)


@dataclass(frozen=True)
class SyncState:
    caller: Caller
    epoch: UUID
    profiles: dict[UUID, ProfileState]
    """The profiles that the caller has access to, oldest first."""


def create_state_query() -> Executable:
    now = bindparam("now", type_=DateTime(timezone=True))
    members = select_members(Profile.id, now).correlate(Profile).subquery()
    details = ProfileDetails.__table__.alias()
    former_members = FormerMember.__table__.alias()
    return (
        select(
            UserSession.user_id,
            UserSession.last_used_at,
            Installation.epoch,
            Profile.id,
            Profile.sequence,
            Profile.byte_count,
            Membership.role,
            Membership.joined_at,
            select(func.to_json(details.table_valued(), type_=JSON))
            .where(details.c.profile_id == Profile.id)
            .label("data"),
            select(func.json_agg(members.table_valued(), type_=JSON)).label("members"),
            select(func.json_agg(former_members.table_valued(), type_=JSON))
            .where(former_members.c.profile_id == Profile.id)
            .label("former_members"),
        )
        .select_from(UserSession)
        .join(Installation, true())
        .outerjoin(
            join(Membership, Profile),
            and_(Membership.user_id == UserSession.user_id, is_membership_active(now)),
        )
        .where(UserSession.id == bindparam("session_id"))
        .order_by(Profile.created_at)
    )


SELECT_STATE = create_state_query()


def load_state(session: Session, session_id: UUID) -> SyncState:
    """Also authenticates the session."""
    parameters = {"session_id": session_id, "now": get_current_time()}
    rows = session.connection().execute(SELECT_STATE, parameters).all()
    caller = verify_session(session, session_id, rows[0] if rows else None)
    profiles = {}
    for row in rows:
        if row.id is None:
            continue
        permissions = PERMISSIONS[row.role]
        has_history = Action.VIEW_HISTORY in permissions.actions
        profiles[row.id] = ProfileState(
            id=row.id,
            role=row.role,
            permissions=permissions,
            first_date=date.min if has_history else row.joined_at.date() - HISTORY_BEFORE_JOINING,
            sequence=row.sequence,
            byte_count=row.byte_count,
            data=row.data,
            members=row.members,
            former_members=row.former_members or [],
        )
    return SyncState(caller, rows[0].epoch, profiles)
