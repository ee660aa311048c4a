from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, false, text, true
from sqlalchemy.orm import Mapped, mapped_column

from aminote.clock import get_current_time
from aminote.database import Base

ProfileReference = Annotated[UUID, mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))]


class Role(StrEnum):
    OWNER = auto()
    CAREGIVER = auto()
    SITTER = auto()


class Profile(Base):
    """The row that every write to a profile locks. Its synced fields are in `ProfileDetails`."""

    __tablename__ = "profiles"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    """The sequence number of the latest write."""
    byte_count: Mapped[int] = mapped_column(BigInteger, server_default="0")
    """The sum of its record versions' sizes."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    transferred_at: Mapped[datetime | None]
    """When the current owner accepted the profile from an earlier one."""


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (
        Index(
            "memberships_owner_idx",
            "profile_id",
            unique=True,
            postgresql_where=text("role = 'owner'"),
        ),
    )

    profile_id: Mapped[ProfileReference] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)
    access_ends_at: Mapped[datetime | None]
    is_confirmed: Mapped[bool] = mapped_column(server_default=true())
    """False from a restore until the owner confirms that the membership had not ended."""
    is_offered_ownership: Mapped[bool] = mapped_column(server_default=false())


class FormerMember(Base):
    """Keeps a person's entries attributed after they leave, until they delete their account."""

    __tablename__ = "former_members"

    profile_id: Mapped[ProfileReference] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    name: Mapped[str]
    """The display name, or else the email address, when the membership ended."""


class DeletedProfile(Base):
    """Stops a phone that was offline from recreating a deleted profile."""

    __tablename__ = "deleted_profiles"

    id_digest: Mapped[bytes] = mapped_column(primary_key=True)
    """The SHA-256 of the ID, so that not even the ID remains."""
