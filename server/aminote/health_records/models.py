"""One table for each synced entity, with a column for each field of the entity's schema.

No table references another: a log or a dose stays valid when its food or medication is deleted.
"""

from datetime import date, datetime
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aminote import limits
from aminote.database import Base
from aminote.health_records.enums import (
    AminoAcid,
    BreastSide,
    Comparator,
    DayLayout,
    DeviceSampleKind,
    DeviceSampleSource,
    Disorder,
    DoseStatus,
    ExchangeNutrient,
    GrowthKind,
    Meal,
    Relationship,
    Sex,
    TargetKind,
    TargetNutrient,
)
from aminote.profiles.models import ProfileReference

JsonObject = Annotated[dict[str, Any], mapped_column(JSONB)]
JsonArray = Annotated[list[dict[str, Any]], mapped_column(JSONB)]


class HealthRecord(Base):
    __abstract__ = True

    profile_id: Mapped[ProfileReference] = mapped_column(primary_key=True, sort_order=-2)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


class ProfileDetails(HealthRecord):
    __tablename__ = "profile_details"
    __table_args__ = (CheckConstraint("id = profile_id", name="id"),)

    display_name: Mapped[str]
    birth_date: Mapped[date]
    disorder: Mapped[Disorder]
    subtype: Mapped[str | None]
    relationship: Mapped[Relationship]


class Target(HealthRecord):
    __tablename__ = "targets"
    __table_args__ = (CheckConstraint("daily_limit >= 0", name="daily_limit"),)

    nutrient: Mapped[TargetNutrient]
    daily_limit: Mapped[float | None]
    kind: Mapped[TargetKind]
    includes_formula: Mapped[bool]
    effective_from: Mapped[date]
    daily_minimum: Mapped[float | None]
    is_initial: Mapped[bool | None]


class ExchangeUnit(HealthRecord):
    __tablename__ = "exchange_units"
    __table_args__ = (CheckConstraint("milligrams > 0", name="milligrams"),)

    nutrient: Mapped[ExchangeNutrient]
    milligrams: Mapped[float]


class CustomFood(HealthRecord):
    __tablename__ = "custom_foods"
    __table_args__ = (CheckConstraint("finished_grams > 0", name="finished_grams"),)

    name: Mapped[str]
    brand: Mapped[str | None]
    group: Mapped[str | None]
    per100g: Mapped[JsonObject]
    provenance: Mapped[JsonObject]
    formula_protein: Mapped[float]
    is_formula: Mapped[bool]
    contains_aspartame: Mapped[bool]
    servings: Mapped[JsonArray]
    serving_renames: Mapped[JsonArray]
    label: Mapped[JsonObject | None]
    ingredients: Mapped[JsonArray]
    finished_grams: Mapped[float | None]
    finished_milliliters: Mapped[float | None]
    density: Mapped[float | None]
    is_weight_nominal: Mapped[bool]


class TypedValue(HealthRecord):
    __tablename__ = "typed_values"

    food_id: Mapped[str]
    nutrient: Mapped[AminoAcid]
    milligrams: Mapped[float]
    protein: Mapped[float]
    is_formula: Mapped[bool]
    contains_aspartame: Mapped[bool]


class FavoriteFood(HealthRecord):
    __tablename__ = "favorite_foods"

    food_id: Mapped[str]


class UncountedFood(HealthRecord):
    __tablename__ = "uncounted_foods"

    food_id: Mapped[str]


class CountedFood(HealthRecord):
    __tablename__ = "counted_foods"

    food_id: Mapped[str]


class DietSettings(HealthRecord):
    __tablename__ = "diet_settings"

    day_layout: Mapped[DayLayout | None]
    free_food_rule: Mapped[JsonObject | None]


class PlannedEntry(HealthRecord):
    __tablename__ = "planned_entries"

    portion: Mapped[JsonObject]
    meal: Mapped[Meal]
    local_date: Mapped[date]
    planned_at: Mapped[datetime]


class SkippedPlan(HealthRecord):
    __tablename__ = "skipped_plans"

    planned_entry_id: Mapped[UUID]
    local_date: Mapped[date]


class CustomServing(HealthRecord):
    __tablename__ = "custom_servings"
    __table_args__ = (CheckConstraint("grams > 0", name="grams"),)

    food_id: Mapped[str]
    label: Mapped[str]
    grams: Mapped[float]


class SavedMeal(HealthRecord):
    __tablename__ = "saved_meals"

    name: Mapped[str]
    portions: Mapped[JsonArray]


class FoodLog(HealthRecord):
    __tablename__ = "food_logs"
    __table_args__ = (
        CheckConstraint(
            f"grams BETWEEN {limits.MIN_PORTION_GRAMS} AND {limits.MAX_PORTION_GRAMS}", name="grams"
        ),
    )

    food_id: Mapped[str]
    grams: Mapped[float]
    serving: Mapped[JsonObject | None]
    snapshot: Mapped[JsonObject]
    meal: Mapped[Meal]
    logged_at: Mapped[datetime]
    local_date: Mapped[date]
    eaten_at: Mapped[datetime | None]
    local_time: Mapped[str | None]
    feed_occurrence: Mapped[JsonObject | None]
    planned_entry_id: Mapped[UUID | None]


