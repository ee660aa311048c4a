import { getExchangeSize } from '@/domain/nutrition/exchanges';
import type { TargetNutrient } from '@/types/records';

import { useRecords } from './useRecords';

/** One exchange in the nutrient's own unit, or null if the profile does not count it in them. */
export function useExchangeSize(nutrient: TargetNutrient): number | null {
  return getExchangeSize(useRecords('exchange_unit'), nutrient);
}
