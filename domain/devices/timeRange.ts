import type { LocalDate } from '@/types/dates';
import { addDays, toWallClockDate } from '@/utils/dates';

export interface TimeRange {
  startDate: Date;
  endDate: Date;
}

/** From the local midnight that starts `from` to the one that ends `to`. */
export function getTimeRange(from: LocalDate, to: LocalDate): TimeRange {
  return {
    startDate: toWallClockDate(from, '00:00'),
    endDate: toWallClockDate(addDays(to, 1), '00:00'),
  };
}
