import { isRecipeFoodId } from '@/domain/recipes/recipeFoodId';
import type { Portion } from '@/types/records';
import { roundDecimal } from '@/utils/rounding';

/** The amount of a food for which the user types a missing value. */
export interface ValueBasis {
  kind: 'weight' | 'volume' | 'serving';
  grams: number;
}

/** A nominal weight, such as a recipe's raw one, is not what a value per 100 g would be for. */
export function getValueBasis({ foodId, serving, snapshot }: Portion): ValueBasis {
  const { density, isWeightNominal } = snapshot;
  if (isWeightNominal && density) return { kind: 'volume', grams: 100 * density };
  return (isWeightNominal || isRecipeFoodId(foodId)) && serving
    ? { kind: 'serving', grams: serving.grams }
    : { kind: 'weight', grams: 100 };
}

export function scaleToBasis(valuePer100g: number, { grams }: ValueBasis): number {
  return roundDecimal((valuePer100g * grams) / 100, 6);
}
