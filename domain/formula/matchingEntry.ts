import { getMinutesSince } from '@/domain/medications/occurrences';
import type { FoodLog } from '@/types/records';
import { MINUTES_PER_HOUR, toWallClockDate } from '@/utils/dates';

import type { FeedInput } from './feedForm';
import type { FeedSlot } from './types';

const MAX_DISTANCE_MINUTES = MINUTES_PER_HOUR;

/**
 * An entry that may be the feed of `slot`, logged as an ordinary food: it is of the same food, and
 * was eaten near or between the slot's time and `takenTime`.
 */
export function findMatchingEntry(
  logs: readonly FoodLog[],
  slot: FeedSlot,
  { portion, takenTime }: FeedInput,
): FoodLog | undefined {
  if (slot.takenDoses.length > 0) return undefined;
  const times = [toWallClockDate(slot.date, slot.time).getTime(), takenTime];
  return logs.findLast(({ feedOccurrence, foodId, localDate, localTime }) => {
    if (feedOccurrence !== null || foodId !== portion.foodId || localTime === null) return false;
    const eaten = { date: localDate, time: localTime };
    return (
      getMinutesSince(eaten, Math.min(...times)) <= MAX_DISTANCE_MINUTES &&
      getMinutesSince(eaten, Math.max(...times)) >= -MAX_DISTANCE_MINUTES
    );
  });
}
