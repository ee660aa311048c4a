from uuid import UUID

from aminote.schemas import Name, Schema


class Account(Schema):
    id: UUID
    email: str
    display_name: str | None


class AccountUpdate(Schema):
    display_name: Name | None
