from typing import Annotated

from pydantic import Field

from aminote import limits
from aminote.health_records.enums import AminoAcid, DayLayout
from aminote.schemas import Name, Quantity, Schema


class ProduceThreshold(Schema):
    amino_acid: AminoAcid
    milligrams: Quantity


class FreeFoodRule(Schema):
    """Thresholds are per 100 g and inclusive. A food named in `exceptions` always counts."""

    max_protein: Quantity | None
    max_produce: ProduceThreshold | None
    exceptions: Annotated[list[Name], Field(max_length=limits.MAX_FREE_FOOD_EXCEPTIONS)]


class DietSettingsData(Schema):
    """A null `dayLayout` follows the profile's age."""

    day_layout: DayLayout | None
    free_food_rule: FreeFoodRule | None


class CountedFoodData(Schema):
    """The food counts even if the free-food rule would exempt it."""

    food_id: Name
