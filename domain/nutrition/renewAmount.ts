import type { Food } from '@/types/food';
import type { Portion, Serving } from '@/types/records';

import { isPortionWeight } from './portions';
import {
  getMeasureSymbol,
  isSameUnit,
  listMeasureUnits,
  type PortionAmount,
  toPortionAmount,
} from './portionUnits';

/** The label of a mix's share, whose count is part of its text. */
const SHARE_LABEL = /^1 of \d+ servings$/;

/** What `serving` has become. A mix's first serving is its share, or the batch if it has none. */
function findPresentUnit(
  serving: Serving,
  food: Food,
  servings: readonly Serving[],
): Serving | undefined {
  const units = [...listMeasureUnits(food).filter((unit) => unit !== null), ...servings];
  return (
    units.find((unit) => isSameUnit(unit, serving)) ??
    units.find(({ label }) => label === serving.label) ??
    (SHARE_LABEL.test(serving.label) ? food.servings[0] : undefined) ??
    servings.find(({ grams }) => grams === serving.grams)
  );
}

/**
 * The same quantity of the unit at its present weight: two slices are still two slices after the
 * slice was corrected. An amount whose unit is gone keeps its weight and loses the unit's name.
 */
export function renewAmount(
  { grams, serving }: Portion,
  food: Food,
  servings: readonly Serving[],
): PortionAmount {
  if (!serving || getMeasureSymbol(serving) === 'oz') return { grams, serving };
  const unit = findPresentUnit(serving, food, servings);
  if (unit && isSameUnit(unit, serving)) return { grams, serving };
  const amount = unit && toPortionAmount(serving.quantity, unit);
  return amount && isPortionWeight(amount.grams) ? amount : toPortionAmount(grams, null);
}
