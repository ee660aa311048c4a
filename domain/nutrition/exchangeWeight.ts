import type { Composition, Serving, TargetNutrient } from '@/types/records';

import { type CountingRule, getContribution, getCountedNutrient } from './contribution';
import { isPortionWeight } from './portions';
import { EXCHANGE_LABEL } from './portionUnits';

/** Large enough that the rounding of a contribution does not show in the result. */
const REFERENCE_GRAMS = 1_000_000;

/**
 * The amount of `food` that holds one exchange of `exchangeSize`, in the unit of `nutrient`. Null
 * when the value is unknown, or so low that no portion holds an exchange.
 */
export function createExchangeUnit(
  food: Composition,
  nutrient: TargetNutrient,
  exchangeSize: number,
  rule?: CountingRule | null,
): Serving | null {
  const amount = getContribution(food, REFERENCE_GRAMS, getCountedNutrient(nutrient, rule));
  const grams = (exchangeSize * REFERENCE_GRAMS) / amount.value;
  return !amount.hasUnknown && isPortionWeight(grams) ? { label: EXCHANGE_LABEL, grams } : null;
}
