import { z } from 'zod';

import type { LocalDate } from '@/types/dates';
import type { BodyUnits } from '@/types/preferences';
import type { GrowthMeasurement, RecordEdit } from '@/types/records';
import {
  createOptionalNumberSchema,
  type DecimalSeparator,
  formatNumberInput,
  parseNumber,
} from '@/utils/parseNumber';
import { roundDecimal } from '@/utils/rounding';

import type { GrowthData, GrowthKind } from './growthTypes';
import { getGrowthUnit, MAX_INFANT_KILOGRAMS, OUNCES_PER_POUND, splitPounds } from './growthUnits';

/** In kilograms or centimeters: beyond any person. Smaller errors get a question. */
const POSSIBLE_RANGES = { weight: [0.2, 650], length: [15, 280], head: [12, 90] } as const;
/** Keeps a tenth of an ounce and a sixteenth of an inch through a round trip. */
const STORED_DECIMAL_COUNT = 4;

/** `ounces` adds to `weight` in US units. */
export type GrowthTexts = Record<GrowthKind | 'ounces', string>;

export interface GrowthFormValues extends GrowthTexts {
  measuredOn: LocalDate;
}

export interface GrowthSyntax {
  bodyUnits: BodyUnits;
  decimalSeparator: DecimalSeparator;
}

export const EMPTY_GROWTH_TEXTS: GrowthTexts = { weight: '', ounces: '', length: '', head: '' };

export function isPossibleMeasurement(kind: GrowthKind, value: number): boolean {
  const [min, max] = POSSIBLE_RANGES[kind];
  return value >= min && value <= max;
}

export function formatGrowthTexts(
  { kind, value }: Pick<GrowthData, 'kind' | 'value'>,
  { bodyUnits, decimalSeparator }: GrowthSyntax,
): Partial<GrowthTexts> {
  const { symbol, size } = getGrowthUnit(kind, bodyUnits);
  const formatText = (number: number): string => formatNumberInput(number, decimalSeparator);
  if (symbol === 'lb' && value < MAX_INFANT_KILOGRAMS) {
    const { pounds, ounces } = splitPounds(value);
    return { weight: formatText(pounds), ounces: formatText(ounces) };
  }
  return { [kind]: formatText(roundDecimal(value / size, symbol === 'kg' ? 3 : 2)) };
}

function parseValue(
  kind: GrowthKind,
  texts: GrowthTexts,
  { bodyUnits, decimalSeparator }: GrowthSyntax,
  context: z.RefinementCtx,
): number | null {
  function parseText(name: keyof GrowthTexts, unit: string): number | null {
    const schema = createOptionalNumberSchema({ decimalSeparator, unit, allowsFraction: true });
    const { data, error } = schema.safeParse(texts[name]);
    error?.issues.forEach(({ message }) =>
      context.addIssue({ code: 'custom', path: [name], message }),
    );
    return data ?? null;
  }

  const { symbol, size } = getGrowthUnit(kind, bodyUnits);
  const number = parseText(kind, symbol);
  const ounces = symbol === 'lb' ? parseText('ounces', 'oz') : null;
  if (number === null && ounces === null) return null;
  if (number !== null && ounces !== null && ounces >= OUNCES_PER_POUND) {
    context.addIssue({ code: 'custom', path: ['ounces'], message: 'growth:errors.tooManyOunces' });
  }
  const value = ((number ?? 0) + (ounces ?? 0) / OUNCES_PER_POUND) * size;
  if (!isPossibleMeasurement(kind, value)) {
    context.addIssue({ code: 'custom', path: [kind], message: 'growth:errors.impossible' });
  }
  return roundDecimal(value, STORED_DECIMAL_COUNT);
}

/** One measurement for each of `kinds` that is filled in, in kilograms or centimeters. */
export function createGrowthSchema(
  kinds: readonly GrowthKind[],
  today: LocalDate,
  syntax: GrowthSyntax,
): z.ZodType<GrowthData[], GrowthFormValues> {
  return z.custom<GrowthFormValues>().transform(({ measuredOn, ...texts }, context) => {
    if (measuredOn > today) {
      context.addIssue({ code: 'custom', path: ['measuredOn'], message: 'errors:futureDate' });
    }
    if (Object.values(texts).every((text) => text.trim() === '')) {
      context.addIssue({ code: 'custom', path: kinds.slice(0, 1), message: 'growth:errors.empty' });
    }
    return kinds.flatMap((kind) => {
      const value = parseValue(kind, texts, syntax, context);
      return value === null ? [] : { kind, value, measuredOn };
    });
  });
}

/**
 * The texts to show after a change of units. A number that was typed stays, since the unit is
 * being corrected; the ounces of a typed weight have no metric field, so that weight converts.
 */
export function convertTypedOunces(texts: GrowthTexts, syntax: GrowthSyntax): GrowthTexts {
  const ounces = parseNumber(texts.ounces, { ...syntax, allowsFraction: true });
  if (syntax.bodyUnits === 'us' || ounces === null) return texts;
  const pounds = parseNumber(texts.weight, { ...syntax, allowsFraction: true }) ?? 0;
  const value = (pounds + ounces / OUNCES_PER_POUND) * getGrowthUnit('weight', 'us').size;
  return { ...texts, ounces: '', ...formatGrowthTexts({ kind: 'weight', value }, syntax) };
}

/**
 * A measurement's ID derives from its date, so moving it deletes the one on the old date. `current`
 * is `base` as it is now; its value moves, unless the form changed the value too.
 */
export function createGrowthEdits(
  measurements: readonly GrowthData[],
  base?: GrowthMeasurement,
  current: GrowthMeasurement | undefined = base,
): RecordEdit[] {
  const entity = 'growth_measurement';
  const [measurement] = measurements;
  if (!base || !current || !measurement || measurement.measuredOn === base.measuredOn) {
    return measurements.map((data) => ({ entity, data, base }));
  }
  const isValueChanged = measurement.value !== base.value;
  return [
    { entity, id: base.id, data: null, base: isValueChanged ? base : current },
    { entity, data: isValueChanged ? measurement : { ...measurement, value: current.value } },
  ];
}
