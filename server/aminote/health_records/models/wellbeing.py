from datetime import date, datetime

from sqlalchemy import CheckConstraint, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from aminote.health_records.enums import (
    DeviceSampleKind,
    DeviceSampleSource,
)
from aminote.health_records.models.base import HealthRecord


class MoodEntry(HealthRecord):
    __tablename__ = "mood_entries"
    __table_args__ = (CheckConstraint("score BETWEEN 1 AND 5", name="score"),)

    score: Mapped[int]
    note: Mapped[str]
    at: Mapped[datetime]
    local_date: Mapped[date]
    local_time: Mapped[str]


class SymptomEntry(HealthRecord):
    __tablename__ = "symptom_entries"
    __table_args__ = (CheckConstraint("severity BETWEEN 1 AND 5", name="severity"),)

    symptoms: Mapped[list[str]] = mapped_column(ARRAY(Text))
    other_symptom: Mapped[str]
    severity: Mapped[int]
    note: Mapped[str]
    at: Mapped[datetime]
    local_date: Mapped[date]
    local_time: Mapped[str]


class DeviceSample(HealthRecord):
    __tablename__ = "device_samples"
    __table_args__ = (CheckConstraint("value >= 0", name="value"),)

    kind: Mapped[DeviceSampleKind]
    value: Mapped[float]
    local_date: Mapped[date]
    source: Mapped[DeviceSampleSource]
