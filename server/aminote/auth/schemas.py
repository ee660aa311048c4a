from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from aminote import limits
from aminote.account.schemas import Account
from aminote.schemas import EmailAddress, Name, Schema


class CodeRequest(Schema):
    email: EmailAddress


class CodeResponse(Schema):
    challenge_id: UUID


class SignInRequest(Schema):
    challenge_id: UUID
    code: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True, pattern=f"^[0-9]{{{limits.SIGN_IN_CODE_LENGTH}}}$"
        ),
    ]
    device_name: Name | None = None


class SignInResponse(Schema):
    token: str
    is_new: bool
    user: Account
