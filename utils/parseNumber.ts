import { z } from 'zod';

export type DecimalSeparator = '.' | ',';

export interface NumberSyntax {
  /** The phone's separator. It only decides between the two readings of `1,200` and `1.200`. */
  decimalSeparator: DecimalSeparator;
  /** Accepts `1/2` and `1 1/2`, for servings. */
  allowsFraction?: boolean;
}

export interface NumberRules extends NumberSyntax {
  min?: number;
  max?: number;
  isPositive?: boolean;
  isInteger?: boolean;
  /** The translation key for a value outside `min`, `max` or `isPositive`. */
  rangeMessage?: string;
}

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const COMMA_GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_NUMBER = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const FRACTION = /^(?:(\d+)\s+)?(\d+)\/(\d+)$/;
const MAX_INPUT_DECIMAL_COUNT = 8;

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

/** Returns the non-negative number that `text` spells, or null for blank or invalid text. */
export function parseNumber(text: string, syntax: NumberSyntax): number | null {
  const asciiText = toAsciiDigits(text.trim());
  const value =
    syntax.allowsFraction && asciiText.includes('/')
      ? parseFraction(asciiText)
      : parseDecimal(asciiText, syntax.decimalSeparator);
  return Number.isFinite(value) ? value : null;
}

/** True for `1,200` and `1.200`: the field then shows how it read the text. */
export function isAmbiguousNumber(text: string): boolean {
  return AMBIGUOUS_NUMBER.test(toAsciiDigits(text.trim()));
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

function parseField(text: string, rules: NumberRules, context: z.RefinementCtx): number {
  const value = parseNumber(text, rules);
  const syntaxMessage = /^\s*[-−]/.test(text)
    ? 'nutrition:number.negative'
    : `nutrition:number.${rules.allowsFraction ? 'invalidQuantity' : 'invalid'}`;
  const message = value === null ? syntaxMessage : findRuleViolation(value, rules);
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
