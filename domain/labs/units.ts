import { ANALYTES, type AnalyteCode } from '@/constants/analytes';
import type { LabResult } from '@/types/records';

interface UnitDefinition {
  symbol: string;
  dimension: 'molar' | 'mass';
  /** One of this unit in µmol/L (molar) or µg/L (mass). */
  scale: number;
  /** In the form that `normalizeSpelling` returns. */
  otherSpellings?: readonly string[];
}

const UNITS: readonly UnitDefinition[] = [
  { symbol: 'mmol/L', dimension: 'molar', scale: 1e3 },
  { symbol: 'µmol/dL', dimension: 'molar', scale: 10 },
  { symbol: 'µmol/L', dimension: 'molar', scale: 1, otherSpellings: ['nmol/ml'] },
  { symbol: 'nmol/L', dimension: 'molar', scale: 1e-3 },
  { symbol: 'pmol/L', dimension: 'molar', scale: 1e-6 },
  { symbol: 'g/dL', dimension: 'mass', scale: 1e7 },
  { symbol: 'g/L', dimension: 'mass', scale: 1e6 },
  { symbol: 'mg/dL', dimension: 'mass', scale: 1e4, otherSpellings: ['mg%', 'mg/100ml'] },
  { symbol: 'mg/L', dimension: 'mass', scale: 1e3 },
  { symbol: 'µg/mL', dimension: 'mass', scale: 1e3 },
  { symbol: 'µg/dL', dimension: 'mass', scale: 10 },
  { symbol: 'µg/L', dimension: 'mass', scale: 1 },
  { symbol: 'ng/mL', dimension: 'mass', scale: 1 },
  { symbol: 'ng/L', dimension: 'mass', scale: 1e-3 },
  { symbol: 'pg/mL', dimension: 'mass', scale: 1e-3 },
];

/**
 * Keyboards produce both the micro sign (U+00B5) and the Greek mu (U+03BC). Only a capital M means
 * molar: "mM" is mmol/L, and "mm" is a length.
 */
function normalizeSpelling(unit: string): string {
  return unit
    .trim()
    .replace(/^(.)M$/, '$1mol/L')
    .toLowerCase()
    .replace(/\sper\s/, '/')
    .replace(/\s/g, '')
    .replace(/^(\u00b5|\u03bc|micro|mc)/, 'u')
    .replace(/^milli/, 'm')
    .replace(/moles?/, 'mol')
    .replace(/lit(re|er)$/, 'l');
}

const UNITS_BY_SPELLING = new Map(
  UNITS.flatMap((unit) =>
    [normalizeSpelling(unit.symbol), ...(unit.otherSpellings ?? [])].map(
      (spelling) => [spelling, unit] as const,
    ),
  ),
);

function findUnit(unit: string): UnitDefinition | undefined {
  return UNITS_BY_SPELLING.get(normalizeSpelling(unit));
}

/** The standard symbol of a known unit ("umol/l" gives "µmol/L"), else the trimmed text. */
export function getUnitSymbol(unit: string): string {
  return findUnit(unit)?.symbol ?? unit.trim();
}

export function getUnitDimension(unit: string): UnitDefinition['dimension'] | null {
  return findUnit(unit)?.dimension ?? null;
}

/** Equal for exactly those units that convert into each other for this analyte. */
export function getUnitFamily(analyteCode: AnalyteCode | null, unit: string): string {
  const dimension = getUnitDimension(unit);
  if (dimension === null) return `other:${normalizeSpelling(unit)}`;
  return analyteCode && ANALYTES[analyteCode].molarMass ? 'concentration' : dimension;
}

/** The multiplier from `fromUnit` to `toUnit`, or null when no conversion exists. */
export function getConversionFactor(
  analyteCode: AnalyteCode | null,
  fromUnit: string,
  toUnit: string,
): number | null {
  const source = findUnit(fromUnit);
  const target = findUnit(toUnit);
  if (!source || !target) {
    return normalizeSpelling(fromUnit) === normalizeSpelling(toUnit) ? 1 : null;
  }

  const scaleRatio = source.scale / target.scale;
  if (source.dimension === target.dimension) return scaleRatio;

  const molarMass = analyteCode && ANALYTES[analyteCode].molarMass;
  if (!molarMass) return null;
  return source.dimension === 'molar' ? scaleRatio * molarMass : scaleRatio / molarMass;
}

/** Rounds a calculated value to three significant digits, keeping every integer digit. */
export function roundLabValue(value: number): number {
  return Math.abs(value) >= 100 ? Math.round(value) : Number(value.toPrecision(3));
}

/** A factor of 1 returns `value` exactly as it was typed. */
export function convertLabValue(value: number, factor: number): number {
  return factor === 1 ? value : roundLabValue(value * factor);
}

export type LabRange = Pick<LabResult, 'rangeLow' | 'rangeHigh'>;

export interface RangeWithUnit extends LabRange {
  unit: string;
}

export function convertLabRange({ rangeLow, rangeHigh }: LabRange, factor: number): LabRange {
  return {
    rangeLow: rangeLow === null ? null : convertLabValue(rangeLow, factor),
    rangeHigh: rangeHigh === null ? null : convertLabValue(rangeHigh, factor),
  };
}
