from uuid import UUID

from sqlalchemy import Text, cast, delete, func, select, union, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from aminote.auth.errors import UnauthenticatedError
from aminote.auth.models import SignInChallenge, User
from aminote.auth.sessions import list_sessions, revoke_all_sessions, revoke_session
from aminote.auth.users import lock_user
from aminote.care_team.models import Invite
from aminote.errors import NotFoundError
from aminote.profiles.access import get_roles, lock_profiles
from aminote.profiles.models import FormerMember, Membership, Role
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


def sign_out_phone(session: Session, user_id: UUID, session_id: UUID) -> None:
    lock_user(session, user_id)
    if all(other.id != session_id for other in list_sessions(session, user_id)):
        raise NotFoundError("sessionId is not a session of the caller.")
    # The notification makes a connected phone pull, and so learn of the revocation, at once.
    notify_profiles_changed(session, get_roles(session, user_id).keys())
    revoke_session(session, session_id)


def lock_account(session: Session, user_id: UUID) -> User:
    """Locks the user and every profile that the account's deletion changes."""
    user = lock_user(session, user_id)
    affected_profile_ids = session.scalars(
        union(
            select(Membership.profile_id).where(Membership.user_id == user_id),
            select(RecordVersion.profile_id).where(RecordVersion.entered_by == user_id),
            select(FormerMember.profile_id).where(FormerMember.user_id == user_id),
            select(Invite.profile_id).where(Invite.email == user.email),
        )
    ).all()
    lock_profiles(session, affected_profile_ids)
    notify_profiles_changed(session, affected_profile_ids)
    return user


def delete_account(session: Session, user_id: UUID) -> list[UUID]:
    """Deletes the user and the owned profiles, whose IDs it returns."""
    user = lock_account(session, user_id)
    roles = get_roles(session, user_id)
    owned_profile_ids = [profile_id for profile_id, role in roles.items() if role is Role.OWNER]
    for profile_id in owned_profile_ids:
        delete_profile(session, profile_id)
    delete_user(session, user)
    return owned_profile_ids


def remove_from_histories(session: Session, user_id: UUID) -> None:
    profile_ids = union(
        select(Membership.profile_id).where(Membership.user_id == user_id),
        select(FormerMember.profile_id).where(FormerMember.user_id == user_id),
    )
    history_text, user_text = cast(RecordVersion.history, Text), f'"{user_id}"'
    session.execute(
        update(RecordVersion)
        .where(RecordVersion.profile_id.in_(session.scalars(profile_ids).all()))
        .where(history_text.contains(user_text))
        .values(history=cast(func.replace(history_text, user_text, "null"), JSONB))
    )


def delete_user(session: Session, user: User) -> None:
    """Requires `lock_account`. Entries in other profiles lose their author."""
    revoke_all_sessions(session, user.id)
    remove_from_histories(session, user.id)
    session.execute(
        update(RecordVersion).where(RecordVersion.entered_by == user.id).values(entered_by=None)
    )
    session.execute(delete(Invite).where(Invite.email == user.email))
    session.execute(delete(SignInChallenge).where(SignInChallenge.email == user.email))
    session.execute(delete(User).where(User.id == user.id))
