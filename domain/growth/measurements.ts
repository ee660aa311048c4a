import type { LocalDate } from '@/types/dates';
import { compareText } from '@/utils/text';

import type { GrowthData, GrowthKind } from './growthTypes';

/** Oldest first. A kind has at most one measurement a day. */
export function listMeasurements<Item extends GrowthData>(
  measurements: readonly Item[],
  kind: GrowthKind,
): Item[] {
  return measurements
    .filter((measurement) => measurement.kind === kind)
    .sort((left, right) => compareText(left.measuredOn, right.measuredOn));
}

/** The one on or nearest before `date`. `sortedMeasurements` are of one kind, oldest first. */
export function findMeasurementOn<Item extends GrowthData>(
  sortedMeasurements: readonly Item[],
  date: LocalDate,
): Item | null {
  const laterIndex = sortedMeasurements.findIndex(({ measuredOn }) => measuredOn > date);
  return (
    sortedMeasurements[(laterIndex === -1 ? sortedMeasurements.length : laterIndex) - 1] ?? null
  );
}
