import type { ServingRename } from '@/domain/customFoods/servingRenames';
import type { Portion, Serving } from '@/types/records';

import { isPortionWeight } from './portions';
import {
  type FoodMeasure,
  getMeasureSymbol,
  isSameUnit,
  listMeasureUnits,
  type PortionAmount,
  type PortionUnit,
  toPortionAmount,
} from './portionUnits';

/** The stored labels of a mix's servings. A share's count is part of its text. */
const SHARE_LABEL = /^1 of \d+ servings$/;
const BATCH_LABEL = 'Whole batch';

/** What `serving` has become among `units`: reweighed, shared differently, or renamed. */
export function findPresentUnit(
  serving: Serving,
  units: readonly PortionUnit[],
  renames: readonly ServingRename[] = [],
): Serving | undefined {
  const servings = units.filter((unit) => unit !== null);
  const rename = renames.find(({ formerLabel }) => formerLabel === serving.label);
  const shares = SHARE_LABEL.test(serving.label) ? servings : [];
  return (
    servings.find((unit) => isSameUnit(unit, serving)) ??
    servings.find(({ label }) => label === serving.label) ??
    servings.find(({ label }) => label === rename?.label) ??
    shares.find(({ label }) => SHARE_LABEL.test(label)) ??
    shares.find(({ label }) => label === BATCH_LABEL) ??
    servings.find(({ grams }) => grams === serving.grams)
  );
}

/**
 * The same quantity of the unit at its present weight: two slices are still two slices after the
 * slice was corrected. An amount whose unit is gone keeps its weight and loses the unit's name.
 */
export function renewAmount(
  { grams, serving }: Portion,
  food: FoodMeasure,
  servings: readonly Serving[],
  renames?: readonly ServingRename[],
): PortionAmount {
  if (!serving) return { grams, serving };
  const measures = listMeasureUnits(food);
  // An entry from before the food had a density has ounces of weight, and a liquid's are fluid.
  const isOunce = getMeasureSymbol(serving) === 'oz';
  const unit = isOunce
    ? measures[1]
    : findPresentUnit(serving, [...measures, ...servings], renames);
  if (unit && isSameUnit(unit, serving)) return { grams, serving };
  const amount = unit && toPortionAmount(serving.quantity, unit);
  return amount && isPortionWeight(amount.grams) ? amount : toPortionAmount(grams, null);
}
