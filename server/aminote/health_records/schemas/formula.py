from typing import Annotated
from uuid import UUID

from pydantic import Field

from aminote import limits
from aminote.health_records.schemas.composition import Portion
from aminote.health_records.schemas.medications import Revision
from aminote.schemas import LocalDate, LocalTime, Name, PositiveQuantity, Quantity, Schema


class FormulaPlanData(Revision):
    """The revisions that share a `planId` are one plan. `portion` is the amount of one feed."""

    plan_id: UUID
    portion: Portion


class SkippedFeedData(Schema):
    """A scheduled feed that was not taken. A feed that was taken is a food log."""

    plan_id: UUID
    local_date: LocalDate
    local_time: LocalTime


class SupplyData(Schema):
    """The stock at one moment: `packageCount` packages, each of `packageAmount` `unit`.

    `itemId` is the ID of a medication, or of a food that a formula plan uses.
    """

    item_id: Name
    package_count: Quantity
    package_name: Name
    package_amount: PositiveQuantity
    unit: Name
    counted_on: LocalDate
    counted_time: LocalTime
    reorder_days: Annotated[int, Field(strict=True, ge=0, le=limits.MAX_REORDER_DAYS)]
