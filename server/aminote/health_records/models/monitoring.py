from datetime import date

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from aminote.health_records.enums import (
    GrowthKind,
    Sex,
)
from aminote.health_records.models.base import HealthRecord


class PendingSample(HealthRecord):
    __tablename__ = "pending_samples"

    collected_at: Mapped[date]
    collected_time: Mapped[str | None]
    note: Mapped[str]


class SampleSchedule(HealthRecord):
    __tablename__ = "sample_schedules"
    __table_args__ = (CheckConstraint("interval_days > 0", name="interval_days"),)

    start_date: Mapped[date]
    interval_days: Mapped[int]
    time: Mapped[str]


class GrowthMeasurement(HealthRecord):
    __tablename__ = "growth_measurements"
    __table_args__ = (CheckConstraint("value > 0", name="value"),)

    kind: Mapped[GrowthKind]
    value: Mapped[float]
    measured_on: Mapped[date]


class GrowthReference(HealthRecord):
    __tablename__ = "growth_references"

    sex: Mapped[Sex]
