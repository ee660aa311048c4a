import { NUTRIENT_UNITS, UNIT_DECIMAL_COUNTS } from '@/constants/nutrients';
import type { TargetNutrient } from '@/types/records';
import { roundDecimal } from '@/utils/rounding';

/** A quantity of one nutrient, in that nutrient's unit, with how far it can be trusted. */
export interface Amount {
  /** A lower bound when `hasUnknown` is true. */
  value: number;
  /** The part of `value` that comes from estimates. */
  estimatedValue: number;
  isEstimated: boolean;
  hasUnknown: boolean;
}

/** Enough for any typed value; rounding to it removes only floating-point error. */
export const EXACT_DECIMAL_COUNT = 8;

export const ZERO_AMOUNT: Amount = {
  value: 0,
  estimatedValue: 0,
  isEstimated: false,
  hasUnknown: false,
};

export function getDecimalCount(nutrient: TargetNutrient): number {
  return UNIT_DECIMAL_COUNTS[NUTRIENT_UNITS[nutrient]];
}

export function subtractExactly(minuend: number, subtrahend: number): number {
  return roundDecimal(minuend - subtrahend, EXACT_DECIMAL_COUNT);
}

export function sumAmounts(amounts: readonly Amount[]): Amount {
  if (amounts.length <= 1) return amounts[0] ?? ZERO_AMOUNT;
  const sum = { ...ZERO_AMOUNT };
  for (const amount of amounts) {
    sum.value += amount.value;
    sum.estimatedValue += amount.estimatedValue;
    sum.isEstimated ||= amount.isEstimated;
    sum.hasUnknown ||= amount.hasUnknown;
  }
  sum.value = roundDecimal(sum.value, EXACT_DECIMAL_COUNT);
  sum.estimatedValue = roundDecimal(sum.estimatedValue, EXACT_DECIMAL_COUNT);
  return sum;
}
