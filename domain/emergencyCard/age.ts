import type { LocalDate } from '@/types/dates';
import { getAgeInYears, getDaysBetween, MONTHS_PER_YEAR } from '@/utils/dates';

/** Clinicians state a younger child's age in months. */
const MIN_AGE_IN_YEARS = 2;

export interface Age {
  unit: 'days' | 'months' | 'years';
  count: number;
}

function toMonthNumber(date: LocalDate): number {
  return Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7));
}

/** Completed days in the first month, completed months until 2 years, then completed years. */
export function getAge(birthDate: LocalDate, onDate: LocalDate): Age {
  const yearCount = getAgeInYears(birthDate, onDate);
  if (yearCount >= MIN_AGE_IN_YEARS) return { unit: 'years', count: yearCount };
  const isMonthIncomplete = onDate.slice(8) < birthDate.slice(8);
  const monthCount = toMonthNumber(onDate) - toMonthNumber(birthDate) - (isMonthIncomplete ? 1 : 0);
  if (monthCount >= 1) return { unit: 'months', count: monthCount };
  // A birth date entered in a time zone ahead of this phone's can be after `onDate`.
  return { unit: 'days', count: Math.max(0, getDaysBetween(birthDate, onDate)) };
}
