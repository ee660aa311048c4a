from typing import Annotated

from fastapi import Header

from aminote import limits
from aminote.auth.dependencies import SignedSessionId
from aminote.auth.sessions import authenticate_session
from aminote.database import DatabaseSessionPool
from aminote.errors import ServiceUnavailableError
from aminote.sync.errors import UpdateRequiredError

SCHEMA_VERSION_HEADER = "Aminote-Schema-Version"
# Raise it when a change is more than an added entity, enum value or field with a default.
MIN_SCHEMA_VERSION = 2


async def check_schema_version(
    session_id: SignedSessionId,
    session_pool: DatabaseSessionPool,
    version: Annotated[int, Header(alias=SCHEMA_VERSION_HEADER, include_in_schema=False)] = 1,
) -> None:
    """The first release sends no version. An app that is ahead would lose its new fields here."""
    if MIN_SCHEMA_VERSION <= version <= limits.SCHEMA_VERSION:
        return
    # A revoked phone must learn of it, whatever its version.
    await session_pool.run_transaction(
        session_id, lambda session: authenticate_session(session, session_id)
    )
    if version < MIN_SCHEMA_VERSION:
        raise UpdateRequiredError
    raise ServiceUnavailableError("The server must be upgraded before it can serve this app.")
