import { useTranslation } from 'react-i18next';

import { MINUTES_PER_HOUR } from '@/utils/dates';

/** Returns a function that gives "45 min", "2 h" or "2 h 10 min". */
export function useDurationFormat(): (totalMinutes: number) => string {
  const { t } = useTranslation('recipes');
  return (totalMinutes) => {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) return t('duration.minutes', { minutes });
    return t(minutes === 0 ? 'duration.hours' : 'duration.hoursAndMinutes', { hours, minutes });
  };
}
