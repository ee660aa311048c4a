from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from aminote.auth.errors import UnauthenticatedError
from aminote.auth.sessions import Caller, authenticate_token
from aminote.database import DatabaseSession
from aminote.settings import Settings

bearer_scheme = HTTPBearer(auto_error=False)


def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    session: DatabaseSession,
    settings: Settings,
) -> Caller:
    if credentials is None:
        raise UnauthenticatedError
    return authenticate_token(session, settings, credentials.credentials)


CurrentCaller = Annotated[Caller, Depends(authenticate_request)]
