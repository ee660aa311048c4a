from uuid import UUID

from aminote.care_team.models import EmailStatus, InviteStatus
from aminote.schemas import EmailAddress, Instant, Name, Schema


class InviteRequest(Schema):
    email: EmailAddress


class Invite(Schema):
    id: UUID
    email: str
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
