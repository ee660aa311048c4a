import { listAminoAcids, mapAminoAcids } from '@/constants/nutrients';
import { createLabelComposition, getEstimationRatio } from '@/domain/customFoods/labelComposition';
import { createSnapshot } from '@/domain/nutrition/portions';
import { toPortionAmount } from '@/domain/nutrition/portionUnits';
import type { AminoAcid, Composition, Portion, TargetNutrient } from '@/types/records';
import { sumBy } from '@/utils/math';

import { toQuickAddFoodId } from './quickAddFoodId';

/** The weight is unknown. At a nominal 100 g, the values per 100 g are the totals. */
const NOMINAL_GRAMS = 100;

export interface QuickTotal {
  /** Protein, an amino acid or a sum of amino acids. */
  nutrient: TargetNutrient;
  value: number;
  kcal: number | null;
}

/** What was not typed is estimated as on a label, except calories, which stay unknown. */
function createQuickComposition({ nutrient, value, kcal }: QuickTotal): Composition {
  const aminoAcids = listAminoAcids(nutrient);
  const getRatio = (aminoAcid: AminoAcid): number => getEstimationRatio(aminoAcid, null);
  const protein = nutrient === 'protein' ? value : value / sumBy(aminoAcids, getRatio);
  const composition = createLabelComposition({
    basisGrams: NOMINAL_GRAMS,
    basisUnit: 'g',
    values: { kcal, protein, ...mapAminoAcids((key) => (key === nutrient ? value : null)) },
    boundedNutrients: nutrient === 'protein' ? [] : ['protein'],
    zeroProtein: 'none',
    group: null,
    isFormula: false,
    containsAspartame: false,
  });

  const [first, second] = aminoAcids;
  if (first && second) {
    // Each part of a sum is rounded alone, so the parts are split to add up to the typed total.
    composition.per100g[first] = Math.min(value, Math.round(protein * getRatio(first)));
    composition.per100g[second] = value - composition.per100g[first];
  }
  return { ...composition, isWeightNominal: true };
}

export function createQuickPortion(name: string, total: QuickTotal, servingLabel: string): Portion {
  return {
    ...toPortionAmount(1, { label: servingLabel, grams: NOMINAL_GRAMS }),
    foodId: toQuickAddFoodId(name),
    snapshot: createSnapshot({ ...createQuickComposition(total), name, description: '' }, true),
  };
}

/** The total that `portion` was made from, with an amino acid read as `primaryNutrient`. */
export function readQuickTotal(
  { snapshot, grams }: Portion,
  primaryNutrient: TargetNutrient,
): QuickTotal {
  const { per100g, provenance } = snapshot;
  const scale = grams / NOMINAL_GRAMS;
  const aminoAcids = provenance.protein === 'reported' ? [] : listAminoAcids(primaryNutrient);
  const kcal = per100g.kcal && per100g.kcal * scale;
  return aminoAcids.length === 0
    ? { nutrient: 'protein', value: per100g.protein * scale, kcal }
    : {
        nutrient: primaryNutrient,
        value: sumBy(aminoAcids, (key) => per100g[key] ?? 0) * scale,
        kcal,
      };
}
