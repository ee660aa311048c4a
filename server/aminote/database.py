"""The declarative base, the engine and the per-request session."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum
from functools import partial
from typing import Annotated, Any, ClassVar

import anyio
from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool
from fastapi.requests import HTTPConnection
from pydantic_core import to_json
from sqlalchemy import DateTime, Double, Engine, Enum, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

from aminote.errors import ServiceUnavailableError
from aminote.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
SESSION_QUEUE_TIMEOUT_SECONDS = 20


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
        # Unlike `json.dumps`, it takes the schemas, UUIDs and dates that `upsert_rows` passes.
        json_serializer=partial(to_json, by_alias=False),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


class SessionPool:
    """Opens sessions for the API, at most one for each pooled connection.

    Requests queue on the event loop. If they waited for a connection in worker threads, they could
    occupy every thread and starve the requests that hold the connections.
    """

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_database_engine(settings)
        self._session_factory = sessionmaker(self.engine, expire_on_commit=False)
        self._semaphore = anyio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[Session]:
        """Commits on exit, or rolls back if the block raises."""
        try:
            with anyio.fail_after(SESSION_QUEUE_TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError:
            raise ServiceUnavailableError from None
        try:
            async with contextmanager_in_threadpool(self._session_factory()) as session:
                yield session
                await anyio.to_thread.run_sync(session.commit)
        finally:
            self._semaphore.release()


async def get_session_pool(connection: HTTPConnection) -> SessionPool:
    session_pool: SessionPool = connection.state.session_pool
    return session_pool


DatabaseSessionPool = Annotated[SessionPool, Depends(get_session_pool)]


async def get_session(session_pool: DatabaseSessionPool) -> AsyncIterator[Session]:
    async with session_pool.open_session() as session:
        yield session


# The "function" scope commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
