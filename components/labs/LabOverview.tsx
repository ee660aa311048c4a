import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chart } from '@/components/charts/Chart';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { Card } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { createLabChart } from '@/domain/labs/labChart';
import type { LabReading } from '@/domain/labs/labSeries';

import { LabHeadline } from './LabHeadline';
import { LabStats } from './LabStats';
import { SampleIntakeCard } from './SampleIntakeCard';
import { useLabFormat } from './useLabFormat';
import { useLabLegend } from './useLabLegend';
import { useDateFormat } from '@/hooks/useDateFormat';

const CHART_HEIGHT = 184;

interface LabOverviewProps {
  /** Of one series, oldest first. */
  readings: readonly LabReading[];
  /** Ends the chart's card. */
  footer?: ReactNode;
}

/** A series' chart, and the intake before the selected sample, which starts as the latest. */
export function LabOverview({ readings, footer }: LabOverviewProps): ReactElement | null {
  const { t } = useTranslation('labs');
  const { formatAnalyte, formatMeasurement } = useLabFormat();
  const formatSampleDate = useDateFormat();
  // The reading, not its ID: new data returns the selection to the latest result.
  const [touchedReading, setTouchedReading] = useState<LabReading>();
  const touchedIndex = touchedReading ? readings.indexOf(touchedReading) : -1;
  const selectedIndex = touchedIndex === -1 ? readings.length - 1 : touchedIndex;
  const selected = readings[selectedIndex];
  const legendItems = useLabLegend(readings, selected);
  const chart = useMemo(() => {
    const [first, last] = [readings[0], readings.at(-1)];
    return first && last && createLabChart(readings, { from: first.date, to: last.date });
  }, [readings]);
  if (!chart || !selected) return null;

  return (
    <>
      <Card>
        <LabHeadline reading={selected} />
        <Chart
          data={chart}
          height={CHART_HEIGHT}
          edgeInset={SPACING.md}
          label={t('chart.label', {
            analyte: formatAnalyte(selected.result.analyte),
            count: readings.length,
          })}
          valueText={t('chart.value', {
            date: formatSampleDate(selected.date),
            measurement: formatMeasurement(selected),
            status: t(`status.${selected.status}`),
          })}
          selection={{ date: selected.date, pointIndex: selectedIndex }}
          onSelect={({ pointIndex }) => setTouchedReading(readings[pointIndex ?? -1])}
        />
        <ChartLegend items={legendItems} />
        {readings.length > 1 && <LabStats readings={readings} selectedIndex={selectedIndex} />}
        {footer}
      </Card>
      <SampleIntakeCard result={selected.result} />
    </>
  );
}
