import { z } from 'zod';

import { MEALS } from '@/constants/nutrients';
import type { LocalDate } from '@/types/dates';
import type { Food } from '@/types/food';
import type { Meal } from '@/types/records';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  type DecimalSeparator,
} from '@/utils/parseNumber';
import { floorDecimal } from '@/utils/rounding';

import { subtractExactly } from './amounts';
import { isPortionWeight, MAX_PORTION_GRAMS, MIN_PORTION_GRAMS } from './portions';
import {
  isSameUnit,
  OUNCE,
  type PortionAmount,
  type PortionUnit,
  toPortionAmount,
} from './portionUnits';

const GRAMS_RANGE_MESSAGE = 'nutrition:number.gramsRange';
const DEFAULT_GRAMS = 100;
const GRAM_STEP = 5;
const SERVING_STEP = 0.5;

export function createGramsSchema(
  decimalSeparator: DecimalSeparator,
  unit: 'g' | 'mL' = 'g',
): z.ZodType<number, string> {
  return createNumberSchema({
    decimalSeparator,
    unit,
    min: MIN_PORTION_GRAMS,
    max: MAX_PORTION_GRAMS,
    rangeMessage: GRAMS_RANGE_MESSAGE,
  });
}

/** Always a weight, so that a number typed straight away is never read as servings. */
export function getInitialAmount(food: Food, prefersOunces: boolean): PortionAmount {
  if (prefersOunces) return toPortionAmount(1, OUNCE);
  const labelServing = food.source === 'custom' ? food.servings[0] : undefined;
  return toPortionAmount(labelServing?.grams ?? DEFAULT_GRAMS, null);
}

/** The quantity to show after choosing `unit`: the same weight in grams or ounces, else one. */
export function convertQuantity(grams: number | null, unit: PortionUnit): number | null {
  if (unit === null) return grams;
  // Rounding down keeps an amount that fits from going over.
  return isSameUnit(unit, OUNCE) && grams !== null ? floorDecimal(grams / unit.grams, 2) : 1;
}

/** The next multiple of the unit's step, or `quantity` when that would leave the valid range. */
export function stepQuantity(quantity: number, unit: PortionUnit, direction: 1 | -1): number {
  const step = unit === null ? GRAM_STEP : SERVING_STEP;
  const stepCount = direction === 1 ? Math.floor(quantity / step) : Math.ceil(quantity / step);
  const nextQuantity = (stepCount + direction) * step;
  return isPortionWeight(toPortionAmount(nextQuantity, unit).grams) ? nextQuantity : quantity;
}

export interface PortionFormInput {
  quantity: string;
  unit: PortionUnit;
  leftoverGrams: string;
  meal: Meal;
  localDate: LocalDate;
}

export type PortionFormOutput = PortionAmount & Pick<PortionFormInput, 'meal' | 'localDate'>;

/** The output is what was eaten: the amount served, less the leftovers. */
export function createPortionFormSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<PortionFormOutput, PortionFormInput> {
  return z
    .object({
      quantity: createNumberSchema({ decimalSeparator, allowsFraction: true }),
      unit: z.object({ label: z.string(), grams: z.number() }).nullable(),
      leftoverGrams: createOptionalNumberSchema({ decimalSeparator }),
      meal: z.enum(MEALS),
      localDate: z.iso.date(),
    })
    .transform(({ quantity, unit, leftoverGrams, meal, localDate }, context) => {
      const served = toPortionAmount(quantity, unit);
      const eaten = leftoverGrams
        ? toPortionAmount(subtractExactly(served.grams, leftoverGrams), null)
        : served;
      if (!isPortionWeight(served.grams)) {
        context.addIssue({ code: 'custom', path: ['quantity'], message: GRAMS_RANGE_MESSAGE });
      } else if (eaten.grams < MIN_PORTION_GRAMS) {
        const message = 'food:leftovers.tooLarge';
        context.addIssue({ code: 'custom', path: ['leftoverGrams'], message });
      }
      return { ...eaten, meal, localDate };
    });
}
