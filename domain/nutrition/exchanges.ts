import type { EntityData, ExchangeNutrient, TargetNutrient } from '@/types/records';
import { roundDecimal } from '@/utils/rounding';
import { MILLIGRAMS_PER_GRAM } from '@/utils/units';

import type { Amount } from './amounts';
import { isRestrictedNutrient } from './contribution';

export type ExchangeUnitData = EntityData['exchange_unit'];

/** With one decimal, 302 mg and 300 mg would both read as 6 exchanges of 50 mg. */
export const EXCHANGE_DECIMAL_COUNT = 2;

export function isExchangeNutrient(nutrient: TargetNutrient): nutrient is ExchangeNutrient {
  return isRestrictedNutrient(nutrient);
}

function getMilligramsPerUnit(nutrient: TargetNutrient): number {
  return nutrient === 'protein' ? MILLIGRAMS_PER_GRAM : 1;
}

/** `size` is in the nutrient's own unit: grams for protein, otherwise milligrams. */
export function createExchangeUnit(nutrient: ExchangeNutrient, size: number): ExchangeUnitData {
  return { nutrient, milligrams: roundDecimal(size * getMilligramsPerUnit(nutrient), 3) };
}

/** One exchange in the nutrient's own unit, or null if the profile does not count it in them. */
export function getExchangeSize(
  units: readonly ExchangeUnitData[],
  nutrient: TargetNutrient,
): number | null {
  const unit = units.find((candidate) => candidate.nutrient === nutrient);
  return unit ? unit.milligrams / getMilligramsPerUnit(nutrient) : null;
}

/**
 * Moves each value by at most 0.01 exchange, so that the rounded rows add up to the rounded
 * total. It rounds the running total, so appending an amount changes no earlier one.
 */
export function alignToExchanges(amounts: readonly Amount[], size: number | null): Amount[] {
  if (size === null) return [...amounts];
  const roundTotal = (total: number): number =>
    roundDecimal(total / size, EXCHANGE_DECIMAL_COUNT) * size;
  let total = 0;
  return amounts.map((amount) => {
    const previousTotal = total;
    total += amount.value;
    return { ...amount, value: roundTotal(total) - roundTotal(previousTotal) };
  });
}
