import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { ChartSelection } from '@/domain/charts/chartSelection';
import { isWhollyUnknown } from '@/domain/nutrition/nutrientFormatter';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useOpenDay } from '@/hooks/useOpenDay';
import { useToday } from '@/hooks/useToday';

import { IntakeLegend } from './IntakeLegend';
import { type DaySelectionProps, type Headline, TrendCard } from './TrendCard';
import { useIntakeStatus } from './useIntakeStatus';

interface IntakeTrendCardProps extends DaySelectionProps {
  trend: IntakeTrend;
  isPrimary: boolean;
}

export function IntakeTrendCard({
  trend,
  isPrimary,
  ...selectionProps
}: IntakeTrendCardProps): ReactElement {
  const { t } = useTranslation(['trends', 'nutrition']);
  const { formatValue, formatAmount, getUnit } = useNutrientFormat();
  const getStatus = useIntakeStatus();
  const openDay = useOpenDay();
  const today = useToday();
  const { nutrient, points, chart } = trend;
  const { average, loggedDayCount, dayCount } = trend.summary;
  const unit = getUnit(nutrient);

  function getDayHeadline({ date }: ChartSelection): Headline {
    const point = points.find((candidate) => candidate.date === date);
    if (!point?.amount) return { value: t('notLogged'), isEmpty: true };

    const { amount, target } = point;
    const status = getStatus(point);
    const statusProps = status && { trailing: <Badge {...status} />, statusText: status.label };
    if (isWhollyUnknown(amount)) return { value: formatAmount(nutrient, amount), ...statusProps };
    return {
      value: formatValue(nutrient, amount),
      unit: target
        ? t('intake.ofTarget', { target: formatAmount(nutrient, target.dailyLimit) })
        : unit,
      ...statusProps,
    };
  }

  return (
    <TrendCard
      {...selectionProps}
      title={t(`nutrition:nutrients.${nutrient}`)}
      chart={chart}
      size={isPrimary ? 'large' : 'regular'}
      summary={
        average && {
          ...(isWhollyUnknown(average)
            ? { value: formatAmount(nutrient, average) }
            : { value: formatValue(nutrient, average), unit: t('intake.average', { unit }) }),
          trailing: t('intake.loggedDays', { loggedDayCount, dayCount }),
        }
      }
      getDayHeadline={getDayHeadline}
      prompt={{
        icon: 'restaurant-outline',
        message: t('intake.prompt', { nutrient: t(`nutrition:nutrientsInSentence.${nutrient}`) }),
        action: { label: t('intake.action'), onPress: () => openDay(today) },
      }}
    >
      <IntakeLegend trend={trend} isPrimary={isPrimary} />
    </TrendCard>
  );
}
