"""The membership check that guards every profile, and the lock that orders its writes."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Query, Request, params
from sqlalchemy import BindParameter, ColumnElement, and_, select
from sqlalchemy.orm import Session

from aminote.auth.dependencies import CurrentCaller
from aminote.clock import get_current_time
from aminote.database import DatabaseSession
from aminote.profiles.errors import NotAMemberError, OwnerRequiredError, PermissionDeniedError
from aminote.profiles.models import Membership, Profile, Role
from aminote.profiles.permissions import ACTION_ROLES, PERMISSIONS, Action


def lock_profiles(session: Session, profile_ids: Collection[UUID]) -> dict[UUID, Profile]:
    """Locks the existing profiles `FOR NO KEY UPDATE`, in ID order to prevent deadlocks."""
    profiles = session.scalars(
        select(Profile)
        .where(Profile.id.in_(profile_ids))
        .order_by(Profile.id)
        .with_for_update(key_share=True)
    )
    return {profile.id: profile for profile in profiles}


def has_membership_ended(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    return and_(Membership.access_ends_at.is_not(None), Membership.access_ends_at <= now)


def is_membership_active(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    """The condition under which a row of `Membership` grants access."""
    return and_(Membership.is_confirmed, ~has_membership_ended(now))


def get_roles(session: Session, user_id: UUID) -> dict[UUID, Role]:
    """Maps each profile that the user has access to, by ID, to the user's role."""
    rows = session.execute(
        select(Membership.profile_id, Membership.role).where(
            Membership.user_id == user_id, is_membership_active(get_current_time())
        )
    )
    return {row.profile_id: row.role for row in rows}


@dataclass(frozen=True)
class ProfileAccess:
    profile_id: UUID
    user_id: UUID
    role: Role

    def require_permission(self, action: Action) -> None:
        if action not in PERMISSIONS[self.role].actions:
            is_owner_action = ACTION_ROLES.get(action) == {Role.OWNER}
            raise OwnerRequiredError if is_owner_action else PermissionDeniedError


def authorize_member(
    profile_id: Annotated[UUID, Path(alias="profileId")],
    request: Request,
    caller: CurrentCaller,
    session: DatabaseSession,
) -> ProfileAccess:
    """A request that writes holds the profile's lock from before this check until its commit."""
    if request.method != "GET":
        lock_profiles(session, [profile_id])
    role = get_roles(session, caller.user_id).get(profile_id)
    if role is None:
        raise NotAMemberError
    return ProfileAccess(profile_id, caller.user_id, role)


def authorize_member_by_query(
    profile_id: Annotated[UUID, Query(alias="profileId")],
    request: Request,
    caller: CurrentCaller,
    session: DatabaseSession,
) -> ProfileAccess:
    return authorize_member(profile_id, request, caller, session)


def require_action(
    action: Action, authorize: Callable[..., ProfileAccess] = authorize_member
) -> params.Depends:
    """The dependency of a route that names a profile."""

    async def check_action(access: Annotated[ProfileAccess, Depends(authorize)]) -> ProfileAccess:
        access.require_permission(action)
        return access

    return params.Depends(check_action)
