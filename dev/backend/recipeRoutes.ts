import type { Recipe } from '@/types/recipes';

import { defineRoute, type Route } from './routing';

export const BAKED_APPLES: Recipe = {
  id: '00000000-0000-4000-8000-000000000001',
  credit: 'Aminote',
  title: 'Baked apples',
  description: 'Soft and warm.',
  meal: 'snack',
  motif: 'fruit',
  minutes: 30,
  servings: 2,
  ingredients: [
    { foodId: '09003', grams: 400, text: '2 apples, cored' },
    { foodId: '09040', grams: 100, text: '1 small banana, sliced' },
  ],
  steps: ['Fill the apples with the banana.', 'Bake at 180°C for 25 minutes.'],
};

export const POTATO_SOUP: Recipe = {
  id: '00000000-0000-4000-8000-000000000002',
  credit: 'Aminote',
  title: 'Potato soup',
  description: 'Thick and smooth.',
  meal: 'lunch',
  motif: 'soup',
  minutes: 75,
  servings: 2,
  ingredients: [
    { foodId: '11352', grams: 400, text: '2 potatoes, diced' },
    { foodId: '11124', grams: 60, text: '1 carrot, sliced' },
    { foodId: '14411', grams: 500, text: '2 cups water' },
  ],
  steps: ['Simmer everything until soft.', 'Blend.'],
};

export const recipeRoutes: Route[] = [
  defineRoute('get', '/recipes', () => [BAKED_APPLES, POTATO_SOUP]),
];
