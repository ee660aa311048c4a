import { ANALYTES, type AnalyteCode, DISORDER_ANALYTES } from '@/constants/analytes';
import type { LocalDate } from '@/types/dates';
import type { LabUnitPreference } from '@/types/preferences';
import type { Disorder, LabResult } from '@/types/records';
import { groupBy } from '@/utils/groupBy';
import { compareText } from '@/utils/text';

import { findAnalyteCode, getAnalyteKey } from './analyteNames';
import { getLabStatus, type LabStatus } from './labStatus';
import {
  convertLabRange,
  convertLabValue,
  getConversionFactor,
  getUnitDimension,
  getUnitFamily,
  getUnitSymbol,
  type LabRange,
} from './units';

type SampleTime = Pick<LabResult, 'collectedAt' | 'collectedTime'>;

/** A result in its series' unit. `result` keeps the values as they were typed. */
export interface LabReading extends LabRange {
  result: LabResult;
  date: LocalDate;
  value: number;
  comparator: LabResult['comparator'];
  unit: string;
  /** Evaluated on the typed values, so a rounded conversion cannot change it. */
  status: LabStatus;
}

/** The results of one analyte whose units convert into each other. */
export interface LabSeries {
  key: string;
  /** An `AnalyteCode`, or the name as it was last typed. */
  analyte: string;
  unit: string;
  /** Oldest first, never empty. */
  readings: LabReading[];
  latest: LabReading;
}

/** Oldest first. A sample without a time comes before those of its date that have one. */
export function compareSamples(left: SampleTime, right: SampleTime): number {
  return (
    compareText(left.collectedAt, right.collectedAt) ||
    compareText(left.collectedTime ?? '', right.collectedTime ?? '')
  );
}

function getEntryTime({ enteredAt, updatedAt }: LabResult): number {
  return enteredAt === null ? updatedAt : Date.parse(enteredAt);
}

/** Oldest first, then in the order of entry, which no edit changes. */
export function compareLabResults(left: LabResult, right: LabResult): number {
  return (
    compareSamples(left, right) ||
    getEntryTime(left) - getEntryTime(right) ||
    compareText(left.id, right.id)
  );
}

export function isConverted({ result, unit }: LabReading): boolean {
  return getUnitSymbol(result.unit) !== unit;
}

function getSeriesKey({ analyte, unit }: Pick<LabResult, 'analyte' | 'unit'>): string {
  return `${getAnalyteKey(analyte)}|${getUnitFamily(findAnalyteCode(analyte), unit)}`;
}

/** The analyte's usual unit of the preferred kind, if `fromUnit` converts to one. */
export function findPreferredUnit(
  code: AnalyteCode | null,
  fromUnit: string,
  preference: LabUnitPreference,
): string | undefined {
  if (code === null) return undefined;
  const { canonicalUnit, alternativeUnit } = ANALYTES[code];
  return [canonicalUnit, alternativeUnit].find(
    (unit) =>
      unit !== undefined &&
      getUnitDimension(unit) === preference &&
      getConversionFactor(code, fromUnit, unit) !== null,
  );
}

function createSeries(
  key: string,
  results: readonly LabResult[],
  preference: LabUnitPreference,
): LabSeries[] {
  const latestResult = results.at(-1);
  if (!latestResult) return [];

  const code = findAnalyteCode(latestResult.analyte);
  const unit =
    findPreferredUnit(code, latestResult.unit, preference) ?? getUnitSymbol(latestResult.unit);

  function createReading(result: LabResult): LabReading {
    const factor = getConversionFactor(code, result.unit, unit);
    if (factor === null) throw new Error(`Series "${key}" cannot convert "${result.unit}".`);
    return {
      result,
      unit,
      date: result.collectedAt,
      value: convertLabValue(result.value, factor),
      comparator: result.comparator,
      status: getLabStatus(result),
      ...convertLabRange(result, factor),
    };
  }

  return [
    {
      key,
      unit,
      analyte: code ?? latestResult.analyte,
      readings: results.map(createReading),
      latest: createReading(latestResult),
    },
  ];
}

/** The disorder's analytes come first, in their usual order; the rest follow, most recent first. */
export function groupLabResults(
  results: readonly LabResult[],
  disorder: Disorder,
  preference: LabUnitPreference,
): LabSeries[] {
  const groups = groupBy([...results].sort(compareLabResults), getSeriesKey);

  const monitoredCodes: readonly string[] = DISORDER_ANALYTES[disorder];
  const getRank = ({ analyte }: LabSeries): number =>
    monitoredCodes.includes(analyte) ? monitoredCodes.indexOf(analyte) : monitoredCodes.length;

  return [...groups]
    .flatMap(([key, group]) => createSeries(key, group, preference))
    .sort(
      (left, right) =>
        getRank(left) - getRank(right) ||
        compareLabResults(right.latest.result, left.latest.result),
    );
}
