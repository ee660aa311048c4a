from fastapi import APIRouter

from aminote.database import DatabaseSession
from aminote.installation import get_epoch
from aminote.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    is_ready: bool


@router.get("/health")
def check_health(session: DatabaseSession) -> Health:
    """Succeeds when the database is reachable and initialized."""
    get_epoch(session)
    return Health(is_ready=True)
