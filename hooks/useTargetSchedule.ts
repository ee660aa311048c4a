import { useMemo } from 'react';

import type { ActiveTarget } from '@/domain/nutrition/targets';
import {
  createTargetSchedule,
  getStandingTargets,
  type TargetSchedule,
} from '@/domain/nutrition/targetSchedule';

import { useRecords } from './useRecords';
import { useToday } from './useToday';

/** The one source of the active profile's targets. */
export function useTargetSchedule(): TargetSchedule {
  const targets = useRecords('target');
  return useMemo(() => createTargetSchedule(targets), [targets]);
}

/** Today's standing prescription. To evaluate intake, use `useDayStatus`. */
export function useStandingTargets(): ActiveTarget[] {
  const schedule = useTargetSchedule();
  const today = useToday();
  return useMemo(() => getStandingTargets(schedule, today), [schedule, today]);
}
