import { AMINO_ACIDS, mapAminoAcids } from '@/constants/nutrients';
import { API_LIMITS } from '@/types/apiLimits';
import type { Instant, LocalDate, LocalTime } from '@/types/dates';
import type {
  AminoAcid,
  Composition,
  EntityData,
  FoodSnapshot,
  Meal,
  Portion,
} from '@/types/records';

export const MIN_PORTION_GRAMS: number = API_LIMITS.minPortionGrams;
export const MAX_PORTION_GRAMS: number = API_LIMITS.maxPortionGrams;

/** A library food, a custom food, a recipe or an earlier snapshot. */
export type NamedComposition = Composition & { name: string; description: string };

/** Where an entry is filed. */
export interface MealSlot {
  meal: Meal;
  localDate: LocalDate;
}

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
    isCounted,
  };
}

/** Drops the other fields of a record that extends Portion, such as a food log. */
export function toPortion({ foodId, grams, serving, snapshot }: Portion): Portion {
  return { foodId, grams, serving, snapshot };
}

export function createFoodLog(
  portion: Portion,
  { meal, localDate }: MealSlot,
  loggedAt: Instant,
): EntityData['food_log'] {
  return { ...toPortion(portion), meal, localDate, loggedAt };
}

/** Milligrams per 100 g, typed for amino acids that a food lacks. */
export type TypedValues = Partial<Record<AminoAcid, number>>;

export function applyTypedValues(snapshot: FoodSnapshot, typedValues: TypedValues): FoodSnapshot {
  return {
    ...snapshot,
    per100g: { ...snapshot.per100g, ...typedValues },
    provenance: {
      ...snapshot.provenance,
      ...mapAminoAcids((key) => (key in typedValues ? 'reported' : snapshot.provenance[key])),
    },
  };
}

/**
 * The values that `snapshot` has and `food` lacks. There are none once `food` has been corrected:
 * a cola's 0 mg from before it was marked as containing aspartame is not a typed value.
 */
export function getTypedValues(snapshot: Composition, food: Composition): TypedValues {
  const isCorrected =
    snapshot.containsAspartame !== food.containsAspartame ||
    snapshot.isFormula !== food.isFormula ||
    snapshot.per100g.protein !== food.per100g.protein;
  const typedAminoAcids = AMINO_ACIDS.filter(
    (key) => !isCorrected && food.per100g[key] === null && snapshot.provenance[key] === 'reported',
  );
  return Object.fromEntries(typedAminoAcids.map((key) => [key, snapshot.per100g[key]]));
}

const MEAL_HOURS: readonly { meal: Meal; from: LocalTime; until: LocalTime }[] = [
  { meal: 'breakfast', from: '04:00', until: '10:30' },
  { meal: 'lunch', from: '11:00', until: '14:30' },
  { meal: 'dinner', from: '17:00', until: '21:00' },
];

export function getDefaultMeal(time: LocalTime): Meal {
  return MEAL_HOURS.find(({ from, until }) => time >= from && time < until)?.meal ?? 'snack';
}

/** A snapshot of the food as it is now, keeping the values typed for its unknown amino acids. */
export function renewSnapshot(
  previous: FoodSnapshot,
  currentFood: NamedComposition | undefined,
  isCounted: boolean,
): FoodSnapshot {
  const food = currentFood ?? previous;
  return applyTypedValues(createSnapshot(food, isCounted), getTypedValues(previous, food));
}
