"""Planned food. Confirming a plan writes a food log or a skipped plan, never the plan itself."""

from uuid import UUID

from aminote.health_records.enums import Meal
from aminote.health_records.schemas.composition import Portion
from aminote.schemas import Instant, LocalDate, Schema


class PlannedEntryData(Schema):
    portion: Portion
    meal: Meal
    local_date: LocalDate
    planned_at: Instant


class SkippedPlanData(Schema):
    """None of the planned entry was eaten. `localDate` is the planned entry's."""

    planned_entry_id: UUID
    local_date: LocalDate
