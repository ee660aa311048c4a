import { z } from 'zod';

import { convertUnit, isKnownUnit } from './units';

export type DecimalSeparator = '.' | ',';

export interface NumberSyntax {
  /** The phone's separator. It only decides between the two readings of `1,200` and `1.200`. */
  decimalSeparator: DecimalSeparator;
  /** Accepts `1/2`, `½` and `1 1/2`, for servings and doses. */
  allowsFraction?: boolean;
  /** Accepts a label's `<0.5` and `trace`, as half of the bound. */
  allowsBound?: boolean;
  /** The field's unit. It may follow the number, and so may any unit that converts to it. */
  unit?: string;
}

export interface NumberRules extends NumberSyntax {
  min?: number;
  max?: number;
  isPositive?: boolean;
  isInteger?: boolean;
  /** The translation key for a value outside `min`, `max` or `isPositive`. */
  rangeMessage?: string;
}

export const DAYS_SYNTAX = { unit: 'days' } as const;

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
export const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const COMMA_GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_NUMBER = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const FRACTION = /^(?:(\d+)\s+)?(\d+)\/(\d+)$/;
const NUMBER_PARTS = /^([<≤]?)\s*([\d.,/\s]*[\d.,])\s*(.*)$/;
const TRACE = /^(traces?|tr\.?)$/i;
const TRACE_TEXT = '<0.5';
const FRACTION_GLYPHS: Record<string, string> = {
  '½': '1/2',
  '⅓': '1/3',
  '⅔': '2/3',
  '¼': '1/4',
  '¾': '3/4',
  '⅛': '1/8',
};
const MAX_INPUT_DECIMAL_COUNT = 8;

interface NumberParts {
  isBound: boolean;
  digits: string;
  /** Empty when no unit was typed. */
  unit: string;
}

/** Arabic and Persian keypads type their own digits and decimal separator. */
function toAsciiDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.');
}

function parseFraction(text: string): number | null {
  const [, whole = '0', numerator, denominator] = FRACTION.exec(text) ?? [];
  // An improper fraction such as 11/2 is usually 1 1/2 with the space missing.
  const isProper = Number(numerator) < Number(denominator);
  return isProper ? Number(whole) + Number(numerator) / Number(denominator) : null;
}

function parseDecimal(text: string, decimalSeparator: DecimalSeparator): number | null {
  const isGroupedInLocale = AMBIGUOUS_NUMBER.test(text) && !text.includes(decimalSeparator);
  if (PLAIN_NUMBER.test(text) && !isGroupedInLocale) return Number(text.replace(',', '.'));
  if (COMMA_GROUPED_NUMBER.test(text)) return Number(text.replace(/,/g, ''));
  if (POINT_GROUPED_NUMBER.test(text)) return Number(text.replace(/\./g, '').replace(',', '.'));
  return null;
}

/** Splits `<1½ g` into its bound sign, its digits and its unit. */
export function splitNumber(text: string): NumberParts {
  const asciiText = toAsciiDigits(text.trim())
    .replace(TRACE, TRACE_TEXT)
    .replace(/[½⅓⅔¼¾⅛]/g, (glyph) => ` ${FRACTION_GLYPHS[glyph]}`)
    .replace(/\s*[/⁄]\s*(?=\d)/g, '/');
  const [, sign = '', digits = '', unit = ''] = NUMBER_PARTS.exec(asciiText) ?? [];
  return { isBound: sign !== '', digits, unit };
}

/** Returns the non-negative number that `text` spells, or null for blank or invalid text. */
export function parseNumber(text: string, syntax: NumberSyntax): number | null {
  const { isBound, digits, unit } = splitNumber(text);
  const number =
    syntax.allowsFraction && digits.includes('/')
      ? parseFraction(digits)
      : parseDecimal(digits, syntax.decimalSeparator);
  if (number === null || !Number.isFinite(number) || (isBound && !syntax.allowsBound)) return null;
  const value = isBound ? number / 2 : number;
  if (unit === '') return value;
  return syntax.unit ? convertUnit(value, unit, syntax.unit) : null;
}

/** False for `1,200`, a fraction, a bound or a typed unit: the field then shows how it read them. */
export function isPlainNumber(text: string): boolean {
  const { isBound, digits, unit } = splitNumber(text);
  return !isBound && unit === '' && !digits.includes('/') && !AMBIGUOUS_NUMBER.test(digits);
}

/** Text for prefilling a field, which `parseNumber` reads back as `value`. Null is blank. */
export function formatNumberInput(value: number | null, separator: DecimalSeparator): string {
  if (value === null) return '';
  return value
    .toFixed(MAX_INPUT_DECIMAL_COUNT)
    .replace(/\.?0+$/, '')
    .replace('.', separator);
}

function findRuleViolation(value: number, rules: NumberRules): string | null {
  const { min = 0, max = Infinity, isPositive, isInteger, rangeMessage } = rules;
  if (isInteger && !Number.isInteger(value)) return 'nutrition:number.notInteger';
  if (isPositive && value === 0) return rangeMessage ?? 'nutrition:number.notPositive';
  if (value < min) return rangeMessage ?? 'nutrition:number.tooSmall';
  if (value > max) return rangeMessage ?? 'nutrition:number.tooLarge';
  return null;
}

function findSyntaxViolation(text: string, syntax: NumberSyntax): string {
  if (/^\s*[-−]/.test(text)) return 'nutrition:number.negative';
  const { unit } = splitNumber(text);
  if (isKnownUnit(unit) && parseNumber(text, { ...syntax, unit }) !== null) {
    return 'nutrition:number.wrongUnit';
  }
  return `nutrition:number.${syntax.allowsFraction ? 'invalidQuantity' : 'invalid'}`;
}

function parseField(text: string, rules: NumberRules, context: z.RefinementCtx): number {
  const value = parseNumber(text, rules);
  const message =
    value === null ? findSyntaxViolation(text, rules) : findRuleViolation(value, rules);
  if (message !== null) context.addIssue({ code: 'custom', message });
  return value ?? z.NEVER;
}

/** A required numeric field: text in, number out. Its messages are translation keys. */
export function createNumberSchema(rules: NumberRules): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1, 'nutrition:number.required')
    .transform((text, context) => parseField(text, rules, context));
}

/** Like `createNumberSchema`, but blank text is null. */
export function createOptionalNumberSchema(rules: NumberRules): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => (text === '' ? null : parseField(text, rules, context)));
}
