import type { LocalDate } from '@/types/dates';
import type { MoodEntry } from '@/types/records';
import {
  isLocalDate,
  toInstant,
  toLocalDate,
  toLocalTime,
  toWallClockInstant,
} from '@/utils/dates';

/** The date and time are shown as stored; `at` only orders entries. */
export type EntryTime = Pick<MoodEntry, 'at' | 'localDate' | 'localTime'>;

/** Now, or the current time of day on `date` if that is a past date. */
export function getDefaultEntryTime(now: number, date?: LocalDate): EntryTime {
  const localDate = toLocalDate(now);
  const localTime = toLocalTime(now);
  return isLocalDate(date) && date < localDate
    ? { at: toWallClockInstant(date, localTime), localDate: date, localTime }
    : { at: toInstant(now), localDate, localTime };
}

/** Oldest first. */
export function sortEntries<Entry extends EntryTime>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort((left, right) => Date.parse(left.at) - Date.parse(right.at));
}
