import {
  createCustomFoodEdit,
  createFood,
  createFormula,
  CUSTOM_FOOD_ID,
} from '@/__tests__/support/nutritionFixtures';
import { importRows } from '@/dev/seed/importRows';
import { SAMPLE_PRODUCT_ROWS } from '@/dev/seed/sampleProducts';
import { createFoodLogEdit, createTargetEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';
import { toPortion } from '@/domain/nutrition/portions';

import { expect, test } from '../support/fixtures';
import { getTestUrls } from '../support/testUrls';
import { captureScreen } from './captureScreen';

const [BANANA, STRAWBERRY, POTATO, CUCUMBER, AVOCADO] = [
  '09040',
  '09316',
  '11363',
  '11205',
  '09037',
];
const [APPLESAUCE, MANGO] = ['09019', '09176'];
const WEDGES_ID = '0d6f3b1a-8c52-4e7a-9b14-2f6a7c3e5d90';
const FORMULA = { ...createFormula({ protein: 11.5, kcal: 310 }), name: 'Daily formula' };
const WEDGES = createFood(
  { protein: 2.5, kcal: 140, phe: 125 },
  { name: 'Potato wedges', provenance: { phe: 'estimated' } },
);
const yesterday = getDateDaysAgo(1);

const breakfast = [
  createFoodLogEdit(BANANA, 101, 'breakfast'),
  createFoodLogEdit(STRAWBERRY, 105, 'breakfast'),
];
const records = [
  createCustomFoodEdit(FORMULA),
  createCustomFoodEdit(WEDGES, WEDGES_ID),
  ...[CUSTOM_FOOD_ID, APPLESAUCE, MANGO].map((foodId) => ({
    entity: 'favorite_food',
    data: { foodId },
  })),
  createFoodLogEdit({ ...FORMULA, id: CUSTOM_FOOD_ID }, 174, 'lunch'),
  createFoodLogEdit(APPLESAUCE, 122, 'snack', yesterday),
  createFoodLogEdit(POTATO, 80, 'dinner', yesterday),
  ...breakfast,
  createFoodLogEdit(AVOCADO, 108),
  createFoodLogEdit(CUCUMBER, 52),
  {
    entity: 'saved_meal',
    data: { name: 'Fruit breakfast', portions: breakfast.map(({ data }) => toPortion(data)) },
  },
];
const path = '/food/search?meal=dinner';

test('food search with history', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily({ records })).owner, { path });
  await expect(page.getByText('116 mg Phe left')).toBeVisible();
  await captureScreen(page, 'search-shortcuts');

  await page.getByRole('searchbox').fill('potato');
  await expect(page.getByText('Potato wedges')).toBeVisible();
  await captureScreen(page, 'search-results');

  for (const [query, sceneName] of [
    ['apple', 'search-apple'],
    ['brocolli', 'search-corrected'],
    ['Wotsits', 'search-closest'],
    ['lowpro bread', 'search-low-protein'],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await captureScreen(page, sceneName);
  }
  await page.getByRole('button', { name: 'Show ordinary foods' }).click();
  await captureScreen(page, 'search-ordinary');

  await page.getByRole('searchbox').fill('diet cola');
  await captureScreen(page, 'search-aspartame');

  await page.getByRole('searchbox').fill('');
  await page.getByRole('tab', { name: 'My foods' }).click();
  await captureScreen(page, 'search-my-foods');

  await page.getByRole('tab', { name: 'Meals' }).click();
  await captureScreen(page, 'search-meals');
  await page.getByRole('button', { name: /^Fruit breakfast/ }).click();
  await captureScreen(page, 'search-meal-sheet');
  await page.getByRole('button', { name: 'Add to Dinner' }).click();

  await page.getByRole('tab', { name: 'Foods', exact: true }).click();
  await page.getByRole('button', { name: /^Add Cucumber/ }).click();
  await expect(page.getByText('Cucumber added to Dinner')).toBeVisible();
  await captureScreen(page, 'search-added');
});

test('food search on a new profile', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner, { path });
  await expect(page.getByText('What’s on the plate?')).toBeVisible();
  await captureScreen(page, 'search-empty');

  await page.getByRole('button', { name: 'Create a food' }).click();
  await captureScreen(page, 'search-create');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Browse low-protein foods' }).click();
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('radio', { name: 'Snacks' }).click();
  await captureScreen(page, 'search-filters');
  await page.getByRole('button', { name: 'Show foods' }).click();
  await captureScreen(page, 'search-filtered');

  await page.getByRole('searchbox').fill('Quavers');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await captureScreen(page, 'search-no-results');

  await page.getByRole('tab', { name: 'My foods' }).click();
  await captureScreen(page, 'search-my-foods-empty');
  await page.getByRole('tab', { name: 'Meals' }).click();
  await captureScreen(page, 'search-meals-empty');
});

test('food search for a past day, in exchanges', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    profile: { displayName: 'Maximiliana Konstantina', disorder: 'MSUD' },
    targets: [createTargetEdit('leu', 450)],
    records: [{ entity: 'exchange_unit', data: { nutrient: 'leu', milligrams: 50 } }],
  });
  const page = await openPhone(owner, { path: `/food/search?meal=breakfast&date=${yesterday}` });
  await page.getByRole('searchbox').fill('lean cuisine');
  await expect(page.getByText('Leu per 100 g')).toBeVisible();
  await captureScreen(page, 'search-exchanges');
});

test('packaged products', async ({ createFamily, openPhone }) => {
  await importRows('products', SAMPLE_PRODUCT_ROWS, getTestUrls().serverEnvironment);
  const page = await openPhone((await createFamily()).owner, { path });
  const pouch = page.getByRole('button', { name: /^Apple pouch/ });
  await page.getByRole('searchbox').fill('apple');
  await pouch.scrollIntoViewIfNeeded();
  await captureScreen(page, 'products-results');

  await page.getByRole('searchbox').fill('sample co apple');
  await expect(page.getByRole('button', { name: /^Apple fizz/ })).toBeVisible();
  await captureScreen(page, 'products-brand');
  await pouch.click();
  await captureScreen(page, 'products-label');
  await page.getByRole('button', { name: 'Use this product' }).click();
  await page.getByRole('button', { name: 'Back' }).last().click();

  await page.getByRole('tab', { name: 'My foods' }).click();
  await page.getByRole('button', { name: 'Edit Apple pouch' }).click();
  await page.getByRole('button', { name: 'Share with other families' }).click();
  await captureScreen(page, 'products-offer');
  await page.getByRole('button', { name: 'Send for review' }).click();
  await page.getByRole('button', { name: 'Back' }).last().click();

  await page.getByRole('tab', { name: 'Foods', exact: true }).click();
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('Quavers');
  await expect(page.getByText('Offline — try later')).toBeVisible();
  await captureScreen(page, 'products-offline');
});
