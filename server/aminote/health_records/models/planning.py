from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from aminote.health_records.enums import (
    Meal,
)
from aminote.health_records.models.base import HealthRecord, JsonObject


class PlannedEntry(HealthRecord):
    __tablename__ = "planned_entries"

    portion: Mapped[JsonObject]
    meal: Mapped[Meal]
    local_date: Mapped[date]
    planned_at: Mapped[datetime]


class SkippedPlan(HealthRecord):
    __tablename__ = "skipped_plans"

    planned_entry_id: Mapped[UUID]
    local_date: Mapped[date]
