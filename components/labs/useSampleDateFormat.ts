import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';
import { isSameYear } from '@/utils/dates';

/** Returns a date formatter that leaves out the current year. */
export function useSampleDateFormat(): (date: LocalDate) => string {
  const { formatDate } = useFormat();
  const today = useToday();
  return (date) => formatDate(date, isSameYear(date, today) ? 'short' : 'medium');
}
