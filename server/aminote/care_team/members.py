"""Joining and leaving a care team."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from aminote import limits
from aminote.auth.models import User
from aminote.auth.users import lock_user
from aminote.care_team.errors import (
    AlreadyMemberError,
    InviteExpiredError,
    InviteNotFoundError,
    MemberLimitReachedError,
    OwnerCannotLeaveError,
)
from aminote.care_team.invites import get_open_invite
from aminote.care_team.models import Invite, InviteStatus
from aminote.care_team.schemas import AcceptedInvite, ConfirmedMember
from aminote.clock import get_current_time
from aminote.errors import NotFoundError
from aminote.health_records.models.clinical import ProfileDetails
from aminote.profiles.access import ProfileAccess, get_roles, has_membership_ended, lock_profiles
from aminote.profiles.models import FormerMember, Membership
from aminote.profiles.permissions import PERMISSIONS, Action
from aminote.profiles.service import check_profile_limit, list_members
from aminote.sync.notifications import notify_profiles_changed


def accept_invite(session: Session, user_id: UUID, typed_code: str) -> AcceptedInvite:
    """A member who repeats an accepted code, as after a lost response, succeeds again."""
    code = re.sub(r"[\s-]", "", typed_code).upper()
    match = session.execute(select(Invite.id, Invite.profile_id).where(Invite.code == code)).first()
    if match is None:
        raise InviteNotFoundError
    invite_id, profile_id = match

    user = lock_user(session, user_id)
    lock_profiles(session, [profile_id])
    if profile_id not in get_roles(session, user_id):
        add_member(session, user, get_open_invite(session, profile_id, invite_id))
    elif session.scalar(select(Invite.status).filter_by(id=invite_id)) != InviteStatus.ACCEPTED:
        raise AlreadyMemberError
    details = session.get_one(ProfileDetails, (profile_id, profile_id))
    return AcceptedInvite(profile_id=profile_id, display_name=details.display_name)


def add_member(session: Session, user: User, invite: Invite) -> None:
    profile_id = invite.profile_id
    if invite.current_status is InviteStatus.EXPIRED:
        raise InviteExpiredError
    # A membership that has ended or awaits confirmation gives way to the invite's.
    end_membership(session, profile_id, user.id)
    if len(list_members(session, profile_id)) >= limits.MAX_MEMBERS_PER_PROFILE:
        raise MemberLimitReachedError
    check_profile_limit(session, user.id, invite.role)

    invite.status = InviteStatus.ACCEPTED
    session.add(
        Membership(
            profile_id=profile_id,
            user_id=user.id,
            role=invite.role,
            access_ends_at=invite.access_ends_at,
        )
    )
    session.flush()
    revoke_other_invites(session, profile_id, user)
    notify_profiles_changed(session, [profile_id])


def revoke_other_invites(session: Session, profile_id: UUID, user: User) -> None:
    """A spare code would let the user rejoin after being removed."""
    session.execute(
        update(Invite)
        .where(
            Invite.profile_id == profile_id,
            Invite.email == user.email,
            Invite.status != InviteStatus.ACCEPTED,
        )
        .values(status=InviteStatus.REVOKED)
    )


def remove_member(session: Session, access: ProfileAccess, user_id: UUID) -> None:
    if user_id != access.user_id:
        access.require_permission(Action.MANAGE_TEAM)
    membership = session.get(Membership, (access.profile_id, user_id))
    if membership is None:
        raise NotFoundError("userId is not a member of the profile.")
    if Action.LEAVE_TEAM not in PERMISSIONS[membership.role].actions:
        raise OwnerCannotLeaveError
    end_membership(session, access.profile_id, user_id)


def end_membership(session: Session, profile_id: UUID, user_id: UUID) -> None:
    # Notify first, so that the removed member's phones are among the recipients.
    notify_profiles_changed(session, [profile_id])
    delete_memberships(
        session, (Membership.profile_id == profile_id) & (Membership.user_id == user_id)
    )


def delete_memberships(session: Session, condition: ColumnElement[bool]) -> None:
    """Keeps each member's name, for their entries."""
    name = func.coalesce(User.display_name, User.email)
    names = select(Membership.profile_id, Membership.user_id, name).join(User).where(condition)
    statement = insert(FormerMember).from_select(["profile_id", "user_id", "name"], names)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=["profile_id", "user_id"], set_={"name": statement.excluded.name}
        )
    )
    session.execute(delete(Membership).where(condition))


def confirm_members(session: Session, profile_id: UUID, members: list[ConfirmedMember]) -> None:
    """The role must match too, since the backup may hold a wider one than the member last had."""
    for member in members:
        session.execute(
            update(Membership)
            .filter_by(profile_id=profile_id, user_id=member.user_id, role=member.role)
            .values(is_confirmed=True)
        )
    notify_profiles_changed(session, [profile_id])


def delete_ended_memberships(session: Session) -> None:
    """Access stops at the end time without this. It makes connected phones erase their copies."""
    has_ended = has_membership_ended(get_current_time())
    notify_profiles_changed(
        session, session.scalars(select(Membership.profile_id).where(has_ended)).all()
    )
    delete_memberships(session, has_ended)
