"""Blood samples that await a result, and growth."""

from typing import Annotated

from pydantic import Field

from aminote import limits
from aminote.health_records.enums import GrowthKind, Sex
from aminote.schemas import LocalDate, LocalTime, Note, PositiveQuantity, Schema


class PendingSampleData(Schema):
    """A sample that was sent. Entering its results deletes it."""

    collected_at: LocalDate
    collected_time: LocalTime | None
    note: Note


class SampleScheduleData(Schema):
    """A sample is due at `time` on `startDate`, and every `intervalDays` after it."""

    start_date: LocalDate
    interval_days: Annotated[int, Field(strict=True, ge=1, le=limits.MAX_INTERVAL_DAYS)]
    time: LocalTime


class GrowthMeasurementData(Schema):
    """`value` is in kilograms for a weight, and otherwise in centimeters."""

    kind: GrowthKind
    value: PositiveQuantity
    measured_on: LocalDate


class GrowthReferenceData(Schema):
    """Chooses the percentile curves. Without this record, charts have none."""

    sex: Sex
