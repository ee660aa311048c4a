import Papa from 'papaparse';

import { findNamedField, type Header, isUnitRow, parseHeader } from './headers';
import { type ImportProblem, MAX_ROW_COUNT, UnreadableError } from './importTypes';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  headers: Header[];
  headerRowNumber: number;
  /** Without empty rows and repetitions of the header. */
  rows: TableRow[];
  problems: ImportProblem[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is within this many rows, and so within this many characters, of the start. */
const LEADING_ROW_COUNT = 30;
const LEADING_CHARACTER_COUNT = 50_000;
const MIN_COLUMN_COUNT = 2;

interface HeaderPosition {
  delimiter: string;
  index: number;
  knownCount: number;
  filledCount: number;
}

function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

/**
 * Papa Parse's own detection takes a title or decimal commas for the delimiter. This takes the
 * first row, under any delimiter, with the most known column names, and then the most cells.
 */
function findHeader(text: string): HeaderPosition {
  const leadingText = text.slice(0, LEADING_CHARACTER_COUNT);
  const [header] = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(leadingText, { delimiter, preview: LEADING_ROW_COUNT }).data.map(
      (cells, index): HeaderPosition => {
        const names = cells.filter((cell) => /^\s*[^\s\d]/.test(cell));
        const knownCount = names.filter((name) => findNamedField(parseHeader(name))).length;
        return { delimiter, index, knownCount, filledCount: names.length };
      },
    ),
  )
    .filter(({ filledCount }) => filledCount >= MIN_COLUMN_COUNT)
    .sort(
      (left, right) =>
        right.knownCount - left.knownCount ||
        right.filledCount - left.filledCount ||
        left.index - right.index,
    );
  if (!header) throw new UnreadableError('noHeader');
  return header;
}

function checkRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw new UnreadableError('tooManyRows', { max: MAX_ROW_COUNT });
}

export function parseTable(fileText: string): Table {
  const text = fileText.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  // Counting lines takes a fraction of the time of parsing them.
  checkRowCount((text.match(/\n[,;\t"]*[^\n,;\t"]/g)?.length ?? 0) - LEADING_ROW_COUNT);
  const { delimiter, index: headerIndex } = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const headerCells = data[headerIndex] ?? [];
  const nextCells = data[headerIndex + 1] ?? [];
  const unitCells = isUnitRow(nextCells) ? nextCells : [];
  const misquotedIndexes = new Set(errors.map(({ row }) => row));
  const table: Table = {
    headers: headerCells.map((cell, column) => {
      const header = parseHeader(cell);
      return { ...header, unit: header.unit ?? parseHeader(unitCells[column] ?? '').unit };
    }),
    headerRowNumber: headerIndex + 1,
    rows: [],
    problems: [],
  };

  data.forEach((cells, index) => {
    if (index <= headerIndex || cells === unitCells || !cells.some(isFilled)) return;
    if (cells.every((cell, column) => cell === headerCells[column])) return;
    const row = index + 1;
    if (misquotedIndexes.has(index)) table.problems.push({ row, code: 'unclosedQuote' });
    else if (cells.slice(headerCells.length).some(isFilled)) {
      table.problems.push({ row, code: 'tooManyCells', values: { delimiter } });
    } else table.rows.push({ number: row, cells });
  });
  checkRowCount(table.rows.length + table.problems.length);
  if (table.rows.length + table.problems.length === 0) throw new UnreadableError('noRows');
  return table;
}

export function listColumnCells({ rows }: Table, column: number): string[] {
  return rows.map(({ cells }) => cells[column]?.trim() ?? '');
}
