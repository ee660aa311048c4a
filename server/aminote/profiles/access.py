"""The membership check that guards every profile, and the lock that orders its writes."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Query, Request
from sqlalchemy import select
from sqlalchemy.orm import Session

from aminote.auth.dependencies import CurrentCaller
from aminote.database import DatabaseSession
from aminote.profiles.errors import NotAMemberError, OwnerRequiredError
from aminote.profiles.models import Membership, Profile, Role


def lock_profiles(session: Session, profile_ids: Collection[UUID]) -> dict[UUID, Profile]:
    """Locks the existing profiles `FOR NO KEY UPDATE`, in ID order to prevent deadlocks."""
    profiles = session.scalars(
        select(Profile)
        .where(Profile.id.in_(profile_ids))
        .order_by(Profile.id)
        .with_for_update(key_share=True)
    )
    return {profile.id: profile for profile in profiles}


def get_roles(session: Session, user_id: UUID) -> dict[UUID, Role]:
    """Maps each profile that the user belongs to, by ID, to the user's role."""
    rows = session.execute(
        select(Membership.profile_id, Membership.role).where(Membership.user_id == user_id)
    )
    return {row.profile_id: row.role for row in rows}


@dataclass(frozen=True)
class ProfileAccess:
    profile_id: UUID
    user_id: UUID
    role: Role

    def require_owner(self) -> None:
        if self.role is not Role.OWNER:
            raise OwnerRequiredError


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


MemberAccess = Annotated[ProfileAccess, Depends(authorize_member)]
MemberAccessByQuery = Annotated[ProfileAccess, Depends(authorize_member_by_query)]


async def authorize_owner(access: MemberAccess) -> ProfileAccess:
    access.require_owner()
    return access


async def authorize_owner_by_query(access: MemberAccessByQuery) -> ProfileAccess:
    return await authorize_owner(access)


OwnerAccess = Annotated[ProfileAccess, Depends(authorize_owner)]
OwnerAccessByQuery = Annotated[ProfileAccess, Depends(authorize_owner_by_query)]
