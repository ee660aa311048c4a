import type { LocalDate } from '@/types/dates';
import { isSameYear } from '@/utils/dates';

import { useFormat } from './useFormat';
import { useToday } from './useToday';

const STYLES_WITH_YEAR = {
  short: 'medium',
  weekdayShort: 'weekdayMedium',
  long: 'longWithYear',
} as const;

/** Returns a formatter of short dates that adds the year when it is not the current one. */
export function useDateFormat(): (
  date: LocalDate,
  style?: keyof typeof STYLES_WITH_YEAR,
) => string {
  const { formatDate } = useFormat();
  const today = useToday();
  return (date, style = 'short') =>
    formatDate(date, isSameYear(date, today) ? style : STYLES_WITH_YEAR[style]);
}
