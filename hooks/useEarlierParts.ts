import { listEarlierParts } from '@/domain/nutrition/targetSchedule';
import {
  getTargetStatus,
  isInTargetSpan,
  type TargetStatus,
} from '@/domain/nutrition/targetStatus';
import type { SickPeriod } from '@/domain/sickDays/periods';
import type { LocalDate } from '@/types/dates';

import { useRecordsOnDate } from './useRecords';
import { useSickPeriods } from './useSickPeriods';
import { useTargetSchedule } from './useTargetSchedule';

interface EvaluatedPart {
  /** Null for the time before the illness. */
  period: SickPeriod | null;
  statuses: TargetStatus[];
}

/** The parts of `date` that have entries and were ended by a stage's start or end. */
export function useEarlierParts(date: LocalDate): EvaluatedPart[] {
  const schedule = { ...useTargetSchedule(), periods: useSickPeriods() };
  const logs = useRecordsOnDate('food_log', date);
  return listEarlierParts(schedule, date)
    .filter(({ targets }) =>
      targets.some((target) => logs.some((log) => isInTargetSpan(log, target))),
    )
    .map(({ period, targets }) => ({
      period,
      statuses: targets.map((target) => getTargetStatus(logs, target)),
    }));
}
