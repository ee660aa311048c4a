import { useTranslation } from 'react-i18next';

import type { LegendItem } from '@/components/charts/ChartLegend';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useToday } from '@/hooks/useToday';

/** A legend that also counts the marked days. The primary chart explains the shared marks. */
export function useIntakeLegend(trend: IntakeTrend, isPrimary: boolean): LegendItem[] {
  const { t } = useTranslation('trends');
  const { formatAmount } = useNutrientFormat();
  const today = useToday();
  const { nutrient, latestTarget, summary, chart, points } = trend;
  const { overDayCount, belowRangeDayCount, incompleteDayCount } = summary;
  const limits = new Set(
    points.map(({ target }) => (target?.isTemporary ? latestTarget : target)?.dailyLimit),
  );
  const lastPoint = points.at(-1);
  const todayBand = lastPoint?.date === today && lastPoint.amount ? lastPoint.band : undefined;

  const items: (LegendItem | false | null | undefined)[] = [
    latestTarget && {
      symbol: 'target',
      label: t(`legend.${latestTarget.kind}.${limits.size === 1 ? 'constant' : 'changed'}`, {
        amount: formatAmount(nutrient, latestTarget.dailyLimit),
      }),
    },
    (overDayCount > 0 || todayBand === 'over') && {
      symbol: 'above',
      label:
        todayBand === 'over'
          ? t(overDayCount > 0 ? 'legend.overDaysAndToday' : 'legend.overToday', {
              count: overDayCount,
            })
          : t('legend.overDays', { count: overDayCount }),
    },
    belowRangeDayCount > 0 && {
      symbol: 'short',
      label: t('legend.belowRangeDays', { count: belowRangeDayCount }),
    },
    isPrimary &&
      chart.points.some((point) => point.tone === 'near') && {
        symbol: 'near',
        label: t('legend.near'),
      },
    incompleteDayCount > 0
      ? { symbol: 'partial', label: t('legend.incompleteDays', { count: incompleteDayCount }) }
      : isPrimary && todayBand !== undefined && { symbol: 'partial', label: t('legend.today') },
    isPrimary &&
      points.some((point) => point.isSick) && { symbol: 'sick', label: t('legend.sick') },
    Boolean(chart.changeDates?.length) && { symbol: 'change', label: t('legend.change') },
  ];
  return items.filter((item) => !!item);
}
