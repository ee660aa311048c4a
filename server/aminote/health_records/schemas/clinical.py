from typing import Annotated, Self

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from aminote import limits
from aminote.health_records.enums import Comparator, Disorder, Relationship
from aminote.schemas import (
    Description,
    Instant,
    Instructions,
    LocalDate,
    LocalTime,
    Name,
    Note,
    Quantity,
    Schema,
    ShortText,
)


class ProfileData(Schema):
    display_name: Name
    birth_date: LocalDate
    disorder: Disorder
    subtype: Annotated[Name | None, Field(description="A code, or a typed name.")] = None
    relationship: Relationship


class LabResultData(Schema):
    analyte: Name
    value: Quantity
    comparator: Comparator | None
    unit: ShortText
    collected_at: LocalDate
    range_low: Quantity | None
    range_high: Quantity | None
    note: Note
    collected_time: LocalTime | None = None
    # Orders results with equal dates and times. No edit changes it.
    entered_at: Instant | None = None

    @model_validator(mode="after")
    def check_range_order(self) -> Self:
        low, high = self.range_low, self.range_high
        if low is not None and high is not None and low > high:
            raise PydanticCustomError("range_reversed", "rangeLow must not exceed rangeHigh.")
        return self


class DiagnosisData(Schema):
    code: Name
    # The longest ICD-10-CM labels exceed maxNameLength.
    label: Description
    diagnosed_on: LocalDate | None


class EmergencyContact(Schema):
    label: ShortText
    phone: ShortText


class EmergencyPlanData(Schema):
    contacts: Annotated[list[EmergencyContact], Field(max_length=limits.MAX_EMERGENCY_CONTACTS)]
    instructions: Instructions
    allergies: Description = ""
