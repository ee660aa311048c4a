import { combinePortions, sumGrams } from '@/domain/nutrition/combinePortions';
import { scalePortion, toPortionAmount } from '@/domain/nutrition/portionUnits';
import { createSnapshot } from '@/domain/nutrition/portions';
import type { Recipe } from '@/types/recipes';
import type { Composition, Portion } from '@/types/records';
import { memoizeByIdentity } from '@/utils/memoizeByIdentity';

import { toRecipeFoodId } from './recipeFoodId';

/** Nominal: cooking changes the weight, so a recipe is only ever logged in servings. */
function getServingGrams({ ingredients, servings }: Recipe): number {
  return Math.ceil(sumGrams(ingredients) / servings);
}

/** A collection uses the same few hundred foods in thousands of recipes, so memoize it. */
export type IngredientLookup = (foodId: string) => Composition | undefined;

const combineIngredients = memoizeByIdentity((getIngredient: IngredientLookup) =>
  memoizeByIdentity((recipe: Recipe): Composition | null => {
    const portions = recipe.ingredients.flatMap(({ foodId, grams }) => {
      const snapshot = getIngredient(foodId);
      return snapshot ? [{ snapshot, grams }] : [];
    });
    if (portions.length < recipe.ingredients.length) return null;
    return combinePortions(portions, getServingGrams(recipe) * recipe.servings);
  }),
);

interface RecipePortionOptions {
  servingLabel: string;
  description: string;
  getIngredient: IngredientLookup;
  isCounted(foodId: string): boolean;
}

/** The same servings of `recipe` as it is now. Null when the library lacks an ingredient. */
export function renewRecipePortion(
  portion: Portion,
  recipe: Recipe,
  getIngredient: IngredientLookup,
): Portion | null {
  const { serving, snapshot } = portion;
  const renewed =
    serving &&
    createRecipePortion(recipe, {
      servingLabel: serving.label,
      description: snapshot.description,
      getIngredient,
      isCounted: () => snapshot.isCounted,
    });
  return renewed && scalePortion(renewed, serving.quantity);
}

/** One serving. Null when the library lacks an ingredient, since every sum would be too low. */
export function createRecipePortion(
  recipe: Recipe,
  { servingLabel, description, getIngredient, isCounted }: RecipePortionOptions,
): Portion | null {
  const composition = combineIngredients(getIngredient)(recipe);
  if (composition === null) return null;
  const foodId = toRecipeFoodId(recipe.id);
  return {
    ...toPortionAmount(1, { label: servingLabel, grams: getServingGrams(recipe) }),
    foodId,
    snapshot: createSnapshot(
      { ...composition, isWeightNominal: true, name: recipe.title, description },
      isCounted(foodId),
    ),
  };
}
