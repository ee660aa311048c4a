import { useTranslation } from 'react-i18next';

import type { MealSlot } from '@/domain/nutrition/portions';
import { isPlanningSlot } from '@/domain/planning/plans';
import { useToday } from '@/hooks/useToday';

/** "Add to Lunch", or "Plan for Lunch" when the entry will be a plan. */
export function useAddLabel(slot: MealSlot): string {
  const { t } = useTranslation(['food', 'nutrition', 'planning']);
  const isPlan = isPlanningSlot(slot, useToday());
  return t(isPlan ? 'planning:planFor' : 'addTo', { meal: t(`nutrition:meals.${slot.meal}`) });
}
