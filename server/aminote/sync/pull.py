from collections.abc import Container
from uuid import UUID

from sqlalchemy.orm import Session

from aminote.auth.sessions import record_session_use
from aminote.clock import get_epoch_milliseconds
from aminote.sync.cursor import Cursor, encode_cursor
from aminote.sync.errors import EpochChangedError
from aminote.sync.pages import describe_downloads, read_page
from aminote.sync.records import get_changes
from aminote.sync.schemas import PullResponse
from aminote.sync.state import SyncState, load_state


def pull_changes(
    session: Session, session_id: UUID, cursor: Cursor | None, known_write_ids: Container[UUID] = ()
) -> PullResponse:
    """Starts a transaction, so `session` must not be in one."""
    # All reads see one state, so that a commit between two of them is not skipped.
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    state = load_state(session, session_id)
    response = create_page(session, state, cursor or Cursor(state.epoch), known_write_ids)
    record_session_use(session, state.caller)
    return response


def create_page(
    session: Session, state: SyncState, cursor: Cursor, known_write_ids: Container[UUID]
) -> PullResponse:
    """Requires that no profile in which `cursor` is behind can change: a snapshot, or its lock."""
    if cursor.epoch != state.epoch:
        raise EpochChangedError
    versions, next_cursor = read_page(session, cursor, state.profiles)
    profiles = state.profiles.values()
    return PullResponse(
        epoch=state.epoch,
        server_time=get_epoch_milliseconds(),
        cursor=encode_cursor(next_cursor),
        has_more=not all(
            next_cursor.has_reached(profile.id, profile.sequence) for profile in profiles
        ),
        changes=get_changes(
            session, [version for version in versions if version.write_id not in known_write_ids]
        ),
        downloads=describe_downloads(next_cursor),
        profiles=list(map(vars, profiles)),
    )
