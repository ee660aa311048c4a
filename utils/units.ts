import { memoizeByValue } from './memoizeByValue';
import { roundDecimal } from './rounding';

export const MILLIGRAMS_PER_GRAM = 1000;
export const GRAMS_PER_OUNCE = 28.349523125;
/** The US fluid ounce, which USDA's measures and US bottles use. */
export const MILLILITERS_PER_FLUID_OUNCE = 29.5735295625;
const KILOJOULES_PER_KILOCALORIE = 4.184;

interface Dimension {
  /** Each unit's size in the first unit, and its spellings in lower case without spaces. */
  units: [size: number, spellings: RegExp][];
  /** The precision of a converted value. */
  decimalCount: number;
}

const OUNCE_SPELLINGS = /^(oz|ounces?)$/;

/** A typed "oz" takes the dimension of the field. A field in "oz" holds a weight. */
const DIMENSIONS: Dimension[] = [
  // The two scales have different zeros, so neither converts to the other by a factor.
  { decimalCount: 8, units: [[1, /^([°º]c?|c|celsius)$/]] },
  { decimalCount: 8, units: [[1, /^([°º]f?|f|fahrenheit)$/]] },
  {
    decimalCount: 8,
    units: [
      [1, /^(g|gm|gr|grams?|grammes?)$/],
      [0.001, /^(mg|milligrams?)$/],
      [0.000001, /^(mcg|[uµμ]g|micrograms?)$/],
      [1000, /^(kgs?|kilos?|kilograms?)$/],
      [GRAMS_PER_OUNCE, OUNCE_SPELLINGS],
      [16 * GRAMS_PER_OUNCE, /^(lbs?|pounds?)$/],
    ],
  },
  {
    decimalCount: 8,
    units: [
      [1, /^(mls?|cc|millilit(er|re)s?)$/],
      [10, /^cl$/],
      [100, /^dl$/],
      [1000, /^(l|lit(er|re)s?)$/],
      [MILLILITERS_PER_FLUID_OUNCE, /^(floz|fluidounces?)$/],
      [MILLILITERS_PER_FLUID_OUNCE, OUNCE_SPELLINGS],
    ],
  },
  {
    decimalCount: 0,
    units: [
      [1, /^(kcals?|cals?|calories?)$/],
      [1 / KILOJOULES_PER_KILOCALORIE, /^(kj|kilojoules?)$/],
    ],
  },
  {
    decimalCount: 8,
    units: [
      [1, /^cm$/],
      [0.1, /^mm$/],
      [100, /^m$/],
      [2.54, /^(in|inch|inches)$/],
      [30.48, /^(ft|foot|feet)$/],
    ],
  },
  {
    decimalCount: 8,
    units: [
      [1, /^(m|mins?|minutes?)$/],
      [60, /^(h|hrs?|hours?)$/],
    ],
  },
];

function normalizeUnit(unit: string): string {
  return unit.toLowerCase().replace(/[\s.]/g, '');
}

function findUnitSize({ units }: Dimension, unit: string): number | undefined {
  return units.find(([, spellings]) => spellings.test(normalizeUnit(unit)))?.[0];
}

export function isKnownUnit(unit: string): boolean {
  return DIMENSIONS.some((dimension) => findUnitSize(dimension, unit) !== undefined);
}

/** Ignores case, a plural "s" and the spelling of "µ", for units such as "tablet" and "µmol/L". */
function isSameSpelling(left: string, right: string): boolean {
  const toKey = (unit: string): string =>
    normalizeUnit(unit).replace(/[µμ]/, 'u').replace(/s$/, '');
  return toKey(left) === toKey(right);
}

type Converter = (value: number) => number | null;

function createConverter(fromUnit: string, toUnit: string): Converter {
  if (isSameSpelling(fromUnit, toUnit)) return (value) => value;
  const dimension = DIMENSIONS.find((other) => findUnitSize(other, toUnit) !== undefined);
  const fromSize = dimension && findUnitSize(dimension, fromUnit);
  const toSize = dimension && findUnitSize(dimension, toUnit);
  if (!dimension || !fromSize || !toSize) return () => null;
  if (fromSize === toSize) return (value) => value;
  return (value) => roundDecimal((value * fromSize) / toSize, dimension.decimalCount);
}

/** An import converts between the same few units in every row. */
const getConverter = memoizeByValue((fromUnit: string) =>
  memoizeByValue((toUnit: string) => createConverter(fromUnit, toUnit)),
);

/** Returns null when `fromUnit` and `toUnit` measure different things. */
export function convertUnit(value: number, fromUnit: string, toUnit: string): number | null {
  return getConverter(fromUnit)(toUnit)(value);
}
