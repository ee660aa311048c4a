import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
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

/** A collection uses the same few hundred foods in thousands of recipes. */
const foodsById = new Map<string, Composition | undefined>();

function getIngredientFood(foodId: string): Composition | undefined {
  if (!foodsById.has(foodId)) foodsById.set(foodId, getLibraryFood(foodId));
  return foodsById.get(foodId);
}

const combineIngredients = memoizeByIdentity((recipe: Recipe): Composition | null => {
  const portions = recipe.ingredients.flatMap(({ foodId, grams }) => {
    const snapshot = getIngredientFood(foodId);
    return snapshot ? [{ snapshot, grams }] : [];
  });
  if (portions.length < recipe.ingredients.length) return null;
  return combinePortions(portions, getServingGrams(recipe) * recipe.servings);
});

interface RecipePortionOptions {
  servingLabel: string;
  description: string;
  isCounted(foodId: string): boolean;
}

/** The same servings of `recipe` as it is now. Null when the library lacks an ingredient. */
export function renewRecipePortion(portion: Portion, recipe: Recipe): Portion | null {
  const { serving, snapshot } = portion;
  const renewed =
    serving &&
    createRecipePortion(recipe, {
      servingLabel: serving.label,
      description: snapshot.description,
      isCounted: () => snapshot.isCounted,
    });
  return renewed && scalePortion(renewed, serving.quantity);
}

/** One serving. Null when the library lacks an ingredient, since every sum would be too low. */
export function createRecipePortion(
  recipe: Recipe,
  { servingLabel, description, isCounted }: RecipePortionOptions,
): Portion | null {
  const composition = combineIngredients(recipe);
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
