import type { Disorder } from '@/types/records';
import { MILLISECONDS_PER_DAY } from '@/utils/dates';

import { type EntryTime, sortEntries } from './entryTime';
import type { Observation, UrgencyCheck } from './urgency';

/** Elapsed time, so that neither midnight nor a caregiver's time zone hides a recent symptom. */
const DISPLAY_DURATION_MS = MILLISECONDS_PER_DAY;

export interface UrgentEntry extends EntryTime {
  names: string[];
}

/** Everything urgent in the last 24 hours, newest first. Each name keeps only its latest time. */
export function listRecentUrgentEntries(
  entries: readonly (Observation & EntryTime)[],
  { disorder, now }: { disorder: Disorder; now: number },
  listUrgentNames: UrgencyCheck,
): UrgentEntry[] {
  const listedNames = new Set<string>();
  return sortEntries(entries)
    .reverse()
    .filter((entry) => now - Date.parse(entry.at) < DISPLAY_DURATION_MS)
    .flatMap((entry) => {
      const { at, localDate, localTime } = entry;
      const names = listUrgentNames(entry, disorder).filter((name) => !listedNames.has(name));
      names.forEach((name) => listedNames.add(name));
      return names.length > 0 ? [{ at, localDate, localTime, names }] : [];
    });
}
