import { z } from 'zod';

import type { Food } from '@/types/food';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  type DecimalSeparator,
  splitNumber,
} from '@/utils/parseNumber';
import { floorDecimal, roundDecimal } from '@/utils/rounding';
import { convertUnit } from '@/utils/units';

import { EXACT_DECIMAL_COUNT, subtractExactly } from './amounts';
import { isPortionWeight, MAX_PORTION_GRAMS, MIN_PORTION_GRAMS } from './portions';
import {
  EXCHANGE_LABEL,
  getMeasureSymbol,
  isSameUnit,
  listMeasureUnits,
  type PortionAmount,
  type PortionUnit,
  toPortionAmount,
} from './portionUnits';
import { findPresentUnit } from './renewAmount';

const DEFAULT_QUANTITY = 100;

export interface AmountInput {
  quantity: string;
  unit: PortionUnit;
  leftovers: string;
}

export function createGramsSchema(
  decimalSeparator: DecimalSeparator,
  unit: 'g' | 'mL' = 'g',
): z.ZodType<number, string> {
  return createNumberSchema({
    decimalSeparator,
    unit,
    min: MIN_PORTION_GRAMS,
    max: MAX_PORTION_GRAMS,
    rangeMessage: `nutrition:number.${unit === 'g' ? 'gramsRange' : 'millilitersRange'}`,
  });
}

/**
 * Always a weight or a volume, so that a number typed straight away is never read as servings.
 * `lastUnit` is the unit that the food was last logged in.
 */
export function getInitialAmount(
  food: Food,
  prefersOunces: boolean,
  lastUnit?: PortionUnit,
): PortionAmount {
  const measures = listMeasureUnits(food);
  const [baseUnit, ounce] = measures;
  if (baseUnit === undefined) return toPortionAmount(1, food.servings[0] ?? null);
  const lastMeasure = measures.find((unit) => lastUnit !== undefined && isSameUnit(unit, lastUnit));
  const unit =
    [lastMeasure, prefersOunces ? ounce : baseUnit].find((it) => it !== undefined) ?? null;
  if (unit === ounce) return toPortionAmount(1, unit);
  const labelServing = food.source === 'custom' ? food.servings[0] : undefined;
  const quantity = labelServing ? convertQuantity(labelServing.grams, unit) : DEFAULT_QUANTITY;
  return toPortionAmount(quantity, unit);
}

/** `grams` in `unit`. Rounding down keeps an amount that fits from going over. */
export function convertQuantity(grams: number, unit: PortionUnit): number {
  if (unit === null) return grams;
  // A stored weight has two decimals, so it can be this much below the quantity that gave it.
  const gramsTolerance = 0.005;
  const quantity = (grams + gramsTolerance) / unit.grams;
  // Three significant digits or more, so that a part of a large unit keeps its weight.
  const decimalCount = Math.max(unit.label === 'mL' ? 1 : 2, 2 - Math.floor(Math.log10(quantity)));
  return floorDecimal(quantity, decimalCount);
}

/** What may be typed after a number to mean `unit`: "g", "mL", or "slice" for "1 slice". */
export function getUnitName(unit: PortionUnit): string {
  return getMeasureSymbol(unit) ?? unit?.label.replace(/^1 (?=\D)/, '') ?? '';
}

/** The unit that is typed after the number in `text`, else `chosenUnit` as it is now. */
export function findAmountUnit(
  text: string,
  chosenUnit: PortionUnit,
  units: readonly PortionUnit[],
): PortionUnit {
  const typedName = splitNumber(text).unit;
  const getFactor = (unit: PortionUnit): number | null =>
    typedName === '' ? null : convertUnit(1, typedName, getUnitName(unit));
  const candidates = [
    ...units.filter((unit) => getFactor(unit) === 1),
    ...units.filter((unit) => getFactor(unit) !== null),
  ];
  if (candidates[0] !== undefined) return candidates[0];
  return chosenUnit && (findPresentUnit(chosenUnit, units) ?? chosenUnit);
}

/** Leftovers are weighed or measured: in `unit` if it is a measure, else in the food's first. */
export function getMeasureUnit(unit: PortionUnit, units: readonly PortionUnit[]): PortionUnit {
  const measure = [unit, ...units].find((candidate) => getMeasureSymbol(candidate) !== undefined);
  return measure === undefined ? unit : measure;
}

/** The output is what was eaten: the amount served, less the leftovers. */
export function createAmountFormSchema(
  decimalSeparator: DecimalSeparator,
  units: readonly PortionUnit[],
): z.ZodType<PortionAmount, AmountInput> {
  return z.custom<AmountInput>().transform((input, context) => {
    function addIssue(field: keyof AmountInput, message: string | undefined): never {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    }

    const unit = findAmountUnit(input.quantity, input.unit, units);
    const measureUnit = getMeasureUnit(unit, units);
    const leftoverUnit = findAmountUnit(input.leftovers, measureUnit, units);
    const syntax = { decimalSeparator, allowsFraction: true };
    const quantitySchema = createNumberSchema({ ...syntax, unit: getUnitName(unit) });
    const leftoverSchema = createOptionalNumberSchema({
      ...syntax,
      unit: getUnitName(leftoverUnit),
    });
    const quantity = quantitySchema.safeParse(input.quantity);
    const leftovers = leftoverSchema.safeParse(input.leftovers);
    if (!quantity.success) return addIssue('quantity', quantity.error.issues[0]?.message);
    if (!leftovers.success) return addIssue('leftovers', leftovers.error.issues[0]?.message);

    const served = toPortionAmount(roundDecimal(quantity.data, EXACT_DECIMAL_COUNT), unit);
    if (!isPortionWeight(served.grams)) return addIssue('quantity', getRangeMessage(measureUnit));
    // An exchange is a way to choose an amount. Its size follows the clinic, so it is not stored.
    if (!leftovers.data && unit?.label !== EXCHANGE_LABEL) return served;

    const leftoverGrams = (leftovers.data ?? 0) * (leftoverUnit?.grams ?? 1);
    const eatenGrams = subtractExactly(quantity.data * (unit?.grams ?? 1), leftoverGrams);
    if (eatenGrams < MIN_PORTION_GRAMS) return addIssue('leftovers', 'food:leftovers.tooLarge');
    return toPortionAmount(roundDecimal(eatenGrams / (measureUnit?.grams ?? 1), 2), measureUnit);
  });
}

function getRangeMessage(measureUnit: PortionUnit): string {
  const symbol = getMeasureSymbol(measureUnit);
  if (symbol === undefined) return 'nutrition:number.servingsRange';
  return `nutrition:number.${symbol === 'g' || symbol === 'oz' ? 'gramsRange' : 'millilitersRange'}`;
}
