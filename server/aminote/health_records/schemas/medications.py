from enum import StrEnum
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


class Term(StrEnum):
    AMOUNT = "amount"
    SCHEDULE = "schedule"
    IS_ACTIVE = "isActive"
    END_DATE = "endDate"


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
    generic_name: ShortText | None = None


class Revision(Schema):
    """One dated change of a prescription or a formula plan.

    It sets only `changedTerms`; the other terms continue from the revisions before it, so that
    changes from two phones combine. `changedTerms` is null for a revision that sets every term.
    `basisIds` names the revisions that supplied the terms which its author saw.
    """

    effective_from: LocalDate
    effective_time: LocalTime
    is_active: StrictBool
    schedule: Annotated[
        WeeklySchedule | IntervalSchedule | AsNeededSchedule, Field(discriminator="kind")
    ]
    end_date: LocalDate | None = None
    changed_terms: Annotated[list[Term], Field(max_length=len(Term))] | None = None
    basis_ids: Annotated[list[UUID], Field(max_length=len(Term))] | None = None
    entered_at: Instant | None = None


class PrescriptionData(Revision):
    medication_id: UUID
    dose: Quantity
    unit: ShortText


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
