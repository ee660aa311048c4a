from typing import Annotated

from pydantic import Field

from aminote import limits
from aminote.health_records.enums import BreastSide
from aminote.schemas import Instant, LocalDate, LocalTime, Schema


class BreastfeedData(Schema):
    """It has no amount, so it counts toward no total."""

    minutes: Annotated[int, Field(strict=True, ge=1, le=limits.MAX_BREASTFEED_MINUTES)]
    side: BreastSide | None
    at: Instant
    local_date: LocalDate
    local_time: LocalTime
