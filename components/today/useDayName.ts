import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';
import { getDaysBetween } from '@/utils/dates';
import type { DateStyle } from '@/utils/format';

const NAME_KEYS = ['yesterday', 'today', 'tomorrow'] as const;

/** The function gives "Yesterday", "Today" or "Tomorrow", and any other date in `style`. */
export function useDayName(): (date: LocalDate, style: DateStyle) => string {
  const { t } = useTranslation('today');
  const { formatDate } = useFormat();
  const today = useToday();
  return (date, style) => {
    const nameKey = NAME_KEYS[getDaysBetween(today, date) + 1];
    return nameKey ? t(`days.${nameKey}`) : formatDate(date, style);
  };
}
