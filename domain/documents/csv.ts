import Papa from 'papaparse';

import { type DecimalSeparator, formatNumberInput } from '@/utils/parseNumber';

/** Null is an empty cell. */
export type CsvRow = readonly (string | number | null)[];

/** Excel reads a file without one in a legacy encoding, which garbles "µmol/L". */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses text that contains a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;

/**
 * Text that a spreadsheet would run as a formula gets a leading apostrophe. With a decimal comma
 * the delimiter is a semicolon, as spreadsheets in those regions expect.
 */
export function createCsv(
  rows: readonly CsvRow[],
  decimalSeparator: DecimalSeparator = '.',
): string {
  const localizedRows = rows.map((row) =>
    row.map((cell) =>
      typeof cell === 'number' && decimalSeparator === ',' && !Number.isInteger(cell)
        ? formatNumberInput(cell, decimalSeparator)
        : cell,
    ),
  );
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return (
    BYTE_ORDER_MARK + Papa.unparse(localizedRows, { delimiter, escapeFormulae: FORMULA_START })
  );
}
