"""Session tokens: a JWT names a row, so deleting the row revokes the token."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, Row, bindparam, delete, select, union, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from aminote.auth.errors import SessionRevokedError, UnauthenticatedError
from aminote.auth.models import ExpiredSession, RevokedSession, UserSession
from aminote.clock import get_current_time
from aminote.settings import ApiSettings
from aminote.sync.notifications import notify_session_ended

TOKEN_ALGORITHM = "HS256"
IDLE_TIMEOUT = timedelta(days=90)
LAST_USE_RESOLUTION = timedelta(hours=1)

SELECT_SESSION = select(UserSession.user_id, UserSession.last_used_at).where(
    UserSession.id == bindparam("session_id")
)


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID
    last_used_at: datetime


def start_session(
    session: Session, settings: ApiSettings, user_id: UUID, device_name: str | None = None
) -> str:
    """Returns the new session's token."""
    user_session = UserSession(user_id=user_id, device_name=device_name)
    session.add(user_session)
    session.flush()
    signing_key = settings.signing_key.get_secret_value()
    return jwt.encode({"sid": str(user_session.id)}, signing_key, TOKEN_ALGORITHM)


def decode_session_id(settings: ApiSettings, token: str) -> UUID:
    """Checks only the signature. The session may have ended."""
    try:
        claims = jwt.decode(
            token,
            settings.signing_key.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sid"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthenticatedError from None
    return UUID(claims["sid"])


def verify_session(session: Session, session_id: UUID, row: Row[*tuple[Any, ...]] | None) -> Caller:
    """`row` has the session's `user_id` and `last_used_at`, or is None if it does not exist."""
    if row is None and session.get(RevokedSession, session_id) is not None:
        raise SessionRevokedError
    if row is None or get_current_time() - row.last_used_at > IDLE_TIMEOUT:
        raise UnauthenticatedError
    return Caller(row.user_id, session_id, row.last_used_at)


def record_session_use(session: Session, caller: Caller) -> None:
    """Commits before and after, so that the row's lock is never held with another."""
    now = get_current_time()
    if now - caller.last_used_at > LAST_USE_RESOLUTION:
        session.commit()
        session.execute(
            update(UserSession).filter_by(id=caller.session_id).values(last_used_at=now)
        )
        session.commit()


def authenticate_session(session: Session, session_id: UUID) -> Caller:
    row = session.connection().execute(SELECT_SESSION, {"session_id": session_id}).one_or_none()
    caller = verify_session(session, session_id, row)
    record_session_use(session, caller)
    return caller


def authenticate_token(session: Session, settings: ApiSettings, token: str) -> Caller:
    return authenticate_session(session, decode_session_id(settings, token))


def end_session(session: Session, session_id: UUID) -> None:
    session.execute(delete(UserSession).where(UserSession.id == session_id))
    notify_session_ended(session, session_id)


def list_sessions(session: Session, user_id: UUID) -> list[UserSession]:
    """The most recently used comes first."""
    return list(
        session.scalars(
            select(UserSession)
            .where(UserSession.user_id == user_id)
            .order_by(UserSession.last_used_at.desc())
        )
    )


def revoke_session(session: Session, session_id: UUID) -> None:
    """Ends the session, and makes its phone erase its data. Requires the user's lock."""
    end_session(session, session_id)
    session.execute(insert(RevokedSession).values(id=session_id).on_conflict_do_nothing())


def revoke_all_sessions(session: Session, user_id: UUID) -> None:
    """Includes the expired ones. Requires the user's lock."""
    session_ids = union(
        select(UserSession.id).filter_by(user_id=user_id),
        select(ExpiredSession.id).filter_by(user_id=user_id),
    )
    for session_id in session.scalars(session_ids).all():
        revoke_session(session, session_id)


def expire_sessions(session: Session, condition: ColumnElement[bool]) -> None:
    """Ends the rows of `UserSession` that match `condition`. Their phones keep their data."""
    ended = delete(UserSession).where(condition).returning(UserSession.id, UserSession.user_id)
    session.execute(insert(ExpiredSession).from_select(["id", "user_id"], select(ended.cte())))


def expire_idle_sessions(session: Session) -> None:
    expire_sessions(session, UserSession.last_used_at < get_current_time() - IDLE_TIMEOUT)
