from sqlalchemy.orm import Mapped

from aminote.health_records.enums import (
    DayLayout,
)
from aminote.health_records.models.base import HealthRecord, JsonObject


class CountedFood(HealthRecord):
    __tablename__ = "counted_foods"

    food_id: Mapped[str]


class DietSettings(HealthRecord):
    __tablename__ = "diet_settings"

    day_layout: Mapped[DayLayout | None]
    free_food_rule: Mapped[JsonObject | None]
