import type { BodyUnits } from '@/types/preferences';
import { GRAMS_PER_OUNCE } from '@/utils/units';

import type { GrowthKind } from './growthTypes';

/** Below this, a weight in US units is given in pounds and ounces. */
export const MAX_INFANT_KILOGRAMS = 13;
export const OUNCES_PER_POUND = 16;
const KILOGRAMS_PER_POUND = (OUNCES_PER_POUND * GRAMS_PER_OUNCE) / 1000;
const CENTIMETERS_PER_INCH = 2.54;

export interface GrowthUnit {
  symbol: 'kg' | 'lb' | 'cm' | 'in';
  /** One of this unit in kilograms or centimeters, which are what is stored. */
  size: number;
}

export function getGrowthUnit(kind: GrowthKind, bodyUnits: BodyUnits): GrowthUnit {
  if (bodyUnits === 'metric') return { symbol: kind === 'weight' ? 'kg' : 'cm', size: 1 };
  return kind === 'weight'
    ? { symbol: 'lb', size: KILOGRAMS_PER_POUND }
    : { symbol: 'in', size: CENTIMETERS_PER_INCH };
}

/** To a tenth of an ounce. Rounding comes first, so that `ounces` is never 16. */
export function splitPounds(kilograms: number): { pounds: number; ounces: number } {
  const tenthsPerPound = OUNCES_PER_POUND * 10;
  const tenthCount = Math.round((kilograms / KILOGRAMS_PER_POUND) * tenthsPerPound);
  return {
    pounds: Math.floor(tenthCount / tenthsPerPound),
    ounces: (tenthCount % tenthsPerPound) / 10,
  };
}
