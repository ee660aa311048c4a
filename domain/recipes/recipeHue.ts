import { extractTerms } from '@/domain/foodSearch/terms';
import type { Recipe } from '@/types/recipes';
import type { Meal } from '@/types/records';

export type RecipeHue = 'gold' | 'orange' | 'red' | 'green' | 'purple';

const HUE_WORDS: [RecipeHue, string][] = [
  ['gold', 'banana corn curry lemon mango pineapple plantain'],
  ['orange', 'apricot butternut carrot orange peach potato pumpkin roots'],
  ['red', 'apple cherry chili marinara pepper raspberry ratatouille strawberry tomato watermelon'],
  ['green', 'avocado cucumber jicama kiwi lettuce lime pear salad spinach zucchini'],
  ['purple', 'beet berry blackberry blueberry eggplant grape plum'],
];
const HUES_BY_TERM = new Map(
  HUE_WORDS.flatMap(([hue, words]) => extractTerms(words).map((term) => [term, hue] as const)),
);
const MEAL_HUES: Record<Meal, RecipeHue> = {
  breakfast: 'gold',
  lunch: 'green',
  dinner: 'orange',
  snack: 'red',
};

/** The color of the first known food in the title, or else of the meal. */
export function getRecipeHue({ title, meal }: Pick<Recipe, 'title' | 'meal'>): RecipeHue {
  const [hue] = extractTerms(title).flatMap((term) => HUES_BY_TERM.get(term) ?? []);
  return hue ?? MEAL_HUES[meal];
}
