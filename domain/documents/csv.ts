import { type DecimalSeparator, formatNumberInput } from '@/utils/parseNumber';

/** Null is an empty cell. */
export type CsvRow = readonly (string | number | null)[];

/** Excel reads a file without one in a legacy encoding, which garbles "µmol/L". */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[=+\-@\t\r]/;
const QUOTED_TEXT = /^[=+\-@\t ]|[",;\r\n\uFEFF]| $/;
const NEWLINE = '\r\n';
export const CHUNK_ROW_COUNT = 500;

/**
 * Quotes as RFC 4180 does. Text that a spreadsheet would run as a formula gets a leading
 * apostrophe. `Papa.unparse` takes four times as long on Hermes, since it scans numbers too.
 */
function escapeText(text: string): string {
  if (!QUOTED_TEXT.test(text)) return text;
  return `"${FORMULA_START.test(text) ? "'" : ''}${text.replace(/"/g, '""')}"`;
}

/** With a decimal comma the delimiter is a semicolon, as spreadsheets in those regions expect. */
function formatRows(rows: readonly CsvRow[], decimalSeparator: DecimalSeparator): string {
  const hasDecimalComma = decimalSeparator === ',';
  function formatCell(cell: CsvRow[number]): CsvRow[number] {
    if (typeof cell === 'string') return escapeText(cell);
    return hasDecimalComma && !Number.isInteger(cell) ? formatNumberInput(cell, ',') : cell;
  }
  return rows.map((row) => row.map(formatCell).join(hasDecimalComma ? ';' : ',')).join(NEWLINE);
}

/** Consecutive parts of one file. Each is computed on demand, so a caller can pause between them. */
export function* createCsvChunks(
  rows: Iterable<CsvRow>,
  decimalSeparator: DecimalSeparator,
): Iterable<string> {
  let pendingRows: CsvRow[] = [];
  yield BYTE_ORDER_MARK;
  for (const row of rows) {
    if (pendingRows.length === CHUNK_ROW_COUNT) {
      yield formatRows(pendingRows, decimalSeparator) + NEWLINE;
      pendingRows = [];
    }
    pendingRows.push(row);
  }
  yield formatRows(pendingRows, decimalSeparator);
}

export function createCsv(
  rows: readonly CsvRow[],
  decimalSeparator: DecimalSeparator = '.',
): string {
  return [...createCsvChunks(rows, decimalSeparator)].join('');
}
