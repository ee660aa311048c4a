from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool

from aminote import limits
from aminote.health_records.enums import DoseStatus
from aminote.schemas import Instant, LocalDate, LocalTime, Name, Note, Quantity, Schema, ShortText

Weekday = Annotated[int, Field(strict=True, ge=0, le=6, description="0 is Sunday.")]
DoseTimes = Annotated[
    list[LocalTime], Field(min_length=1, max_length=limits.MAX_TIMES_PER_SCHEDULE)
]


class WeeklySchedule(Schema):
    kind: Literal["weekly"]
    weekdays: Annotated[list[Weekday], Field(min_length=1, max_length=7)]
    times: DoseTimes


class IntervalSchedule(Schema):
    kind: Literal["interval"]
    interval_days: Annotated[int, Field(strict=True, ge=1, le=limits.MAX_INTERVAL_DAYS)]
    start_date: LocalDate
    times: DoseTimes


class AsNeededSchedule(Schema):
    kind: Literal["as_needed"]


class MedicationData(Schema):
    name: Name
    label_set_id: UUID | None
    note: Note


class PrescriptionData(Schema):
    medication_id: UUID
    effective_from: LocalDate
    effective_time: LocalTime
    dose: Quantity
    unit: ShortText
    is_active: StrictBool
    schedule: Annotated[
        WeeklySchedule | IntervalSchedule | AsNeededSchedule, Field(discriminator="kind")
    ]


class ScheduledOccurrence(Schema):
    date: LocalDate
    time: LocalTime


class MedDoseData(Schema):
    medication_id: UUID
    medication_name: Name
    status: DoseStatus
    amount: Quantity
    unit: ShortText
    taken_at: Instant
    local_date: LocalDate
    local_time: LocalTime
    scheduled_occurrence: ScheduledOccurrence | None
