import { EXACT_DECIMAL_COUNT } from '@/domain/nutrition/amounts';
import { getMean } from '@/utils/math';
import { roundDecimal } from '@/utils/rounding';

import type { LabReading } from './labSeries';
import { roundLabValue } from './units';

export interface LabSummary {
  inRangeCount: number;
  /** The results whose range decides their status. */
  evaluatedCount: number;
  /** Of the exact results: "<5" has no value to average. */
  average: number | null;
  /** From the previous result to the last; null unless both are exact. */
  change: number | null;
}

/** `readings` are oldest first. */
export function summarizeReadings(readings: readonly LabReading[]): LabSummary {
  const exactReadings = readings.filter((reading) => reading.comparator === null);
  const average = getMean(exactReadings.map((reading) => reading.value));
  const last = readings.at(-1);
  const previous = readings.at(-2);

  return {
    inRangeCount: readings.filter(({ status }) => status === 'in_range').length,
    evaluatedCount: readings.filter(({ status }) => !['no_range', 'indeterminate'].includes(status))
      .length,
    average: average === null ? null : roundLabValue(average),
    change:
      last?.comparator === null && previous?.comparator === null
        ? roundDecimal(last.value - previous.value, EXACT_DECIMAL_COUNT)
        : null,
  };
}