class Breastfeed(HealthRecord):
    __tablename__ = "breastfeeds"
    __table_args__ = (CheckConstraint("minutes > 0", name="minutes"),)

    minutes: Mapped[int]
    side: Mapped[BreastSide | None]
    at: Mapped[datetime]
    local_date: Mapped[date]
    local_time: Mapped[str]


class MoodEntry(HealthRecord):
    __tablename__ = "mood_entries"
    __table_args__ = (CheckConstraint("score BETWEEN 1 AND 5", name="score"),)

    score: Mapped[int]
    note: Mapped[str]
    at: Mapped[datetime]
    local_date: Mapped[date]
    local_time: Mapped[str]


class SymptomEntry(HealthRecord):
    __tablename__ = "symptom_entries"
    __table_args__ = (CheckConstraint("severity BETWEEN 1 AND 5", name="severity"),)

    symptoms: Mapped[list[str]] = mapped_column(ARRAY(Text))
    other_symptom: Mapped[str]
    severity: Mapped[int]
    note: Mapped[str]
    at: Mapped[datetime]
    local_date: Mapped[date]
    local_time: Mapped[str]


class Medication(HealthRecord):
    __tablename__ = "medications"

    name: Mapped[str]
    label_set_id: Mapped[UUID | None]
    note: Mapped[str]
    generic_name: Mapped[str | None]


class Revision(HealthRecord):
    __abstract__ = True

    effective_from: Mapped[date]
    effective_time: Mapped[str]
    is_active: Mapped[bool]
    schedule: Mapped[JsonObject]
    end_date: Mapped[date | None]
    changed_terms: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    basis_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    entered_at: Mapped[datetime | None]


class Prescription(Revision):
    __tablename__ = "prescriptions"
    __table_args__ = (CheckConstraint("dose >= 0", name="dose"),)

    medication_id: Mapped[UUID]
    dose: Mapped[float]
    unit: Mapped[str]


class FormulaPlan(Revision):
    __tablename__ = "formula_plans"

    plan_id: Mapped[UUID]
    portion: Mapped[JsonObject]


class SkippedFeed(HealthRecord):
    __tablename__ = "skipped_feeds"

    plan_id: Mapped[UUID]
    local_date: Mapped[date]
    local_time: Mapped[str]


class Supply(HealthRecord):
    __tablename__ = "supplies"

    item_id: Mapped[str]
    package_count: Mapped[float]
    package_name: Mapped[str]
    package_amount: Mapped[float]
    unit: Mapped[str]
    counted_on: Mapped[date]
    counted_time: Mapped[str]
    reorder_days: Mapped[int]


class MedDose(HealthRecord):
    __tablename__ = "med_doses"
    __table_args__ = (CheckConstraint("amount >= 0", name="amount"),)

    medication_id: Mapped[UUID]
    medication_name: Mapped[str]
    status: Mapped[DoseStatus]
    amount: Mapped[float]
    unit: Mapped[str]
    taken_at: Mapped[datetime]
    local_date: Mapped[date]
    local_time: Mapped[str]
    scheduled_occurrence: Mapped[JsonObject | None]


class LabResult(HealthRecord):
    __tablename__ = "lab_results"
    __table_args__ = (
        CheckConstraint("value >= 0", name="value"),
        CheckConstraint("range_low <= range_high", name="range"),
    )

    analyte: Mapped[str]
    value: Mapped[float]
    comparator: Mapped[Comparator | None]
    unit: Mapped[str]
    collected_at: Mapped[date]
    range_low: Mapped[float | None]
    range_high: Mapped[float | None]
    note: Mapped[str]
    collected_time: Mapped[str | None]
    entered_at: Mapped[datetime | None]


class PendingSample(HealthRecord):
    __tablename__ = "pending_samples"

    collected_at: Mapped[date]
    collected_time: Mapped[str | None]
    note: Mapped[str]


class SampleSchedule(HealthRecord):
    __tablename__ = "sample_schedules"
    __table_args__ = (CheckConstraint("interval_days > 0", name="interval_days"),)

    start_date: Mapped[date]
    interval_days: Mapped[int]
    time: Mapped[str]


class GrowthMeasurement(HealthRecord):
    __tablename__ = "growth_measurements"
    __table_args__ = (CheckConstraint("value > 0", name="value"),)

    kind: Mapped[GrowthKind]
    value: Mapped[float]
    measured_on: Mapped[date]


class GrowthReference(HealthRecord):
    __tablename__ = "growth_references"

    sex: Mapped[Sex]


class Diagnosis(HealthRecord):
    __tablename__ = "diagnoses"

    code: Mapped[str]
    label: Mapped[str]
    diagnosed_on: Mapped[date | None]


class EmergencyPlan(HealthRecord):
    __tablename__ = "emergency_plans"

    contacts: Mapped[JsonArray]
    instructions: Mapped[str]
    allergies: Mapped[str] = mapped_column(server_default="")


class DeviceSample(HealthRecord):
    __tablename__ = "device_samples"
    __table_args__ = (CheckConstraint("value >= 0", name="value"),)

    kind: Mapped[DeviceSampleKind]
    value: Mapped[float]
    local_date: Mapped[date]
    source: Mapped[DeviceSampleSource]


class ImportPart(HealthRecord):
    __tablename__ = "import_parts"

    import_id: Mapped[UUID]
    file_name: Mapped[str]
    imported_at: Mapped[datetime]
    local_date: Mapped[date]
    record_entity: Mapped[str]
    record_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
