import type { ReactElement } from 'react';

import { hasEnoughPoints, type Trends } from '@/domain/trends/trends';

import { DeviceTrendCard } from './DeviceTrendCard';
import { IntakeTrendCard } from './IntakeTrendCard';
import { LabTrendCard } from './LabTrendCard';
import { MoodTrendCard } from './MoodTrendCard';
import type { DaySelectionProps } from './TrendCard';

/** The primary intake, the first blood level's chart and mood are adjacent, to be read together. */
export function TrendCards({
  trends: { intake, labs, mood, devices },
  ...selectionProps
}: DaySelectionProps & { trends: Trends }): ReactElement {
  // Without a chart, every other nutrient would repeat the primary nutrient's prompt.
  const [primaryIntakeCard, ...otherIntakeCards] = intake
    .filter((trend, index) => index === 0 || hasEnoughPoints(trend.chart))
    .map((trend, index) => (
      <IntakeTrendCard
        key={trend.nutrient}
        trend={trend}
        isPrimary={index === 0}
        {...selectionProps}
      />
    ));
  const labCards = labs.map((trend) => (
    <LabTrendCard key={trend.key} trend={trend} {...selectionProps} />
  ));
  const leadingLabCount = labs[0] && hasEnoughPoints(labs[0].chart) ? 1 : 0;

  return (
    <>
      {primaryIntakeCard}
      {labCards.slice(0, leadingLabCount)}
      <MoodTrendCard trend={mood} {...selectionProps} />
      {otherIntakeCards}
      {labCards.slice(leadingLabCount)}
      <DeviceTrendCard trends={devices} {...selectionProps} />
    </>
  );
}
