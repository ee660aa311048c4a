import { listAminoAcids } from '@/constants/nutrients';
import type { Composition } from '@/types/records';
import { getSum } from '@/utils/math';
import { floorDecimal } from '@/utils/rounding';

import { getDecimalCount } from './amounts';
import { getContribution, getCountedNutrient, getNaturalProteinPer100g } from './contribution';
import { MAX_PORTION_GRAMS } from './portions';
import { isDietLimit } from './targets';
import type { TargetStatus } from './targetStatus';

export type Allowance =
  /** "Up to N g", or "About N g" for an estimate. `grams` is a whole number and can be 0. */
  | { kind: 'grams'; grams: number; isEstimated: boolean }
  /** Even the largest portion fits. */
  | { kind: 'unlimited' }
  /** A limited value is unknown, in the food or in an entry of that day. */
  | { kind: 'unknown'; source: 'food' | 'day' }
  /** The food is formula or uncounted, or the day has no protein or amino acid limit. */
  | { kind: 'none' };

function getCountedPer100g(food: Composition, { target }: TargetStatus): number {
  if (target.nutrient !== 'protein') {
    return getSum(listAminoAcids(target.nutrient).map((aminoAcid) => food.per100g[aminoAcid] ?? 0));
  }
  return target.includesFormula ? food.per100g.protein : getNaturalProteinPer100g(food);
}

function getMaxGrams(food: Composition, status: TargetStatus): number {
  const per100g = getCountedPer100g(food, status);
  if (per100g === 0) return Infinity;
  const { nutrient } = status.target;
  const remaining = floorDecimal(Math.max(0, status.remaining), getDecimalCount(nutrient));
  let grams = Math.min(MAX_PORTION_GRAMS, floorDecimal((remaining * 100) / per100g, 0));
  // The two parts of total protein, or of phe_tyr, are rounded separately and can both round up.
  const countedNutrient = getCountedNutrient(nutrient, status.target);
  while (getContribution(food, grams, countedNutrient).value > remaining) grams -= 1;
  return grams;
}

/** The most of `food` that fits under the day's protein and amino acid limits, rounded down. */
export function getAllowance(
  food: Composition,
  statuses: readonly TargetStatus[],
  isCounted: boolean,
): Allowance {
  const limits = statuses.filter(({ target }) => isDietLimit(target));
  if (food.isFormula || !isCounted || limits.length === 0) return { kind: 'none' };

  const amounts = limits.map(({ target }) => getContribution(food, 100, target.nutrient));
  if (amounts.some((amount) => amount.hasUnknown)) return { kind: 'unknown', source: 'food' };
  if (limits.some(({ consumed }) => consumed.hasUnknown)) return { kind: 'unknown', source: 'day' };

  const grams = Math.min(...limits.map((status) => getMaxGrams(food, status)));
  if (grams >= MAX_PORTION_GRAMS) return { kind: 'unlimited' };
  return { kind: 'grams', grams, isEstimated: amounts.some((amount) => amount.isEstimated) };
}
