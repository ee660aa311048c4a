import type { SickPeriod } from '@/domain/sickDays/periods';

import type { FeedOverride } from './types';

/** A stage without feeds of its own keeps the standing ones. */
export function listFeedOverrides(periods: readonly SickPeriod[]): FeedOverride[] {
  return periods
    .filter(({ stage }) => stage.feeds.length > 0)
    .map(({ stage, startDate, startTime, endDate, endTime }) => ({
      start: { date: startDate, time: startTime },
      end: endDate && endTime ? { date: endDate, time: endTime } : null,
      feeds: stage.feeds,
    }));
}
