"""Changes to a synced record that a route, not a push, makes."""

from uuid import uuid4

from sqlalchemy.orm import Session

from aminote.clock import get_epoch_milliseconds
from aminote.health_records.enums import Relationship
from aminote.health_records.models.clinical import ProfileDetails
from aminote.health_records.registry import PROFILE_ENTITY
from aminote.profiles.access import ProfileAccess
from aminote.profiles.models import Profile
from aminote.sync.models import RecordVersion


def set_relationship(session: Session, access: ProfileAccess, relationship: Relationship) -> None:
    """Stores a new version of the profile's record. Requires the profile's lock."""
    profile_id = access.profile_id
    session.get_one(ProfileDetails, (profile_id, profile_id)).relationship = relationship
    profile = session.get_one(Profile, profile_id)
    profile.sequence += 1
    version = session.get_one(RecordVersion, (profile_id, profile_id, PROFILE_ENTITY))
    version.sequence = profile.sequence
    version.updated_at = max(version.updated_at + 1, get_epoch_milliseconds())
    version.write_id = uuid4()
    session.flush()
