import type { LocalTime } from '@/types/dates';
import {
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_HOUR,
  toLocalDate,
  toLocalTime,
  toWallClockDate,
} from '@/utils/dates';
import { compareText } from '@/utils/text';

import type { Occurrence, OccurrenceSpan } from './types';

export const START_OF_DAY: LocalTime = '00:00';

export function toOccurrence(time: number): Occurrence {
  return { date: toLocalDate(time), time: toLocalTime(time) };
}

/** Keys sort in chronological order. */
export function getOccurrenceKey({ date, time }: Occurrence): string {
  return `${date}T${time}`;
}

export function compareOccurrences(left: Occurrence, right: Occurrence): number {
  return compareText(left.date, right.date) || compareText(left.time, right.time);
}

export function isInOccurrenceSpan(moment: Occurrence, { start, end }: OccurrenceSpan): boolean {
  return compareOccurrences(moment, start) >= 0 && (!end || compareOccurrences(moment, end) < 0);
}

/** Elapsed minutes, so a daylight-saving change counts correctly. Negative before `occurrence`. */
export function getMinutesSince({ date, time }: Occurrence, now: number): number {
  return Math.floor((now - toWallClockDate(date, time).getTime()) / MILLISECONDS_PER_MINUTE);
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** Maps each source to the nearest target that no earlier source took, until targets run out. */
export function pairNearestTimes(
  sources: readonly LocalTime[],
  targets: readonly LocalTime[],
): Map<LocalTime, LocalTime> {
  const pairs = new Map<LocalTime, LocalTime>();
  const freeTargets = [...targets];
  for (const source of sources) {
    const getDistance = (target: LocalTime): number =>
      Math.abs(toMinuteOfDay(target) - toMinuteOfDay(source));
    const nearest = freeTargets.sort((a, b) => getDistance(a) - getDistance(b)).shift();
    if (nearest !== undefined) pairs.set(source, nearest);
  }
  return pairs;
}
