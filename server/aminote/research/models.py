from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aminote.database import Base
from aminote.profiles.models import ProfileReference


class ConsentStatus(StrEnum):
    NONE = auto()
    ACTIVE = auto()
    WITHDRAWN = auto()


class ResearchCategory(StrEnum):
    DIET = auto()
    WELLBEING = auto()
    MEDICATIONS = auto()
    LABS = auto()
    ACTIVITY = auto()


class ResearchConsent(Base):
    """A profile without a row has the status `none`."""

    __tablename__ = "research_consents"

    profile_id: Mapped[ProfileReference] = mapped_column(primary_key=True)
    status: Mapped[ConsentStatus]
    categories: Mapped[list[str]] = mapped_column(ARRAY(Text))
    signed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    updated_at: Mapped[datetime]
    pseudonym: Mapped[str] = mapped_column(unique=True)
    reference_date: Mapped[date]
    """The secret day 0 of this profile's day offsets."""
    contributed_sequence: Mapped[int] = mapped_column(BigInteger)
    """The profile's writes up to this sequence number have been processed."""


class ResearchLink(Base):
    """Ties a research record to its entry, only so that it can be deleted. Never exported."""

    __tablename__ = "research_links"
    __table_args__ = (UniqueConstraint("profile_id", "entity", "record_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    profile_id: Mapped[ProfileReference]
    entity: Mapped[str]
    record_id: Mapped[UUID]


class ResearchRecord(Base):
    """The research store."""

    __tablename__ = "research_records"

    link_id: Mapped[UUID] = mapped_column(
        ForeignKey("research_links.id", ondelete="CASCADE"), primary_key=True
    )
    pseudonym: Mapped[str]
    day_offset: Mapped[int]
    fields: Mapped[dict[str, Any]] = mapped_column(JSONB)
