import { sumGrams } from '@/domain/nutrition/combinePortions';
import type { AnomalyCheck } from '@/domain/plausibility/anomaly';

import type { Mix } from './mixComposition';

/** Finished amount over the ingredients' weight. Pasta triples; formula is diluted about 1 to 7. */
const USUAL_RATIOS = {
  finishedGrams: { unit: 'g', min: 0.3, max: 4, maxWithFormula: 12 },
  finishedMilliliters: { unit: 'mL', min: 0.5, max: 12, maxWithFormula: 12 },
} as const;

function checkFinishedAmount(mix: Mix, field: keyof typeof USUAL_RATIOS): AnomalyCheck {
  const value = mix[field];
  if (value === null) return null;
  const { unit, min, max, maxWithFormula } = USUAL_RATIOS[field];
  const grams = sumGrams(mix.ingredients);
  const hasFormula = mix.ingredients.some(({ snapshot }) => snapshot.isFormula);
  const isHigh = value > grams * (hasFormula ? maxWithFormula : max);
  if (!isHigh && value >= grams * min) return null;
  const messageKey = `customFoods:anomalies.${isHigh ? 'finishedHigh' : 'finishedLow'}`;
  return { messageKey, values: { value, unit, grams } };
}

/** Questions a finished amount far from the ingredients' weight, unless `savedMix` had the same. */
export function checkFinishedAmounts(mix: Mix, savedMix?: Mix): AnomalyCheck[] {
  const hasSameWeight = savedMix && sumGrams(savedMix.ingredients) === sumGrams(mix.ingredients);
  return (['finishedGrams', 'finishedMilliliters'] as const)
    .filter((field) => !hasSameWeight || savedMix[field] !== mix[field])
    .map((field) => checkFinishedAmount(mix, field));
}
