import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chart } from '@/components/charts/Chart';
import { Card, Column, Figure, SectionHeader, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { createGrowthChart } from '@/domain/growth/growthChart';
import { formatChartSource, getGrowthChartLabels } from '@/domain/growth/growthChartText';
import type { GrowthData } from '@/domain/growth/growthTypes';
import { getGrowthUnit } from '@/domain/growth/growthUnits';
import { useGrowthFormat } from '@/hooks/useGrowthFormat';
import { usePreferences } from '@/hooks/usePreferences';

import { useGrowthSubject } from './useGrowthSubject';
import { useMeasurementCaption } from './useMeasurementCaption';

const CHART_HEIGHTS = { withCurves: 232, plain: 160 };

interface GrowthChartCardProps {
  /** Of one kind, oldest first. */
  measurements: readonly GrowthData[];
  /** Opposite the title. */
  action?: ReactNode;
}

/** The selected measurement, which starts as the latest, above its chart. */
export function GrowthChartCard({
  measurements,
  action,
}: GrowthChartCardProps): ReactElement | null {
  const { t } = useTranslation('growth');
  const growth = useGrowthFormat();
  const formatCaption = useMeasurementCaption();
  const subject = useGrowthSubject();
  const { bodyUnits } = usePreferences();
  const [touched, setTouched] = useState<GrowthData>();
  const selected = measurements.find((item) => item === touched) ?? measurements.at(-1);
  const chart = useMemo(() => {
    const unitSize = getGrowthUnit(measurements[0]?.kind ?? 'weight', bodyUnits).size;
    return createGrowthChart(measurements, subject, unitSize);
  }, [measurements, subject, bodyUnits]);
  if (!selected || !chart) return null;

  const title = growth.formatKind(selected.kind, subject.birthDate, selected.measuredOn);
  const { value, unit } = growth.splitMeasurement(selected);
  const caption = `${unit}, ${formatCaption(selected)}`;
  const source = formatChartSource(chart, selected.kind, subject, t);
  return (
    <Card aria-label={title}>
      <Column gap="none">
        <SectionHeader placement="card" title={title} trailing={action} />
        <Figure variant="display" value={value} unit={caption} />
      </Column>
      {source || measurements.length > 1 ? (
        <Chart
          data={chart}
          height={source ? CHART_HEIGHTS.withCurves : CHART_HEIGHTS.plain}
          edgeInset={SPACING.sm}
          label={t('chartLabel', { title })}
          valueText={`${value} ${caption}`}
          labels={getGrowthChartLabels(chart, subject, growth)}
          selection={
            touched
              ? { date: selected.measuredOn, pointIndex: measurements.indexOf(selected) }
              : null
          }
          onSelect={({ pointIndex }) => setTouched(measurements[pointIndex ?? -1])}
        />
      ) : null}
      {source || measurements.length === 1 ? (
        <Text variant="caption" color="muted">
          {source || t('needsTwo')}
        </Text>
      ) : null}
    </Card>
  );
}
