"""The declarative base, the engine and the per-request session."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum
from functools import partial
from typing import Annotated, Any, ClassVar, TypeVar
from uuid import UUID
from weakref import WeakValueDictionary

import anyio
from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool
from fastapi.requests import HTTPConnection
from pydantic_core import to_json
from sqlalchemy import (
    DateTime,
    Double,
    Engine,
    Enum,
    MetaData,
    Text,
    create_engine,
    event,
    make_url,
)
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

from aminote.errors import ServiceUnavailableError
from aminote.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
SESSION_QUEUE_TIMEOUT_SECONDS = 20
LOCK_TIMEOUT_MS = 3000
STATEMENT_TIMEOUT_MS = 25_000
MAX_CONNECTIONS_PER_CLIENT = 2

T = TypeVar("T")

# Unlike `json.dumps`, it takes schemas, UUIDs and dates.
serialize_json = partial(to_json, by_alias=False)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ck": "%(table_name)s_%(constraint_name)s_check",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            create_constraint=True,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        json_serializer=serialize_json,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def set_timeouts(connection: DBAPIConnection, _record: object) -> None:
    """Only the API has them, since migrations and imports run for minutes."""
    cursor = connection.cursor()
    cursor.execute(f"SET lock_timeout = {LOCK_TIMEOUT_MS}")
    cursor.execute(f"SET statement_timeout = {STATEMENT_TIMEOUT_MS}")
    cursor.execute(f"SET idle_in_transaction_session_timeout = {STATEMENT_TIMEOUT_MS}")
    connection.commit()


class SessionPool:
    """Opens sessions for the API, at most one for each pooled connection.

    Requests queue on the event loop. If they waited for a connection in worker threads, they could
    occupy every thread and starve the requests that hold the connections.
    """

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_database_engine(settings)
        event.listen(self.engine, "connect", set_timeouts)
        self._session_factory = sessionmaker(self.engine, expire_on_commit=False)
        self._semaphore = asyncio.Semaphore(settings.database_pool_size)
        self._client_semaphores: WeakValueDictionary[UUID, asyncio.Semaphore] = (
            WeakValueDictionary()
        )

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[Session]:
        """Commits on exit, or rolls back if the block raises."""
        async with (
            acquire_slot(self._semaphore),
            contextmanager_in_threadpool(self._session_factory()) as session,
        ):
            yield session
            await anyio.to_thread.run_sync(session.commit)

    async def run_transaction(self, client_id: UUID, operation: Callable[[Session], T]) -> T:
        """Like `open_session`, with one switch to a worker thread for the whole request.

        A client's requests queue behind each other, so its abandoned retries cannot fill the pool.
        """

        def run_and_commit() -> T:
            with self._session_factory() as session:
                result = operation(session)
                session.commit()
                return result

        client_semaphore = self._client_semaphores.setdefault(
            client_id, asyncio.Semaphore(MAX_CONNECTIONS_PER_CLIENT)
        )
        async with acquire_slot(client_semaphore), acquire_slot(self._semaphore):
            return await anyio.to_thread.run_sync(run_and_commit)


@asynccontextmanager
async def acquire_slot(semaphore: asyncio.Semaphore) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(SESSION_QUEUE_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError:
        raise ServiceUnavailableError from None
    try:
        yield
    finally:
        semaphore.release()


async def get_session_pool(connection: HTTPConnection) -> SessionPool:
    session_pool: SessionPool = connection.state.session_pool
    return session_pool


DatabaseSessionPool = Annotated[SessionPool, Depends(get_session_pool)]


async def get_session(session_pool: DatabaseSessionPool) -> AsyncIterator[Session]:
    async with session_pool.open_session() as session:
        yield session


# The "function" scope commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
