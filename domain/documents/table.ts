import { getSum, sumBy } from '@/utils/math';

import { type Html, html, type HtmlValue } from './html';

export interface TableColumn {
  label: string;
  /** Relative to the other columns. */
  width: number;
  isNumeric?: boolean;
}

export type TableCell = string | { text: string; emphasis: 'strong' | 'alert' | 'muted' };
export type TableRow = readonly TableCell[];

export interface Table {
  columns: readonly TableColumn[];
  rows: readonly TableRow[];
}

/** A table of up to this many lines stays whole. */
const MAX_WHOLE_LINE_COUNT = 36;
/** Two blocks of this many lines fit the shortest page, which is Letter on iOS. */
const MAX_BLOCK_LINE_COUNT = 22;
/** The characters across a page, for estimating how many lines a cell wraps to. */
const PAGE_CHARACTER_COUNT = 120;

function getWidthFractions(columns: readonly TableColumn[]): number[] {
  const totalWidth = sumBy(columns, (column) => column.width);
  return columns.map((column) => column.width / totalWidth);
}

function renderCell(cell: TableCell, column: TableColumn | undefined): Html {
  const alignment = column?.isNumeric ? 'numeric' : '';
  return typeof cell === 'string'
    ? html`<td class="${alignment}">${cell}</td>`
    : html`<td class="${alignment} ${cell.emphasis}">${cell.text}</td>`;
}

/** For a table that is known to fit on a page. */
export function renderTable({ columns, rows }: Table): Html {
  const fractions = getWidthFractions(columns);
  const headers = columns.map(({ label, isNumeric }, index) => {
    const width = `${(100 * (fractions[index] ?? 0)).toFixed(1)}%`;
    return html`<th class="${isNumeric && 'numeric'}" style="width: ${width}">${label}</th>`;
  });
  const renderRow = (row: TableRow): Html =>
    html`<tr>
      ${row.map((cell, index) => renderCell(cell, columns[index]))}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${headers}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

function estimateLineCount(row: TableRow, fractions: readonly number[]): number {
  return row.reduce((lineCount: number, cell, index) => {
    const { length } = typeof cell === 'string' ? cell : cell.text;
    return Math.max(
      lineCount,
      Math.ceil(length / (PAGE_CHARACTER_COUNT * (fractions[index] ?? 1))),
    );
  }, 1);
}

function splitRows({ columns, rows }: Table): TableRow[][] {
  const fractions = getWidthFractions(columns);
  const lineCounts = rows.map((row) => estimateLineCount(row, fractions));
  if (getSum(lineCounts) <= MAX_WHOLE_LINE_COUNT) return [[...rows]];

  const blocks: TableRow[][] = [];
  let blockLineCount = Infinity;
  rows.forEach((row, index) => {
    const lineCount = lineCounts[index] ?? 1;
    if (blockLineCount + lineCount > MAX_BLOCK_LINE_COUNT) {
      blocks.push([]);
      blockLineCount = 0;
    }
    blocks.at(-1)?.push(row);
    blockLineCount += lineCount;
  });
  return blocks;
}

/** Content that moves to the next page rather than break. */
export function renderBlock(content: HtmlValue): Html {
  return html`<div class="block">${content}</div>`;
}

/**
 * iOS prints with WebKit, which neither repeats `thead` nor keeps a heading with what follows.
 * A long table therefore becomes unbreakable blocks, each with its own header row, and the
 * heading that `renderHeading` returns is part of its block.
 */
export function renderPagedTable(
  table: Table,
  renderHeading: (blockIndex: number) => HtmlValue,
): Html[] {
  return splitRows(table).map((rows, blockIndex) =>
    renderBlock([renderHeading(blockIndex), renderTable({ ...table, rows })]),
  );
}
