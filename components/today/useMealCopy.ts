import { useTranslation } from 'react-i18next';

import type { MealSlot } from '@/domain/nutrition/portions';
import { useFoodLogger } from '@/hooks/useFoodLogger';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useRecordsOnDate } from '@/hooks/useRecords';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/utils/dates';

interface MealCopy {
  label: string;
  copyMeal(): Promise<void>;
}

/** Logs the same meal of the day before `slot` again. */
export function useMealCopy(slot: MealSlot): MealCopy {
  const { t } = useTranslation(['today', 'nutrition']);
  const toast = useToast();
  const { refreshPortion } = useFoodLookup();
  const { logPortions } = useFoodLogger();
  const previousLogs = useRecordsOnDate('food_log', addDays(slot.localDate, -1));
  const source = slot.localDate === useToday() ? 'yesterday' : 'dayBefore';
  const meal = t(`nutrition:meals.${slot.meal}`);

  async function copyMeal(): Promise<void> {
    const portions = previousLogs.filter((log) => log.meal === slot.meal).map(refreshPortion);
    if (portions.length === 0) toast.showInfo(t(`copy.${source}.empty`, { meal }));
    else await logPortions(portions, slot);
  }

  return { label: t(`copy.${source}.label`, { meal }), copyMeal };
}
