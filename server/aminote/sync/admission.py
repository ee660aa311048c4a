"""Decides which writes of a batch the caller may make, and locks or creates their profiles."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy.orm import Session

from aminote.auth.users import lock_user
from aminote.errors import AminoteError, InvalidInputError
from aminote.health_records.registry import PROFILE_ENTITY
from aminote.health_records.schemas.clinical import ProfileData
from aminote.profiles.access import get_roles, lock_profiles
from aminote.profiles.age_rules import check_age_rules
from aminote.profiles.errors import NotAMemberError, OwnerRequiredError
from aminote.profiles.models import Profile, Role
from aminote.profiles.service import create_profile
from aminote.sync.schemas import BaseWrite, InvalidWrite


@dataclass
class Admission:
    profiles: dict[UUID, Profile]
    """The batch's profiles that the caller is a member of, locked."""
    refusals: dict[int, AminoteError] = field(default_factory=dict)
    """By index in the batch."""


def admit_writes(
    session: Session, user_id: UUID, writes: Sequence[BaseWrite | InvalidWrite]
) -> Admission:
    profile_writes = {
        index: write
        for index, write in enumerate(writes)
        if not isinstance(write, InvalidWrite) and write.entity == PROFILE_ENTITY
    }
    if profile_writes:
        lock_user(session, user_id)
    existing_profiles = lock_profiles(
        session, {key.profile_id for write in writes if (key := write.key)}
    )
    roles = get_roles(session, user_id)
    admission = Admission(
        {profile.id: profile for profile in existing_profiles.values() if profile.id in roles}
    )

    # Profiles come first, so that the order of a batch cannot refuse a new profile's records.
    for index, write in sorted(profile_writes.items(), key=lambda item: item[1].profile_id):
        profile_id = write.profile_id
        try:
            check_profile_write(write, roles.get(profile_id))
            if profile_id not in existing_profiles and profile_id not in admission.profiles:
                admission.profiles[profile_id] = create_profile(session, profile_id, user_id)
        except AminoteError as error:
            admission.refusals[index] = error

    for index, batch_write in enumerate(writes):
        if isinstance(batch_write, InvalidWrite):
            admission.refusals[index] = InvalidInputError(fields=batch_write.fields)
        elif batch_write.profile_id not in admission.profiles:
            admission.refusals.setdefault(index, NotAMemberError())
    return admission


def check_profile_write(write: BaseWrite, role: Role | None) -> None:
    if write.id != write.profile_id:
        raise InvalidInputError(fields={"id": "profile_id_mismatch"})
    if isinstance(write.data, ProfileData):
        check_age_rules(write.data)
    elif role is Role.OWNER:
        # Deletion has its own route, outside last-writer-wins.
        raise InvalidInputError(fields={"data": "missing"})
    else:
        raise NotAMemberError if role is None else OwnerRequiredError
