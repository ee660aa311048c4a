import { useTranslation } from 'react-i18next';

import { isSameUnit } from '@/domain/nutrition/portionUnits';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useFormat } from '@/hooks/useFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { Portion } from '@/types/records';

export interface FeedFormat {
  /** The food's name now, which may differ from the one in the plan. */
  formatName(portion: Portion): string;
  /** "110 mL". */
  formatAmount(portion: Portion): string;
  /** "90 of 110 mL" for part of a feed, and otherwise the amount. */
  formatTaken(taken: Portion, planned: Portion | undefined): string;
}

export function useFeedFormat(): FeedFormat {
  const { t } = useTranslation('formula');
  const { formatNumber } = useFormat();
  const { formatPortion } = useNutrientFormat();
  const { refreshPortion } = useFoodLookup();

  return {
    formatName: (portion) => refreshPortion(portion).snapshot.name,
    formatAmount: formatPortion,
    formatTaken(taken, planned) {
      const isPart = planned && taken.grams < planned.grams;
      if (!isPart || !isSameUnit(taken.serving, planned.serving)) return formatPortion(taken);
      return t('feed.part', {
        taken: formatNumber(taken.serving?.quantity ?? taken.grams, 2),
        planned: formatPortion(planned),
      });
    },
  };
}
