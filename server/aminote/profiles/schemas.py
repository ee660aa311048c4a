from uuid import UUID

from aminote.health_records.schemas.clinical import ProfileData
from aminote.profiles.models import Role
from aminote.profiles.permissions import Permissions
from aminote.schemas import Instant, Schema


class Member(Schema):
    """After a restore, a member has no access until the owner sets `isConfirmed` again."""

    user_id: UUID
    display_name: str | None
    email: str
    role: Role
    access_ends_at: Instant | None
    is_confirmed: bool
    is_offered_ownership: bool


class FormerMemberName(Schema):
    user_id: UUID
    name: str


class ProfileSummary(Schema):
    id: UUID
    role: Role
    permissions: Permissions
    data: ProfileData
    members: list[Member]
    former_members: list[FormerMemberName]
