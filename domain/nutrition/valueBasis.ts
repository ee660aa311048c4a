import { isRecipeFoodId } from '@/domain/recipes/recipeFoodId';
import type { Portion } from '@/types/records';
import { roundDecimal } from '@/utils/rounding';

/** The amount of a food for which the user types a missing value. */
export interface ValueBasis {
  kind: 'weight' | 'serving';
  grams: number;
}

/** A recipe's grams are its raw weight, so a value per 100 g of the cooked dish would be wrong. */
export function getValueBasis({ foodId, serving }: Portion): ValueBasis {
  return isRecipeFoodId(foodId) && serving
    ? { kind: 'serving', grams: serving.grams }
    : { kind: 'weight', grams: 100 };
}

export function scaleToBasis(valuePer100g: number, { grams }: ValueBasis): number {
  return roundDecimal((valuePer100g * grams) / 100, 6);
}
