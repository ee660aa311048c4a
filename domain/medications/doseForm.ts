import { z } from 'zod';

import type { LocalDate, LocalTime } from '@/types/dates';
import { getDaysBetween, toWallClockDate } from '@/utils/dates';
import type { DecimalSeparator } from '@/utils/parseNumber';

import { getDoseTimeFields } from './doseRecords';
import { createAmountSchema } from './medicationForm';
import type { DoseData } from './types';

export interface DoseFormValues {
  amount: string;
  date: LocalDate;
  time: LocalTime;
}

/** Applies the form to `dose`, as a taken dose. */
export function createDoseSchema(
  dose: DoseData,
  decimalSeparator: DecimalSeparator,
  getTime: () => number,
): z.ZodType<DoseData, DoseFormValues> {
  const occurrence = dose.scheduledOccurrence;
  return z
    .object({
      amount: createAmountSchema(decimalSeparator),
      date: z
        .string()
        .refine(
          (date) =>
            date === dose.localDate || !occurrence || getDaysBetween(occurrence.date, date) >= -1,
          'medications:errors.beforeScheduledDay',
        ),
      time: z.string(),
    })
    .transform(({ amount, date, time }, context): DoseData => {
      const takenDose = { ...dose, status: 'taken', amount } as const;
      // The instant of an unedited time stays, because it may be from another time zone.
      if (date === dose.localDate && time === dose.localTime) return takenDose;
      const takenTime = toWallClockDate(date, time).getTime();
      if (takenTime > getTime()) {
        context.addIssue({
          code: 'custom',
          path: ['time'],
          message: 'medications:errors.futureTime',
        });
      }
      return { ...takenDose, ...getDoseTimeFields(takenTime) };
    });
}
