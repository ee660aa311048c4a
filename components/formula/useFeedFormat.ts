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

/** In the portion's own unit. Its grams change when a mix's recipe or a scoop is corrected. */
function getQuantity({ serving, grams }: Portion): number {
  return serving?.quantity ?? grams;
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
      const isComparable = planned && isSameUnit(taken.serving, planned.serving);
      if (!isComparable || getQuantity(taken) >= getQuantity(planned)) return formatPortion(taken);
      return t('feed.part', {
        taken: formatNumber(getQuantity(taken), 2),
        planned: formatPortion(planned),
      });
    },
  };
}
