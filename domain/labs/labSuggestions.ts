import dayjs from 'dayjs';

import {
  ANALYTE_CODES,
  ANALYTES,
  DISORDER_ANALYTES,
  GUIDELINE_RANGES,
  GUIDELINE_UNIT,
  type GuidelineSource,
} from '@/constants/analytes';
import type { LocalDate } from '@/types/dates';
import type { LabUnitPreference } from '@/types/preferences';
import type { Disorder, LabResult } from '@/types/records';

import { findAnalyteCode, getAnalyteKey, matchesAnalyteQuery } from './analyteNames';
import { compareLabResults, compareSamples, findPreferredUnit } from './labSeries';
import {
  convertLabRange,
  getConversionFactor,
  getUnitSymbol,
  type LabRange,
  type RangeWithUnit,
} from './units';

const MAX_ANALYTE_SUGGESTION_COUNT = 8;
const COMMON_UNITS = ['µmol/L', 'mmol/L', 'mg/dL', 'ng/mL'];
const NO_RANGE: LabRange = { rangeLow: null, rangeHigh: null };

export interface GuidelineSuggestion {
  source: GuidelineSource;
  /** In the unit of the sample. */
  range: LabRange;
  publishedRange: RangeWithUnit;
}

function listResultsNewestFirst(results: readonly LabResult[]): LabResult[] {
  return [...results].sort(compareLabResults).reverse();
}

/**
 * The disorder's analytes, then those with earlier results. An unfinished `query` filters the
 * list and extends it to every known analyte.
 */
export function suggestAnalytes(
  query: string,
  disorder: Disorder,
  results: readonly LabResult[],
): string[] {
  const analytes = new Map<string, string>();
  const addAnalyte = (analyte: string): void => {
    const key = getAnalyteKey(analyte);
    if (!analytes.has(key)) analytes.set(key, findAnalyteCode(analyte) ?? analyte);
  };
  DISORDER_ANALYTES[disorder].forEach(addAnalyte);
  listResultsNewestFirst(results).forEach((result) => addAnalyte(result.analyte));

  const isSearching = query.trim() !== '' && !analytes.has(getAnalyteKey(query));
  if (isSearching) ANALYTE_CODES.forEach(addAnalyte);
  const queryCode = findAnalyteCode(query);
  return [...analytes.values()]
    .filter(
      (analyte) => !isSearching || analyte === queryCode || matchesAnalyteQuery(analyte, query),
    )
    .slice(0, MAX_ANALYTE_SUGGESTION_COUNT);
}

/** The unit and range of the analyte's latest result; without one, its usual unit and no range. */
export function getRememberedRange(analyte: string, results: readonly LabResult[]): RangeWithUnit {
  const key = getAnalyteKey(analyte);
  const latest = listResultsNewestFirst(results).find(
    (result) => getAnalyteKey(result.analyte) === key,
  );
  if (latest) {
    const { unit, rangeLow, rangeHigh } = latest;
    return { unit: getUnitSymbol(unit), rangeLow, rangeHigh };
  }

  const code = findAnalyteCode(analyte);
  return { ...NO_RANGE, unit: code ? ANALYTES[code].canonicalUnit : '' };
}

/** The unit chosen in Settings, where `rememberedUnit` converts to it. */
export function getInitialUnit(
  analyte: string,
  rememberedUnit: string,
  preference: LabUnitPreference,
): string {
  return findPreferredUnit(findAnalyteCode(analyte), rememberedUnit, preference) ?? rememberedUnit;
}

/** The analyte's usual units, and the one of its latest result. */
export function suggestUnits(analyte: string, results: readonly LabResult[]): string[] {
  const code = findAnalyteCode(analyte);
  const usualUnits = code
    ? [ANALYTES[code].canonicalUnit, ANALYTES[code].alternativeUnit ?? '']
    : COMMON_UNITS;
  const rememberedUnit = getRememberedRange(analyte, results).unit;
  return [...new Set([...usualUnits, rememberedUnit])].filter((unit) => unit !== '');
}

/** The known analytes that were collected together with the latest result of `analyte`. */
export function listCompanionAnalytes(analyte: string, results: readonly LabResult[]): string[] {
  const key = getAnalyteKey(analyte);
  const latest = listResultsNewestFirst(results).find(
    (result) => getAnalyteKey(result.analyte) === key,
  );
  const sampleKeys = results
    .filter((result) => latest && compareSamples(result, latest) === 0)
    .map((result) => getAnalyteKey(result.analyte));
  return ANALYTE_CODES.filter((code) => code !== key && sampleKeys.includes(code));
}

/** The published ranges for this disorder and the age on `collectedAt`. */
export function suggestGuidelines(
  sample: { analyte: string; unit: string; collectedAt: LocalDate },
  patient: { disorder: Disorder; birthDate: LocalDate },
): GuidelineSuggestion[] {
  const code = findAnalyteCode(sample.analyte);
  const factor = getConversionFactor(code, GUIDELINE_UNIT, sample.unit);
  if (factor === null) return [];

  const ageMonths = dayjs(sample.collectedAt).diff(patient.birthDate, 'month');
  return GUIDELINE_RANGES.filter(
    ({ disorder, analyte, fromAgeMonths = 0, untilAgeMonths = Infinity }) =>
      disorder === patient.disorder &&
      analyte === code &&
      ageMonths >= fromAgeMonths &&
      ageMonths < untilAgeMonths,
  ).map(({ source, low, high }) => {
    const publishedRange = { rangeLow: low, rangeHigh: high, unit: GUIDELINE_UNIT };
    return { source, publishedRange, range: convertLabRange(publishedRange, factor) };
  });
}
