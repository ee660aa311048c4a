import type { ReactElement } from 'react';

import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import { hasEnoughPoints, type Trends } from '@/domain/trends/trends';

import { DeviceTrendCard } from './DeviceTrendCard';
import { IntakeTrendCard } from './IntakeTrendCard';
import { LabTrendCard } from './LabTrendCard';
import { MoodTrendCard } from './MoodTrendCard';
import { OverviewCard } from './OverviewCard';
import type { DaySelectionProps } from './TrendCard';

/** The treatment comes first: the blood level with the limited intake, then formula. */
export function TrendCards({
  trends: { overview, intake, labs, mood, devices },
  ...selectionProps
}: DaySelectionProps & { trends: Trends }): ReactElement {
  // Without a chart, every other nutrient would repeat the primary nutrient's prompt.
  const otherIntake = intake.filter(
    (trend) => trend !== overview.intake && hasEnoughPoints(trend.chart),
  );
  const isFormula = (trend: IntakeTrend): boolean => trend.nutrient === 'formula_protein';
  const renderIntake = (trend: IntakeTrend): ReactElement => (
    <IntakeTrendCard key={trend.nutrient} trend={trend} {...selectionProps} />
  );

  return (
    <>
      <OverviewCard overview={overview} {...selectionProps} />
      {otherIntake.filter(isFormula).map(renderIntake)}
      {otherIntake.filter((trend) => !isFormula(trend)).map(renderIntake)}
      {labs
        .filter((trend) => trend !== overview.level)
        .map((trend) => (
          <LabTrendCard key={trend.key} trend={trend} {...selectionProps} />
        ))}
      <MoodTrendCard trend={mood} {...selectionProps} />
      <DeviceTrendCard trends={devices} {...selectionProps} />
    </>
  );
}
