import type { Composition, Serving } from '@/types/records';

import { getContribution, type IntakeNutrient } from './contribution';
import { isPortionWeight } from './portions';
import { EXCHANGE_LABEL } from './portionUnits';

/** Large enough that the rounding of a contribution does not show in the result. */
const REFERENCE_GRAMS = 1_000_000;

/**
 * The amount of `food` that holds one exchange of `exchangeSize`, in the unit of `nutrient`. Null
 * when the value is unknown, or so low that no portion holds an exchange.
 */
export function createExchangeServing(
  food: Composition,
  nutrient: IntakeNutrient,
  exchangeSize: number,
): Serving | null {
  const amount = getContribution(food, REFERENCE_GRAMS, nutrient);
  const grams = (exchangeSize * REFERENCE_GRAMS) / amount.value;
  return !amount.hasUnknown && isPortionWeight(grams) ? { label: EXCHANGE_LABEL, grams } : null;
}
