import { extractTerms } from '@/domain/foodSearch/terms';
import type { Food } from '@/types/food';

import { readTableLines } from './tableFile';

/** On the scale of the match points in domain/foodSearch/scoring.ts. */
const POINTS = {
  defaultForm: 34,
  commonForm: 24,
  dietarySurvey: 4,
  rawProduce: 7,
  branded: -10,
  perDescriptionTerm: -0.7,
  unusualForm: -8,
  /** The diet version of a drink should not be picked by mistake. */
  aspartame: -18,
  /** Below every current food. */
  retired: -500,
};
const MAX_DESCRIPTION_TERM_COUNT = 14;
const PRODUCE_GROUPS = new Set(['0900', '1100']);
/** Baby foods, fast food, prepared meals, regional foods and restaurant dishes. */
const POINTS_BY_GROUP: Record<string, number> = {
  '0300': -22,
  '2100': -8,
  '2200': -4,
  '3500': -25,
  '3600': -8,
};
/** Forms that people rarely mean unless they type the word. */
const UNUSUAL_FORM =
  /industrial|commodity|imitation|meatless|dehydrated|powder|dry mix|concentrate|unprepared|by-products|imported|sprouted|\bdried\b|(low|reduced)[ -](sodium|calorie)|school/i;

/** Returns the points of each food in commonFoods.txt, by ID. */
export function selectCommonFoods(foods: Food[]): Map<string, number> {
  const currentFoods = foods
    .filter(({ isRetired }) => !isRetired)
    .sort((left, right) => (left.usdaName?.length ?? 0) - (right.usdaName?.length ?? 0));
  const pointsById = new Map<string, number>();
  const unmatchedLines = readTableLines('commonFoods.txt').filter((line) => {
    const food = currentFoods.find(({ usdaName }) => usdaName?.startsWith(line.replace('*', '')));
    if (food)
      pointsById.set(food.id, line.startsWith('*') ? POINTS.defaultForm : POINTS.commonForm);
    return !food;
  });
  if (unmatchedLines.length > 0) {
    throw new Error(`commonFoods.txt has lines that match no food:\n${unmatchedLines.join('\n')}`);
  }
  return pointsById;
}

/** Scores how plain a food is, whatever the query. */
export function getPlainnessPoints(food: Food, isInDietarySurvey: boolean): number {
  const group = food.group ?? '';
  const termCount = Math.min(extractTerms(food.description).length, MAX_DESCRIPTION_TERM_COUNT);
  return (
    (POINTS_BY_GROUP[group] ?? 0) +
    termCount * POINTS.perDescriptionTerm +
    (isInDietarySurvey ? POINTS.dietarySurvey : 0) +
    (PRODUCE_GROUPS.has(group) && /\braw\b/.test(food.description) ? POINTS.rawProduce : 0) +
    (food.brand ? POINTS.branded : 0) +
    (UNUSUAL_FORM.test(food.usdaName ?? '') ? POINTS.unusualForm : 0) +
    (food.containsAspartame ? POINTS.aspartame : 0) +
    (food.isRetired ? POINTS.retired : 0)
  );
}
