import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NutrientSummary } from '@/components/portion/NutrientSummary';
import { Card, SectionHeader } from '@/components/ui';
import { scalePortion } from '@/domain/nutrition/portionUnits';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import type { Portion } from '@/types/records';

import { useFeedFormat } from './useFeedFormat';

interface DailyTotalCardProps {
  portion: Portion;
  feedCount: number;
}

/** What a day's feeds add up to, for comparing with the clinic's letter. */
export function DailyTotalCard({ portion, feedCount }: DailyTotalCardProps): ReactElement {
  const { t } = useTranslation('formula');
  const { formatAmount } = useFeedFormat();
  const total = scalePortion(useFoodLookup().refreshPortion(portion), feedCount);
  return (
    <Card isFlush>
      <SectionHeader
        title={t('plan.dailyTotal')}
        trailing={t('plan.dailyAmount', { count: feedCount, amount: formatAmount(total) })}
        placement="list"
      />
      <NutrientSummary food={total.snapshot} grams={total.grams} primaryNutrient="kcal" />
    </Card>
  );
}
