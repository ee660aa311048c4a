import { z } from 'zod';

import { API_LIMITS } from '@/types/apiLimits';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { EntityData } from '@/types/records';
import { addDays, getDaysBetween } from '@/utils/dates';
import { createNumberSchema, DAYS_SYNTAX, type DecimalSeparator } from '@/utils/parseNumber';

export type SampleScheduleData = EntityData['sample_schedule'];

export interface SampleScheduleValues {
  startDate: LocalDate;
  intervalDays: string;
  time: LocalTime;
}

export function createSampleScheduleSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<SampleScheduleData, SampleScheduleValues> {
  return z.object({
    startDate: z.string(),
    intervalDays: createNumberSchema({
      ...DAYS_SYNTAX,
      decimalSeparator,
      isInteger: true,
      min: 1,
      max: API_LIMITS.maxIntervalDays,
      rangeMessage: 'labs:errors.intervalRange',
    }),
    time: z.string('errors:required'),
  });
}

/** The first scheduled date from `from` on that has no sample yet. */
export function getNextSampleDate(
  { startDate, intervalDays }: SampleScheduleData,
  from: LocalDate,
  sampledDates: readonly LocalDate[],
): LocalDate {
  const intervalCount = Math.max(0, Math.ceil(getDaysBetween(startDate, from) / intervalDays));
  let date = addDays(startDate, intervalCount * intervalDays);
  while (sampledDates.includes(date)) date = addDays(date, intervalDays);
  return date;
}
