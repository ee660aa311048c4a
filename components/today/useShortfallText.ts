import { useTranslation } from 'react-i18next';

import type { TargetStatus } from '@/domain/nutrition/targetStatus';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';

import type { ShownDay } from './useShownDay';

/** Null unless intake is under a limit's minimum. A past day without entries is only a gap. */
export function useShortfallText(
  { target, shortfall }: TargetStatus,
  { isToday, isFuture, logs }: ShownDay,
): string | null {
  const { t } = useTranslation('today');
  const { formatAmount } = useNutrientFormat();
  if (shortfall === 0) return null;
  if (isToday) return t('notes.toRange', { amount: formatAmount(target.nutrient, shortfall) });
  return !isFuture && logs.length > 0 ? t('notes.belowRange') : null;
}
