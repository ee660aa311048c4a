from datetime import datetime
from hashlib import sha256
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, ColumnExpressionArgument, Select, delete, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from aminote import limits
from aminote.auth.models import User
from aminote.clock import get_current_time
from aminote.profiles.access import get_roles, has_membership_ended
from aminote.profiles.errors import NotAMemberError, ProfileLimitReachedError
from aminote.profiles.models import DeletedProfile, Membership, Profile, Role
from aminote.profiles.schemas import Member
from aminote.sync.notifications import notify_profiles_changed


def digest_profile_id(profile_id: UUID) -> bytes:
    return sha256(profile_id.bytes).digest()


def check_profile_limit(session: Session, user_id: UUID, role: Role) -> None:
    """Raises if the user cannot take `role` in one more profile. Requires the user's lock."""
    is_owner = role is Role.OWNER
    max_count = limits.MAX_OWNED_PROFILES if is_owner else limits.MAX_SHARED_PROFILES
    roles = get_roles(session, user_id).values()
    if sum((other is Role.OWNER) == is_owner for other in roles) >= max_count:
        raise ProfileLimitReachedError


def create_profile(session: Session, profile_id: UUID, owner_id: UUID) -> None:
    """Requires the owner's lock."""
    if session.get(DeletedProfile, digest_profile_id(profile_id)) is not None:
        raise NotAMemberError
    check_profile_limit(session, owner_id, Role.OWNER)
    created_id = session.scalar(
        insert(Profile).values(id=profile_id).on_conflict_do_nothing().returning(Profile.id)
    )
    if created_id is None:
        raise NotAMemberError
    session.add(Membership(profile_id=profile_id, user_id=owner_id, role=Role.OWNER))
    session.flush()


def delete_profile(session: Session, profile_id: UUID) -> None:
    """Requires the profile's lock. Foreign keys cascade to everything that the profile holds."""
    notify_profiles_changed(session, [profile_id])
    # The cascade through a full account can outlast the API's statement timeout.
    session.execute(text("SET LOCAL statement_timeout = 0"))
    session.execute(delete(Profile).where(Profile.id == profile_id))
    session.execute(
        insert(DeletedProfile)
        .values(id_digest=digest_profile_id(profile_id))
        .on_conflict_do_nothing()
    )


def select_members(
    profile_id: UUID | ColumnExpressionArgument[UUID], now: datetime | BindParameter[datetime]
) -> Select[*tuple[Any, ...]]:
    """The fields of each `Member`, in the order in which they joined."""
    return (
        select(
            Membership.user_id,
            Membership.role,
            Membership.access_ends_at,
            Membership.is_confirmed,
            Membership.is_offered_ownership,
            User.display_name,
            User.email,
        )
        .join(User)
        .where(Membership.profile_id == profile_id, ~has_membership_ended(now))
        .order_by(Membership.joined_at)
    )


def list_members(session: Session, profile_id: UUID) -> list[Member]:
    rows = session.execute(select_members(profile_id, get_current_time()))
    return [Member.model_validate(row._asdict()) for row in rows]


def list_confirmed_members(session: Session, profile_id: UUID) -> list[Member]:
    return [member for member in list_members(session, profile_id) if member.is_confirmed]
