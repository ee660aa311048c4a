from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from aminote.health_records.enums import (
    DoseStatus,
)
from aminote.health_records.models.base import HealthRecord, JsonObject


class Medication(HealthRecord):
    __tablename__ = "medications"

    name: Mapped[str]
    label_set_id: Mapped[UUID | None]
    note: Mapped[str]
    generic_name: Mapped[str | None]


class Revision(HealthRecord):
    __abstract__ = True

    effective_from: Mapped[date]
    effective_time: Mapped[str]
    is_active: Mapped[bool]
    schedule: Mapped[JsonObject]
    end_date: Mapped[date | None]
    changed_terms: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    basis_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    entered_at: Mapped[datetime | None]


class Prescription(Revision):
    __tablename__ = "prescriptions"
    __table_args__ = (CheckConstraint("dose >= 0", name="dose"),)

    medication_id: Mapped[UUID]
    dose: Mapped[float]
    unit: Mapped[str]


class MedDose(HealthRecord):
    __tablename__ = "med_doses"
    __table_args__ = (CheckConstraint("amount >= 0", name="amount"),)

    medication_id: Mapped[UUID]
    medication_name: Mapped[str]
    status: Mapped[DoseStatus]
    amount: Mapped[float]
    unit: Mapped[str]
    taken_at: Mapped[datetime]
    local_date: Mapped[date]
    local_time: Mapped[str]
    scheduled_occurrence: Mapped[JsonObject | None]
