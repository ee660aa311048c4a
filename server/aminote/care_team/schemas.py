from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from aminote import limits
from aminote.care_team.models import EmailStatus, InviteStatus
from aminote.health_records.enums import Relationship
from aminote.profiles.models import Role
from aminote.schemas import EmailAddress, Instant, Name, Schema


class InviteRequest(Schema):
    """Only a sitter's access can have an end."""

    email: EmailAddress
    role: Literal[Role.CAREGIVER, Role.SITTER] = Role.CAREGIVER
    access_ends_at: Instant | None = None

    @model_validator(mode="after")
    def check_access_end(self) -> Self:
        if self.access_ends_at is not None and self.role is not Role.SITTER:
            raise PydanticCustomError("sitter_only", "accessEndsAt requires the role sitter.")
        return self


class Invite(Schema):
    id: UUID
    email: str
    role: Role
    access_ends_at: Instant | None
    code: str
    status: InviteStatus
    email_status: EmailStatus
    expires_at: Instant


class AcceptInviteRequest(Schema):
    """Letter case, spaces and hyphens in `code` are ignored."""

    code: Name


class AcceptedInvite(Schema):
    profile_id: UUID
    display_name: str


class ConfirmedMember(Schema):
    user_id: UUID
    role: Role


class ConfirmMembersRequest(Schema):
    members: Annotated[list[ConfirmedMember], Field(max_length=limits.MAX_MEMBERS_PER_PROFILE)]


class TransferOffer(Schema):
    user_id: UUID


class TransferAcceptance(Schema):
    """`relationship` is the new owner's: `self` if the profile is their own."""

    relationship: Relationship
