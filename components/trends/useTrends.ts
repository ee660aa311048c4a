import { useMemo } from 'react';

import { getTrends, getTrendSpan, type TrendDayCount, type Trends } from '@/domain/trends/trends';
import { usePreferences } from '@/hooks/usePreferences';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords, useRecordsInRange } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';

export function useTrends(dayCount: TrendDayCount): Trends {
  const today = useToday();
  const { disorder } = useActiveProfile();
  const { labUnit } = usePreferences();
  const span = useMemo(() => getTrendSpan(today, dayCount), [today, dayCount]);
  const logs = useRecordsInRange('food_log', span.from, span.to);
  const moods = useRecordsInRange('mood_entry', span.from, span.to);
  const labResults = useRecordsInRange('lab_result', span.from, span.to);
  const deviceSamples = useRecordsInRange('device_sample', span.from, span.to);
  const targetSchedule = useTargetSchedule();
  const exchangeUnits = useRecords('exchange_unit');

  return useMemo(
    () =>
      getTrends(
        {
          food_log: logs,
          mood_entry: moods,
          lab_result: labResults,
          device_sample: deviceSamples,
          targetSchedule,
          exchange_unit: exchangeUnits,
        },
        { span, today, disorder, labUnit },
      ),
    [
      logs,
      moods,
      labResults,
      deviceSamples,
      targetSchedule,
      exchangeUnits,
      span,
      today,
      disorder,
      labUnit,
    ],
  );
}
