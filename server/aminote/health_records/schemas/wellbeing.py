from typing import Annotated

from pydantic import Field

from aminote import limits
from aminote.health_records.enums import DeviceSampleKind, DeviceSampleSource
from aminote.schemas import Instant, LocalDate, LocalTime, Name, Note, Quantity, Schema, ShortText

Rating = Annotated[int, Field(strict=True, ge=1, le=5)]


class MoodEntryData(Schema):
    score: Rating
    note: Note
    at: Instant
    local_date: LocalDate
    local_time: LocalTime


class SymptomEntryData(Schema):
    symptoms: Annotated[list[Name], Field(max_length=limits.MAX_SYMPTOMS_PER_ENTRY)]
    other_symptom: ShortText
    severity: Rating
    note: Note
    at: Instant
    local_date: LocalDate
    local_time: LocalTime


class DeviceSampleData(Schema):
    kind: DeviceSampleKind
    value: Quantity
    local_date: LocalDate
    source: DeviceSampleSource
