import { useMemo } from 'react';

import type { ActiveTarget } from '@/domain/nutrition/targets';
import {
  createTargetSchedule,
  getStandingTargets,
  type TargetSchedule,
} from '@/domain/nutrition/targetSchedule';

import { useRecords } from './useRecords';
import { useSickPeriods } from './useSickPeriods';
import { useToday } from './useToday';

/** The one source of the active profile's targets. */
export function useTargetSchedule(): TargetSchedule {
  const targets = useRecords('target');
  const periods = useSickPeriods();
  return useMemo(() => createTargetSchedule(targets, periods), [targets, periods]);
}

/** Today's standing prescription. To evaluate intake, use `useDayStatus`. */
export function useStandingTargets(): ActiveTarget[] {
  const schedule = useTargetSchedule();
  const today = useToday();
  return useMemo(() => getStandingTargets(schedule, today), [schedule, today]);
}
