import { useMemo } from 'react';

import { buildFeedCourses, mapScheduledPortions } from '@/domain/formula/feedCourses';
import { listFeedOverrides } from '@/domain/formula/sickDayFeeds';
import { useRecords } from '@/hooks/useRecords';
import { useSickPeriods } from '@/hooks/useSickPeriods';
import type { FoodLog, Portion } from '@/types/records';

/** The plan's portion for each of `logs` that answers a scheduled feed, keyed by log ID. */
export function useScheduledPortions(logs: readonly FoodLog[]): ReadonlyMap<string, Portion> {
  const plans = useRecords('formula_plan');
  const periods = useSickPeriods();
  return useMemo(() => {
    const overrides = listFeedOverrides(periods);
    return mapScheduledPortions(buildFeedCourses({ plans, logs, skips: [], overrides }));
  }, [plans, logs, periods]);
}
