import { NUTRIENTS } from '@/constants/nutrients';

/** What a column can hold, for each kind of table. */
export const KIND_FIELDS = {
  diary: ['date', 'time', 'meal', 'food', 'amount', 'unit', ...NUTRIENTS, 'note', 'isIncomplete'],
  totals: ['date', ...NUTRIENTS, 'note', 'isIncomplete'],
  // A `level` column holds the analyte that its header names. `result` goes with a `test` column.
  labs: ['date', 'time', 'level', 'test', 'result', 'unit', 'rangeLow', 'rangeHigh', 'note'],
  growth: ['date', 'weight', 'length', 'head', 'unit'],
  foods: ['food', 'brand', 'amount', 'unit', ...NUTRIENTS, 'isFormula', 'containsAspartame'],
} as const;

export type TableKind = keyof typeof KIND_FIELDS;
export type ColumnField = (typeof KIND_FIELDS)[TableKind][number];

export const TABLE_KINDS = Object.keys(KIND_FIELDS) as TableKind[];

/** A table needs a column for one field of each list. */
export const REQUIRED_FIELDS: Record<TableKind, readonly (readonly ColumnField[])[]> = {
  diary: [['date'], ['food']],
  totals: [['date'], NUTRIENTS],
  labs: [['date'], ['level', 'result']],
  growth: [['date'], ['weight', 'length', 'head']],
  foods: [['food'], NUTRIENTS.filter((nutrient) => nutrient !== 'kcal')],
};

export function isFieldOfKind(field: ColumnField, kind: TableKind): boolean {
  return (KIND_FIELDS[kind] as readonly ColumnField[]).includes(field);
}
