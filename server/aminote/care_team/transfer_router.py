from typing import Annotated

from fastapi import APIRouter, Depends

from aminote.auth.dependencies import CurrentCaller
from aminote.auth.users import lock_user
from aminote.care_team import transfer
from aminote.care_team.schemas import TransferAcceptance, TransferOffer
from aminote.clock import get_current_time
from aminote.database import DatabaseSession
from aminote.profiles.access import ProfileAccess, require_action
from aminote.profiles.permissions import Action
from aminote.restore.receipts import ProfileTransferred, Receipts

router = APIRouter(prefix="/profiles/{profileId}/transfer", tags=["care team"])


def lock_caller(caller: CurrentCaller, session: DatabaseSession) -> None:
    """A route-level dependency, so that the user's lock precedes the profile's."""
    lock_user(session, caller.user_id)


@router.put("", status_code=204)
def offer_transfer(
    body: TransferOffer,
    access: Annotated[ProfileAccess, require_action(Action.TRANSFER_PROFILE)],
    session: DatabaseSession,
) -> None:
    """Offers the profile to a caregiver, in place of any earlier offer."""
    transfer.offer_transfer(session, access.profile_id, body.user_id)


@router.delete("", status_code=204)
def cancel_transfer(
    access: Annotated[ProfileAccess, require_action(Action.VIEW_TEAM)], session: DatabaseSession
) -> None:
    """The owner withdraws the offer, or its recipient declines it."""
    transfer.cancel_transfer(session, access)


@router.post("/accept", status_code=204, dependencies=[Depends(lock_caller)])
def accept_transfer(
    body: TransferAcceptance,
    access: Annotated[ProfileAccess, require_action(Action.ACCEPT_TRANSFER)],
    session: DatabaseSession,
    receipts: Receipts,
) -> None:
    """Makes the caller the owner and the owner a caregiver, and withdraws research consent."""
    now = get_current_time()
    transfer.accept_transfer(session, access, body.relationship, now)
    event = ProfileTransferred(profile_id=access.profile_id, user_id=access.user_id)
    receipts.issue_receipt(event, now)
