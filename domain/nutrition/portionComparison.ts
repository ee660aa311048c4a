import type { AminoAcid, Portion } from '@/types/records';
import { isJsonEqual } from '@/utils/isJsonEqual';

import { getContribution } from './contribution';

/** True when a profile concerned with `aminoAcids` would see no difference between the two. */
export function hasSameNutrition(
  left: Portion,
  right: Portion,
  aminoAcids: readonly AminoAcid[],
): boolean {
  const nutrients = ['natural_protein', 'formula_protein', 'kcal', ...aminoAcids] as const;
  const describePortion = ({ snapshot, grams }: Portion): unknown => [
    grams,
    snapshot.containsAspartame,
    nutrients.map((nutrient) => getContribution(snapshot, grams, nutrient)),
  ];
  return isJsonEqual(describePortion(left), describePortion(right));
}
