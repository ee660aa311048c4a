from fastapi import APIRouter, Depends, WebSocket

from aminote.auth.dependencies import SignedSessionId
from aminote.database import DatabaseSessionPool
from aminote.settings import Settings
from aminote.sync import live, pull, push
from aminote.sync.body_parsing import SyncRoute
from aminote.sync.compatibility import check_schema_version
from aminote.sync.cursor import decode_cursor
from aminote.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"], route_class=SyncRoute)


@router.post("", dependencies=[Depends(check_schema_version)])
async def push_writes(
    body: PushRequest,
    session_id: SignedSessionId,
    session_pool: DatabaseSessionPool,
    settings: Settings,
) -> PushResponse:
    """Answers each write, in order. A refused write does not affect the others.

    Both sync routes require the header `Aminote-Schema-Version`.
    """
    return await session_pool.run_transaction(
        session_id, lambda session: push.push_writes(session, settings, session_id, body)
    )


@router.get("", dependencies=[Depends(check_schema_version)])
async def pull_changes(
    session_id: SignedSessionId, session_pool: DatabaseSessionPool, since: str | None = None
) -> PullResponse:
    """Returns one page of the changes after the cursor `since`, and all the caller's profiles."""
    cursor = decode_cursor(since) if since else None
    return await session_pool.run_transaction(
        session_id, lambda session: pull.pull_changes(session, session_id, cursor)
    )


@router.websocket("/live")
async def serve_live_updates(
    websocket: WebSocket, session_pool: DatabaseSessionPool, settings: Settings
) -> None:
    await live.serve_live_updates(websocket, websocket.state.change_broker, session_pool, settings)
