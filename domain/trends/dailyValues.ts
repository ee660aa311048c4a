import type { LocalDate } from '@/types/dates';
import { compareText } from '@/utils/text';

export interface DailyValue {
  date: LocalDate;
  value: number;
}

/** Oldest first. */
export function sortByDate(values: readonly DailyValue[]): DailyValue[] {
  return [...values].sort((left, right) => compareText(left.date, right.date));
}
