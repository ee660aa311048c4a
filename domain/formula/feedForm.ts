import { z } from 'zod';

import { createOccurrenceDateSchema, FUTURE_TIME_ISSUE } from '@/domain/medications/doseForm';
import type { Occurrence } from '@/domain/medications/types';
import { isPortionWeight } from '@/domain/nutrition/portions';
import { getMeasureSymbol, toPortionAmount } from '@/domain/nutrition/portionUnits';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { Portion } from '@/types/records';
import { toWallClockDate } from '@/utils/dates';
import { createNumberSchema, type DecimalSeparator } from '@/utils/parseNumber';

export interface FeedFormValues {
  /** In the unit of the planned portion. */
  quantity: string;
  date: LocalDate;
  time: LocalTime;
}

export interface FeedInput {
  portion: Portion;
  /** Epoch milliseconds. */
  takenTime: number;
}

export function createFeedSchema(
  planned: Portion,
  occurrence: Occurrence,
  decimalSeparator: DecimalSeparator,
  getTime: () => number,
): z.ZodType<FeedInput, FeedFormValues> {
  const unit = getMeasureSymbol(planned.serving);
  return z
    .object({
      quantity: createNumberSchema({
        decimalSeparator,
        unit,
        allowsFraction: true,
        isPositive: true,
      })
        .transform((quantity) => toPortionAmount(quantity, planned.serving))
        .refine(({ grams }) => isPortionWeight(grams), 'formula:errors.amountRange'),
      date: createOccurrenceDateSchema(occurrence, null),
      time: z.string(),
    })
    .transform(({ quantity, date, time }, context) => {
      const takenTime = toWallClockDate(date, time).getTime();
      if (takenTime > getTime()) context.addIssue(FUTURE_TIME_ISSUE);
      return { portion: { ...planned, ...quantity }, takenTime };
    });
}
