import { ANALYTES, PLAUSIBLE_LEVELS } from '@/constants/analytes';
import {
  checkDuplicate,
  checkJump,
  checkRange,
  type PlausibleRange,
} from '@/domain/plausibility/rules';
import type { AnomalyCheck } from '@/domain/plausibility/anomaly';
import type { LabResult } from '@/types/records';

import { findAnalyteCode, getAnalyteKey } from './analyteNames';
import type { EnteredResult } from './labForm';
import type { LabFormatter } from './labFormatter';
import { compareLabResults } from './labSeries';
import { convertLabValue, getConversionFactor } from './units';

/** Real levels swing severalfold within a week, so only about tenfold is questioned. */
const MIN_JUMP_RATIO = 8;
const CONFUSABLE_UNITS = ['µmol/L', 'mmol/L', 'mg/dL'];

/** Null for an analyte without known levels, and for a unit that does not convert. */
function findPlausibleRange(analyte: string, unit: string): PlausibleRange | null {
  const code = findAnalyteCode(analyte);
  const factor = code && getConversionFactor(code, ANALYTES[code].canonicalUnit, unit);
  if (!code || !factor) return null;
  const [min, max] = PLAUSIBLE_LEVELS[code];
  return { min: min * factor, max: max * factor };
}

/** Whether `value` is plausible in `unit` and not in `otherUnit`. */
export function isPlausibleOnlyIn(
  analyte: string,
  value: number,
  unit: string,
  otherUnit: string,
): boolean {
  const [isInUnit, isInOtherUnit] = [unit, otherUnit].map((symbol) => {
    const range = findPlausibleRange(analyte, symbol);
    return range && value >= range.min && value <= range.max;
  });
  return isInUnit === true && isInOtherUnit === false;
}

function checkLevel(
  { analyte, value, unit, comparator }: EnteredResult,
  subject: string,
): AnomalyCheck {
  const code = findAnalyteCode(analyte);
  const range = findPlausibleRange(analyte, unit);
  if (!code || !range) return null;
  const { canonicalUnit, alternativeUnit = canonicalUnit } = ANALYTES[code];
  const otherUnits = [canonicalUnit, alternativeUnit, ...CONFUSABLE_UNITS].flatMap((otherUnit) => {
    const factor = getConversionFactor(code, otherUnit, unit);
    return factor === null ? [] : { unit: otherUnit, factor };
  });
  // "<5" reports a detection limit, which can be any small number.
  const min = comparator === '<' ? 0 : range.min;
  return checkRange({ subject, value, unit, range: { ...range, min }, otherUnits });
}

/** A range in another unit than its result would give the result a wrong status. */
export function checkLabRange(result: EnteredResult, subject: string): AnomalyCheck {
  const { rangeLow, rangeHigh } = result;
  if (rangeHigh !== null)
    return checkLevel({ ...result, value: rangeHigh, comparator: null }, subject);
  // A lower bound may be as small as 0.
  return rangeLow === null
    ? null
    : checkLevel({ ...result, value: rangeLow, comparator: '<' }, subject);
}

/** `otherResults` exclude the one being edited. At most one anomaly is named, the likeliest. */
export function checkLabResult(
  result: EnteredResult,
  otherResults: readonly LabResult[],
  { formatAnalyte, formatMeasurement }: LabFormatter,
): AnomalyCheck {
  const { analyte, value, unit, collectedAt, collectedTime, comparator } = result;
  const subject = formatAnalyte(analyte);
  const earlierResults = otherResults
    .filter((other) => getAnalyteKey(other.analyte) === getAnalyteKey(analyte))
    .filter((other) => other.collectedAt <= collectedAt)
    .sort(compareLabResults)
    .flatMap((other) => {
      const factor = getConversionFactor(findAnalyteCode(analyte), other.unit, unit);
      return factor === null ? [] : { ...other, value: convertLabValue(other.value, factor) };
    });
  const last = earlierResults.at(-1);
  const previous = comparator === null && last?.comparator === null ? last.value : null;
  const isDuplicate = earlierResults.some(
    (other) =>
      other.collectedAt === collectedAt &&
      other.collectedTime === collectedTime &&
      other.value === value,
  );

  return (
    checkLevel(result, subject) ??
    checkJump({ subject, value, unit, previous, minRatio: MIN_JUMP_RATIO }) ??
    checkDuplicate(isDuplicate ? `${subject} ${formatMeasurement(result)}` : null)
  );
}
