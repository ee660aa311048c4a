import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { ChartSelection } from '@/domain/charts/chartSelection';
import { isWhollyUnknown } from '@/domain/nutrition/nutrientFormatter';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useOpenDay } from '@/hooks/useOpenDay';
import { useToday } from '@/hooks/useToday';
import { toNonBreaking } from '@/utils/text';

import type { Headline, TrendCardContent } from './TrendCard';
import { useIntakeStatus } from './useIntakeStatus';

/** `isShared`: the headline shares its line with a blood level, so its unit is shorter. */
export function useIntakeCardProps(trend: IntakeTrend, isShared: boolean): TrendCardContent {
  const { t } = useTranslation(['trends', 'nutrition']);
  const { formatValue, formatAmount, getUnit } = useNutrientFormat();
  const getStatus = useIntakeStatus();
  const openDay = useOpenDay();
  const today = useToday();
  const { nutrient, points, chart } = trend;
  const { average, averageTarget, averagedDayCount, dayCount } = trend.summary;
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
      // A stage that began or ended during the day counts only part of this total.
      unit:
        target && !point.partStatus
          ? t('intake.ofTarget', { target: formatAmount(nutrient, target.dailyLimit) })
          : unit,
      ...statusProps,
    };
  }

  function getSummary(): Headline | null {
    if (!average)
      return trend.summary.loggedDayCount > 0
        ? { value: t('intake.noAverage'), isEmpty: true }
        : null;
    const trailing = t('intake.averagedDays', { averagedDayCount, dayCount });
    if (isWhollyUnknown(average)) return { value: formatAmount(nutrient, average), trailing };
    if (nutrient === 'formula_protein' && averageTarget) {
      const percent = Math.floor((100 * average.value) / averageTarget);
      const unitText = t('intake.ofGoal', { amount: formatAmount(nutrient, average) });
      return { value: t('intake.percent', { percent }), unit: unitText, trailing };
    }
    const unitText = isShared
      ? toNonBreaking(t('intake.perDay', { unit }))
      : t('intake.average', { unit });
    return { value: formatValue(nutrient, average), unit: unitText, trailing };
  }

  const isTotalProtein = nutrient === 'protein' && trend.latestTarget?.includesFormula;
  return {
    chart,
    getDayHeadline,
    title: isTotalProtein ? t('intake.totalProtein') : t(`nutrition:nutrients.${nutrient}`),
    summary: getSummary(),
    prompt: {
      icon: 'restaurant-outline',
      message: t('intake.prompt', { nutrient: t(`nutrition:nutrientsInSentence.${nutrient}`) }),
      action: { label: t('intake.action'), onPress: () => openDay(today) },
    },
  };
}
