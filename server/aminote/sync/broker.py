"""Fans PostgreSQL notifications out to the sockets that this process serves."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn
from uuid import UUID

import psycopg
from fastapi import status
from psycopg import sql

from aminote.auth.sessions import Caller
from aminote.database import CONNECT_TIMEOUT_SECONDS
from aminote.logs import logger
from aminote.sync.notifications import PROFILE_CHANGED_CHANNEL, SESSION_ENDED_CHANNEL

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30
CLOSE_UNAUTHENTICATED = 4401


class Subscription:
    """Coalesces changes, so that a slow socket holds at most one entry for each profile."""

    def __init__(self, session_id: UUID) -> None:
        self.session_id = str(session_id)
        self.close_code: int | None = None
        self._changed_profile_ids: set[str] = set()
        self._has_update = asyncio.Event()

    def add_change(self, profile_id: str) -> None:
        self._changed_profile_ids.add(profile_id)
        self._has_update.set()

    def close(self, close_code: int) -> None:
        self.close_code = close_code
        self._has_update.set()

    async def wait_for_changes(self) -> set[str]:
        await self._has_update.wait()
        self._has_update.clear()
        profile_ids, self._changed_profile_ids = self._changed_profile_ids, set()
        return profile_ids


class ChangeBroker:
    def __init__(self, database_url: str) -> None:
        self.is_listening = asyncio.Event()
        self._database_url = database_url
        self._subscriptions: dict[UUID, set[Subscription]] = defaultdict(set)
        """By user ID and by session ID."""

    @contextmanager
    def subscribe(self, caller: Caller) -> Iterator[Subscription]:
        subscription = Subscription(caller.session_id)
        keys = (caller.user_id, caller.session_id)
        for key in keys:
            self._subscriptions[key].add(subscription)
        try:
            yield subscription
        finally:
            for key in keys:
                self._subscriptions[key].remove(subscription)
                if not self._subscriptions[key]:
                    del self._subscriptions[key]

    async def listen_forever(self) -> NoReturn:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("listener_disconnected", error_type=type(error).__name__)
            self.is_listening.clear()
            # Notifications are lost until the connection returns. A phone pulls when it reconnects.
            for subscription in set().union(*self._subscriptions.values()):
                subscription.close(status.WS_1012_SERVICE_RESTART)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            for channel in (PROFILE_CHANGED_CHANNEL, SESSION_ENDED_CHANNEL):
                await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
            self.is_listening.set()
            async for notification in connection.notifies():
                self._dispatch(notification)

    def _dispatch(self, notification: psycopg.Notify) -> None:
        recipient_id, _, details = notification.payload.partition(" ")
        profile_id, _, informed_session_id = details.partition(" ")
        for subscription in self._subscriptions.get(UUID(recipient_id), ()):
            if notification.channel == SESSION_ENDED_CHANNEL:
                subscription.close(CLOSE_UNAUTHENTICATED)
            elif subscription.session_id != informed_session_id:
                subscription.add_change(profile_id)
