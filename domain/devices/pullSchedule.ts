import type { DateSpan } from '@/types/dates';
import { addDays, getDaysBetween, MILLISECONDS_PER_HOUR, toLocalDate } from '@/utils/dates';

export const PULL_INTERVAL_MS = MILLISECONDS_PER_HOUR;
/** Health Connect serves no data from more than 30 days before the first grant. */
export const FIRST_PULL_DAY_COUNT = 30;
/** Trackers upload late, so each pull reads this many days up to the last pull again. */
const OVERLAP_DAY_COUNT = 7;
/** The longest window of Trends. */
const MAX_PULL_DAY_COUNT = 90;

/** Null if a pull is due at `now`. A clock that was set back does not block pulls. */
export function getNextPullTime(lastPulledAt: number, now: number): number | null {
  const nextPullTime = lastPulledAt + PULL_INTERVAL_MS;
  return lastPulledAt <= now && now < nextPullTime ? nextPullTime : null;
}

export function getPullSpan(lastPulledAt: number | null, now: number): DateSpan {
  const today = toLocalDate(now);
  const dayCount =
    lastPulledAt === null
      ? FIRST_PULL_DAY_COUNT
      : OVERLAP_DAY_COUNT + Math.max(0, getDaysBetween(toLocalDate(lastPulledAt), today));
  return { from: addDays(today, 1 - Math.min(dayCount, MAX_PULL_DAY_COUNT)), to: today };
}
