import type { LocalDate } from '@/types/dates';
import type { LabResult } from '@/types/records';
import { groupBy } from '@/utils/groupBy';
import { roundDecimal } from '@/utils/rounding';

import { findAnalyteCode } from './analyteNames';
import { compareLabResults } from './labSeries';
import { getConversionFactor } from './units';

export interface PheTyrRatio {
  date: LocalDate;
  value: number;
  /** The phenylalanine result and the tyrosine result. */
  resultIds: [string, string];
}

/** The exact results of `code` in µmol/L, oldest first. The ratio is molar in any unit. */
function listMolarResults(
  results: readonly LabResult[],
  code: 'phenylalanine' | 'tyrosine',
): LabResult[] {
  return results
    .filter(({ analyte, comparator }) => comparator === null && findAnalyteCode(analyte) === code)
    .sort(compareLabResults)
    .flatMap((result) => {
      const factor = getConversionFactor(code, result.unit, 'µmol/L');
      return factor === null ? [] : { ...result, value: result.value * factor };
    });
}

/** Results that were entered together, else the date's only pair whose times don't differ. */
function findPartner(
  phe: LabResult,
  dayPheCount: number,
  dayTyrosines: readonly LabResult[],
): LabResult | undefined {
  const candidates = dayTyrosines.filter(
    ({ collectedTime }) =>
      !collectedTime || !phe.collectedTime || collectedTime === phe.collectedTime,
  );
  return candidates.find(
    ({ enteredAt, collectedTime }) =>
      (enteredAt !== null && enteredAt === phe.enteredAt) ||
      (collectedTime !== null && collectedTime === phe.collectedTime) ||
      (dayPheCount === 1 && candidates.length === 1),
  );
}

/** One for each sample with both results, oldest first. */
export function listPheTyrRatios(results: readonly LabResult[]): PheTyrRatio[] {
  const getDate = (result: LabResult): LocalDate => result.collectedAt;
  const tyrosinesByDate = groupBy(listMolarResults(results, 'tyrosine'), getDate);
  return [...groupBy(listMolarResults(results, 'phenylalanine'), getDate)].flatMap(([date, phes]) =>
    phes.flatMap((phe): PheTyrRatio[] => {
      const tyr = findPartner(phe, phes.length, tyrosinesByDate.get(date) ?? []);
      if (!tyr || tyr.value === 0) return [];
      return [{ date, value: roundDecimal(phe.value / tyr.value, 2), resultIds: [phe.id, tyr.id] }];
    }),
  );
}
