import type { ChartData, DateSpan } from '@/domain/charts/chartTypes';
import { MAX_RATING, MIN_RATING } from '@/domain/wellbeing/ratings';
import type { LocalDate } from '@/types/dates';
import type { EntityData } from '@/types/records';

import { type DailyValue, getMean, sortByDate } from './dailyValues';

type MoodEntryData = Pick<EntityData['mood_entry'], 'score' | 'localDate'>;

export interface MoodTrend {
  chart: ChartData;
  /** The mean of the days, so that a day with many entries counts once. */
  average: number | null;
}

/** The mean score of each date that has an entry, oldest first. */
export function getDailyMoods(entries: readonly MoodEntryData[], span: DateSpan): DailyValue[] {
  const totals = new Map<LocalDate, { sum: number; count: number }>();
  for (const { localDate, score } of entries) {
    if (localDate < span.from || localDate > span.to) continue;
    const { sum, count } = totals.get(localDate) ?? { sum: 0, count: 0 };
    totals.set(localDate, { sum: sum + score, count: count + 1 });
  }
  return sortByDate([...totals].map(([date, { sum, count }]) => ({ date, value: sum / count })));
}

export function getMoodTrend(entries: readonly MoodEntryData[], span: DateSpan): MoodTrend {
  const moods = getDailyMoods(entries, span);
  return {
    average: getMean(moods.map((mood) => mood.value)),
    chart: {
      ...span,
      kind: 'dailyLine',
      valueAxis: { min: MIN_RATING, max: MAX_RATING },
      points: moods.map((mood) => ({ ...mood, tone: 'neutral', isPartial: false })),
    },
  };
}
