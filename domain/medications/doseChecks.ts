import type { AnomalyCheck } from '@/domain/plausibility/anomaly';
import { MINUTES_PER_HOUR } from '@/utils/dates';

import { getMinutesSince } from './occurrences';
import type { SlotRecord } from './types';

const MAX_EARLY_MINUTES = 2 * MINUTES_PER_HOUR;

/** Questions a dose or a feed marked hours before its time, which is usually the wrong row. */
export function checkEarlyRecord(
  name: string,
  record: Pick<SlotRecord, 'status' | 'takenAt' | 'scheduledOccurrence'>,
): AnomalyCheck {
  if (record.status === 'skipped' || record.scheduledOccurrence === null) return null;
  const earlyMinutes = -getMinutesSince(record.scheduledOccurrence, Date.parse(record.takenAt));
  if (earlyMinutes <= MAX_EARLY_MINUTES) return null;
  const hours = Math.round(earlyMinutes / MINUTES_PER_HOUR);
  return { messageKey: 'medications:anomalies.early', values: { name, hours } };
}
