import type { i18n, TFunction } from 'i18next';

import { getAuthorNames } from '@/domain/careTeam/members';
import type { CsvRow } from '@/domain/documents/csv';
import { joinFoodName } from '@/domain/documents/foodName';
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { createReportText, type ReportText } from '@/domain/reports/reportText';
import type { RecordMetadata } from '@/types/records';
import type { Formatter } from '@/utils/format';

import type { ProfileData } from './profileData';

const EXPORT_NAMESPACES = [
  'settings',
  'nutrition',
  'labs',
  'formula',
  'sickDays',
  'growth',
] as const;

export type Column<Row> = [header: string, getCell: (row: Row) => CsvRow[number]];

/** A profile's data with the formatters that reports use. */
export interface ExportContext extends ProfileData, Omit<ReportText, 't'> {
  t: TFunction<typeof EXPORT_NAMESPACES>;
  hasAuthorColumn: boolean;
}

export function createExportContext(
  data: ProfileData,
  format: Formatter,
  translations: Pick<i18n, 'getFixedT'>,
): ExportContext {
  return {
    ...data,
    ...createReportText(format, translations),
    t: translations.getFixedT(null, EXPORT_NAMESPACES),
    hasAuthorColumn: true,
  };
}

/** The header row, then one row for each of `rows`. */
export function* createTable<Row extends RecordMetadata>(
  { t, members, formerMembers, hasAuthorColumn }: ExportContext,
  rows: readonly Row[],
  columns: Column<Row>[],
): Iterable<CsvRow> {
  const names = getAuthorNames({ members, formerMembers });
  const authorColumn: Column<Row> = [t('csv.enteredBy'), (row) => names.get(row.enteredBy) ?? null];
  const allColumns = hasAuthorColumn ? [...columns, authorColumn] : columns;
  const cellGetters = allColumns.map(([, getCell]) => getCell);
  yield allColumns.map(([header]) => header);
  for (const row of rows) yield cellGetters.map((getCell) => getCell(row));
}

/** Translates once, since a history has tens of thousands of rows. */
export function createBooleanColumn<Row>(
  { t }: ExportContext,
  header: string,
  getValue: (row: Row) => boolean,
): Column<Row> {
  const [trueText, falseText] = [t('csv.yes'), t('csv.no')];
  return [header, (row) => (getValue(row) ? trueText : falseText)];
}

/** A food that no longer exists is named by its ID. */
export function findFoodName({ records }: ExportContext, foodId: string): string {
  const customFood = records.custom_food.find(({ id }) => id === foodId);
  if (customFood) return joinFoodName(customFood.name, customFood.brand);
  const libraryFood = getLibraryFood(foodId);
  return libraryFood ? joinFoodName(libraryFood.name, libraryFood.description) : foodId;
}

export function sortByText<Row>(rows: readonly Row[], getText: (row: Row) => string): Row[] {
  return [...rows].sort((left, right) => getText(left).localeCompare(getText(right)));
}
