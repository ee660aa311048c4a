import type { DecimalSeparator } from '@/utils/parseNumber';

/** Also a space or an apostrophe between groups of three digits, as in "1 200" and "1'200". */
const GROUPING_MARK = /(\d)[\s'’](?=\d{3}(?:\D|$))/g;
const FIRST_NUMBER = /[\d.,]*\d/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_PART = /([.,])\d+$/;
/** What people type for a value that they do not have. */
const BLANK_CELL = /^(|[-–—?]+|n\/?a|null|nan|unknown)$/i;

export function isBlankCell(cell: string): boolean {
  return BLANK_CELL.test(cell);
}

export function removeGroupingMarks(cell: string): string {
  return cell.replace(GROUPING_MARK, '$1');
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
