from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from aminote.clock import get_current_time
from aminote.database import Base
from aminote.profiles.models import ProfileReference, Role


class InviteStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    EXPIRED = auto()
    REVOKED = auto()


class EmailStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()


class Invite(Base):
    __tablename__ = "invites"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    profile_id: Mapped[ProfileReference] = mapped_column(index=True)
    email: Mapped[str] = mapped_column(index=True)
    code: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    access_ends_at: Mapped[datetime | None]
    status: Mapped[InviteStatus]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
    email_status: Mapped[EmailStatus]
    email_attempt_count: Mapped[int]
    next_email_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def current_status(self) -> InviteStatus:
        """The status, without waiting for the worker to mark the invite as expired."""
        if self.status is InviteStatus.PENDING and self.expires_at <= get_current_time():
            return InviteStatus.EXPIRED
        return self.status
