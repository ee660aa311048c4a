"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them."""

import hmac
import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated, Any

from fastapi import Depends, Request
from sqlalchemy import Row, bindparam, case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column
from sqlalchemy.sql.dml import ReturningInsert

from aminote.clock import get_current_time
from aminote.database import Base, DatabaseSession
from aminote.errors import RateLimitedError
from aminote.settings import ApiSettings, Settings

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_digest: Mapped[bytes] = mapped_column(primary_key=True)
    """An HMAC, so that the table holds no email or IP address."""
    hit_count: Mapped[int]
    expires_at: Mapped[datetime]


def create_increment() -> ReturningInsert[int, datetime]:
    """An expired counter starts again, with a new window."""
    statement = insert(RateLimitCounter).values(
        key_digest=bindparam("counter_key"),
        hit_count=bindparam("added_hits"),
        expires_at=bindparam("window_end"),
    )
    is_expired = RateLimitCounter.expires_at <= bindparam("now")
    return statement.on_conflict_do_update(
        index_elements=[RateLimitCounter.key_digest],
        set_={
            "hit_count": case((is_expired, 0), else_=RateLimitCounter.hit_count)
            + statement.excluded.hit_count,
            "expires_at": case(
                (is_expired, statement.excluded.expires_at), else_=RateLimitCounter.expires_at
            ),
        },
    ).returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at)


INCREMENT_COUNTER = create_increment()


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_hit_count: int
    window: timedelta


def check_counter(rate_limit: RateLimit, counter: Row[*tuple[Any, ...]]) -> None:
    """`counter` is the row that `INCREMENT_COUNTER` returned."""
    if counter.hit_count > rate_limit.max_hit_count:
        raise RateLimitedError(math.ceil((counter.expires_at - get_current_time()).total_seconds()))


class RateLimiter:
    def __init__(self, session: Session, settings: ApiSettings) -> None:
        self._session = session
        self._signing_key = settings.signing_key.get_secret_value().encode()

    def consume(self, rate_limits: Sequence[RateLimit]) -> None:
        """Counts one hit against every limit, or raises and counts none.

        Commits the session, so that the hit counts even if the request then fails. Call it before
        the request writes or locks anything.
        """
        for rate_limit in rate_limits:
            parameters = self.bind_hits(rate_limit, 1)
            check_counter(
                rate_limit, self._session.connection().execute(INCREMENT_COUNTER, parameters).one()
            )
        self._session.commit()

    def bind_hits(self, rate_limit: RateLimit, hit_count: int) -> dict[str, object]:
        """Returns the parameters of `INCREMENT_COUNTER`."""
        now = get_current_time()
        return {
            "counter_key": self._digest_key(rate_limit),
            "added_hits": hit_count,
            "window_end": now + rate_limit.window,
            "now": now,
        }

    def revert_hits(self, rate_limits: Sequence[RateLimit]) -> None:
        """Subtracts the hit of a request that must not count."""
        for rate_limit in rate_limits:
            self._session.execute(
                update(RateLimitCounter)
                .where(RateLimitCounter.key_digest == self._digest_key(rate_limit))
                .values(hit_count=RateLimitCounter.hit_count - 1)
            )

    def _digest_key(self, rate_limit: RateLimit) -> bytes:
        return hmac.digest(self._signing_key, f"rate-limit:{rate_limit.key}".encode(), "sha256")


def delete_expired_counters(session: Session) -> None:
    session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
    )


async def get_rate_limiter(session: DatabaseSession, settings: Settings) -> RateLimiter:
    return RateLimiter(session, settings)


async def get_client_key(request: Request) -> str:
    """Identifies the client by its IPv4 address or, since one host owns all of it, its IPv6 /64."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
    return host


RequestRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientKey = Annotated[str, Depends(get_client_key)]
