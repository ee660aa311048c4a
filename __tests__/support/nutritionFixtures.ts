import { mapAminoAcids } from '@/constants/nutrients';
import { createFoodLog, createSnapshot } from '@/domain/nutrition/portions';

/** A food with the given values per 100 g. Other values are 0, and null is unknown. */
export function createFood(values = {}, overrides = {}) {
  const per100g = { kcal: 0, protein: 0, ...mapAminoAcids(() => 0), ...values };
  return {
    name: 'Test food',
    description: '',
    per100g,
    formulaProtein: 0,
    isFormula: false,
    containsAspartame: false,
    density: null,
    isWeightNominal: false,
    ...overrides,
    provenance: {
      protein: 'reported',
      ...mapAminoAcids((aminoAcid) => (per100g[aminoAcid] === null ? 'unknown' : 'reported')),
      ...overrides.provenance,
    },
  };
}

export function createFormula(values) {
  return createFood(values, { name: 'Formula', isFormula: true, formulaProtein: values.protein });
}

export function createPortion(food, grams, { isCounted = true } = {}) {
  return { foodId: '09040', grams, serving: null, snapshot: createSnapshot(food, isCounted) };
}

export function createLog(localDate, portion, meal = 'lunch') {
  return createFoodLog(portion, { meal, localDate, localTime: null }, `${localDate}T12:00:00.000Z`);
}

export function createTarget(nutrient, dailyLimit, overrides = {}) {
  return {
    nutrient,
    dailyLimit,
    kind: 'limit',
    includesFormula: false,
    dailyMinimum: null,
    isInitial: null,
    effectiveFrom: '2027-01-01',
    ...overrides,
  };
}

export const CUSTOM_FOOD_ID = '7b0c9a52-3f1e-4c6d-8a47-5d2e9f10b3c8';

export function createCustomFoodEdit({ description, ...food }, id = CUSTOM_FOOD_ID) {
  const details = { brand: description || null, group: null, servings: [], label: null };
  return {
    entity: 'custom_food',
    id,
    data: {
      servingRenames: [],
      ...food,
      ...details,
      ingredients: [],
      finishedGrams: null,
      finishedMilliliters: null,
    },
  };
}
