import { isPossibleMeasurement } from '@/domain/growth/growthForm';
import { GROWTH_KINDS, type GrowthKind } from '@/domain/growth/growthTypes';
import { findAnalyteCode, getAnalyteKey } from '@/domain/labs/analyteNames';
import { getUnitDimension, getUnitSymbol } from '@/domain/labs/units';
import { API_LIMITS } from '@/types/apiLimits';
import type { EntityData } from '@/types/records';
import { toInstant } from '@/utils/dates';
import { sumBy } from '@/utils/math';

import { type KeyedRecord, UnreadableError } from './importTypes';
import type { RowConverter, RowReader } from './rowReader';

type LabResultData = EntityData['lab_result'];

const COMPARATORS: Record<string, LabResultData['comparator']> = {
  '<': '<',
  '≤': '<',
  '>': '>',
  '≥': '>',
};
/** The two parts of "7 lb 4 oz" and "3 ft 7 in". */
const COMPOUND_QUANTITY = /^(.*\d\s*(?:lbs?|pounds?|ft|feet|foot)\.?),?\s*(\d.*)$/i;
const FOOT_AND_INCH_MARKS = /^(\d)\s*['’′]\s*([\d.,]+)\s*["”″]?$/;

/** Equal for a result that was typed and the same result in a file. */
export function getLabResultKey({ collectedAt, analyte, value }: LabResultData): string {
  return [collectedAt, getAnalyteKey(analyte), value].join('/');
}

function requireRecords(records: KeyedRecord[]): KeyedRecord[] {
  if (records.length === 0) throw new UnreadableError('noValues');
  return records;
}

function readRange(reader: RowReader): Pick<LabResultData, 'rangeLow' | 'rangeHigh'> {
  const readBound = (column: number): number | null =>
    reader.readQuantity(column, reader.getCell(column).replace(/^[<>≤≥]=?/, ''))?.value ?? null;
  const lowColumn = reader.findColumn('rangeLow');
  const [rangeLow, rangeHigh] = [readBound(lowColumn), readBound(reader.findColumn('rangeHigh'))];
  if ((rangeLow ?? 0) > (rangeHigh ?? Infinity))
    throw reader.createError('rangeReversed', lowColumn);
  return { rangeLow, rangeHigh };
}

export function createLabConverter(reader: RowReader): RowConverter {
  const { fields } = reader.settings;
  const columns = [...fields.keys()].filter((i) => fields[i] === 'level' || fields[i] === 'result');

  let rowCount = 0;

  function readResult(column: number): KeyedRecord[] {
    const cell = reader.getCell(column);
    const comparator = COMPARATORS[cell.charAt(0)] ?? null;
    const quantity = reader.readQuantity(column, comparator ? cell.slice(1).trim() : cell);
    if (quantity === null) return [];
    if (quantity.isEstimated) throw reader.createError('invalidNumber', column);
    if (quantity.unit.length > API_LIMITS.maxNameLength)
      throw reader.createError('tooLong', column);
    const name =
      fields[column] === 'result' ? reader.readName('test') : (reader.headers[column]?.name ?? '');
    if (name === '') throw reader.createError('blank', column);
    const analyteCode = findAnalyteCode(name);
    if (analyteCode !== null && getUnitDimension(quantity.unit) === null) {
      throw reader.createError('wrongUnit', column);
    }
    const collectedAt = reader.readDate();
    const data: LabResultData = {
      analyte: analyteCode ?? name,
      value: quantity.value,
      comparator,
      unit: getUnitSymbol(quantity.unit),
      collectedAt,
      collectedTime: reader.readTime(),
      // Keeps one day's results in the file's order, and a row's results together.
      enteredAt: toInstant(Date.parse(collectedAt) + rowCount),
      // One range cannot describe several analytes.
      ...(columns.length === 1 ? readRange(reader) : { rangeLow: null, rangeHigh: null }),
      note: reader.readText('note', API_LIMITS.maxNoteLength),
    };
    return [{ entity: 'lab_result', data, key: getLabResultKey(data) }];
  }

  return () => {
    rowCount += 1;
    return requireRecords(columns.flatMap(readResult));
  };
}

export function createGrowthConverter(reader: RowReader): RowConverter {
  function readMeasurement(kind: GrowthKind): KeyedRecord[] {
    const column = reader.findColumn(kind);
    const cell = reader.getCell(column).replace(FOOT_AND_INCH_MARKS, '$1 ft $2 in');
    const parts = COMPOUND_QUANTITY.exec(cell)?.slice(1) ?? [cell];
    const quantities = parts.flatMap((part) => reader.readQuantity(column, part) ?? []);
    if (quantities.length === 0) return [];
    const unit = kind === 'weight' ? 'kg' : 'cm';
    const value = sumBy(quantities, (quantity) => reader.convertQuantity(column, quantity, unit));
    if (!isPossibleMeasurement(kind, value)) throw reader.createError('impossibleValue', column);
    const data = { kind, value, measuredOn: reader.readDate() };
    return [{ entity: 'growth_measurement', data, key: `${data.measuredOn}/${kind}` }];
  }

  return () => requireRecords(GROWTH_KINDS.flatMap(readMeasurement));
}
