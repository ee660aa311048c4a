"""Repeats what a receipt records. Whatever began after the receipt was issued is left alone."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from aminote.account.service import delete_user, lock_account
from aminote.auth.models import User
from aminote.care_team.members import end_membership
from aminote.care_team.transfer import assign_owner
from aminote.profiles.access import lock_profiles
from aminote.profiles.models import Membership, Role
from aminote.profiles.service import delete_profile
from aminote.restore.receipts import (
    AccountDeleted,
    MembershipEnded,
    ProfileDeleted,
    ProfileTransferred,
    Receipt,
)


def replay_receipt(session: Session, receipt: Receipt) -> None:
    match event := receipt.event:
        case AccountDeleted():
            replay_account_deletion(session, event, receipt.issued_at)
        case ProfileDeleted():
            delete_profiles(session, [event.profile_id])
        case MembershipEnded():
            replay_membership_end(session, event, receipt.issued_at)
        case ProfileTransferred():
            replay_transfer(session, event, receipt.issued_at)


def delete_profiles(session: Session, profile_ids: list[UUID]) -> None:
    lock_profiles(session, profile_ids)
    for profile_id in profile_ids:
        delete_profile(session, profile_id)


def replay_account_deletion(session: Session, event: AccountDeleted, issued_at: datetime) -> None:
    """A profile that the user had handed over stays, for its new owner's receipt to claim."""
    if session.scalar(
        select(User.id).where(User.id == event.user_id, User.created_at <= issued_at)
    ):
        delete_user(session, lock_account(session, event.user_id))
    delete_profiles(session, event.profile_ids)


def replay_membership_end(session: Session, event: MembershipEnded, issued_at: datetime) -> None:
    lock_profiles(session, [event.profile_id])
    membership = session.get(Membership, (event.profile_id, event.user_id))
    if membership and membership.joined_at <= issued_at and membership.role is not Role.OWNER:
        end_membership(session, event.profile_id, event.user_id)


def replay_transfer(session: Session, event: ProfileTransferred, issued_at: datetime) -> None:
    profile = lock_profiles(session, [event.profile_id]).get(event.profile_id)
    if profile is None or session.get(User, event.user_id) is None:
        return
    # A profile that the backup lacked has been created again, by the phone of its latest owner.
    if (profile.transferred_at or profile.created_at) >= issued_at:
        return
    # The restored owner may have left since, and may have confirmed members who had been removed.
    session.execute(
        update(Membership).where(Membership.profile_id == profile.id).values(is_confirmed=False)
    )
    assign_owner(session, profile.id, event.user_id, issued_at)
