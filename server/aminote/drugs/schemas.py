from uuid import UUID

from pydantic import BaseModel

from aminote.schemas import Schema


class DrugMatch(Schema):
    name: str
    generic_name: str | None
    """Present for a brand."""
    label_set_id: UUID | None
    """Identifies the product's label on DailyMed."""


class DrugEntry(BaseModel):
    """A drug as the starter list or DailyMed's file describes it."""

    name: str
    generic_name: str | None = None
    label_set_id: UUID | None = None
    synonyms: list[str] = []
    keywords: list[str] = []
    """Text that finds the drug but does not affect its position in the results."""
