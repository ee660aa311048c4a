import { useStore } from 'zustand';

import { useStores } from '@/context/StoresContext';
import type { LocalDate } from '@/types/dates';

/** Rolls over at midnight and on returning to the foreground. */
export function useToday(): LocalDate {
  return useStore(useStores().calendar, (state) => state.today);
}

/** The day on the Today tab, which may be a future one. It returns to today when a new day starts. */
export function useShownDate(): [LocalDate, (date: LocalDate) => void] {
  const { calendar } = useStores();
  const selectedDate = useStore(calendar, ({ pinnedDate, today }) => pinnedDate ?? today);
  return [selectedDate, calendar.selectDate];
}

/** The day that a new record is filed under: the shown day, but never a future one. */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const today = useToday();
  const [shownDate, selectDate] = useShownDate();
  return [shownDate > today ? today : shownDate, selectDate];
}
