import type { TFunction } from 'i18next';

import { AMINO_ACIDS } from '@/constants/nutrients';
import { subtractExactly } from '@/domain/nutrition/amounts';
import type { Anomaly } from '@/domain/plausibility/anomaly';
import { API_LIMITS } from '@/types/apiLimits';
import type { AminoAcid } from '@/types/records';

import type { LabelEntry } from './labelComposition';

/** In mg per g of protein. A lower value is usually grams typed as milligrams. */
const MIN_USUAL_RATIOS: Record<AminoAcid, number> = {
  phe: 15,
  leu: 15,
  ile: 10,
  val: 10,
  thr: 10,
  lys: 5,
  met: 3,
  tyr: 3,
  trp: 1,
};

/** In mg per g of protein. No ordinary food has as much of one amino acid. */
const MAX_USUAL_RATIO = 200;
/** A formula may have almost none, but a thousand times less than this is a figure in grams. */
const MIN_FORMULA_RATIO = 0.25;

/** The key of the question to ask about `aminoAcid`, or null for a plausible value. */
export function findAnomalyKey(entry: LabelEntry, aminoAcid: AminoAcid): string | null {
  const { protein, [aminoAcid]: milligrams } = entry.values;
  if (milligrams === null) return null;
  const isBounded = entry.boundedNutrients.includes(aminoAcid);
  const maxValue = isBounded ? 2 * milligrams : milligrams;
  const isBelow = (ratio: number): boolean => subtractExactly(maxValue, ratio * protein) < 0;
  const hasAddedAmount = entry.containsAspartame && aminoAcid === 'phe';

  if (hasAddedAmount && milligrams === 0) return 'zeroWithAspartame';
  if (entry.isFormula)
    return milligrams > 0 && !isBounded && isBelow(MIN_FORMULA_RATIO) ? 'lowInFormula' : null;
  if (isBelow(MIN_USUAL_RATIOS[aminoAcid])) return 'low';
  const maxMilligrams = MAX_USUAL_RATIO * (protein + API_LIMITS.labelRoundedProteinGrams);
  return milligrams > maxMilligrams && !hasAddedAmount ? 'high' : null;
}

/** The amino acids that do not suit the protein, except those that `initialEntry` already had. */
export function listLabelAnomalies(
  entry: LabelEntry,
  initialEntry: LabelEntry,
  t: TFunction<'nutrition'>,
): Anomaly[] {
  const { protein } = entry.values;
  return AMINO_ACIDS.flatMap((aminoAcid) => {
    const key = findAnomalyKey(entry, aminoAcid);
    const value = entry.values[aminoAcid] ?? 0;
    const wasAccepted =
      key === findAnomalyKey(initialEntry, aminoAcid) &&
      protein === initialEntry.values.protein &&
      value === initialEntry.values[aminoAcid];
    if (key === null || wasAccepted) return [];
    const nutrient = t(`nutrientsInSentence.${aminoAcid}`);
    return { messageKey: `customFoods:anomalies.${key}`, values: { nutrient, value, protein } };
  });
}
