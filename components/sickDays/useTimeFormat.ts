import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/hooks/useDateFormat';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { LocalDate, LocalTime } from '@/types/dates';

/** Returns a formatter that gives "6:40 AM" for today, and adds the date for another day. */
export function useTimeFormat(): (date: LocalDate, time: LocalTime) => string {
  const { t } = useTranslation('sickDays');
  const { formatTime } = useFormat();
  const formatDate = useDateFormat();
  const today = useToday();
  return (date, time) =>
    date === today
      ? formatTime(time)
      : t('dateAndTime', { date: formatDate(date, 'weekdayShort'), time: formatTime(time) });
}
