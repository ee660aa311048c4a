from typing import Annotated

from fastapi import APIRouter
from pydantic import Field

from aminote import limits
from aminote.database import DatabaseSession
from aminote.restore.receipts import decode_receipt
from aminote.restore.replay import replay_receipt
from aminote.schemas import Schema
from aminote.settings import Settings

router = APIRouter(tags=["restore"])


class ReplayRequest(Schema):
    """Each receipt is the `Aminote-Receipt` header of an earlier response, oldest first."""

    receipts: Annotated[list[str], Field(max_length=limits.MAX_RECEIPTS)]


@router.post("/receipts/replay", status_code=204)
def replay_receipts(body: ReplayRequest, session: DatabaseSession, settings: Settings) -> None:
    """Repeats the deletions, removals and transfers that a restore undid. It needs no session."""
    for token in body.receipts:
        if receipt := decode_receipt(settings, token):
            replay_receipt(session, receipt)
            # Holding one receipt's locks while taking the next one's would break the lock order.
            session.commit()
