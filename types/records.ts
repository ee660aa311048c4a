import type { components } from './apiSchema';

export type Schemas = components['schemas'];

export interface EntityData {
  /** `unknown` stands for a disorder that only a newer release knows, and is never written. */
  profile: Omit<Schemas['ProfileData'], 'disorder'> & { disorder: Schemas['Disorder'] | 'unknown' };
  target: Schemas['TargetData'];
  exchange_unit: Schemas['ExchangeUnitData'];
  custom_food: Schemas['CustomFoodData'];
  favorite_food: Schemas['FavoriteFoodData'];
  uncounted_food: Schemas['UncountedFoodData'];
  counted_food: Schemas['CountedFoodData'];
  diet_settings: Schemas['DietSettingsData'];
  planned_entry: Schemas['PlannedEntryData'];
  skipped_plan: Schemas['SkippedPlanData'];
  custom_serving: Schemas['CustomServingData'];
  typed_value: Schemas['TypedValueData'];
  saved_meal: Schemas['SavedMealData'];
  food_log: Schemas['FoodLogData'];
  breastfeed: Schemas['BreastfeedData'];
  mood_entry: Schemas['MoodEntryData'];
  symptom_entry: Schemas['SymptomEntryData'];
  medication: Schemas['MedicationData'];
  prescription: Schemas['PrescriptionData'];
  med_dose: Schemas['MedDoseData'];
  formula_plan: Schemas['FormulaPlanData'];
  skipped_feed: Schemas['SkippedFeedData'];
  supply: Schemas['SupplyData'];
  lab_result: Schemas['LabResultData'];
  pending_sample: Schemas['PendingSampleData'];
  sample_schedule: Schemas['SampleScheduleData'];
  growth_measurement: Schemas['GrowthMeasurementData'];
  growth_reference: Schemas['GrowthReferenceData'];
  diagnosis: Schemas['DiagnosisData'];
  emergency_plan: Schemas['EmergencyPlanData'];
  sick_day_stage: Schemas['SickDayStageData'];
  sick_day_event: Schemas['SickDayEventData'];
  check_in: Schemas['CheckInData'];
  import_part: Schemas['ImportPartData'];
  device_sample: Schemas['DeviceSampleData'];
}

export type EntityName = keyof EntityData;

/** The entities that are filed under a date. Their history loads on demand. */
export type DatedEntityName =
  | 'food_log'
  | 'breastfeed'
  | 'planned_entry'
  | 'skipped_plan'
  | 'mood_entry'
  | 'symptom_entry'
  | 'check_in'
  | 'med_dose'
  | 'skipped_feed'
  | 'lab_result'
  | 'import_part'
  | 'device_sample';

export interface RecordMetadata {
  id: string;
  profileId: string;
  /** Epoch milliseconds. */
  updatedAt: number;
  /** The user who created the record; null after that account's deletion. */
  enteredBy: string | null;
  /** Absent while the record is as it was created. `madeAt` is in epoch milliseconds. */
  lastChange?: { userId: string | null; madeAt: number };
  /** Set with `lastChange`. Without it, `updatedAt` is the time of creation. */
  firstSavedAt?: number;
  /** Set if a value that only a newer release knows is shown as its entity's fallback. */
  needsUpdate?: boolean;
}

export type SyncedRecord<E extends EntityName> = EntityData[E] & RecordMetadata;

export type Profile = SyncedRecord<'profile'>;
export type Target = SyncedRecord<'target'>;
export type ExchangeUnit = SyncedRecord<'exchange_unit'>;
export type CustomFood = SyncedRecord<'custom_food'>;
export type FavoriteFood = SyncedRecord<'favorite_food'>;
export type UncountedFood = SyncedRecord<'uncounted_food'>;
export type PlannedEntry = SyncedRecord<'planned_entry'>;
export type SavedMeal = SyncedRecord<'saved_meal'>;
export type FoodLog = SyncedRecord<'food_log'>;
export type Breastfeed = SyncedRecord<'breastfeed'>;
export type MoodEntry = SyncedRecord<'mood_entry'>;
export type SymptomEntry = SyncedRecord<'symptom_entry'>;
export type Medication = SyncedRecord<'medication'>;
export type Prescription = SyncedRecord<'prescription'>;
export type MedDose = SyncedRecord<'med_dose'>;
export type FormulaPlan = SyncedRecord<'formula_plan'>;
export type SkippedFeed = SyncedRecord<'skipped_feed'>;
export type Supply = SyncedRecord<'supply'>;
export type LabResult = SyncedRecord<'lab_result'>;
export type PendingSample = SyncedRecord<'pending_sample'>;
export type SampleSchedule = SyncedRecord<'sample_schedule'>;
export type GrowthMeasurement = SyncedRecord<'growth_measurement'>;
export type Diagnosis = SyncedRecord<'diagnosis'>;
export type SickDayStage = SyncedRecord<'sick_day_stage'>;
export type SickDayEvent = SyncedRecord<'sick_day_event'>;
export type CheckIn = SyncedRecord<'check_in'>;

export type Portion = Pick<EntityData['food_log'], 'foodId' | 'grams' | 'serving' | 'snapshot'>;
export type FoodSnapshot = Portion['snapshot'];
export type Composition = Omit<FoodSnapshot, 'name' | 'description' | 'isCounted'>;
export type NutrientValues = Composition['per100g'];
export type NutrientProvenance = Composition['provenance'];
export type Provenance = NutrientProvenance['protein'];
export type Nutrient = keyof NutrientValues;
export type AminoAcid = Schemas['AminoAcid'];
export type ExchangeNutrient = ExchangeUnit['nutrient'];
export type TargetNutrient = Target['nutrient'];
export type TargetKind = Target['kind'];
export type Serving = CustomFood['servings'][number];
export type Meal = FoodLog['meal'];
export type Disorder = Profile['disorder'];
export type Relationship = Profile['relationship'];
export type Schedule = Prescription['schedule'];

/**
 * What the user saw when an edit began: a record, a form's initial values, or null for nothing.
 * Only the fields that differ from it are written. It defaults to the record as it is now.
 */
export type EditBase<E extends EntityName> = (EntityData[E] & { id?: string }) | null;

/** What a screen asks to save. `data: null` deletes the record with that `id`. */
export type RecordEdit = {
  [E in EntityName]: { entity: E; base?: EditBase<E>; isUndo?: boolean } & (
    { data: EntityData[E]; id?: string } | { data: null; id: string }
  );
}[EntityName];
