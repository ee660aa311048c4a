from fastapi import APIRouter

from aminote.database import DatabaseSession
from aminote.profiles import service
from aminote.profiles.access import OwnerAccess

router = APIRouter(prefix="/profiles", tags=["profiles"])


@router.delete("/{profileId}", status_code=204)
def delete_profile(access: OwnerAccess, session: DatabaseSession) -> None:
    """Deletes the profile and all its data for every member. The ID is never accepted again."""
    service.delete_profile(session, access.profile_id)
