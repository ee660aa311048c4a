import { useTranslation } from 'react-i18next';

import type { FoodLog } from '@/types/records';

import { useDeleteWithUndo } from './useDeleteWithUndo';

/** Separate from `useFoodLogger`, so that a list's rows do not each subscribe to the targets. */
export function useDeleteLog(): (log: FoodLog) => Promise<boolean> {
  const { t } = useTranslation('food');
  return useDeleteWithUndo('food_log', (log) => t('toast.deleted', { name: log.snapshot.name }));
}
