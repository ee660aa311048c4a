"""Delivery of queued invite emails, run by the worker."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from aminote import limits
from aminote.auth.models import User
from aminote.care_team.models import EmailStatus, Invite, InviteStatus
from aminote.clock import get_current_time
from aminote.health_records.models.clinical import ProfileDetails
from aminote.mail import MailUnavailableError, RecipientRejectedError, send_email
from aminote.profiles.models import Membership, Role
from aminote.settings import MailSettings

FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=15)
# About one day of retries.
MAX_ATTEMPT_COUNT = 100


def collapse_whitespace(text: str) -> str:
    """Keeps a name on one line, so that it cannot pose as a paragraph of the email."""
    return " ".join(text.split())


def describe_validity(invite: Invite) -> str:
    days = f"{limits.INVITE_DAYS} days"
    is_shortened = invite.expires_at == invite.access_ends_at
    return f"until your access ends, in under {days}" if is_shortened else days


def compose_invite_body(session: Session, invite: Invite) -> str:
    owner = session.scalars(
        select(User)
        .join(Membership)
        .where(Membership.profile_id == invite.profile_id, Membership.role == Role.OWNER)
    ).one()
    details = session.get_one(ProfileDetails, (invite.profile_id, invite.profile_id))
    inviter = f"{owner.display_name} ({owner.email})" if owner.display_name else owner.email
    return (
        f"{collapse_whitespace(inviter)} has invited you to help care for "
        f"{collapse_whitespace(details.display_name)} in Aminote.\n\n"
        f"Your invite code is {invite.code}\n\n"
        "Sign in to the Aminote app and enter the code, or open this link on your phone:\n"
        f"aminote://join?code={invite.code}\n\n"
        f"The code works once and lasts {describe_validity(invite)}. "
        "If you weren't expecting it, you can ignore this email.\n"
    )


def send_next_invite_email(session: Session, settings: MailSettings) -> bool:
    """Attempts one due email, and returns whether there was one. Safe with several workers."""
    now = get_current_time()
    invite = session.scalar(
        select(Invite)
        .where(
            Invite.next_email_at <= now,
            Invite.status == InviteStatus.PENDING,
            Invite.expires_at > now,
        )
        .order_by(Invite.next_email_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if invite is None:
        return False
    try:
        send_email(
            settings,
            recipient=invite.email,
            subject="You're invited to a care team on Aminote",
            body=compose_invite_body(session, invite),
        )
    except MailUnavailableError:
        schedule_retry(invite)
    except RecipientRejectedError:
        mark_email_failed(invite)
    else:
        invite.email_status = EmailStatus.SENT
        invite.next_email_at = None
    return True


def schedule_retry(invite: Invite) -> None:
    backoff_factor = min(2**invite.email_attempt_count, MAX_RETRY_DELAY // FIRST_RETRY_DELAY)
    invite.email_attempt_count += 1
    if invite.email_attempt_count < MAX_ATTEMPT_COUNT:
        invite.next_email_at = get_current_time() + FIRST_RETRY_DELAY * backoff_factor
    else:
        mark_email_failed(invite)


def mark_email_failed(invite: Invite) -> None:
    invite.email_status = EmailStatus.FAILED
    invite.next_email_at = None
