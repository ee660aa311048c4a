from uuid import UUID

from aminote.schemas import Instant, Name, Schema


class Account(Schema):
    id: UUID
    email: str
    display_name: str | None


class AccountUpdate(Schema):
    display_name: Name | None


class SignedInPhone(Schema):
    """`id` is the session's. `lastUsedAt` is accurate to an hour."""

    id: UUID
    device_name: str | None
    last_used_at: Instant
    is_current: bool
