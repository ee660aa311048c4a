import { useMemo } from 'react';

import { getLeadStatus } from '@/domain/nutrition/dayStatus';
import type { TargetStatus } from '@/domain/nutrition/targetStatus';
import { type LoggedDay, useLoggedDay } from '@/hooks/useDayStatus';
import { usePendingPlans } from '@/hooks/usePendingPlans';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';
import type { PlannedEntry, Portion } from '@/types/records';

export interface ShownDay extends LoggedDay {
  date: LocalDate;
  isToday: boolean;
  isFuture: boolean;
  /** The status in the large ring. */
  leadStatus: TargetStatus | null;
  /** Unconfirmed, and so in none of the statuses. */
  plans: PlannedEntry[];
  plannedPortions: Portion[];
}

export function useShownDay(date: LocalDate): ShownDay {
  const today = useToday();
  const day = useLoggedDay(date);
  const plans = usePendingPlans(date);
  return useMemo(
    () => ({
      ...day,
      date,
      isToday: date === today,
      isFuture: date > today,
      leadStatus: getLeadStatus(day),
      plans,
      plannedPortions: plans.map((plan) => plan.portion),
    }),
    [day, date, today, plans],
  );
}
