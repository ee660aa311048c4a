"""Joining and leaving a care team."""

import re
from uuid import UUID

from sqlalchemy import delete, select, update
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
from aminote.care_team.schemas import AcceptedInvite
from aminote.errors import NotFoundError
from aminote.health_records.models import ProfileDetails
from aminote.profiles.access import ProfileAccess, get_roles, lock_profiles
from aminote.profiles.models import Membership, Role
from aminote.profiles.permissions import PERMISSIONS, Action
from aminote.profiles.service import check_profile_limit, get_members
from aminote.sync.notifications import notify_profiles_changed


def accept_invite(session: Session, user_id: UUID, typed_code: str) -> AcceptedInvite:
    code = re.sub(r"[\s-]", "", typed_code).upper()
    match = session.execute(select(Invite.id, Invite.profile_id).where(Invite.code == code)).first()
    if match is None:
        raise InviteNotFoundError
    invite_id, profile_id = match

    user = lock_user(session, user_id)
    lock_profiles(session, [profile_id])
    members = get_members(session, [profile_id])[profile_id]
    if any(member.user_id == user_id for member in members):
        raise AlreadyMemberError
    invite = get_open_invite(session, profile_id, invite_id)
    if invite.current_status is InviteStatus.EXPIRED:
        raise InviteExpiredError
    if len(members) >= limits.MAX_MEMBERS_PER_PROFILE:
        raise MemberLimitReachedError
    check_profile_limit(session, user_id, Role.CAREGIVER)

    invite.status = InviteStatus.ACCEPTED
    session.add(Membership(profile_id=profile_id, user_id=user_id, role=Role.CAREGIVER))
    session.flush()
    revoke_other_invites(session, profile_id, user)
    notify_profiles_changed(session, [profile_id])
    details = session.get_one(ProfileDetails, (profile_id, profile_id))
    return AcceptedInvite(profile_id=profile_id, display_name=details.display_name)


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
    role = get_roles(session, user_id).get(access.profile_id)
    if role is None:
        raise NotFoundError("userId is not a member of the profile.")
    if Action.LEAVE_TEAM not in PERMISSIONS[role].actions:
        raise OwnerCannotLeaveError
    # Notify first, so that the removed member's phones are among the recipients.
    notify_profiles_changed(session, [access.profile_id])
    session.execute(
        delete(Membership).where(
            Membership.profile_id == access.profile_id, Membership.user_id == user_id
        )
    )
