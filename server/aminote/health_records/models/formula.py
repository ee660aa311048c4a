from datetime import date
from uuid import UUID

from sqlalchemy.orm import Mapped

from aminote.health_records.models.base import HealthRecord, JsonObject
from aminote.health_records.models.medications import Revision


class FormulaPlan(Revision):
    __tablename__ = "formula_plans"

    plan_id: Mapped[UUID]
    portion: Mapped[JsonObject]


class SkippedFeed(HealthRecord):
    __tablename__ = "skipped_feeds"

    plan_id: Mapped[UUID]
    local_date: Mapped[date]
    local_time: Mapped[str]


class Supply(HealthRecord):
    __tablename__ = "supplies"

    item_id: Mapped[str]
    package_count: Mapped[float]
    package_name: Mapped[str]
    package_amount: Mapped[float]
    unit: Mapped[str]
    counted_on: Mapped[date]
    counted_time: Mapped[str]
    reorder_days: Mapped[int]
