import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDate } from '@/types/dates';
import type { DataServices } from '@/types/services';
import { MILLISECONDS_PER_MINUTE, toLocalDate } from '@/utils/dates';

export interface CalendarState {
  today: LocalDate;
  /** The day that the user chose; null follows `today` across midnight. */
  pinnedDate: LocalDate | null;
}

export interface CalendarStore extends StoreApi<CalendarState> {
  selectDate(date: LocalDate): void;
  /** Keeps `today` current, until the returned function is called. */
  startClock(): () => void;
}

export function createCalendarStore({ getTime, deviceEvents }: DataServices): CalendarStore {
  const store = createStore<CalendarState>(() => ({
    today: toLocalDate(getTime()),
    pinnedDate: null,
  }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Ticks each minute, not only at midnight, because the clock and the time zone can change. */
  function refreshToday(): void {
    clearTimeout(timer);
    const today = toLocalDate(getTime());
    // A new day starts on that day, so that breakfast is not logged under a day left selected.
    if (today !== store.getState().today) store.setState({ today, pinnedDate: null });
    timer = setTimeout(
      refreshToday,
      MILLISECONDS_PER_MINUTE - (getTime() % MILLISECONDS_PER_MINUTE),
    );
  }

  return {
    ...store,
    selectDate: (date) =>
      store.setState(({ today }) => ({ pinnedDate: date === today ? null : date })),
    startClock() {
      refreshToday();
      const unsubscribe = deviceEvents.subscribeToForeground(refreshToday);
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    },
  };
}
