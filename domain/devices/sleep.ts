import type { LocalDate } from '@/types/dates';
import type { DailyAggregate } from '@/types/deviceSource';
import { addDays, isInSpan, MILLISECONDS_PER_MINUTE, toLocalDate } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';
import { sumBy } from '@/utils/math';

import { getTimeRange, type TimeRange } from './timeRange';

/** A shorter time awake does not end the night, so sleep before midnight stays with its morning. */
const MAX_AWAKE_GAP_MS = 90 * MILLISECONDS_PER_MINUTE;

/** A time asleep, in epoch milliseconds. */
export interface SleepInterval {
  start: number;
  end: number;
}

interface SleepSession {
  end: number;
  asleepMs: number;
}

/** The night that ends on `from` starts on the day before. */
export function getSleepTimeRange(from: LocalDate, to: LocalDate): TimeRange {
  return getTimeRange(addDays(from, -1), to);
}

/** Time that several intervals cover, as when a phone and a watch both record, counts once. */
function mergeIntervals(intervals: readonly SleepInterval[]): SleepSession[] {
  const sessions: SleepSession[] = [];
  for (const { start, end } of [...intervals].sort((left, right) => left.start - right.start)) {
    const session = sessions.at(-1);
    if (!session || start - session.end > MAX_AWAKE_GAP_MS) {
      sessions.push({ end, asleepMs: end - start });
    } else if (end > session.end) {
      session.asleepMs += end - Math.max(start, session.end);
      session.end = end;
    }
  }
  return sessions;
}

/** Minutes asleep for each date from `from` to `to`. A session counts on the date of waking. */
export function getDailySleep(
  intervals: readonly SleepInterval[],
  from: LocalDate,
  to: LocalDate,
): DailyAggregate[] {
  return [...groupBy(mergeIntervals(intervals), ({ end }) => toLocalDate(end))]
    .filter(([localDate]) => isInSpan(localDate, { from, to }))
    .map(([localDate, sessions]) => ({
      kind: 'sleep_min',
      localDate,
      value: sumBy(sessions, ({ asleepMs }) => asleepMs) / MILLISECONDS_PER_MINUTE,
    }));
}
