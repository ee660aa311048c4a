import { API_LIMITS } from '@/types/apiLimits';
import {
  AMBIGUOUS_NUMBER,
  formatNumberInput,
  parseNumber,
  splitNumber,
  type DecimalSeparator,
} from '@/utils/parseNumber';

export interface Quantity {
  /** For "<0.5", half of the bound. */
  value: number;
  unit: string;
  /** A bound, or a number after "~" or "about". */
  isEstimated: boolean;
}

/** Also a space or an apostrophe between groups of three digits, as in "1 200" and "1'200". */
const GROUPING_MARK = /(\d)[\s'’](?=\d{3}(?:\D|$))/g;
const APPROXIMATION_PREFIX = /^([~≈]|about|approx\.?|ca\.?)\s*(?=\d)/i;
const SCIENTIFIC_NUMBER = /^\d+([.,]\d+)?e[+-]?\d{1,2}\b/i;
/** Anything else after a number, as in "80-100" or "310*", is not a unit. */
const UNIT_START = /^($|[a-zµμ%×]|[^\0-\u00bf\u2000-\u2bff])/i;
/** How apps export nearly every cell. It needs none of the rules for typed numbers. */
const EXPORTED_QUANTITY = /^((?:0|[1-9]\d{0,3})\.\d\d?)(?: (g))?$/;
const FIRST_NUMBER = /[\d.,]*\d/;
const DECIMAL_PART = /([.,])\d+$/;
/** What people type for a value that they do not have. */
const BLANK_CELL = /^(|[-–—?]+|n\/?a|null|nan|unknown)$/i;

export function isBlankCell(cell: string): boolean {
  return BLANK_CELL.test(cell);
}

/** Rewrites the notations that spreadsheets have and form fields lack. */
function normalizeNumberCell(cell: string, separator: DecimalSeparator): string {
  return cell
    .replace(GROUPING_MARK, '$1')
    .replace(SCIENTIFIC_NUMBER, (text) =>
      formatNumberInput(Number(text.replace(',', '.')), separator),
    );
}

/** Null for a blank cell. */
export function parseQuantity(
  cell: string,
  decimalSeparator: DecimalSeparator,
): Quantity | 'invalid' | null {
  const exported = decimalSeparator === '.' && EXPORTED_QUANTITY.exec(cell);
  if (exported) return { value: Number(exported[1]), unit: exported[2] ?? '', isEstimated: false };
  if (isBlankCell(cell)) return null;
  const exactCell = cell.replace(APPROXIMATION_PREFIX, '');
  const text = normalizeNumberCell(exactCell, decimalSeparator);
  const { unit, isBound } = splitNumber(text);
  const value = parseNumber(text, {
    decimalSeparator,
    allowsFraction: true,
    allowsBound: true,
    unit,
  });
  const isValid = value !== null && value <= API_LIMITS.maxQuantity && UNIT_START.test(unit);
  return isValid ? { value, unit, isEstimated: isBound || exactCell !== cell } : 'invalid';
}

/** The separator that the cells prove. Where they prove none or both, `example` reads both ways. */
export function inferDecimalSeparator(cells: Iterable<string>): {
  separator: DecimalSeparator | null;
  example: string | null;
} {
  const provenSeparators = new Set<DecimalSeparator>();
  let example: string | null = null;
  for (const cell of cells) {
    const digits = FIRST_NUMBER.exec(cell)?.[0] ?? '';
    const separator = DECIMAL_PART.exec(digits)?.[1] as DecimalSeparator | undefined;
    if (AMBIGUOUS_NUMBER.test(digits)) example ??= digits;
    // A repeated mark, as in "1,200,000", groups digits.
    else if (separator && digits.split(separator).length === 2) provenSeparators.add(separator);
  }
  const [separator] = provenSeparators;
  return separator && provenSeparators.size === 1
    ? { separator, example: null }
    : { separator: null, example };
}
