from enum import StrEnum, auto
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StrictBool, model_validator
from pydantic_core import PydanticCustomError

from aminote import limits
from aminote.health_records.enums import TargetKind, TargetNutrient
from aminote.health_records.schemas.composition import Portion
from aminote.health_records.schemas.medications import DoseTimes
from aminote.schemas import (
    Divisor,
    Instant,
    Instructions,
    LocalDate,
    LocalTime,
    Name,
    Note,
    Quantity,
    Schema,
)


class SickDayEventKind(StrEnum):
    START = auto()
    REVISE = auto()
    CONFIRM = auto()
    END = auto()


class UrineKetones(StrEnum):
    NEGATIVE = auto()
    TRACE = auto()
    SMALL = auto()
    MODERATE = auto()
    LARGE = auto()


class Alertness(StrEnum):
    ALERT = auto()
    DROWSY = auto()
    CONFUSED = auto()
    HARD_TO_WAKE = auto()


class StageTarget(Schema):
    nutrient: TargetNutrient
    daily_limit: Divisor
    kind: TargetKind
    includes_formula: StrictBool


class StageFeed(Schema):
    id: UUID
    portion: Portion
    times: DoseTimes


class SickDayStageData(Schema):
    """One stage of the clinic's plan. A nutrient without a target keeps its standing one."""

    name: Name
    created_at: Instant
    targets: Annotated[list[StageTarget], Field(max_length=len(TargetNutrient))]
    feeds: Annotated[list[StageFeed], Field(max_length=limits.MAX_FEEDS_PER_STAGE)]
    instructions: Instructions


class StageSnapshot(SickDayStageData):
    id: UUID


class SickDayEventData(Schema):
    """An illness is the log of these events, so that two phones never write the same record."""

    kind: SickDayEventKind
    stage: StageSnapshot | None
    at: Instant
    local_date: LocalDate
    local_time: LocalTime

    @model_validator(mode="after")
    def check_stage(self) -> Self:
        needs_stage = self.kind in (SickDayEventKind.START, SickDayEventKind.REVISE)
        if needs_stage != (self.stage is not None):
            raise PydanticCustomError(
                "stage_mismatch", "stage must be set exactly when kind is start or revise."
            )
        return self


class Temperature(Schema):
    value: Quantity
    unit: Literal["°C", "°F"]


class Glucose(Schema):
    value: Quantity
    unit: Literal["mg/dL", "mmol/L"]


class CheckInData(Schema):
    """Null is unchecked. `bloodKetones` is in mmol/L. The top `vomitCount` is open-ended."""

    temperature: Temperature | None
    vomit_count: Annotated[int, Field(strict=True, ge=0, le=limits.MAX_VOMIT_COUNT)] | None
    urine_ketones: UrineKetones | None
    blood_ketones: Quantity | None
    glucose: Glucose | None
    alertness: Alertness | None
    note: Note
    at: Instant
    local_date: LocalDate
    local_time: LocalTime
