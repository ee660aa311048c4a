import { sortEntries } from '@/domain/wellbeing/entryTime';
import { useRecordsOnDate } from '@/hooks/useRecords';
import type { LocalDate } from '@/types/dates';

import type { WellbeingEntry } from './WellbeingRow';

/** Oldest first. */
export function useWellbeingEntries(date: LocalDate): WellbeingEntry[] {
  return sortEntries([
    ...useRecordsOnDate('mood_entry', date),
    ...useRecordsOnDate('symptom_entry', date),
    ...useRecordsOnDate('check_in', date),
  ]);
}
