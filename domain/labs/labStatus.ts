import type { LabResult } from '@/types/records';

/** `indeterminate`: a result such as "<5" that could lie on either side of a range bound. */
export type LabStatus = 'in_range' | 'above' | 'below' | 'indeterminate' | 'no_range';

type Measurement = Pick<LabResult, 'value' | 'comparator' | 'rangeLow' | 'rangeHigh'>;

/** Evaluates a result by its own range, whose bounds are inclusive. */
export function getLabStatus({ value, comparator, rangeLow, rangeHigh }: Measurement): LabStatus {
  if (rangeLow === null && rangeHigh === null) return 'no_range';
  const low = rangeLow ?? 0;
  const high = rangeHigh ?? Infinity;

  if (comparator === '<') {
    if (low > 0) return value <= low ? 'below' : 'indeterminate';
    return value <= high ? 'in_range' : 'indeterminate';
  }
  if (comparator === '>') {
    if (value >= high) return 'above';
    return high === Infinity && value >= low ? 'in_range' : 'indeterminate';
  }
  if (value > high) return 'above';
  return value < low ? 'below' : 'in_range';
}
