import type { ReactElement } from 'react';

import { ChartLegend } from '@/components/charts/ChartLegend';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';

import { IntakeNotes } from './IntakeNotes';
import { type DaySelectionProps, TrendCard } from './TrendCard';
import { useIntakeCardProps } from './useIntakeCardProps';
import { useIntakeLegend } from './useIntakeLegend';

export function IntakeTrendCard({
  trend,
  ...selectionProps
}: DaySelectionProps & { trend: IntakeTrend }): ReactElement {
  const cardProps = useIntakeCardProps(trend, false);
  const legendItems = useIntakeLegend(trend, false);
  return (
    <TrendCard {...selectionProps} {...cardProps}>
      <ChartLegend items={legendItems} />
      <IntakeNotes trend={trend} />
    </TrendCard>
  );
}
