import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartHeader } from '@/components/charts/ChartHeader';
import { Card } from '@/components/ui';
import type { ChartSelection } from '@/domain/charts/chartSelection';
import type { DeviceTrend } from '@/domain/trends/deviceTrend';
import { useFormat } from '@/hooks/useFormat';

import { DEVICE_KIND_STYLES } from './deviceKindStyles';
import { type DaySelectionProps, type Headline, TrendCard } from './TrendCard';
import { TrendPrompt } from './TrendPrompt';

function openDevices(): void {
  router.push('/devices');
}

function DeviceTrendCard({
  trend: { kind, chart, average },
  ...selectionProps
}: DaySelectionProps & { trend: DeviceTrend }): ReactElement {
  const { t } = useTranslation('trends');
  const { formatNumber } = useFormat();
  const { icon, decimalCount } = DEVICE_KIND_STYLES[kind];

  function getDayHeadline({ pointIndex }: ChartSelection): Headline {
    const point = chart.points[pointIndex ?? -1];
    if (!point) return { value: t('devices.noData'), isEmpty: true };
    return {
      value: formatNumber(point.value, decimalCount),
      unit: t(`devices.${kind}.unit`),
      trailing: point.isPartial ? t('intake.soFar') : undefined,
    };
  }

  return (
    <TrendCard
      {...selectionProps}
      title={t(`devices.${kind}.title`)}
      icon={icon}
      chart={chart}
      summary={
        average === null
          ? null
          : { value: formatNumber(average, decimalCount), unit: t(`devices.${kind}.average`) }
      }
      getDayHeadline={getDayHeadline}
      prompt={{
        icon,
        message: t(`devices.${kind}.prompt`),
        action: { label: t('devices.action'), onPress: openDevices },
      }}
    />
  );
}

/** A profile with no device data gets one prompt in place of three. */
export function DeviceTrendCards({
  trends,
  ...selectionProps
}: DaySelectionProps & { trends: readonly DeviceTrend[] }): ReactElement {
  const { t } = useTranslation('trends');
  if (trends.every((trend) => trend.chart.points.length === 0)) {
    return (
      <Card>
        <ChartHeader title={t('devices.title')} />
        <TrendPrompt
          icon="watch-outline"
          message={t('devices.prompt')}
          action={{ label: t('devices.action'), onPress: openDevices }}
        />
      </Card>
    );
  }
  return (
    <>
      {trends.map((trend) => (
        <DeviceTrendCard key={trend.kind} trend={trend} {...selectionProps} />
      ))}
    </>
  );
}
