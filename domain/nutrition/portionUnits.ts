import type { Composition, Portion, Serving } from '@/types/records';
import { floorDecimal, roundDecimal } from '@/utils/rounding';
import { GRAMS_PER_OUNCE, MILLILITERS_PER_FLUID_OUNCE } from '@/utils/units';

import { isPortionWeight, MIN_PORTION_GRAMS } from './portions';

export type PortionAmount = Pick<Portion, 'grams' | 'serving'>;

/** What an amount counts: a serving, or grams when null. */
export type PortionUnit = Serving | null;

/** What decides the units that a food can be measured in. */
export type FoodMeasure = Pick<Composition, 'density' | 'isWeightNominal'>;

/** Every measure but grams is stored as a serving with its symbol as the label. */
const MEASURE_SYMBOLS = ['oz', 'mL', 'fl oz'] as const;
export type MeasureSymbol = 'g' | (typeof MEASURE_SYMBOLS)[number];

export const SCOOP_LABEL = '1 scoop';
export const EXCHANGE_LABEL = 'exchange';
export const OUNCE: Serving = { label: 'oz', grams: GRAMS_PER_OUNCE };

export function isSameUnit(left: PortionUnit, right: PortionUnit): boolean {
  return left?.label === right?.label && left?.grams === right?.grams;
}

/** Undefined for a unit that is counted, such as a slice. */
export function getMeasureSymbol(unit: PortionUnit): MeasureSymbol | undefined {
  return unit === null ? 'g' : MEASURE_SYMBOLS.find((symbol) => symbol === unit.label);
}

/** The weights and volumes that `food` takes, the usual one first. A liquid's ounces are fluid. */
export function listMeasureUnits({ density, isWeightNominal }: FoodMeasure): PortionUnit[] {
  if (density === null) return isWeightNominal ? [] : [null, OUNCE];
  const volumes = [
    { label: 'mL', grams: density },
    { label: 'fl oz', grams: density * MILLILITERS_PER_FLUID_OUNCE },
  ];
  return isWeightNominal ? volumes : [...volumes, null];
}

export function toPortionAmount(quantity: number, unit: PortionUnit): PortionAmount {
  if (unit === null) return { grams: quantity, serving: null };
  return {
    grams: roundDecimal(quantity * unit.grams, 2),
    serving: { label: unit.label, grams: unit.grams, quantity },
  };
}

/** The most of `unit` within `grams`: whole grams or mL, or tenths of an ounce. */
export function getFittingQuantity(grams: number, unit: PortionUnit): number {
  const isFine = unit === null || getMeasureSymbol(unit) === 'mL';
  return floorDecimal(grams / (unit?.grams ?? 1), isFine ? 0 : 1);
}

/** The volume to 0.1 mL, or null for a food that is not a liquid. */
export function getMilliliters({
  grams,
  snapshot: { density },
}: Pick<Portion, 'grams'> & { snapshot: FoodMeasure }): number | null {
  return density === null ? null : roundDecimal(grams / density, 1);
}

/** `factor` times the amount in the same unit, but no less than the smallest portion. */
export function scalePortion<Scaled extends PortionAmount>(
  portion: Scaled,
  factor: number,
): Scaled {
  const { grams, serving } = portion;
  const amount = toPortionAmount(roundDecimal((serving?.quantity ?? grams) * factor, 4), serving);
  const isTooSmall = factor < 1 && !isPortionWeight(amount.grams);
  return { ...portion, ...(isTooSmall ? toPortionAmount(MIN_PORTION_GRAMS, null) : amount) };
}
