import { useTranslation } from 'react-i18next';

import type { MealSlot } from '@/domain/nutrition/portions';
import { listCopyableDays } from '@/domain/planning/plans';
import { useFoodLogger } from '@/hooks/useFoodLogger';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { usePendingPlans } from '@/hooks/usePendingPlans';
import { useRecordsOnDate } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/utils/dates';

interface MealCopy {
  label: string;
  canCopy: boolean;
  copyMeal(): Promise<boolean>;
}

/** Logs the same meal of the day before `slot` again. A future day also copies what is planned. */
export function useMealCopy(slot: MealSlot): MealCopy {
  const { t } = useTranslation(['today', 'nutrition']);
  const { logPortions } = useFoodLogger();
  const today = useToday();
  const previousDate = addDays(slot.localDate, -1);
  const logs = useRecordsOnDate('food_log', previousDate);
  const plans = usePendingPlans(previousDate);
  const [previousDay] = listCopyableDays(logs, slot.localDate > today ? plans : []);
  const entries = previousDay?.entries.filter((entry) => entry.meal === slot.meal) ?? [];
  const { refreshPortion } = useFoodLookup(entries.map(({ portion }) => portion));
  const source = slot.localDate === today ? 'yesterday' : 'dayBefore';

  return {
    label: t(`copy.${source}`, { meal: t(`nutrition:meals.${slot.meal}`) }),
    canCopy: entries.length > 0,
    copyMeal: () =>
      logPortions(
        entries.map(({ portion }) => refreshPortion(portion)),
        slot,
      ),
  };
}
