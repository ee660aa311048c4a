import { readFileSync } from 'node:fs';

import { createFood, createPortion, createTarget } from '@/__tests__/support/nutritionFixtures';
import { NUTRIENTS } from '@/constants/nutrients';
import { BAKED_APPLES, POTATO_SOUP } from '@/dev/backend/recipeRoutes';
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { getDecimalCount } from '@/domain/nutrition/amounts';
import { getContribution } from '@/domain/nutrition/contribution';
import { getDayStatus } from '@/domain/nutrition/dayStatus';
import { getRecipeFit, listLimits } from '@/domain/recipes/recipeFit';
import { getRecipeHue } from '@/domain/recipes/recipeHue';
import { createRecipePortion } from '@/domain/recipes/recipePortion';
import { searchRecipes } from '@/domain/recipes/recipeSearch';

const OPTIONS = {
  servingLabel: '1 serving',
  description: 'recipe',
  getIngredient: getLibraryFood,
  isCounted: () => true,
};
const { recipes: bundledRecipes } = JSON.parse(
  readFileSync('server/aminote/recipes/data/aminote_recipes.json', 'utf8'),
);

describe('a serving', () => {
  test.each(bundledRecipes)('of $title is its share of the ingredients', (recipe) => {
    const { snapshot, grams } = createRecipePortion(recipe, OPTIONS);
    for (const nutrient of NUTRIENTS) {
      const total = recipe.ingredients.reduce(
        (sum, item) => sum + (getLibraryFood(item.foodId).per100g[nutrient] * item.grams) / 100,
        0,
      );
      const { value, hasUnknown } = getContribution(snapshot, grams, nutrient);
      const roundingError = 0.501 * 10 ** -getDecimalCount(nutrient);
      expect(hasUnknown).toBe(false);
      expect(Math.abs(value - total / recipe.servings)).toBeLessThan(roundingError);
    }
  });

  test('has no values when the library lacks one ingredient', () => {
    const ingredients = [...BAKED_APPLES.ingredients, { foodId: 'new', grams: 5, text: 'Mix' }];
    expect(createRecipePortion({ ...BAKED_APPLES, ingredients }, OPTIONS)).toBeNull();
  });

  test('of the smallest valid recipe can be logged', () => {
    const ingredients = [{ foodId: '09003', grams: 0.1, text: 'Apple' }];
    const recipe = { ...BAKED_APPLES, ingredients, servings: 100 };
    expect(createRecipePortion(recipe, OPTIONS).grams).toBe(1);
  });
});

describe('fits today', () => {
  const createServing = (values, options) => createPortion(createFood(values), 100, options);

  function getFit(portion, loggedValues, targets = [createTarget('phe', 300)]) {
    const { statuses } = getDayStatus([createServing(loggedValues)], targets, 'PKU');
    return getRecipeFit(portion, listLimits(statuses));
  }

  test.each([
    ['exactly what is left', { phe: 50 }, { phe: 250 }, 'fits'],
    ['one milligram more', { phe: 51 }, { phe: 250 }, 'over'],
    ['nothing, on a day already over', { phe: 0 }, { phe: 350 }, 'fits'],
    ['an unknown value', { phe: null }, { phe: 0 }, 'unknown'],
    ['little, on a day with an unknown value', { phe: 1 }, { phe: null }, 'unknown'],
  ])('a serving with %s', (_, values, loggedValues, expectedFit) => {
    expect(getFit(createServing(values), loggedValues)).toBe(expectedFit);
  });

  test('any one limit rules a serving out', () => {
    const targets = [createTarget('phe', 300), createTarget('protein', 7)];
    expect(getFit(createServing({ phe: 10, protein: 2 }), { protein: 6 }, targets)).toBe('over');
  });

  test('a goal rules nothing out', () => {
    const targets = [createTarget('kcal', 100, { kind: 'goal' })];
    expect(getFit(createServing({ kcal: 500 }), {}, targets)).toBe('fits');
  });

  test('an uncounted recipe fits', () => {
    expect(getFit(createServing({ phe: 500 }, { isCounted: false }), {})).toBe('fits');
  });

  test('a recipe without values is never said to fit', () => {
    expect(getFit(null, {})).toBe('unknown');
  });
});

describe('search', () => {
  const berryDish = { ...BAKED_APPLES, title: 'Crème of berries and banana' };
  const recipes = [BAKED_APPLES, POTATO_SOUP, berryDish];

  test.each([
    ['', recipes],
    ['POT', [POTATO_SOUP]],
    ['carrots', [POTATO_SOUP]],
    ['soup potatoes', [POTATO_SOUP]],
    ['creme', [berryDish]],
    ['berry', [berryDish]],
    ['banana', [berryDish, BAKED_APPLES]],
    ['soup banana', []],
    ['ato', []],
  ])('for "%s"', (query, expectedRecipes) => {
    expect(searchRecipes(recipes, query)).toEqual(expectedRecipes);
  });
});

test.each([
  ['Blueberries with mango', 'purple'],
  ['Mango with strawberries', 'gold'],
  ['Grandma’s special', 'red'],
])('the snack "%s" is drawn in %s', (title, expectedHue) => {
  expect(getRecipeHue({ title, meal: 'snack' })).toBe(expectedHue);
});
