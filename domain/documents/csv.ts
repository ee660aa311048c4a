import Papa from 'papaparse';

import { type DecimalSeparator, formatNumberInput } from '@/utils/parseNumber';

/** Null is an empty cell. */
export type CsvRow = readonly (string | number | null)[];

/** Excel reads a file without one in a legacy encoding, which garbles "µmol/L". */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses text that contains a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;
const NEWLINE = '\r\n';
export const CHUNK_ROW_COUNT = 500;

/**
 * Text that a spreadsheet would run as a formula gets a leading apostrophe. With a decimal comma
 * the delimiter is a semicolon, as spreadsheets in those regions expect.
 */
function formatRows(rows: readonly CsvRow[], decimalSeparator: DecimalSeparator): string {
  const localizeCell = (cell: CsvRow[number]): CsvRow[number] =>
    typeof cell === 'number' && !Number.isInteger(cell) ? formatNumberInput(cell, ',') : cell;
  const localizedRows =
    decimalSeparator === ',' ? rows.map((row) => row.map(localizeCell)) : [...rows];
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return Papa.unparse(localizedRows, {
    delimiter,
    newline: NEWLINE,
    escapeFormulae: FORMULA_START,
  });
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
