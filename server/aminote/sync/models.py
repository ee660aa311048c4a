from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aminote.database import Base
from aminote.profiles.models import ProfileReference

# The `filed_on` of a record without a date. A first download begins with these.
UNDATED = date.max


class RecordVersion(Base):
    """The latest write to a record of any entity. Without a row of data, it is a tombstone.

    Keeping all entities' versions in one table lets a pull find a page with one index scan.
    """

    __tablename__ = "record_versions"
    __table_args__ = (
        UniqueConstraint("profile_id", "sequence"),
        Index(None, "profile_id", "filed_on", "sequence"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    profile_id: Mapped[ProfileReference] = mapped_column(primary_key=True)
    entity: Mapped[str] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[int] = mapped_column(BigInteger)
    """The phone's stamp, in epoch milliseconds."""
    write_id: Mapped[UUID]
    entered_by: Mapped[UUID | None] = mapped_column(index=True)
    """No foreign key, whose check locks the user's row once a write. `delete_account` clears it."""
    byte_count: Mapped[int]
    """The size of the version as a pull sends it."""
    filed_on: Mapped[date]
    history: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    """A `RecordHistory`; null until the record's first edit."""
