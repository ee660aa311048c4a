import { useMemo } from 'react';

import { type DayStatus, getDayStatus } from '@/domain/nutrition/dayStatus';
import type { EntrySlot } from '@/domain/nutrition/portions';
import type { ActiveTarget } from '@/domain/nutrition/targets';
import { getDayTargets } from '@/domain/nutrition/targetSchedule';
import { isPlanningSlot } from '@/domain/planning/plans';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { FoodLog, Portion } from '@/types/records';
import { toWallClockInstant } from '@/utils/dates';

import { usePendingPlans } from './usePendingPlans';
import { useActiveProfile } from './useProfiles';
import { useRecordsOnDate } from './useRecords';
import { useTargetSchedule } from './useTargetSchedule';
import { useToday } from './useToday';

export interface LoggedDay extends DayStatus {
  /** Oldest first. */
  logs: readonly FoodLog[];
  /** What the statuses count. */
  portions: readonly Portion[];
  targets: ActiveTarget[];
}

/**
 * The active profile's intake on `date`. `excludedLogId` leaves out an entry being edited, and
 * `time` selects the targets on a day that a sick-day stage splits.
 */
export function useLoggedDay(
  date: LocalDate,
  excludedLogId?: string,
  time?: LocalTime | null,
): LoggedDay {
  const { disorder } = useActiveProfile();
  const schedule = useTargetSchedule();
  const allLogs = useRecordsOnDate('food_log', date);
  const targets = useMemo(
    () => getDayTargets(schedule, date, time && toWallClockInstant(date, time)),
    [schedule, date, time],
  );

  return useMemo(() => {
    const logs = allLogs.filter((log) => log.id !== excludedLogId);
    return { ...getDayStatus(logs, targets, disorder), logs, portions: logs, targets };
  }, [allLogs, excludedLogId, targets, disorder]);
}

/** The day that a new portion has to fit: what was eaten and, for a planned one, the plans. */
export function useDayStatus(slot: Omit<EntrySlot, 'meal'>, excludedLogId?: string): LoggedDay {
  const { disorder } = useActiveProfile();
  const day = useLoggedDay(slot.localDate, excludedLogId, slot.localTime);
  const plans = usePendingPlans(slot.localDate);
  const isPlanning = isPlanningSlot(slot, useToday());

  return useMemo(() => {
    if (!isPlanning) return day;
    const portions = [...day.logs, ...plans.map((plan) => plan.portion)];
    return { ...day, ...getDayStatus(portions, day.targets, disorder), portions };
  }, [day, plans, isPlanning, disorder]);
}
