"""The synced entities. A new one needs a schema, a model, a migration and a line here."""

from typing import NamedTuple

from aminote.health_records import models, sick_day_models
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
    model: type[models.HealthRecord]


PROFILE_ENTITY = "profile"

ENTITIES: dict[str, Entity] = {
    PROFILE_ENTITY: Entity(clinical.ProfileData, models.ProfileDetails),
    "target": Entity(diet.TargetData, models.Target),
    "exchange_unit": Entity(diet.ExchangeUnitData, models.ExchangeUnit),
    "custom_food": Entity(custom_food.CustomFoodData, models.CustomFood),
    "favorite_food": Entity(diet.FavoriteFoodData, models.FavoriteFood),
    "uncounted_food": Entity(diet.UncountedFoodData, models.UncountedFood),
    "counted_food": Entity(diet_settings.CountedFoodData, models.CountedFood),
    "diet_settings": Entity(diet_settings.DietSettingsData, models.DietSettings),
    "planned_entry": Entity(planning.PlannedEntryData, models.PlannedEntry),
    "skipped_plan": Entity(planning.SkippedPlanData, models.SkippedPlan),
    "custom_serving": Entity(diet.CustomServingData, models.CustomServing),
    "typed_value": Entity(custom_food.TypedValueData, models.TypedValue),
    "saved_meal": Entity(diet.SavedMealData, models.SavedMeal),
    "food_log": Entity(diet.FoodLogData, models.FoodLog),
    "breastfeed": Entity(feeds.BreastfeedData, models.Breastfeed),
    "mood_entry": Entity(wellbeing.MoodEntryData, models.MoodEntry),
    "symptom_entry": Entity(wellbeing.SymptomEntryData, models.SymptomEntry),
    "medication": Entity(medications.MedicationData, models.Medication),
    "prescription": Entity(medications.PrescriptionData, models.Prescription),
    "med_dose": Entity(medications.MedDoseData, models.MedDose),
    "formula_plan": Entity(formula.FormulaPlanData, models.FormulaPlan),
    "skipped_feed": Entity(formula.SkippedFeedData, models.SkippedFeed),
    "supply": Entity(formula.SupplyData, models.Supply),
    "lab_result": Entity(clinical.LabResultData, models.LabResult),
    "pending_sample": Entity(monitoring.PendingSampleData, models.PendingSample),
    "sample_schedule": Entity(monitoring.SampleScheduleData, models.SampleSchedule),
    "growth_measurement": Entity(monitoring.GrowthMeasurementData, models.GrowthMeasurement),
    "growth_reference": Entity(monitoring.GrowthReferenceData, models.GrowthReference),
    "diagnosis": Entity(clinical.DiagnosisData, models.Diagnosis),
    "emergency_plan": Entity(clinical.EmergencyPlanData, models.EmergencyPlan),
    "sick_day_stage": Entity(sick_days.SickDayStageData, sick_day_models.SickDayStage),
    "sick_day_event": Entity(sick_days.SickDayEventData, sick_day_models.SickDayEvent),
    "check_in": Entity(sick_days.CheckInData, sick_day_models.CheckIn),
    "import_part": Entity(imports.ImportPartData, models.ImportPart),
    "device_sample": Entity(wellbeing.DeviceSampleData, models.DeviceSample),
}
