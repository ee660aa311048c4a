import { combinePortions, sumGrams } from '@/domain/nutrition/combinePortions';
import { getMilliliters } from '@/domain/nutrition/portionUnits';
import type { Composition, CustomFood } from '@/types/records';
import { sumBy } from '@/utils/math';

export type Mix = Pick<CustomFood, 'ingredients' | 'finishedGrams' | 'finishedMilliliters'>;

/** A mix that was topped up to a volume and not weighed gets a nominal 1 g per mL. */
export function getMixGrams({ ingredients, finishedGrams, finishedMilliliters }: Mix): number {
  return finishedGrams ?? finishedMilliliters ?? sumGrams(ingredients);
}

/** Null unless it was measured or every ingredient is a liquid, since powder adds volume too. */
function getMixMilliliters({
  ingredients,
  finishedGrams,
  finishedMilliliters,
}: Mix): number | null {
  if (finishedMilliliters !== null) return finishedMilliliters;
  const volumes = ingredients.map(getMilliliters);
  if (volumes.includes(null)) return null;
  const weightRatio = finishedGrams === null ? 1 : finishedGrams / sumGrams(ingredients);
  return sumBy(volumes, (volume) => volume ?? 0) * weightRatio;
}

export function createMixComposition(mix: Mix): Composition {
  const { ingredients, finishedGrams, finishedMilliliters } = mix;
  const totalGrams = getMixGrams(mix);
  const milliliters = getMixMilliliters(mix);
  const hasNominalPart =
    finishedMilliliters !== null || ingredients.some(({ snapshot }) => snapshot.isWeightNominal);
  return {
    ...combinePortions(ingredients, totalGrams),
    density: milliliters ? totalGrams / milliliters : null,
    isWeightNominal: finishedGrams === null && hasNominalPart,
  };
}
