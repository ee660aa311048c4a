import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getTrends, type TrendRecords, type Trends } from '@/domain/trends/trends';
import { usePreferences } from '@/hooks/usePreferences';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useIsHistoryLoaded, useRecords, useRecordsInRange } from '@/hooks/useRecords';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';
import { useToday } from '@/hooks/useToday';
import type { DateSpan } from '@/types/dates';

const DATED_ENTITIES = [
  'food_log',
  'breastfeed',
  'mood_entry',
  'lab_result',
  'device_sample',
] as const;

/** Null while the entries of `span` are loading. */
export function useTrends(span: DateSpan): Trends | null {
  const today = useToday();
  const { disorder } = useActiveProfile();
  const { labUnit } = usePreferences();
  const { from, to } = span;
  const isLoaded = useIsHistoryLoaded(DATED_ENTITIES, span);
  const keepIdentity = useShallow((records: TrendRecords) => records);
  const records = keepIdentity({
    food_log: useRecordsInRange('food_log', from, to),
    breastfeed: useRecordsInRange('breastfeed', from, to),
    mood_entry: useRecordsInRange('mood_entry', from, to),
    lab_result: useRecordsInRange('lab_result', from, to),
    device_sample: useRecordsInRange('device_sample', from, to),
    exchange_unit: useRecords('exchange_unit'),
    growth_measurement: useRecords('growth_measurement'),
    medication: useRecords('medication'),
    prescription: useRecords('prescription'),
    formula_plan: useRecords('formula_plan'),
    targetSchedule: useTargetSchedule(),
  });

  return useMemo(
    () => (isLoaded ? getTrends(records, { span, today, disorder, labUnit }) : null),
    [isLoaded, records, span, today, disorder, labUnit],
  );
}
