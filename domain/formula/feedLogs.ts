import { createFoodLog, getDefaultMeal } from '@/domain/nutrition/portions';
import type { EntityData, Portion } from '@/types/records';
import { toInstant, toLocalDate, toLocalTime } from '@/utils/dates';

import type { FeedSlot } from './types';

/** An ordinary food log that answers `slot`. It counts toward the day of `takenTime`. */
export function createFeedLog(
  { planId, date, time }: FeedSlot,
  portion: Portion,
  takenTime: number,
  now: number,
): EntityData['food_log'] {
  const localTime = toLocalTime(takenTime);
  const entrySlot = {
    meal: getDefaultMeal(localTime),
    localDate: toLocalDate(takenTime),
    localTime,
  };
  return {
    ...createFoodLog(portion, entrySlot, toInstant(now)),
    eatenAt: toInstant(takenTime),
    feedOccurrence: { planId, date, time },
  };
}
