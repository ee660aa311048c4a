const RECIPE_FOOD_ID_PREFIX = 'recipe:';

/** The `foodId` of a logged recipe. */
export function toRecipeFoodId(recipeId: string): string {
  return RECIPE_FOOD_ID_PREFIX + recipeId;
}

export function isRecipeFoodId(foodId: string | undefined): boolean {
  return foodId?.startsWith(RECIPE_FOOD_ID_PREFIX) ?? false;
}
