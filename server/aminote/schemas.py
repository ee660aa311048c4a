"""The base schema and the field types that every package shares."""

from datetime import UTC, date, datetime
from typing import Annotated

from email_validator import validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from aminote import limits


class Schema(BaseModel):
    """Attributes are snake_case in Python and camelCase on the wire."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def format_instant(instant: datetime) -> str:
    """Formats as JavaScript's `toISOString`, so that a phone receives the text that it sent."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def convert_to_utc(instant: datetime) -> datetime:
    """PostgreSQL refuses an offset of 16 hours or more."""
    return instant.astimezone(UTC)


def check_divisor(quantity: float) -> float:
    """Phones handle 0, but dividing by a tiny quantity overflows."""
    if 0 < quantity < limits.MIN_QUANTITY:
        raise PydanticCustomError("too_small", "The value must be 0 or at least minQuantity.")
    return quantity


def normalize_email(address: str) -> str:
    """Returns the lower-case ASCII form, which needs no SMTPUTF8 support from the mail server."""
    # Header parsers decode an RFC 2047 encoded word, which can hide a line break.
    if "=?" in address:
        raise ValueError("The address must not contain an encoded word.")
    validated = validate_email(address, allow_smtputf8=False, check_deliverability=False)
    return f"{validated.local_part}@{validated.ascii_domain}".lower()


# PostgreSQL cannot store NUL in text or JSON.
NO_NUL_PATTERN = r"^[^\x00]*$"

ShortText = Annotated[
    str, StringConstraints(max_length=limits.MAX_NAME_LENGTH, pattern=NO_NUL_PATTERN)
]
Name = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=1,
        max_length=limits.MAX_NAME_LENGTH,
        pattern=NO_NUL_PATTERN,
    ),
]
Description = Annotated[
    str, StringConstraints(max_length=limits.MAX_DESCRIPTION_LENGTH, pattern=NO_NUL_PATTERN)
]
Note = Annotated[str, StringConstraints(max_length=limits.MAX_NOTE_LENGTH, pattern=NO_NUL_PATTERN)]
Instructions = Annotated[
    str, StringConstraints(max_length=limits.MAX_INSTRUCTIONS_LENGTH, pattern=NO_NUL_PATTERN)
]
EmailAddress = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=limits.MAX_EMAIL_LENGTH),
    AfterValidator(normalize_email),
]

Quantity = Annotated[float, Field(strict=True, ge=0, le=limits.MAX_QUANTITY)]
PositiveQuantity = Annotated[
    float, Field(strict=True, ge=limits.MIN_QUANTITY, le=limits.MAX_QUANTITY)
]
Divisor = Annotated[Quantity, AfterValidator(check_divisor)]

LocalDate = Annotated[date, Field(ge=date(1800, 1, 1), le=date(2999, 12, 31))]
LocalTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1800, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    AfterValidator(convert_to_utc),
    PlainSerializer(format_instant, when_used="json"),
]
