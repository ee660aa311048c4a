from datetime import date, datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from aminote.health_records.enums import (
    Comparator,
    Disorder,
    Relationship,
)
from aminote.health_records.models.base import HealthRecord, JsonArray


class ProfileDetails(HealthRecord):
    __tablename__ = "profile_details"
    __table_args__ = (CheckConstraint("id = profile_id", name="id"),)

    display_name: Mapped[str]
    birth_date: Mapped[date]
    disorder: Mapped[Disorder]
    subtype: Mapped[str | None]
    relationship: Mapped[Relationship]


class LabResult(HealthRecord):
    __tablename__ = "lab_results"
    __table_args__ = (
        CheckConstraint("value >= 0", name="value"),
        CheckConstraint("range_low <= range_high", name="range"),
    )

    analyte: Mapped[str]
    value: Mapped[float]
    comparator: Mapped[Comparator | None]
    unit: Mapped[str]
    collected_at: Mapped[date]
    range_low: Mapped[float | None]
    range_high: Mapped[float | None]
    note: Mapped[str]
    collected_time: Mapped[str | None]
    entered_at: Mapped[datetime | None]


class Diagnosis(HealthRecord):
    __tablename__ = "diagnoses"

    code: Mapped[str]
    label: Mapped[str]
    diagnosed_on: Mapped[date | None]


class EmergencyPlan(HealthRecord):
    __tablename__ = "emergency_plans"

    contacts: Mapped[JsonArray]
    instructions: Mapped[str]
    allergies: Mapped[str] = mapped_column(server_default="")
