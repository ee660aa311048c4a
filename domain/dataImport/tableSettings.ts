import { findAnalyteCode } from '@/domain/labs/analyteNames';
import { getUnitDimension } from '@/domain/labs/units';
import type { DecimalSeparator } from '@/utils/parseNumber';

import { type ColumnField, isFieldOfKind, REQUIRED_FIELDS, type TableKind } from './columnFields';
import type { DateOrder } from './dateCells';
import { findNamedField, type Header, isAminoAcidField } from './headers';
import type { Table } from './table';

export type TableSource = 'cronometer' | 'pkuTools' | 'spreadsheet';

/** How a table is read. A null answer is one that only the file itself may give. */
export interface TableSettings {
  kind: TableKind;
  /** By column. Null skips the column. */
  fields: (ColumnField | null)[];
  /** By column: the unit of the cells that name none. */
  units: (string | null)[];
  dateOrder: DateOrder | null;
  decimalSeparator: DecimalSeparator | null;
  /** For a list of foods: what its values are for, where their headers do not say. */
  basis: 'per100g' | 'perServing' | null;
  /** A row without a date takes that of the row above. */
  repeatsDates: boolean;
}

const PER_SERVING = /per[ _](serving|portion)/i;
const CRONOMETER_NAMES = ['day', 'group', 'food name', 'amount'];
/** The fields of PKU Tools' four files, in order: its column names depend on its language. */
const PKU_TOOLS_KINDS: Record<string, TableKind> = {
  'date food weight phe kcal note isIncomplete': 'diary',
  'date phe kcal isIncomplete': 'totals',
  'date phe tyr note': 'labs',
  'food phe kcal note': 'foods',
};

function findPkuToolsKind({ headers }: Table): TableKind | undefined {
  // A spreadsheet may have reordered the columns, or added empty ones.
  const toKey = (fields: (string | null)[]): string => [...fields].sort().join();
  const key = toKey(headers.filter(({ text }) => text !== '').map(findNamedField));
  return Object.entries(PKU_TOOLS_KINDS).find(([fields]) => toKey(fields.split(' ')) === key)?.[1];
}

export function detectSource(table: Table): TableSource {
  const names = table.headers.map(({ name }) => name);
  if (CRONOMETER_NAMES.every((name) => names.includes(name))) return 'cronometer';
  return findPkuToolsKind(table) ? 'pkuTools' : 'spreadsheet';
}

function isBloodLevel({ name, unit }: Header, cell = ''): boolean {
  const cellUnit = cell.replace(/^[<>\d\s.,]+/, '');
  return /blood|level|plasma|spot/.test(name) || getUnitDimension(unit ?? cellUnit) !== null;
}

function suggestKind(table: Table): TableKind {
  const fields = table.headers.map(findNamedField);
  const hasField = (...names: ColumnField[]): boolean => names.some((n) => fields.includes(n));
  const cells = table.rows[0]?.cells ?? [];
  if (hasField('test') || (hasField('result', 'level') && !hasField('food', 'kcal'))) return 'labs';
  if (hasField('food')) return hasField('date') ? 'diary' : 'foods';
  if (table.headers.some((header, column) => isBloodLevel(header, cells[column]))) return 'labs';
  if (hasField('protein', 'kcal') || fields.some(isAminoAcidField)) {
    return findPkuToolsKind(table) === 'labs' && table.headers.every(({ unit }) => unit === null)
      ? 'labs'
      : 'totals';
  }
  return hasField('weight', 'length', 'head') ? 'growth' : 'diary';
}

function suggestField(header: Header, kind: TableKind): ColumnField | null {
  if (kind === 'labs' && findAnalyteCode(header.name) !== null) {
    const isIntake = header.unit !== null && getUnitDimension(header.unit) === null;
    return isIntake ? null : 'level';
  }
  // A diary's values are for the row's whole amount, which can be several servings.
  if (kind === 'diary' && PER_SERVING.test(header.text)) return null;
  const namedField = findNamedField(header);
  const field = namedField === 'weight' && kind !== 'growth' ? 'amount' : namedField;
  if (field === null || !isFieldOfKind(field, kind)) return null;
  return isAminoAcidField(field) && isBloodLevel(header) ? null : field;
}

/** Of two columns for one field, this prefers kcal to kJ, and a diary row's own values. */
function getColumnRank({ unit, isPer100g }: Header, kind: TableKind): number {
  return Number(/^kj/i.test(unit ?? '')) + Number(isPer100g !== (kind === 'foods'));
}

export function suggestSettings(table: Table, kind = suggestKind(table)): TableSettings {
  const columns = table.headers
    .map((header, index) => ({
      index,
      field: suggestField(header, kind),
      rank: getColumnRank(header, kind),
    }))
    .sort((left, right) => left.rank - right.rank || left.index - right.index);
  const fields = table.headers.map((): ColumnField | null => null);
  for (const { index, field } of columns) {
    if (field === 'level' || !fields.includes(field)) fields[index] = field;
  }
  const isPkuTools = detectSource(table) === 'pkuTools';
  const getKnownUnit = (field: ColumnField | null): string | null => {
    if (field === 'protein' || (isPkuTools && field === 'amount')) return 'g';
    return isPkuTools && field === 'phe' ? 'mg' : null;
  };
  return {
    kind,
    fields,
    units: fields.map(getKnownUnit),
    dateOrder: null,
    decimalSeparator: null,
    basis: null,
    repeatsDates: false,
  };
}

/** A field belongs to one column, so another column that had `field` is skipped from now on. */
export function assignField(
  settings: TableSettings,
  column: number,
  field: ColumnField | null,
): TableSettings {
  const getField = (previous: ColumnField | null, index: number): ColumnField | null => {
    if (index === column) return field;
    return previous === field && field !== 'level' ? null : previous;
  };
  const unit = field === 'protein' ? 'g' : null;
  return {
    ...settings,
    fields: settings.fields.map(getField),
    units: settings.units.map((previous, index) => (index === column ? unit : previous)),
  };
}

/** The first field that the table needs and no column has. */
export function findMissingField({ kind, fields }: TableSettings): ColumnField | undefined {
  if (fields.includes('result') && !fields.includes('test')) return 'test';
  return REQUIRED_FIELDS[kind].find((list) => !list.some((field) => fields.includes(field)))?.[0];
}
