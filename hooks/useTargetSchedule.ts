import { useMemo } from 'react';

import type { ActiveTarget } from '@/domain/nutrition/targets';
import {
  createTargetSchedule,
  getStandingTargets,
  type TargetSchedule,
} from '@/domain/nutrition/targetSchedule';
import type { LocalDate } from '@/types/dates';
import type { EntityName } from '@/types/records';

import { useDownloadedFrom, useRecords, useUnreadableRecords } from './useRecords';
import { useSickPeriods } from './useSickPeriods';
import { useToday } from './useToday';

const COUNTING_ENTITIES: readonly EntityName[] = ['target', 'sick_day_event', 'food_log'];

/** The one source of the active profile's targets. */
export function useTargetSchedule(): TargetSchedule {
  const targets = useRecords('target');
  const periods = useSickPeriods();
  const unreadableRecords = useUnreadableRecords();
  const completeFrom = useDownloadedFrom();
  return useMemo(() => {
    const isDayIncomplete = (day: LocalDate): boolean =>
      (completeFrom !== null && day < completeFrom) ||
      unreadableRecords.some(
        ({ entity, isHidden, date = day }) =>
          isHidden && date === day && COUNTING_ENTITIES.includes(entity),
      );
    return { ...createTargetSchedule(targets, periods), isDayIncomplete };
  }, [targets, periods, unreadableRecords, completeFrom]);
}

/** Today's standing prescription. To evaluate intake, use `useDayStatus`. */
export function useStandingTargets(): ActiveTarget[] {
  const schedule = useTargetSchedule();
  const today = useToday();
  return useMemo(() => getStandingTargets(schedule, today), [schedule, today]);
}
