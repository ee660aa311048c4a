import type { RecordEdit } from '@/types/records';

import { getDateDaysAgo } from './sampleRecords';
import { createMoodEdit } from './wellbeing';

/** Repeats for as many days as needed. Null is a day without an entry. */
const MOOD_SCORES = [4, 4, 3, 2, 5, 4, 4, 5, 3, null, 4, 5, 4];

/** A repeatable value from -1 to 1. */
function getVariation(index: number): number {
  return (Math.sin(index * 1.7) + Math.sin(index * 0.43)) / 2;
}

export function createMoodHistoryEdits(dayCount: number): RecordEdit[] {
  return Array.from({ length: dayCount }, (_, daysAgo): RecordEdit[] => {
    const score = MOOD_SCORES[daysAgo % MOOD_SCORES.length];
    return score ? [createMoodEdit(score, { localDate: getDateDaysAgo(daysAgo) })] : [];
  }).flat();
}

export function createDeviceHistoryEdits(dayCount: number): RecordEdit[] {
  return Array.from({ length: dayCount }, (_, daysAgo) => {
    const values = [
      ['sleep_min', 565 + 60 * getVariation(daysAgo)],
      ['rest_hr', 82 + 6 * getVariation(daysAgo + 5)],
      ['steps', daysAgo === 0 ? 3100 : 8200 + 3600 * getVariation(daysAgo + 11)],
    ] as const;
    const localDate = getDateDaysAgo(daysAgo);
    return values.map(([kind, value]): RecordEdit => ({
      entity: 'device_sample',
      data: { kind, value: Math.round(value), localDate, source: 'health_store' },
    }));
  }).flat();
}
