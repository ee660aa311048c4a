import { useMemo } from 'react';

import { type DayStatus, getDayStatus } from '@/domain/nutrition/dayStatus';
import type { ActiveTarget } from '@/domain/nutrition/targets';
import { getDayTargets } from '@/domain/nutrition/targetSchedule';
import type { LocalDate } from '@/types/dates';
import type { FoodLog } from '@/types/records';

import { useActiveProfile } from './useProfiles';
import { useRecordsOnDate } from './useRecords';
import { useTargetSchedule } from './useTargetSchedule';

export interface LoggedDay extends DayStatus {
  /** Oldest first. */
  logs: readonly FoodLog[];
  targets: ActiveTarget[];
}

/** The active profile's intake on `date`. `excludedLogId` leaves out an entry being edited. */
export function useDayStatus(date: LocalDate, excludedLogId?: string): LoggedDay {
  const { disorder } = useActiveProfile();
  const schedule = useTargetSchedule();
  const allLogs = useRecordsOnDate('food_log', date);
  const targets = useMemo(() => getDayTargets(schedule, date), [schedule, date]);

  return useMemo(() => {
    const logs = allLogs.filter((log) => log.id !== excludedLogId);
    return { ...getDayStatus(logs, targets, disorder), logs, targets };
  }, [allLogs, excludedLogId, targets, disorder]);
}
