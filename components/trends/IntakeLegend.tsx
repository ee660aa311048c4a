import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartLegend, type LegendItem } from '@/components/charts/ChartLegend';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';

interface IntakeLegendProps {
  trend: IntakeTrend;
  isPrimary: boolean;
}

/** A legend that also counts the marked days. The primary chart explains the shared marks. */
export function IntakeLegend({ trend, isPrimary }: IntakeLegendProps): ReactElement {
  const { t } = useTranslation('trends');
  const { formatAmount } = useNutrientFormat();
  const { nutrient, latestTarget, summary, chart } = trend;
  const { overDayCount, incompleteDayCount } = summary;
  const items: LegendItem[] = [];

  if (latestTarget) {
    const amount = formatAmount(nutrient, latestTarget.dailyLimit);
    const tense = chart.targets?.length === 1 ? 'constant' : 'changed';
    items.push({ symbol: 'target', label: t(`legend.${latestTarget.kind}.${tense}`, { amount }) });
  }
  if (overDayCount > 0) {
    items.push({ symbol: 'above', label: t('legend.overDays', { count: overDayCount }) });
  }
  if (isPrimary && chart.points.some((point) => point.tone === 'near')) {
    items.push({ symbol: 'near', label: t('legend.near') });
  }
  if (incompleteDayCount > 0) {
    const label = t('legend.incompleteDays', { count: incompleteDayCount });
    items.push({ symbol: 'partial', label });
  } else if (isPrimary && chart.points.some((point) => point.isPartial)) {
    items.push({ symbol: 'partial', label: t('legend.today') });
  }

  return <ChartLegend items={items} />;
}
