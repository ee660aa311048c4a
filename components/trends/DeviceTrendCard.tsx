import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chart } from '@/components/charts/Chart';
import { ChartHeader } from '@/components/charts/ChartHeader';
import { Card } from '@/components/ui';
import { selectDate } from '@/domain/charts/chartSelection';
import {
  DEVICE_DECIMAL_COUNTS,
  type DeviceKind,
  type DeviceTrend,
} from '@/domain/trends/deviceTrend';
import { hasEnoughPoints } from '@/domain/trends/trends';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

import { DEVICE_ICONS } from './deviceIcons';
import { type DeviceTab, DeviceTabs } from './DeviceTabs';
import { CHART_HEIGHTS, type DaySelectionProps } from './TrendCard';
import { TrendPrompt } from './TrendPrompt';

/** All three figures stay in view, above one full-width chart on the shared time axis. */
export function DeviceTrendCard({
  trends,
  selectedDate,
  onSelectDate,
}: DaySelectionProps & { trends: readonly DeviceTrend[] }): ReactElement {
  const { t } = useTranslation('trends');
  const formatDate = useDateFormat();
  const { formatNumber } = useFormat();
  const today = useToday();
  const [touchedKind, setTouchedKind] = useState<DeviceKind>();
  const action = { label: t('devices.action'), onPress: () => router.push('/devices') };
  const firstTrend = trends.find(({ chart }) => chart.points.length > 0);

  if (!firstTrend) {
    return (
      <Card>
        <ChartHeader title={t('devices.title')} />
        <TrendPrompt icon="watch-outline" message={t('devices.prompt')} action={action} />
      </Card>
    );
  }

  function createTab({ kind, chart, average }: DeviceTrend): DeviceTab {
    const value = selectedDate
      ? chart.points.find(({ date }) => date === selectedDate)?.value
      : average;
    return {
      kind,
      value: typeof value === 'number' ? formatNumber(value, DEVICE_DECIMAL_COUNTS[kind]) : null,
      unit: t(`devices.${kind}.${selectedDate ? 'unit' : 'average'}`),
    };
  }

  function formatPeriod(): string {
    if (selectedDate === null) return t('devices.average');
    return selectedDate === today ? t('intake.soFar') : formatDate(selectedDate, 'weekdayShort');
  }

  const trend = trends.find(({ kind }) => kind === touchedKind) ?? firstTrend;
  const { kind, chart } = trend;
  const { value, unit } = createTab(trend);
  const valueText = [
    selectedDate && formatDate(selectedDate, 'long'),
    value === null ? t('devices.noData') : `${value} ${unit}`,
  ];

  return (
    <Card aria-label={t('devices.title')}>
      <ChartHeader title={t('devices.title')} trailing={formatPeriod()} />
      <DeviceTabs tabs={trends.map(createTab)} selectedKind={kind} onSelect={setTouchedKind} />
      {hasEnoughPoints(chart) ? (
        <Chart
          data={chart}
          height={CHART_HEIGHTS.regular}
          label={t('chartLabel', { title: t(`devices.${kind}.title`) })}
          valueText={valueText.filter(Boolean).join(', ')}
          selection={selectedDate ? selectDate(chart, selectedDate, null) : null}
          onSelect={({ date }) => onSelectDate(date)}
        />
      ) : (
        <TrendPrompt
          icon={DEVICE_ICONS[kind]}
          message={t(`devices.${kind}.prompt`)}
          action={action}
        />
      )}
    </Card>
  );
}
