from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from aminote.clock import get_current_time
from aminote.database import Base

# A literal, which a prepared statement needs in order to use the partial index.
IS_CURATED = text("origin <> 'usda'")


class ProductOrigin(StrEnum):
    USDA = auto()
    OPERATOR = auto()
    FAMILY = auto()


class Product(Base):
    """A `ProductLabel` in columns, which import several times faster than JSON."""

    __tablename__ = "products"
    __table_args__ = (
        Index("products_search_idx", "search_vector", postgresql_using="gin"),
        Index(
            "products_curated_search_idx",
            "search_vector",
            postgresql_using="gin",
            postgresql_where=IS_CURATED,
        ),
    )

    key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    """The barcode without leading zeros, or else a digest of the brand and the name."""
    origin: Mapped[ProductOrigin] = mapped_column(primary_key=True)
    name: Mapped[str]
    brand: Mapped[str | None]
    basis_grams: Mapped[float]
    basis_unit: Mapped[str]
    protein: Mapped[float]
    kcal: Mapped[float | None]
    amino_acids: Mapped[dict[str, float]] = mapped_column(JSONB)
    bounded_nutrients: Mapped[list[str]] = mapped_column(ARRAY(Text))
    zero_protein: Mapped[str | None]
    serving_label: Mapped[str]
    serving_grams: Mapped[float | None]
    is_formula: Mapped[bool]
    contains_aspartame: Mapped[bool | None]
    added_amino_acids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_prepared: Mapped[bool]
    source: Mapped[str]
    source_date: Mapped[date]
    name_words: Mapped[str] = mapped_column(Text(collation="C"), index=True)
    search_vector: Mapped[str] = mapped_column(TSVECTOR)


class ProductSuggestion(Base):
    """A label that only its author sees until it is approved. It refers to no profile."""

    __tablename__ = "product_suggestions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    data: Mapped[dict[str, Any]] = mapped_column(JSONB)
