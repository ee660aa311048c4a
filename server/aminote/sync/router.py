from fastapi import APIRouter, Depends, WebSocket

from aminote.auth.dependencies import CurrentCaller
from aminote.database import DatabaseSession, DatabaseSessionPool
from aminote.settings import Settings
from aminote.sync import live, pull, push
from aminote.sync.compatibility import check_schema_version
from aminote.sync.cursor import decode_cursor
from aminote.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("", dependencies=[Depends(check_schema_version)])
def push_writes(body: PushRequest, caller: CurrentCaller, session: DatabaseSession) -> PushResponse:
    """Answers each write, in order. A refused write does not affect the others.

    Both sync routes require the header `Aminote-Schema-Version`.
    """
    return push.push_writes(session, caller, body)


@router.get("", dependencies=[Depends(check_schema_version)])
def pull_changes(
    caller: CurrentCaller, session: DatabaseSession, since: str | None = None
) -> PullResponse:
    """Returns one page of the changes after the cursor `since`, and all the caller's profiles."""
    return pull.pull_changes(session, caller.user_id, decode_cursor(since) if since else None)


@router.websocket("/live")
async def serve_live_updates(
    websocket: WebSocket, session_pool: DatabaseSessionPool, settings: Settings
) -> None:
    await live.serve_live_updates(websocket, websocket.state.change_broker, session_pool, settings)
