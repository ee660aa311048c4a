from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from aminote.auth.errors import UnauthenticatedError
from aminote.auth.sessions import Caller, authenticate_session, decode_session_id
from aminote.database import DatabaseSession
from aminote.settings import Settings

bearer_scheme = HTTPBearer(auto_error=False)


async def get_session_id(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    settings: Settings,
) -> UUID:
    if credentials is None:
        raise UnauthenticatedError
    return decode_session_id(settings, credentials.credentials)


# Not yet checked against the database. Sync does that in its first query; other routes use
# `CurrentCaller`.
SignedSessionId = Annotated[UUID, Depends(get_session_id)]


def authenticate_request(session_id: SignedSessionId, session: DatabaseSession) -> Caller:
    return authenticate_session(session, session_id)


CurrentCaller = Annotated[Caller, Depends(authenticate_request)]
