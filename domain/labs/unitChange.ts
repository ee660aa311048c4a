import { findAnalyteCode } from './analyteNames';
import { isPlausibleOnlyIn } from './labPlausibility';
import { convertLabValue, getConversionFactor, type RangeWithUnit } from './units';

/**
 * A range bound as it was first given. Each change of unit converts from this, so a round trip
 * loses no digits, and a half-typed unit loses no bound.
 */
export interface BoundSource {
  value: number;
  unit: string;
  /** Typed into the open form, as opposed to saved earlier or taken from a guideline. */
  isTyped: boolean;
}

export type RangeSource = Record<'rangeLow' | 'rangeHigh', BoundSource | null>;

export function createRangeSource({ rangeLow, rangeHigh, unit }: RangeWithUnit): RangeSource {
  const toSource = (value: number | null): BoundSource | null =>
    value === null ? null : { value, unit, isTyped: false };
  return { rangeLow: toSource(rangeLow), rangeHigh: toSource(rangeHigh) };
}

/**
 * Converts the bound, unless its number only makes sense in the new unit: "6" for phenylalanine
 * was meant in mg/dL all along. Without a conversion, only a typed bound outlives its unit.
 */
export function getBoundInUnit(
  analyte: string,
  source: BoundSource | null,
  unit: string,
): number | null {
  if (source === null) return null;
  const factor = getConversionFactor(findAnalyteCode(analyte), source.unit, unit);
  if (factor === null) return source.isTyped ? source.value : null;
  return isPlausibleOnlyIn(analyte, source.value, unit, source.unit)
    ? source.value
    : convertLabValue(source.value, factor);
}

/**
 * A saved result's unit usually changes because it was wrong, so its number stays. A number that
 * only makes sense in the saved unit is converted.
 */
export function getSavedValueInUnit(
  saved: { analyte: string; value: number; unit: string },
  unit: string,
): number {
  const factor = getConversionFactor(findAnalyteCode(saved.analyte), saved.unit, unit);
  return factor !== null && isPlausibleOnlyIn(saved.analyte, saved.value, saved.unit, unit)
    ? convertLabValue(saved.value, factor)
    : saved.value;
}
