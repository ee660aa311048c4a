from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aminote.clock import get_current_time
from aminote.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_name: Mapped[str | None]
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ExpiredSession(Base):
    """Its phone still holds the account's data, so the account's deletion must revoke it."""

    __tablename__ = "expired_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class RevokedSession(Base):
    """Tells a phone to erase its data, which it keeps if its session merely expired."""

    __tablename__ = "revoked_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class SignInChallenge(Base):
    __tablename__ = "sign_in_challenges"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
