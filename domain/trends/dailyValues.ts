import type { LocalDate } from '@/types/dates';

export interface DailyValue {
  date: LocalDate;
  value: number;
}

/** Oldest first. */
export function sortByDate(values: readonly DailyValue[]): DailyValue[] {
  return [...values].sort((left, right) => (left.date < right.date ? -1 : 1));
}

export function getMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value, 0) / values.length;
}
