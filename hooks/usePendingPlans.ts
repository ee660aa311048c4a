import { useMemo } from 'react';

import { listPendingEntries } from '@/domain/planning/plans';
import type { LocalDate } from '@/types/dates';
import type { PlannedEntry } from '@/types/records';

import { useFoodLookup } from './useFoodLookup';
import { useRecordsInRange } from './useRecords';

const NO_PLANS: PlannedEntry[] = [];

/** The unconfirmed planned entries from `from` to `to`, each with its food as it is now. */
export function usePendingPlans(from: LocalDate, to: LocalDate = from): PlannedEntry[] {
  const entries = useRecordsInRange('planned_entry', from, to);
  const skippedPlans = useRecordsInRange('skipped_plan', from, to);
  const logs = useRecordsInRange('food_log', from, to);
  const { refreshPortion } = useFoodLookup(entries.map(({ portion }) => portion));

  return useMemo(
    () =>
      entries.length === 0
        ? NO_PLANS
        : listPendingEntries(entries, [...logs, ...skippedPlans]).map((entry) => ({
            ...entry,
            portion: refreshPortion(entry.portion),
          })),
    [entries, logs, skippedPlans, refreshPortion],
  );
}
