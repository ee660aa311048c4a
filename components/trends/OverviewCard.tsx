import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chart } from '@/components/charts/Chart';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { useLabFormat } from '@/components/labs/useLabFormat';
import { useLabLegend } from '@/components/labs/useLabLegend';
import { selectDate } from '@/domain/charts/chartSelection';
import { formatWeightBasis } from '@/domain/growth/perKgText';
import { hasEnoughPoints, type TrendOverview } from '@/domain/trends/trends';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useFormat } from '@/hooks/useFormat';
import { useGrowthFormat } from '@/hooks/useGrowthFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { toNonBreaking } from '@/utils/text';

import { ChangeList } from './ChangeList';
import { IntakeNotes } from './IntakeNotes';
import { OverviewStats } from './OverviewStats';
import { type DaySelectionProps, TrendCard } from './TrendCard';
import { useIntakeCardProps } from './useIntakeCardProps';
import { useIntakeLegend } from './useIntakeLegend';

const LEVEL_CHART_HEIGHT = 124;

/** The blood level above the intake of the limited nutrient, on one time axis. */
export function OverviewCard({
  overview,
  ...selectionProps
}: DaySelectionProps & { overview: TrendOverview }): ReactElement {
  const { t } = useTranslation(['trends', 'labs', 'nutrition']);
  const { t: translateGrowth } = useTranslation('growth');
  const format = useFormat();
  const formatDate = useDateFormat();
  const growth = useGrowthFormat();
  const { formatAnalyte, formatMeasurement, formatValue } = useLabFormat();
  const { intake, level, perKg, changes } = overview;
  const { selectedDate, onSelectDate } = selectionProps;
  // Tells apart the samples of one date, which the shared date cannot.
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const selection =
    level && selectedDate ? selectDate(level.chart, selectedDate, touchedIndex) : null;
  const readings = level?.readings ?? [];
  const reading = selection ? readings[selection.pointIndex ?? -1] : readings.at(-1);
  const hasLevelChart = level !== null && hasEnoughPoints(level.chart);
  const cardProps = useIntakeCardProps(intake, level !== null);
  const legendItems = [
    ...useIntakeLegend(intake, true),
    ...useLabLegend(
      hasLevelChart ? readings : [],
      hasLevelChart ? readings.at(-1) : undefined,
    ).filter(({ symbol }) => symbol === 'band' || symbol === 'partialMark'),
  ];

  const levelTitle = level ? t('labs.title', { analyte: formatAnalyte(level.analyte) }) : '';
  const levelCaption = `${levelTitle}, ${readings[0]?.unit}`;
  const intakeCaption = t('intake.caption', { unit: useNutrientFormat().getUnit(intake.nutrient) });
  const levelLabels = useMemo(() => ({ caption: levelCaption }), [levelCaption]);
  const intakeLabels = useMemo(() => ({ caption: intakeCaption }), [intakeCaption]);
  const levelHeadline = reading
    ? {
        value: formatValue(reading),
        unit: reading.unit,
        caption: `${formatAnalyte(reading.result.analyte)}, ${toNonBreaking(formatDate(reading.date))}`,
      }
    : { value: t('labs:chart.none'), caption: t('labs.noSample'), isEmpty: true };
  const levelText = reading && `${formatMeasurement(reading)}, ${formatDate(reading.date)}`;

  return (
    <TrendCard
      {...selectionProps}
      {...cardProps}
      size="large"
      labels={hasLevelChart ? intakeLabels : undefined}
      leadingHeadline={level ? levelHeadline : undefined}
      upperChart={
        hasLevelChart && (
          <Chart
            data={level.chart}
            height={LEVEL_CHART_HEIGHT}
            labels={levelLabels}
            stacking={hasEnoughPoints(intake.chart) ? 'upper' : undefined}
            label={t('chartLabel', { title: levelTitle })}
            valueText={
              reading ? `${levelText}, ${t(`labs:status.${reading.status}`)}` : t('labs.noSample')
            }
            selection={selection}
            onSelect={({ date, pointIndex }) => {
              setTouchedIndex(pointIndex);
              onSelectDate(date);
            }}
          />
        )
      }
    >
      <OverviewStats overview={overview} />
      <ChartLegend items={legendItems} />
      <IntakeNotes
        trend={intake}
        otherNotes={[
          t('notes.today'),
          overview.hasBreastfeeds && translateGrowth('perKg.excludesBreastfeeds'),
          perKg && formatWeightBasis([perKg], format, growth, translateGrowth),
          level !== null && !hasLevelChart && t('labs.prompt'),
        ]}
      />
      <ChangeList changes={changes} selectedDate={selectedDate} />
    </TrendCard>
  );
}
