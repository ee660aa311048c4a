"""The owner's side of invites. Functions that write require the profile's lock."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from aminote import limits
from aminote.care_team.errors import (
    AlreadyInvitedError,
    AlreadyMemberError,
    InviteNotFoundError,
    InviteRevokedError,
    InviteUsedError,
    MemberLimitReachedError,
)
from aminote.care_team.models import EmailStatus, Invite, InviteStatus
from aminote.care_team.schemas import InviteRequest
from aminote.clock import get_current_time
from aminote.errors import InvalidInputError
from aminote.profiles.service import list_confirmed_members

# Omits 0, O, 1, I and L, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
RETENTION_AFTER_EXPIRY = timedelta(days=30)


def list_open_invites(session: Session, profile_id: UUID) -> list[Invite]:
    """Lists the invites that can be resent or revoked: the pending and the expired."""
    return list(
        session.scalars(
            select(Invite)
            .where(
                Invite.profile_id == profile_id,
                Invite.status.in_([InviteStatus.PENDING, InviteStatus.EXPIRED]),
            )
            .order_by(Invite.created_at)
        )
    )


def create_invite(session: Session, profile_id: UUID, request: InviteRequest) -> Invite:
    """Reuses an expired invite to the same address."""
    open_invites = list_open_invites(session, profile_id)
    earlier_invite = next((other for other in open_invites if other.email == request.email), None)
    if earlier_invite is None:
        invite = Invite(profile_id=profile_id, email=request.email)
    elif earlier_invite.current_status is InviteStatus.PENDING:
        raise AlreadyInvitedError
    else:
        invite = get_open_invite(session, profile_id, earlier_invite.id)
    invite.role = request.role
    invite.access_ends_at = request.access_ends_at
    return issue_invite(session, invite)


def resend_invite(session: Session, profile_id: UUID, invite_id: UUID) -> Invite:
    return issue_invite(session, get_open_invite(session, profile_id, invite_id))


def revoke_invite(session: Session, profile_id: UUID, invite_id: UUID) -> None:
    invite = get_open_invite(session, profile_id, invite_id)
    invite.status = InviteStatus.REVOKED


def issue_invite(session: Session, invite: Invite) -> Invite:
    """Starts the validity period and queues the email. Only a pending invite keeps its code."""
    members = list_confirmed_members(session, invite.profile_id)
    if any(member.email == invite.email for member in members):
        raise AlreadyMemberError
    if len(members) >= limits.MAX_MEMBERS_PER_PROFILE:
        raise MemberLimitReachedError

    now = get_current_time()
    if invite.access_ends_at is not None and invite.access_ends_at <= now:
        raise InvalidInputError(fields={"accessEndsAt": "date_past"})
    if invite.current_status is not InviteStatus.PENDING:
        invite.code = generate_code()
    invite.status = InviteStatus.PENDING
    expires_at = now + timedelta(days=limits.INVITE_DAYS)
    invite.expires_at = min(expires_at, invite.access_ends_at or expires_at)
    invite.email_status = EmailStatus.QUEUED
    invite.email_attempt_count = 0
    invite.next_email_at = now
    session.add(invite)
    session.flush()
    return invite


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(limits.INVITE_CODE_LENGTH))


def get_open_invite(session: Session, profile_id: UUID, invite_id: UUID) -> Invite:
    invite = session.get(Invite, invite_id, with_for_update=True, populate_existing=True)
    if invite is None or invite.profile_id != profile_id:
        raise InviteNotFoundError
    if invite.status is InviteStatus.ACCEPTED:
        raise InviteUsedError
    if invite.status is InviteStatus.REVOKED:
        raise InviteRevokedError
    return invite


def expire_invites(session: Session) -> None:
    now = get_current_time()
    session.execute(
        update(Invite)
        .where(Invite.status == InviteStatus.PENDING, Invite.expires_at <= now)
        .values(status=InviteStatus.EXPIRED)
    )
    session.execute(delete(Invite).where(Invite.expires_at <= now - RETENTION_AFTER_EXPIRY))
