import { z } from 'zod';

import { MEALS } from '@/constants/nutrients';
import type { LocalDate } from '@/types/dates';
import type { Food } from '@/types/food';
import type { Meal, Portion, Serving } from '@/types/records';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  type DecimalSeparator,
} from '@/utils/parseNumber';
import { floorDecimal, roundDecimal } from '@/utils/rounding';
import { GRAMS_PER_OUNCE } from '@/utils/units';

import { subtractExactly } from './amounts';
import { MAX_PORTION_GRAMS, MIN_PORTION_GRAMS } from './portions';

export type PortionAmount = Pick<Portion, 'grams' | 'serving'>;

/** What the amount field counts: a serving, or grams when null. */
export type PortionUnit = Serving | null;

/** Ounces are stored as a serving with a quantity. */
export const OUNCE: Serving = { label: 'oz', grams: GRAMS_PER_OUNCE };

const GRAMS_RANGE_MESSAGE = 'nutrition:number.gramsRange';
const DEFAULT_GRAMS = 100;
const GRAM_STEP = 5;
const SERVING_STEP = 0.5;

export function isSameUnit(left: PortionUnit, right: PortionUnit): boolean {
  return left?.label === right?.label && left?.grams === right?.grams;
}

function isPortionWeight(grams: number): boolean {
  return grams >= MIN_PORTION_GRAMS && grams <= MAX_PORTION_GRAMS;
}

export function createGramsSchema(decimalSeparator: DecimalSeparator): z.ZodType<number, string> {
  return createNumberSchema({
    decimalSeparator,
    unit: 'g',
    min: MIN_PORTION_GRAMS,
    max: MAX_PORTION_GRAMS,
    rangeMessage: GRAMS_RANGE_MESSAGE,
  });
}

export function toPortionAmount(quantity: number, unit: PortionUnit): PortionAmount {
  if (unit === null) return { grams: quantity, serving: null };
  return {
    grams: roundDecimal(quantity * unit.grams, 2),
    serving: { label: unit.label, grams: unit.grams, quantity },
  };
}

/**
 * The same quantity of a serving at its present weight, so that "Whole batch" is still the whole
 * batch after its recipe changed. `servings` are all that the food has now.
 */
export function renewAmount(
  { grams, serving }: PortionAmount,
  servings: readonly Serving[],
): PortionAmount {
  const sameLabelServings = servings.filter(({ label }) => label === serving?.label);
  const [unit] = sameLabelServings;
  if (!serving || !unit || sameLabelServings.some((other) => isSameUnit(other, serving))) {
    return { grams, serving };
  }
  const amount = toPortionAmount(serving.quantity, unit);
  return isPortionWeight(amount.grams) ? amount : { grams, serving };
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
