import type { Meal, RecordEdit } from '@/types/records';

import type { SampleFormulaPlan } from './formula';
import { createFoodLogEdit, getDateDaysAgo } from './sampleRecords';

type MenuItem = [foodId: string, grams: number];

const FOOD_IDS = {
  apple: '09003',
  applesauce: '09019',
  avocado: '09037',
  banana: '09040',
  carrots: '11125',
  cucumber: '11205',
  grapes: '09132',
  greenBeans: '11053',
  lemonade: '14293',
  oliveOil: '04053',
  orangeJuice: '09206',
  potato: '11674',
  rice: '20045',
  strawberries: '09316',
  sweetPotato: '11508',
  tapioca: '20068',
  tomato: '11529',
  zucchini: '11478',
};

/** Each meal rotates through its own menus. */
const MENUS: Record<Meal, MenuItem[][]> = {
  breakfast: [
    [
      [FOOD_IDS.banana, 100],
      [FOOD_IDS.tapioca, 60],
    ],
    [
      [FOOD_IDS.strawberries, 120],
      [FOOD_IDS.tapioca, 70],
      [FOOD_IDS.orangeJuice, 180],
    ],
  ],
  lunch: [
    [
      [FOOD_IDS.avocado, 55],
      [FOOD_IDS.tomato, 60],
      [FOOD_IDS.oliveOil, 25],
    ],
    [
      [FOOD_IDS.rice, 45],
      [FOOD_IDS.cucumber, 50],
      [FOOD_IDS.oliveOil, 30],
    ],
    [
      [FOOD_IDS.carrots, 110],
      [FOOD_IDS.applesauce, 120],
      [FOOD_IDS.oliveOil, 25],
    ],
  ],
  dinner: [
    [
      [FOOD_IDS.potato, 100],
      [FOOD_IDS.zucchini, 90],
      [FOOD_IDS.oliveOil, 25],
    ],
    [
      [FOOD_IDS.sweetPotato, 85],
      [FOOD_IDS.greenBeans, 40],
      [FOOD_IDS.oliveOil, 25],
    ],
    [
      [FOOD_IDS.rice, 70],
      [FOOD_IDS.carrots, 60],
      [FOOD_IDS.oliveOil, 25],
    ],
    [
      [FOOD_IDS.potato, 135],
      [FOOD_IDS.greenBeans, 35],
      [FOOD_IDS.oliveOil, 20],
    ],
    [
      [FOOD_IDS.sweetPotato, 70],
      [FOOD_IDS.tomato, 80],
      [FOOD_IDS.oliveOil, 30],
    ],
  ],
  snack: [
    [
      [FOOD_IDS.apple, 150],
      [FOOD_IDS.lemonade, 240],
    ],
    [
      [FOOD_IDS.grapes, 110],
      [FOOD_IDS.lemonade, 240],
    ],
  ],
};

const UNLOGGED_DAY_INTERVAL = 19;

export const FORMULA_TIMES = { breakfast: '07:30', dinner: '18:00' };

export interface Diet {
  /** Scales the menus, which give about 270 mg of phenylalanine a day. */
  portionFactor: number;
  /** Taken with breakfast and dinner. */
  formulaPlan?: SampleFormulaPlan;
}

function createMealEdits(
  { portionFactor, formulaPlan }: Diet,
  meal: Meal,
  daysAgo: number,
): RecordEdit[] {
  const date = getDateDaysAgo(daysAgo);
  const menu = MENUS[meal][daysAgo % MENUS[meal].length] ?? [];
  const edits = menu.map(([foodId, grams]) =>
    createFoodLogEdit(foodId, Math.round(grams * portionFactor), meal, date),
  );
  if (formulaPlan && (meal === 'breakfast' || meal === 'dinner')) {
    edits.push(formulaPlan.createFeedEdit(date, FORMULA_TIMES[meal]));
  }
  return edits;
}

/** Invented meals for `dayCount` days, with an occasional gap and today logged up to lunch. */
export function createDietHistoryEdits(diet: Diet, dayCount: number): RecordEdit[] {
  return Array.from({ length: dayCount }, (_, daysAgo) => {
    if ((daysAgo + 1) % UNLOGGED_DAY_INTERVAL === 0) return [];
    const meals: Meal[] =
      daysAgo === 0 ? ['breakfast', 'lunch'] : ['breakfast', 'lunch', 'snack', 'dinner'];
    return meals.flatMap((meal) => createMealEdits(diet, meal, daysAgo));
  }).flat();
}
