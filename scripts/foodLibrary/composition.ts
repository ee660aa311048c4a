import { mapAminoAcids } from '@/constants/nutrients';
import { TRACE_PROTEIN_GRAMS } from '@/domain/customFoods/traceProtein';
import type { AminoAcid, Composition, Provenance } from '@/types/records';

import type { RatioEstimator } from './estimator';
import type { SourceFood } from './sourceFood';
import { isSweetenerIncluded, mayContainAspartame } from './sweeteners';
import { isProteinFree } from './zeroProtein';

/** Keeps USDA's precision of 1 mg, and a tenth of it where the value is small. */
function roundMilligrams(milligrams: number): number {
  return milligrams < 10 ? Math.round(milligrams * 10) / 10 : Math.round(milligrams);
}

/** Gives each amino acid of `food` a reported value, an estimate, or null where neither is safe. */
export function completeComposition(
  food: SourceFood,
  estimators: Record<AminoAcid, RatioEstimator>,
): Composition {
  const containsAspartame = mayContainAspartame(food);
  const hasTraceProtein = food.protein === 0 && !isProteinFree(food.usdaName);
  const protein = hasTraceProtein ? TRACE_PROTEIN_GRAMS : food.protein;

  const provenance = mapAminoAcids((aminoAcid): Provenance => {
    if (aminoAcid === 'phe' && containsAspartame && !isSweetenerIncluded(food.id)) return 'unknown';
    if (hasTraceProtein) return 'estimated';
    return aminoAcid in food.aminoAcids || protein === 0 ? 'reported' : 'estimated';
  });
  const aminoAcids = mapAminoAcids((aminoAcid) => {
    if (provenance[aminoAcid] === 'unknown') return null;
    return roundMilligrams(
      provenance[aminoAcid] === 'reported'
        ? (food.aminoAcids[aminoAcid] ?? 0)
        : estimators[aminoAcid](food) * protein,
    );
  });

  return {
    per100g: { kcal: food.kcal, protein, ...aminoAcids },
    provenance: { protein: hasTraceProtein ? 'estimated' : 'reported', ...provenance },
    formulaProtein: 0,
    isFormula: false,
    density: null,
    isWeightNominal: false,
    containsAspartame,
  };
}
