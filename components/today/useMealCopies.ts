import { useTranslation } from 'react-i18next';

import { listCopyableDays } from '@/domain/planning/plans';
import { useFoodLogger } from '@/hooks/useFoodLogger';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { usePendingPlans } from '@/hooks/usePendingPlans';
import { useRecordsOnDate } from '@/hooks/useRecords';
import type { Meal } from '@/types/records';
import { addDays } from '@/utils/dates';

import type { ShownDay } from './useShownDay';

export interface MealCopy {
  label: string;
  canCopy: boolean;
  copyMeal(): Promise<boolean>;
}

/** By meal, the action that logs it again from the day before. A future day also copies plans. */
export function useMealCopies({ date, isToday, isFuture }: ShownDay): (meal: Meal) => MealCopy {
  const { t } = useTranslation(['today', 'nutrition']);
  const { logPortions } = useFoodLogger();
  const previousDate = addDays(date, -1);
  const logs = useRecordsOnDate('food_log', previousDate);
  const plans = usePendingPlans(previousDate);
  const entries = listCopyableDays(logs, isFuture ? plans : [])[0]?.entries ?? [];
  const { refreshPortion } = useFoodLookup(entries.map(({ portion }) => portion));
  const source = isToday ? 'yesterday' : 'dayBefore';

  return (meal) => {
    const portions = entries.filter((entry) => entry.meal === meal).map(({ portion }) => portion);
    return {
      label: t(`copy.${source}`, { meal: t(`nutrition:meals.${meal}`) }),
      canCopy: portions.length > 0,
      copyMeal: () => logPortions(portions.map(refreshPortion), { meal, localDate: date }),
    };
  };
}
