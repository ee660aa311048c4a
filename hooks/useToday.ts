import { useStore } from 'zustand';

import { useStores } from '@/context/StoresContext';
import type { LocalDate } from '@/types/dates';

/** Rolls over at midnight and on returning to the foreground. */
export function useToday(): LocalDate {
  return useStore(useStores().calendar, (state) => state.today);
}

/** The day that the date bar shows. It returns to today when a new day starts. */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const { calendar } = useStores();
  const selectedDate = useStore(calendar, ({ pinnedDate, today }) => pinnedDate ?? today);
  return [selectedDate, calendar.selectDate];
}
