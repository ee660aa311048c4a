from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from aminote.health_records.enums import (
    AminoAcid,
)
from aminote.health_records.models.base import HealthRecord, JsonArray, JsonObject


class CustomFood(HealthRecord):
    __tablename__ = "custom_foods"
    __table_args__ = (CheckConstraint("finished_grams > 0", name="finished_grams"),)

    name: Mapped[str]
    brand: Mapped[str | None]
    group: Mapped[str | None]
    per100g: Mapped[JsonObject]
    provenance: Mapped[JsonObject]
    formula_protein: Mapped[float]
    is_formula: Mapped[bool]
    contains_aspartame: Mapped[bool]
    servings: Mapped[JsonArray]
    serving_renames: Mapped[JsonArray]
    label: Mapped[JsonObject | None]
    ingredients: Mapped[JsonArray]
    finished_grams: Mapped[float | None]
    finished_milliliters: Mapped[float | None]
    density: Mapped[float | None]
    is_weight_nominal: Mapped[bool]


class TypedValue(HealthRecord):
    __tablename__ = "typed_values"

    food_id: Mapped[str]
    nutrient: Mapped[AminoAcid]
    milligrams: Mapped[float]
    protein: Mapped[float]
    is_formula: Mapped[bool]
    contains_aspartame: Mapped[bool]
