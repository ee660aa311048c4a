"""Signed records of the requests that end access, which a restore from backup would undo.

The phone that made the request keeps the receipt and replays it. The signature, not a session,
authorizes the replay, since a deleted account or a former owner has no right left to ask with.
"""

from contextlib import suppress
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

import jwt
from fastapi import Depends, Response
from pydantic import BaseModel, Field

from aminote.auth.sessions import TOKEN_ALGORITHM
from aminote.clock import get_current_time
from aminote.settings import ApiSettings, Settings

RECEIPT_HEADER = "Aminote-Receipt"


class AccountDeleted(BaseModel):
    kind: Literal["account_deleted"] = "account_deleted"
    user_id: UUID
    profile_ids: list[UUID]


class ProfileDeleted(BaseModel):
    kind: Literal["profile_deleted"] = "profile_deleted"
    profile_id: UUID


class MembershipEnded(BaseModel):
    kind: Literal["membership_ended"] = "membership_ended"
    profile_id: UUID
    user_id: UUID


class ProfileTransferred(BaseModel):
    kind: Literal["profile_transferred"] = "profile_transferred"
    profile_id: UUID
    user_id: UUID


Event = AccountDeleted | ProfileDeleted | MembershipEnded | ProfileTransferred


class Receipt(BaseModel):
    event: Annotated[Event, Field(discriminator="kind")]
    issued_at: datetime


def decode_receipt(settings: ApiSettings, token: str) -> Receipt | None:
    """Returns None for a token that is not a receipt signed with the current key."""
    with suppress(jwt.InvalidTokenError, UnicodeError):
        signing_key = settings.signing_key.get_secret_value()
        claims = jwt.decode(token, signing_key, [TOKEN_ALGORITHM], {"require": ["event"]})
        return Receipt.model_validate(claims)
    return None


class ReceiptIssuer:
    def __init__(self, response: Response, settings: Settings) -> None:
        self._response = response
        self._signing_key = settings.signing_key.get_secret_value()

    def issue_receipt(self, event: Event, issued_at: datetime | None = None) -> None:
        receipt = Receipt(event=event, issued_at=issued_at or get_current_time())
        claims = receipt.model_dump(mode="json")
        token = jwt.encode(claims, self._signing_key, TOKEN_ALGORITHM)
        self._response.headers[RECEIPT_HEADER] = token


Receipts = Annotated[ReceiptIssuer, Depends()]
