import { mapAminoAcids } from '@/constants/nutrients';
import type { AminoAcid, Composition, Portion, Provenance } from '@/types/records';
import { sumBy } from '@/utils/math';
import { roundDecimal } from '@/utils/rounding';

import { getNaturalProteinPer100g } from './contribution';

type Ingredient = Pick<Portion, 'grams'> & { snapshot: Composition };

/** Finer than any displayed value, even for the largest portion. */
const COMBINED_DECIMAL_COUNT = 4;

export function sumGrams(ingredients: readonly Pick<Portion, 'grams'>[]): number {
  const grams = sumBy(ingredients, (ingredient) => ingredient.grams);
  return roundDecimal(grams, COMBINED_DECIMAL_COUNT);
}

/**
 * The composition of a dish or a formula mix. Cooking changes the weight but not the nutrients,
 * so values are per 100 g of `finishedGrams`, which defaults to the ingredients' weight.
 */
export function combinePortions(
  ingredients: readonly Ingredient[],
  finishedGrams?: number | null,
): Composition {
  const totalGrams = finishedGrams ?? sumGrams(ingredients);
  if (totalGrams <= 0) throw new RangeError(`finishedGrams must be positive, got ${totalGrams}.`);
  const foods = ingredients.map((ingredient) => ingredient.snapshot);

  function combineValue(getPer100g: (food: Composition) => number): number {
    const sum = sumBy(ingredients, ({ snapshot, grams }) => getPer100g(snapshot) * grams);
    return roundDecimal(sum / totalGrams, COMBINED_DECIMAL_COUNT);
  }

  function getWeakestProvenance(nutrient: AminoAcid | 'protein'): Provenance {
    const provenances = foods.map((food) => food.provenance[nutrient]);
    if (provenances.includes('unknown')) return 'unknown';
    return provenances.includes('estimated') ? 'estimated' : 'reported';
  }

  function combineAminoAcid(aminoAcid: AminoAcid): number | null {
    if (getWeakestProvenance(aminoAcid) === 'unknown') return null;
    return combineValue((food) => food.per100g[aminoAcid] ?? 0);
  }

  return {
    per100g: {
      kcal: foods.some((food) => food.per100g.kcal === null)
        ? null
        : combineValue((food) => food.per100g.kcal ?? 0),
      protein: combineValue((food) => food.per100g.protein),
      ...mapAminoAcids(combineAminoAcid),
    },
    provenance: {
      protein: getWeakestProvenance('protein'),
      ...mapAminoAcids(getWeakestProvenance),
    },
    formulaProtein: combineValue((food) => food.formulaProtein),
    // Formula with water or sugar is still formula; with milk it is a food that has formula in it.
    isFormula:
      foods.some((food) => food.isFormula) &&
      foods.every((food) => getNaturalProteinPer100g(food) === 0),
    containsAspartame: foods.some((food) => food.containsAspartame),
    density: null,
    isWeightNominal: false,
  };
}
