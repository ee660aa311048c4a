import { z } from 'zod';

import type { LocalDate, LocalTime } from '@/types/dates';
import { getDaysBetween, toWallClockDate } from '@/utils/dates';
import type { DecimalSeparator } from '@/utils/parseNumber';

import { getDoseTimeFields } from './doseRecords';
import { MAX_LATE_DAY_COUNT } from './histories';
import { createAmountSchema, unitSchema } from './medicationForm';
import type { DoseData, Occurrence } from './types';

export interface DoseFormValues {
  amount: string;
  unit: string;
  date: LocalDate;
  time: LocalTime;
}

export const FUTURE_TIME_ISSUE = {
  code: 'custom' as const,
  path: ['time'],
  message: 'medications:errors.futureTime',
};

/** The day that a slot was taken. `savedDate` is always valid: it may be from another time zone. */
export function createOccurrenceDateSchema(
  occurrence: Occurrence | null,
  savedDate: LocalDate | null,
): z.ZodType<LocalDate, LocalDate> {
  const getLateDayCount = (date: LocalDate): number =>
    occurrence && date !== savedDate ? getDaysBetween(occurrence.date, date) : 0;
  return z
    .string()
    .refine((date) => getLateDayCount(date) >= -1, 'medications:errors.beforeScheduledDay')
    .refine(
      (date) => getLateDayCount(date) <= MAX_LATE_DAY_COUNT,
      'medications:errors.afterScheduledDay',
    );
}

/** Applies the form to `dose`, as a taken dose. */
export function createDoseSchema(
  dose: DoseData,
  typedUnit: string,
  decimalSeparator: DecimalSeparator,
  getTime: () => number,
): z.ZodType<DoseData, DoseFormValues> {
  return z
    .object({
      amount: createAmountSchema(decimalSeparator, typedUnit),
      unit: unitSchema,
      date: createOccurrenceDateSchema(dose.scheduledOccurrence, dose.localDate),
      time: z.string(),
    })
    .transform(({ amount, unit, date, time }, context): DoseData => {
      const takenDose = { ...dose, status: 'taken', amount, unit } as const;
      // The instant of an unedited time stays, because it may be from another time zone.
      if (date === dose.localDate && time === dose.localTime) return takenDose;
      const takenTime = toWallClockDate(date, time).getTime();
      if (takenTime > getTime()) context.addIssue(FUTURE_TIME_ISSUE);
      return { ...takenDose, ...getDoseTimeFields(takenTime) };
    });
}
