from pydantic import StrictBool

from aminote.health_records.enums import AminoAcid, Meal, TargetKind, TargetNutrient
from aminote.health_records.schemas.composition import Portion, PortionList, Serving
from aminote.schemas import Instant, LocalDate, Name, PositiveQuantity, Quantity, Schema


class TargetData(Schema):
    """A null `dailyLimit` ends the target from `effectiveFrom`."""

    nutrient: TargetNutrient
    daily_limit: Quantity | None
    kind: TargetKind
    includes_formula: StrictBool
    effective_from: LocalDate


class ExchangeUnitData(Schema):
    nutrient: AminoAcid
    milligrams: PositiveQuantity


class FavoriteFoodData(Schema):
    food_id: Name


class UncountedFoodData(Schema):
    food_id: Name


class CustomServingData(Serving):
    food_id: Name


class SavedMealData(Schema):
    name: Name
    portions: PortionList


class FoodLogData(Portion):
    meal: Meal
    logged_at: Instant
    local_date: LocalDate
