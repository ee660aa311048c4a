"""The synced entities. A new one needs a schema, a model, a migration and a line here."""

from typing import NamedTuple

from aminote.health_records import models
from aminote.health_records.schemas import (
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
from aminote.schemas import Schema


class Entity(NamedTuple):
    schema: type[Schema]
    model: type[models.base.HealthRecord]


PROFILE_ENTITY = "profile"

ENTITIES: dict[str, Entity] = {
    PROFILE_ENTITY: Entity(clinical.ProfileData, models.clinical.ProfileDetails),
    "target": Entity(diet.TargetData, models.diet.Target),
    "exchange_unit": Entity(diet.ExchangeUnitData, models.diet.ExchangeUnit),
    "custom_food": Entity(custom_food.CustomFoodData, models.custom_food.CustomFood),
    "favorite_food": Entity(diet.FavoriteFoodData, models.diet.FavoriteFood),
    "uncounted_food": Entity(diet.UncountedFoodData, models.diet.UncountedFood),
    "counted_food": Entity(diet_settings.CountedFoodData, models.diet_settings.CountedFood),
    "diet_settings": Entity(diet_settings.DietSettingsData, models.diet_settings.DietSettings),
    "planned_entry": Entity(planning.PlannedEntryData, models.planning.PlannedEntry),
    "skipped_plan": Entity(planning.SkippedPlanData, models.planning.SkippedPlan),
    "custom_serving": Entity(diet.CustomServingData, models.diet.CustomServing),
    "typed_value": Entity(custom_food.TypedValueData, models.custom_food.TypedValue),
    "saved_meal": Entity(diet.SavedMealData, models.diet.SavedMeal),
    "food_log": Entity(diet.FoodLogData, models.diet.FoodLog),
    "breastfeed": Entity(feeds.BreastfeedData, models.feeds.Breastfeed),
    "mood_entry": Entity(wellbeing.MoodEntryData, models.wellbeing.MoodEntry),
    "symptom_entry": Entity(wellbeing.SymptomEntryData, models.wellbeing.SymptomEntry),
    "medication": Entity(medications.MedicationData, models.medications.Medication),
    "prescription": Entity(medications.PrescriptionData, models.medications.Prescription),
    "med_dose": Entity(medications.MedDoseData, models.medications.MedDose),
    "formula_plan": Entity(formula.FormulaPlanData, models.formula.FormulaPlan),
    "skipped_feed": Entity(formula.SkippedFeedData, models.formula.SkippedFeed),
    "supply": Entity(formula.SupplyData, models.formula.Supply),
    "lab_result": Entity(clinical.LabResultData, models.clinical.LabResult),
    "pending_sample": Entity(monitoring.PendingSampleData, models.monitoring.PendingSample),
    "sample_schedule": Entity(monitoring.SampleScheduleData, models.monitoring.SampleSchedule),
    "growth_measurement": Entity(
        monitoring.GrowthMeasurementData, models.monitoring.GrowthMeasurement
    ),
    "growth_reference": Entity(monitoring.GrowthReferenceData, models.monitoring.GrowthReference),
    "diagnosis": Entity(clinical.DiagnosisData, models.clinical.Diagnosis),
    "emergency_plan": Entity(clinical.EmergencyPlanData, models.clinical.EmergencyPlan),
    "sick_day_stage": Entity(sick_days.SickDayStageData, models.sick_days.SickDayStage),
    "sick_day_event": Entity(sick_days.SickDayEventData, models.sick_days.SickDayEvent),
    "check_in": Entity(sick_days.CheckInData, models.sick_days.CheckIn),
    "import_part": Entity(imports.ImportPartData, models.imports.ImportPart),
    "device_sample": Entity(wellbeing.DeviceSampleData, models.wellbeing.DeviceSample),
}
