import { AMINO_ACIDS, NUTRIENT_UNITS, NUTRIENTS } from '@/constants/nutrients';
import { subtractExactly } from '@/domain/nutrition/amounts';
import { API_LIMITS } from '@/types/apiLimits';
import type { AminoAcid, Nutrient, NutrientValues } from '@/types/records';
import { sumBy } from '@/utils/math';
import { MILLIGRAMS_PER_GRAM } from '@/utils/units';

import { canEstimate, type LabelEntry, needsZeroProteinAnswer } from './labelComposition';

export interface LabelIssue {
  field: Nutrient | 'zeroProtein';
  /** A translation key. */
  message: string;
}

/** The most that one gram of food can hold. */
const MAX_AMOUNTS_PER_GRAM = { kcal: API_LIMITS.maxKcalPerGram, g: 1, mg: MILLIGRAMS_PER_GRAM };

/** The nutrients of `values` that `grams` of any food cannot contain. */
export function listImpossibleNutrients(values: NutrientValues, grams: number): Nutrient[] {
  return NUTRIENTS.filter(
    (nutrient) => (values[nutrient] ?? 0) > grams * MAX_AMOUNTS_PER_GRAM[NUTRIENT_UNITS[nutrient]],
  );
}

/** The most protein that the label's figure can stand for. */
function getMaxProtein({ values, boundedNutrients }: LabelEntry): number {
  if (boundedNutrients.includes('protein')) return 2 * values.protein;
  return values.protein || API_LIMITS.labelRoundedProteinGrams;
}

/** The largest typed amino acid, when their sum exceeds the protein. */
function findExcessiveAminoAcid(entry: LabelEntry): AminoAcid | undefined {
  const { values, containsAspartame } = entry;
  const amounts = AMINO_ACIDS.filter((key) => !(containsAspartame && key === 'phe'))
    .map((aminoAcid) => ({ aminoAcid, milligrams: values[aminoAcid] ?? 0 }))
    .sort((left, right) => right.milligrams - left.milligrams);
  const sum = sumBy(amounts, ({ milligrams }) => milligrams);
  const maxSum = getMaxProtein(entry) * MILLIGRAMS_PER_GRAM;
  return subtractExactly(sum, maxSum) > 0 ? amounts[0]?.aminoAcid : undefined;
}

/** At least as strict as the server's `CustomFoodData`, since a refused write is dropped. */
export function listLabelIssues(
  entry: LabelEntry,
  restrictedAminoAcids: readonly AminoAcid[],
): LabelIssue[] {
  const issues: LabelIssue[] = listImpossibleNutrients(entry.values, entry.basisGrams).map(
    (field) => ({
      field,
      message: `customFoods:errors.${field === 'kcal' ? 'tooManyCalories' : 'heavierThanFood'}`,
    }),
  );
  if (needsZeroProteinAnswer(entry) && entry.zeroProtein === null) {
    issues.push({ field: 'zeroProtein', message: 'errors:chooseOne' });
  }
  const excessiveAminoAcid = findExcessiveAminoAcid(entry);
  if (excessiveAminoAcid) {
    issues.push({ field: excessiveAminoAcid, message: 'customFoods:errors.exceedsProtein' });
  }
  for (const field of entry.isFormula ? restrictedAminoAcids : []) {
    if (entry.values[field] === null) {
      issues.push({ field, message: 'customFoods:errors.requiredForFormula' });
    }
  }
  return issues;
}

/** The prefilled amino acids that were left as they were when the protein was changed. */
export function listOutdatedAminoAcids(entry: LabelEntry, initialEntry: LabelEntry): AminoAcid[] {
  const { values } = entry;
  if (values.protein === initialEntry.values.protein) return [];
  return AMINO_ACIDS.filter(
    (key) =>
      canEstimate(entry, key) && values[key] !== null && values[key] === initialEntry.values[key],
  );
}
