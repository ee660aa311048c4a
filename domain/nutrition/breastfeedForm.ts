import { z } from 'zod';

import { API_LIMITS } from '@/types/apiLimits';
import type { LocalDate } from '@/types/dates';
import type { Breastfeed } from '@/types/records';
import { getAgeInYears } from '@/utils/dates';
import { createNumberSchema, type DecimalSeparator } from '@/utils/parseNumber';

export const BREAST_SIDES = ['left', 'right', 'both'] as const;
export const MINUTES_SYNTAX = { unit: 'min' };

/** Breastfeeds are offered until this birthday. */
const END_AGE_YEARS = 3;

export function isBreastfeedingAge(birthDate: LocalDate, date: LocalDate): boolean {
  return getAgeInYears(birthDate, date) < END_AGE_YEARS;
}

export function createBreastfeedSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<Pick<Breastfeed, 'minutes' | 'side'>, { minutes: string; side: Breastfeed['side'] }> {
  return z.object({
    minutes: createNumberSchema({
      ...MINUTES_SYNTAX,
      decimalSeparator,
      isInteger: true,
      min: 1,
      max: API_LIMITS.maxBreastfeedMinutes,
      rangeMessage: 'feeds:breastfeed.minutesRange',
    }),
    side: z.enum(BREAST_SIDES).nullable(),
  });
}
