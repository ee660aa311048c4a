import type { TableKind } from './columnFields';
import { createDiaryConverter, createTotalsConverter } from './diaryRows';
import { createFoodConverter } from './foodRows';
import {
  forEachInSteps,
  type ImportContext,
  type ImportResult,
  type Steps,
  toProblem,
} from './importTypes';
import { createGrowthConverter, createLabConverter } from './measurementRows';
import type { TableAnalysis } from './questions';
import { type RowConverter, RowReader } from './rowReader';
import type { Table } from './table';
import type { TableSettings } from './tableSettings';

const CONVERTER_FACTORIES: Record<TableKind, (reader: RowReader) => RowConverter> = {
  diary: createDiaryConverter,
  totals: createTotalsConverter,
  labs: createLabConverter,
  growth: createGrowthConverter,
  foods: createFoodConverter,
};

/** `settings` must answer every question of the analysis. A row is read whole or not at all. */
export function* readTable(
  table: Table,
  { formats }: TableAnalysis,
  settings: TableSettings,
  context: ImportContext,
): Steps<ImportResult> {
  const completeSettings = {
    ...settings,
    dateOrder: formats.dateOrder ?? settings.dateOrder,
    decimalSeparator: formats.decimalSeparator ?? settings.decimalSeparator,
  };
  const reader = new RowReader(table.headers, completeSettings, context);
  const convertRow = CONVERTER_FACTORIES[settings.kind](reader);
  const result: ImportResult = { records: [], problems: [...table.problems] };

  yield* forEachInSteps(table.rows, ({ number: row, cells }) => {
    reader.moveToRow(cells);
    try {
      for (const record of convertRow()) result.records.push({ ...record, row });
    } catch (error) {
      result.problems.push(toProblem(row, error));
    }
  });
  result.problems.sort((left, right) => left.row - right.row);
  return result;
}
