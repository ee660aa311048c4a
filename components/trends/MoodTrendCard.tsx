import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWellbeingFormat } from '@/components/wellbeing/useWellbeingFormat';
import type { MoodTrend } from '@/domain/trends/moodTrend';
import { useFormat } from '@/hooks/useFormat';

import { type DaySelectionProps, type Headline, TrendCard } from './TrendCard';

export function MoodTrendCard({
  trend: { chart, average },
  ...selectionProps
}: DaySelectionProps & { trend: MoodTrend }): ReactElement {
  const { t } = useTranslation('trends');
  const { formatNumber } = useFormat();
  const { formatMood } = useWellbeingFormat();

  function getHeadline(score: number | undefined, caption: 'average' | 'score'): Headline {
    if (score === undefined) return { value: t('notLogged'), isEmpty: true };
    return {
      value: formatMood(score),
      unit: t(`mood.${caption}`, { score: formatNumber(score, 1) }),
    };
  }

  return (
    <TrendCard
      {...selectionProps}
      title={t('mood.title')}
      chart={chart}
      summary={average === null ? null : getHeadline(average, 'average')}
      getDayHeadline={({ pointIndex }) =>
        getHeadline(chart.points[pointIndex ?? -1]?.value, 'score')
      }
      prompt={{
        icon: 'happy-outline',
        message: t('mood.prompt'),
        action: { label: t('mood.action'), onPress: () => router.push('/mood') },
      }}
    />
  );
}
