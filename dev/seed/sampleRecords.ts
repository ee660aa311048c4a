import { isRestrictedNutrient } from '@/domain/nutrition/contribution';
/** Builders of invented records, for the demo seed and the tests. */
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { createFoodLog, createSnapshot, type NamedComposition } from '@/domain/nutrition/portions';
import type { LocalDate } from '@/types/dates';
import type {
  EntityData,
  Meal,
  Portion,
  RecordEdit,
  Schemas,
  TargetNutrient,
} from '@/types/records';
import { addDays, toLocalDate, toWallClockInstant } from '@/utils/dates';
import { createPlannedEntry } from '@/domain/planning/plans';

const MEAL_TIMES = { breakfast: '07:30', lunch: '12:15', snack: '15:30', dinner: '18:00' };

export function getDateDaysAgo(dayCount: number): LocalDate {
  return addDays(toLocalDate(Date.now()), -dayCount);
}

export const SAMPLE_PROFILE: Schemas['ProfileData'] = {
  displayName: 'Mia',
  birthDate: '2020-04-12',
  disorder: 'PKU',
  subtype: null,
  relationship: 'dependent',
};

export function createTargetEdit(
  nutrient: TargetNutrient,
  dailyLimit: number,
  overrides: Partial<EntityData['target']> = {},
): RecordEdit {
  const kind = isRestrictedNutrient(nutrient) ? 'limit' : 'goal';
  return {
    entity: 'target',
    data: {
      nutrient,
      dailyLimit,
      kind,
      includesFormula: false,
      dailyMinimum: null,
      isInitial: null,
      effectiveFrom: '2024-01-01',
      ...overrides,
    },
  };
}

export const SAMPLE_TARGET_EDITS = [
  createTargetEdit('phe', 300),
  createTargetEdit('protein', 7),
  createTargetEdit('kcal', 1500),
];

/** A library food's ID, or any food with its own. */
type FoodReference = string | (NamedComposition & { id: string });

export function createSamplePortion(food: FoodReference, grams: number): Portion {
  const source = typeof food === 'string' ? getLibraryFood(food) : food;
  if (source === undefined) throw new Error(`The library has no food with ID ${food}.`);
  return { foodId: source.id, grams, serving: null, snapshot: createSnapshot(source, true) };
}

export function createFoodLogEdit(
  food: FoodReference,
  grams: number,
  meal: Meal = 'lunch',
  localDate: LocalDate = getDateDaysAgo(0),
): RecordEdit {
  const portion = createSamplePortion(food, grams);
  const loggedAt = toWallClockInstant(localDate, MEAL_TIMES[meal]);
  return { entity: 'food_log', data: createFoodLog(portion, { meal, localDate }, loggedAt) };
}

export function createPlannedEntryEdit(
  food: FoodReference,
  grams: number,
  meal: Meal = 'lunch',
  localDate: LocalDate = getDateDaysAgo(0),
): RecordEdit {
  const plannedAt = toWallClockInstant(addDays(localDate, -1), MEAL_TIMES.dinner);
  const data = createPlannedEntry(createSamplePortion(food, grams), { meal, localDate }, plannedAt);
  return { entity: 'planned_entry', data };
}
