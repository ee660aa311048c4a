from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from aminote import limits
from aminote.health_records.enums import (
    ExchangeNutrient,
    Meal,
    TargetKind,
    TargetNutrient,
)
from aminote.health_records.models.base import HealthRecord, JsonArray, JsonObject


class Target(HealthRecord):
    __tablename__ = "targets"
    __table_args__ = (CheckConstraint("daily_limit >= 0", name="daily_limit"),)

    nutrient: Mapped[TargetNutrient]
    daily_limit: Mapped[float | None]
    kind: Mapped[TargetKind]
    includes_formula: Mapped[bool]
    effective_from: Mapped[date]
    daily_minimum: Mapped[float | None]
    is_initial: Mapped[bool | None]


class ExchangeUnit(HealthRecord):
    __tablename__ = "exchange_units"
    __table_args__ = (CheckConstraint("milligrams > 0", name="milligrams"),)

    nutrient: Mapped[ExchangeNutrient]
    milligrams: Mapped[float]


class FavoriteFood(HealthRecord):
    __tablename__ = "favorite_foods"

    food_id: Mapped[str]


class UncountedFood(HealthRecord):
    __tablename__ = "uncounted_foods"

    food_id: Mapped[str]


class CustomServing(HealthRecord):
    __tablename__ = "custom_servings"
    __table_args__ = (CheckConstraint("grams > 0", name="grams"),)

    food_id: Mapped[str]
    label: Mapped[str]
    grams: Mapped[float]


class SavedMeal(HealthRecord):
    __tablename__ = "saved_meals"

    name: Mapped[str]
    portions: Mapped[JsonArray]


class FoodLog(HealthRecord):
    __tablename__ = "food_logs"
    __table_args__ = (
        CheckConstraint(
            f"grams BETWEEN {limits.MIN_PORTION_GRAMS} AND {limits.MAX_PORTION_GRAMS}", name="grams"
        ),
    )

    food_id: Mapped[str]
    grams: Mapped[float]
    serving: Mapped[JsonObject | None]
    snapshot: Mapped[JsonObject]
    meal: Mapped[Meal]
    logged_at: Mapped[datetime]
    local_date: Mapped[date]
    eaten_at: Mapped[datetime | None]
    local_time: Mapped[str | None]
    feed_occurrence: Mapped[JsonObject | None]
    planned_entry_id: Mapped[UUID | None]
