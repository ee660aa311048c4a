from typing import Annotated

from fastapi import APIRouter

from aminote.database import DatabaseSession
from aminote.profiles import service
from aminote.profiles.access import ProfileAccess, require_action
from aminote.profiles.permissions import Action
from aminote.restore.receipts import ProfileDeleted, Receipts

router = APIRouter(prefix="/profiles", tags=["profiles"])


@router.delete("/{profileId}", status_code=204)
def delete_profile(
    access: Annotated[ProfileAccess, require_action(Action.DELETE_PROFILE)],
    session: DatabaseSession,
    receipts: Receipts,
) -> None:
    """Deletes the profile and all its data for every member. The ID is never accepted again."""
    service.delete_profile(session, access.profile_id)
    receipts.issue_receipt(ProfileDeleted(profile_id=access.profile_id))
