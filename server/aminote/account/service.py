from uuid import UUID

from sqlalchemy import delete, select, union, update
from sqlalchemy.orm import Session

from aminote.auth.errors import UnauthenticatedError
from aminote.auth.models import SignInChallenge, User
from aminote.auth.users import lock_user
from aminote.care_team.models import Invite
from aminote.profiles.access import get_roles, lock_profiles
from aminote.profiles.models import Membership, Role
from aminote.profiles.service import delete_profile
from aminote.sync.models import RecordVersion
from aminote.sync.notifications import notify_profiles_changed


def get_user(session: Session, user_id: UUID) -> User:
    user = session.get(User, user_id)
    if user is None:
        raise UnauthenticatedError
    return user


def rename_user(session: Session, user_id: UUID, display_name: str | None) -> User:
    user = lock_user(session, user_id)
    user.display_name = display_name
    notify_profiles_changed(session, get_roles(session, user_id).keys())
    return user


def delete_account(session: Session, user_id: UUID) -> None:
    """Deletes the user and the owned profiles. Entries in other profiles lose their author."""
    user = lock_user(session, user_id)
    affected_profile_ids = session.scalars(
        union(
            select(Membership.profile_id).where(Membership.user_id == user_id),
            select(RecordVersion.profile_id).where(RecordVersion.entered_by == user_id),
            select(Invite.profile_id).where(Invite.email == user.email),
        )
    ).all()
    lock_profiles(session, affected_profile_ids)
    notify_profiles_changed(session, affected_profile_ids)

    for profile_id, role in get_roles(session, user_id).items():
        if role is Role.OWNER:
            delete_profile(session, profile_id)
    session.execute(
        update(RecordVersion).where(RecordVersion.entered_by == user_id).values(entered_by=None)
    )
    session.execute(delete(Invite).where(Invite.email == user.email))
    session.execute(delete(SignInChallenge).where(SignInChallenge.email == user.email))
    session.execute(delete(User).where(User.id == user_id))
