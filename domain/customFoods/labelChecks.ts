import { DISORDER_RULES } from '@/constants/disorders';
import { AMINO_ACIDS, NUTRIENT_UNITS, NUTRIENTS } from '@/constants/nutrients';
import { subtractExactly } from '@/domain/nutrition/amounts';
import { MILLIGRAMS_PER_GRAM, MIN_CHECKED_PROTEIN_GRAMS } from '@/domain/nutrition/foodForms';
import type { ActiveTarget } from '@/domain/nutrition/targets';
import type { AminoAcid, Disorder, Nutrient, NutrientValues } from '@/types/records';
import { sumBy } from '@/utils/math';

import { canEstimate, type LabelEntry, needsZeroProteinAnswer } from './labelComposition';

export interface LabelIssue {
  field: Nutrient | 'zeroProtein';
  /** A translation key. */
  message: string;
}

/** The most that one gram of food can hold. Pure fat has 9 kcal, and labels round up. */
const MAX_AMOUNTS_PER_GRAM = { kcal: 10, g: 1, mg: MILLIGRAMS_PER_GRAM };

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

/** The amino acids that the disorder restricts or that the profile has a target for. */
export function listRestrictedAminoAcids(
  disorder: Disorder,
  targets: readonly ActiveTarget[],
): AminoAcid[] {
  return AMINO_ACIDS.filter(
    (aminoAcid) =>
      DISORDER_RULES[disorder].requiredAminoAcids.includes(aminoAcid) ||
      targets.some((target) => target.nutrient === aminoAcid),
  );
}

/** The nutrients of `values` that `grams` of any food cannot contain. */
export function listImpossibleNutrients(values: NutrientValues, grams: number): Nutrient[] {
  return NUTRIENTS.filter(
    (nutrient) => (values[nutrient] ?? 0) > grams * MAX_AMOUNTS_PER_GRAM[NUTRIENT_UNITS[nutrient]],
  );
}

/** The largest typed amino acid, when their sum exceeds the protein. */
function findExcessiveAminoAcid({ values, containsAspartame }: LabelEntry): AminoAcid | undefined {
  const amounts = AMINO_ACIDS.filter((key) => !(containsAspartame && key === 'phe'))
    .map((aminoAcid) => ({ aminoAcid, milligrams: values[aminoAcid] ?? 0 }))
    .sort((left, right) => right.milligrams - left.milligrams);
  const sum = sumBy(amounts, ({ milligrams }) => milligrams);
  const maxSum = (values.protein || MIN_CHECKED_PROTEIN_GRAMS) * MILLIGRAMS_PER_GRAM;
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

function listLowAminoAcids({ values, isFormula }: LabelEntry): AminoAcid[] {
  if (isFormula) return [];
  return AMINO_ACIDS.filter((aminoAcid) => {
    const milligrams = values[aminoAcid];
    const minMilligrams = MIN_USUAL_RATIOS[aminoAcid] * values.protein;
    return milligrams !== null && subtractExactly(milligrams, minMilligrams) < 0;
  });
}

/** The values far too low for the protein, except those that `initialEntry` already had. */
export function listValuesToConfirm(entry: LabelEntry, initialEntry: LabelEntry): AminoAcid[] {
  const hasSameProtein = entry.values.protein === initialEntry.values.protein;
  const acceptedAminoAcids = listLowAminoAcids(initialEntry).filter(
    (key) => hasSameProtein && entry.values[key] === initialEntry.values[key],
  );
  return listLowAminoAcids(entry).filter((key) => !acceptedAminoAcids.includes(key));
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
