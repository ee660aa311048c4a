"""Handing a profile to another member. Every function requires the profile's lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from aminote.care_team.errors import TransferNotOfferedError
from aminote.errors import InvalidInputError
from aminote.health_records.enums import Relationship
from aminote.health_records.models.clinical import ProfileDetails
from aminote.health_records.schemas.clinical import ProfileData
from aminote.profiles.access import ProfileAccess, get_roles
from aminote.profiles.age_rules import check_age_rules
from aminote.profiles.models import Membership, Profile, Role
from aminote.profiles.permissions import PERMISSIONS, Action
from aminote.profiles.service import check_profile_limit
from aminote.research.consent import withdraw_consent
from aminote.sync.notifications import notify_profiles_changed
from aminote.sync.server_edits import set_relationship


def set_offer(session: Session, profile_id: UUID, user_id: UUID | None) -> None:
    """A profile is offered to one member at most."""
    session.execute(
        update(Membership)
        .filter_by(profile_id=profile_id)
        .values(is_offered_ownership=Membership.user_id.is_not_distinct_from(user_id))
    )
    notify_profiles_changed(session, [profile_id])


def is_offered_to_caller(session: Session, access: ProfileAccess) -> bool:
    return session.get_one(Membership, (access.profile_id, access.user_id)).is_offered_ownership


def offer_transfer(session: Session, profile_id: UUID, user_id: UUID) -> None:
    role = get_roles(session, user_id).get(profile_id)
    if role is None or Action.ACCEPT_TRANSFER not in PERMISSIONS[role].actions:
        raise InvalidInputError(fields={"userId": "caregiver_required"})
    set_offer(session, profile_id, user_id)


def cancel_transfer(session: Session, access: ProfileAccess) -> None:
    if not is_offered_to_caller(session, access):
        access.require_permission(Action.TRANSFER_PROFILE)
    set_offer(session, access.profile_id, None)


def accept_transfer(
    session: Session, access: ProfileAccess, relationship: Relationship, now: datetime
) -> None:
    """Also requires the caller's lock."""
    if not is_offered_to_caller(session, access):
        raise TransferNotOfferedError
    details = session.get_one(ProfileDetails, (access.profile_id, access.profile_id))
    check_age_rules(
        ProfileData.model_validate(details).model_copy(update={"relationship": relationship})
    )
    check_profile_limit(session, access.user_id, Role.OWNER)
    if details.relationship is not relationship:
        set_relationship(session, access, relationship)
    assign_owner(session, access.profile_id, access.user_id, now)


def assign_owner(session: Session, profile_id: UUID, user_id: UUID, now: datetime) -> None:
    """The earlier owner stays as a caregiver. The research consent that they gave ends."""
    session.execute(
        update(Membership)
        .filter_by(profile_id=profile_id, role=Role.OWNER)
        .values(role=Role.CAREGIVER)
    )
    ownership = {"role": Role.OWNER, "is_confirmed": True, "access_ends_at": None}
    session.execute(
        insert(Membership)
        .values(profile_id=profile_id, user_id=user_id, **ownership)
        .on_conflict_do_update(constraint="memberships_pkey", set_=ownership)
    )
    session.execute(update(Profile).filter_by(id=profile_id).values(transferred_at=now))
    withdraw_consent(session, profile_id)
    set_offer(session, profile_id, None)
