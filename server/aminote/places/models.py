from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from aminote.clock import get_current_time
from aminote.database import Base


class PlaceType(StrEnum):
    STORE = auto()
    RESTAURANT = auto()


class PlaceDetails(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    name: Mapped[str]
    type: Mapped[PlaceType]
    city: Mapped[str]
    address: Mapped[str]
    notes: Mapped[str]


class Place(PlaceDetails):
    """A place that every user sees."""

    __tablename__ = "places"
    __table_args__ = (
        CheckConstraint("abs(latitude) <= 90 AND abs(longitude) <= 180", name="coordinates"),
        Index("places_location_idx", text("point(longitude, latitude)"), postgresql_using="gist"),
    )

    latitude: Mapped[float]
    longitude: Mapped[float]
    city_key: Mapped[str] = mapped_column(Text(collation="C"), index=True)
    attribution: Mapped[str | None]
    is_imported: Mapped[bool]


class PlaceSuggestion(PlaceDetails):
    """A place that only its author sees until it is approved.

    It has no coordinates, because the phone could only supply the user's own.
    """

    __tablename__ = "place_suggestions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
