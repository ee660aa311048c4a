from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from aminote import limits
from aminote.health_records.enums import ExchangeNutrient, Meal, TargetKind, TargetNutrient
from aminote.health_records.schemas.composition import Portion, PortionList, Serving
from aminote.schemas import Divisor, Instant, LocalDate, LocalTime, Name, Quantity, Schema


class TargetData(Schema):
    """A null `dailyLimit` ends the target from `effectiveFrom`.

    An initial target also covers the days before its nutrient's first change. Where `isInitial` is
    null, the targets with the earliest date among those are the initial ones.
    """

    nutrient: TargetNutrient
    daily_limit: Divisor | None
    kind: TargetKind
    includes_formula: StrictBool
    effective_from: LocalDate
    daily_minimum: Quantity | None = None
    is_initial: StrictBool | None = None


class ExchangeUnitData(Schema):
    """An exchange of 1 g of protein has 1000 `milligrams`."""

    nutrient: ExchangeNutrient
    milligrams: Annotated[Quantity, Field(ge=limits.MIN_EXCHANGE_MILLIGRAMS)]


class FavoriteFoodData(Schema):
    food_id: Name


class UncountedFoodData(Schema):
    food_id: Name


class CustomServingData(Serving):
    food_id: Name


class SavedMealData(Schema):
    name: Name
    portions: PortionList


class FeedOccurrence(Schema):
    """The scheduled feed of a formula plan that an entry answers."""

    plan_id: UUID
    date: LocalDate
    time: LocalTime


class FoodLogData(Portion):
    """`eatenAt` and `localTime` give the time eaten, and are null when it was not recorded."""

    meal: Meal
    logged_at: Instant
    local_date: LocalDate
    eaten_at: Instant | None = None
    local_time: LocalTime | None = None
    feed_occurrence: FeedOccurrence | None = None
    planned_entry_id: UUID | None = None
