"""One table for each synced entity, with a column for each field of the entity's schema.

Each module mirrors the one of the same name in `schemas`.
No table references another: a log or a dose stays valid when its food or medication is deleted.
"""

from aminote.health_records.models import (
    base,
    clinical,
    custom_food,
    diet,
    diet_settings,
    feeds,
    formula,
    imports,
    medications,
    monitoring,
    planning,
    sick_days,
    wellbeing,
)

__all__ = [
    "base",
    "clinical",
    "custom_food",
    "diet",
    "diet_settings",
    "feeds",
    "formula",
    "imports",
    "medications",
    "monitoring",
    "planning",
    "sick_days",
    "wellbeing",
]
