import { API_LIMITS } from '@/types/apiLimits';
import type { Instant, LocalDate, LocalTime } from '@/types/dates';
import type { Composition, EntityData, FoodSnapshot, Meal, Portion } from '@/types/records';
import { toLocalDate, toLocalTime, toWallClockInstant } from '@/utils/dates';

export const MIN_PORTION_GRAMS: number = API_LIMITS.minPortionGrams;
export const MAX_PORTION_GRAMS: number = API_LIMITS.maxPortionGrams;

export function isPortionWeight(grams: number): boolean {
  return grams >= MIN_PORTION_GRAMS && grams <= MAX_PORTION_GRAMS;
}

/** A library food, a custom food, a recipe or an earlier snapshot. */
export type NamedComposition = Composition & { name: string; description: string };

/** Where an entry is filed. */
export interface MealSlot {
  meal: Meal;
  localDate: LocalDate;
  /** The food is planned for later today. A future date plans without it. */
  isPlanned?: boolean;
}

export interface EntrySlot extends MealSlot {
  /** The time eaten, or null for none. The default is the time of logging, if on `localDate`. */
  localTime?: LocalTime | null;
}

type FoodLogData = EntityData['food_log'];

/** Copies the values, so that a later change to the food leaves the entry as it was. */
export function createSnapshot(food: NamedComposition, isCounted: boolean): FoodSnapshot {
  return {
    name: food.name,
    description: food.description,
    per100g: { ...food.per100g },
    provenance: { ...food.provenance },
    formulaProtein: food.formulaProtein,
    isFormula: food.isFormula,
    containsAspartame: food.containsAspartame,
    density: food.density,
    isWeightNominal: food.isWeightNominal,
    isCounted,
  };
}

/** Drops the other fields of a record that extends Portion, such as a food log. */
export function toPortion({ foodId, grams, serving, snapshot }: Portion): Portion {
  return { foodId, grams, serving, snapshot };
}

function getTimeEaten(
  { localDate, localTime }: EntrySlot,
  loggedAt: Instant,
): Pick<FoodLogData, 'eatenAt' | 'localTime'> {
  if (localTime) return { eatenAt: toWallClockInstant(localDate, localTime), localTime };
  return localTime === undefined && toLocalDate(loggedAt) === localDate
    ? { eatenAt: loggedAt, localTime: toLocalTime(loggedAt) }
    : { eatenAt: null, localTime: null };
}

export function createFoodLog(portion: Portion, slot: EntrySlot, loggedAt: Instant): FoodLogData {
  return {
    ...toPortion(portion),
    ...getTimeEaten(slot, loggedAt),
    meal: slot.meal,
    localDate: slot.localDate,
    loggedAt,
    feedOccurrence: null,
    plannedEntryId: null,
  };
}

/** Keeps the entry's links, and its instant unless the date or time changed: zones may differ. */
export function editFoodLog(log: FoodLogData, portion: Portion, slot: EntrySlot): FoodLogData {
  const { meal, localDate, localTime = log.localTime } = slot;
  const isMoved = localDate !== log.localDate || localTime !== log.localTime;
  return {
    ...log,
    ...toPortion(portion),
    ...(isMoved && getTimeEaten({ meal, localDate, localTime }, log.loggedAt)),
    meal,
    localDate,
  };
}

const MEAL_HOURS: readonly { meal: Meal; from: LocalTime; until: LocalTime }[] = [
  { meal: 'breakfast', from: '04:00', until: '10:30' },
  { meal: 'lunch', from: '11:00', until: '14:30' },
  { meal: 'dinner', from: '17:00', until: '21:00' },
];

export function getDefaultMeal(time: LocalTime): Meal {
  return MEAL_HOURS.find(({ from, until }) => time >= from && time < until)?.meal ?? 'snack';
}
