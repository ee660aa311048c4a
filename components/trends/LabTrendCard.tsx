import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartLegend } from '@/components/charts/ChartLegend';
import { openLabForm } from '@/components/labs/labRoutes';
import { LabStatusBadge } from '@/components/labs/LabStatusBadge';
import { useLabFormat } from '@/components/labs/useLabFormat';
import { useLabLegend } from '@/components/labs/useLabLegend';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { LabReading } from '@/domain/labs/labSeries';
import type { LabTrend } from '@/domain/trends/trends';

import { type DaySelectionProps, type Headline, TrendCard } from './TrendCard';

export function LabTrendCard({
  trend: { analyte, readings, chart },
  ...selectionProps
}: DaySelectionProps & { trend: LabTrend }): ReactElement {
  const { t } = useTranslation(['trends', 'labs']);
  const { formatAnalyte, formatValue } = useLabFormat();
  const formatSampleDate = useDateFormat();
  const latest = readings.at(-1);
  const legendItems = useLabLegend(readings, latest);

  function getHeadline(reading: LabReading | undefined): Headline {
    if (!reading) return { value: t('labs.noSample'), isEmpty: true };
    return {
      value: formatValue(reading),
      unit: `${reading.unit} · ${formatSampleDate(reading.date)}`,
      trailing: <LabStatusBadge status={reading.status} />,
      statusText: t(`labs:status.${reading.status}`),
    };
  }

  return (
    <TrendCard
      {...selectionProps}
      title={t('labs.title', { analyte: formatAnalyte(analyte) })}
      chart={chart}
      summary={latest ? getHeadline(latest) : null}
      getDayHeadline={({ pointIndex }) => getHeadline(readings[pointIndex ?? -1])}
      prompt={{
        icon: 'flask-outline',
        message: t('labs.prompt'),
        action: { label: t('labs:add'), onPress: () => openLabForm({ analyte }) },
      }}
    >
      <ChartLegend items={legendItems} />
    </TrendCard>
  );
}
