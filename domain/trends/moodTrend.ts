import type { ChartData } from '@/domain/charts/chartTypes';
import { MAX_RATING, MIN_RATING } from '@/domain/wellbeing/ratings';
import type { DateSpan } from '@/types/dates';
import type { EntityData } from '@/types/records';
import { isInSpan } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';
import { getMean, sumBy } from '@/utils/math';

import { type DailyValue, sortByDate } from './dailyValues';

type MoodEntryData = Pick<EntityData['mood_entry'], 'score' | 'localDate'>;

export interface MoodTrend {
  chart: ChartData;
  /** The mean of the days, so that a day with many entries counts once. */
  average: number | null;
}

/** The mean score of each date that has an entry, oldest first. */
function getDailyMoods(entries: readonly MoodEntryData[], span: DateSpan): DailyValue[] {
  const entriesByDate = groupBy(
    entries.filter((entry) => isInSpan(entry.localDate, span)),
    (entry) => entry.localDate,
  );
  return sortByDate(
    [...entriesByDate].map(([date, dayEntries]) => ({
      date,
      value: sumBy(dayEntries, (entry) => entry.score) / dayEntries.length,
    })),
  );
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
