from uuid import UUID

from aminote.health_records.schemas.clinical import ProfileData
from aminote.profiles.models import Role
from aminote.schemas import Schema


class Member(Schema):
    user_id: UUID
    display_name: str | None
    email: str
    role: Role


class ProfileSummary(Schema):
    id: UUID
    role: Role
    data: ProfileData
    members: list[Member]
