import { useTranslation } from 'react-i18next';

import type { TargetStatus } from '@/domain/nutrition/targetStatus';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';

/** Everything that a ring shows, its band included, as one sentence for screen readers. */
export function useRingLabel(status: TargetStatus): string {
  const { t } = useTranslation(['today', 'nutrition']);
  const { formatValue, formatAmount, formatRemaining } = useNutrientFormat();
  const { nutrient, dailyLimit } = status.target;
  return t(status.band === 'near' ? 'rings.labelNearLimit' : 'rings.label', {
    nutrient: t(`nutrition:nutrients.${nutrient}`),
    consumed: formatValue(nutrient, status.consumed),
    target: formatAmount(nutrient, dailyLimit),
    remaining: formatRemaining(status),
  });
}
