import type { TFunction } from 'i18next';

import { MINUTES_PER_HOUR } from '@/utils/dates';

/** "45 min", "2 h" or "2 h 10 min". */
export function formatDuration(minuteCount: number, t: TFunction<'common'>): string {
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  if (hours === 0) return t('duration.minutes', { minutes });
  return t(minutes === 0 ? 'duration.hours' : 'duration.hoursAndMinutes', { hours, minutes });
}
