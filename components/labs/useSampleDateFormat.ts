import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';

/** Returns a date formatter that leaves out the current year. */
export function useSampleDateFormat(): (date: LocalDate) => string {
  const { formatDate } = useFormat();
  const currentYear = useToday().slice(0, 4);
  return (date) => formatDate(date, date.startsWith(currentYear) ? 'short' : 'medium');
}
