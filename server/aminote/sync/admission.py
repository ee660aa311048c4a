"""Locks or creates the profiles of a batch, and decides which writes the caller may make."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Executable, bindparam, func, select
from sqlalchemy.orm import Session, aliased

from aminote.auth.models import UserSession
from aminote.auth.sessions import authenticate_session
from aminote.auth.users import lock_user
from aminote.bulk import match_any_id
from aminote.errors import AminoteError, InvalidInputError
from aminote.health_records.registry import PROFILE_ENTITY
from aminote.health_records.schemas.clinical import ProfileData
from aminote.profiles.access import ProfileAccess
from aminote.profiles.age_rules import check_age_rules
from aminote.profiles.errors import NotAMemberError
from aminote.profiles.models import Membership, Profile, Role
from aminote.profiles.permissions import Action
from aminote.profiles.service import create_profile
from aminote.sync.schemas import BaseWrite, InvalidWrite
from aminote.sync.state import ProfileState, SyncState, load_state


@dataclass
class Admission:
    state: SyncState
    profiles: dict[UUID, ProfileState]
    """The batch's profiles that the caller is a member of, locked."""
    account_byte_counts: dict[UUID, int]
    """By profile ID, the size of all profiles of its owner."""
    refusals: dict[int, AminoteError]
    """By index in the batch."""
    has_profile_writes: bool


def create_lock_query() -> Executable:
    """Like `lock_profiles`. It runs before authentication, so it locks only a member's profiles."""
    ownership, other_ownership, owned = aliased(Membership), aliased(Membership), aliased(Profile)
    account_byte_count = (
        select(func.coalesce(func.sum(owned.byte_count), 0))
        .select_from(ownership)
        .join(other_ownership, other_ownership.user_id == ownership.user_id)
        .join(owned, owned.id == other_ownership.profile_id)
        .where(
            ownership.profile_id == Profile.id,
            ownership.role == Role.OWNER,
            other_ownership.role == Role.OWNER,
        )
    )
    return (
        select(Profile.id, account_byte_count.scalar_subquery())
        .join(Membership)
        .join(UserSession, UserSession.user_id == Membership.user_id)
        .where(match_any_id(Profile.id), UserSession.id == bindparam("session_id"))
        .order_by(Profile.id)
        .with_for_update(of=Profile, key_share=True)
    )


LOCK_PROFILES = create_lock_query()


def lock_batch(
    session: Session, session_id: UUID, profile_ids: set[UUID]
) -> tuple[SyncState, dict[UUID, int]]:
    """Reads the state after taking the locks, so that it includes what their last holder wrote."""
    parameters = {"session_id": session_id, "ids": list(profile_ids)}
    rows = session.connection().execute(LOCK_PROFILES, parameters)
    account_byte_counts = {profile_id: int(byte_count) for profile_id, byte_count in rows}
    return load_state(session, session_id), account_byte_counts


def admit_writes(
    session: Session, session_id: UUID, writes: Sequence[BaseWrite | InvalidWrite]
) -> Admission:
    profile_writes = {
        index: write
        for index, write in enumerate(writes)
        if not isinstance(write, InvalidWrite) and write.entity == PROFILE_ENTITY
    }
    if profile_writes:
        lock_user(session, authenticate_session(session, session_id).user_id)
    profile_ids = {key.profile_id for write in writes if (key := write.key)}
    state, account_byte_counts = lock_batch(session, session_id, profile_ids)

    # Profiles come first, so that the order of a batch cannot refuse a new profile's records.
    refusals: dict[int, AminoteError] = {}
    created_ids: set[UUID] = set()
    for index, write in sorted(profile_writes.items(), key=lambda item: item[1].profile_id):
        try:
            check_profile_write(write, state)
            if write.profile_id not in state.profiles.keys() | created_ids:
                create_profile(session, write.profile_id, state.caller.user_id)
                created_ids.add(write.profile_id)
        except AminoteError as error:
            refusals[index] = error
    if created_ids:
        state, account_byte_counts = lock_batch(session, session_id, profile_ids)

    profiles = {key: state.profiles[key] for key in account_byte_counts if key in state.profiles}
    for index, batch_write in enumerate(writes):
        if not isinstance(batch_write, InvalidWrite) and batch_write.profile_id not in profiles:
            refusals.setdefault(index, NotAMemberError())
    return Admission(state, profiles, account_byte_counts, refusals, bool(profile_writes))


def check_profile_write(write: BaseWrite, state: SyncState) -> None:
    if write.id != write.profile_id:
        raise InvalidInputError(fields={"id": "profile_id_mismatch"})
    if isinstance(write.data, ProfileData):
        check_age_rules(write.data)
        return
    if (profile := state.profiles.get(write.profile_id)) is None:
        raise NotAMemberError
    access = ProfileAccess(profile.id, state.caller.user_id, profile.role)
    access.require_permission(Action.DELETE_PROFILE)
    # Deletion has its own route.
    raise InvalidInputError(fields={"data": "missing"})
