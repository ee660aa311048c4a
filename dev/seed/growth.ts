import { findGrowthReference } from '@/domain/growth/growthReference';
import type { GrowthKind, Sex } from '@/domain/growth/growthTypes';
import { getValueAtZScore } from '@/domain/growth/lms';
import type { LocalDate } from '@/types/dates';
import type { RecordEdit } from '@/types/records';
import { roundDecimal } from '@/utils/rounding';

import { getDateDaysAgo } from './sampleRecords';

/** Repeats for as many visits as needed. */
const Z_SCORES = [-0.25, -0.3, -0.2, -0.4, -0.35, -0.1];

export function createMeasurementEdit(
  kind: GrowthKind,
  value: number,
  daysAgo: number,
): RecordEdit {
  return {
    entity: 'growth_measurement',
    data: { kind, value, measuredOn: getDateDaysAgo(daysAgo) },
  };
}

/** An invented child who grows a little under the median, measured on each of `visitDaysAgo`. */
export function createGrowthHistoryEdits(
  subject: { birthDate: LocalDate; sex: Sex },
  visitDaysAgo: readonly number[],
  kinds: readonly GrowthKind[] = ['weight', 'length', 'head'],
): RecordEdit[] {
  const measurements = visitDaysAgo.flatMap((daysAgo, index) =>
    kinds.flatMap((kind) => {
      const reference = findGrowthReference(kind, getDateDaysAgo(daysAgo), subject);
      if (!reference) return [];
      const value = getValueAtZScore(reference.lms, Z_SCORES[index % Z_SCORES.length] ?? 0);
      return createMeasurementEdit(kind, roundDecimal(value, 1), daysAgo);
    }),
  );
  return [{ entity: 'growth_reference', data: { sex: subject.sex } }, ...measurements];
}
