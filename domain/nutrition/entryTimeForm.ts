import { z } from 'zod';

import type { LocalDate, LocalTime } from '@/types/dates';
import { toLocalDate, toLocalTime } from '@/utils/dates';

import type { EntrySlot } from './portions';

export interface EntryTime {
  localDate: LocalDate;
  localTime: LocalTime | null;
}

/** Without `localTime`, an entry for today takes the time at which it is saved. */
export type SlotTime = Pick<EntrySlot, 'localDate' | 'localTime'>;

/** Refuses a time later today, unless it is `initial`, which another time zone may have saved. */
export function createEntryTimeSchema(
  initial: EntryTime,
  getTime: () => number,
): z.ZodType<EntryTime, EntryTime> {
  function hasPassed({ localDate, localTime }: EntryTime): boolean {
    if (localDate === initial.localDate && localTime === initial.localTime) return true;
    const now = getTime();
    return localTime === null || localDate !== toLocalDate(now) || localTime <= toLocalTime(now);
  }

  return z
    .object({ localDate: z.iso.date(), localTime: z.string().nullable() })
    .refine(hasPassed, { path: ['localTime'], message: 'food:time.inFuture' });
}
