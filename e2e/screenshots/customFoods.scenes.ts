import type { Page } from '@playwright/test';

import {
  createMixFood,
  createSampleCustomFoods,
  createSampleFoodEdit,
  SAMPLE_FOODS,
} from '@/dev/seed/foods';
import { createSamplePortion } from '@/dev/seed/sampleRecords';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const POTATO_WEDGES = '11410';
const DIET_COLA = '14416';
const records = createSampleCustomFoods();

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

test('a new food from a label', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner, { path: '/food/custom' });
  await expect(page.getByText('Serving size', { exact: true })).toBeVisible();
  await captureScreen(page, 'custom-food-blank');

  await fillField(page, 'Name', 'Rice crackers');
  await fillField(page, 'Serving size', '28');
  await fillField(page, 'Protein', '1');
  await fillField(page, 'Calories', '120');
  await captureScreen(page, 'custom-food-estimate');

  await fillField(page, 'Phenylalanine', '0.05');
  await pressButton(page, 'Save food');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'custom-food-low-value');
  await pressButton(page, 'Go back and check');

  await fillField(page, 'Phenylalanine', '');
  await fillField(page, 'Protein', '0');
  await fillField(page, 'Calories', '502');
  await page.getByRole('switch', { name: /^Contains aspartame/ }).click();
  await pressButton(page, 'Save food');
  await expect(page.getByText('Choose one.')).toBeVisible();
  await captureScreen(page, 'custom-food-errors', { height: 1500 });

  await pressButton(page, /^Food group/);
  await captureScreen(page, 'custom-food-group');
});

test('a copy of a library food', async ({ createFamily, openPhone }) => {
  const path = `/food/custom?copyFrom=${POTATO_WEDGES}`;
  const page = await openPhone((await createFamily()).owner, { path });
  await pressButton(page, 'More amino acids');
  await pressButton(page, 'Add a serving size');
  await captureScreen(page, 'custom-food-copy', { height: 1600 });
});

test('editing a medical formula', async ({ createFamily, openPhone }) => {
  const path = `/food/custom?id=${SAMPLE_FOODS.formulaPowder.id}`;
  const page = await openPhone((await createFamily({ records })).owner, { path });
  await fillField(page, 'Phenylalanine', '');
  await captureScreen(page, 'custom-food-formula', { height: 1600 });
});

test('a food that no longer exists', async ({ createFamily, openPhone }) => {
  const path = `/food/custom?id=${SAMPLE_FOODS.crackers.id}`;
  const page = await openPhone((await createFamily()).owner, { path });
  await expect(page.getByText('This food is no longer available')).toBeVisible();
  await captureScreen(page, 'custom-food-missing');
});

test('a new formula mix', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily({ records })).owner, { path: '/food/mix' });
  await expect(page.getByText('No ingredients yet')).toBeVisible();
  await captureScreen(page, 'mix-empty');

  await pressButton(page, 'Add an ingredient');
  await expect(page.getByText('PKU formula powder')).toBeVisible();
  await captureScreen(page, 'mix-picker');

  await pressButton(page, /^PKU formula powder/);
  await fillField(page, 'Amount', '75');
  await captureScreen(page, 'mix-amount');
});

test('editing a recipe', async ({ createFamily, openPhone }) => {
  const path = `/food/mix?id=${SAMPLE_FOODS.soup.id}`;
  const page = await openPhone((await createFamily({ records })).owner, { path });
  await expect(page.getByText('in 220 g')).toBeVisible();
  await captureScreen(page, 'mix-recipe', { height: 1400 });

  await pressButton(page, 'Add an ingredient');
  await pressButton(page, /^Low-protein pasta/);
  await pressButton(page, 'Add ingredient');
  await expect(page.getByText('Water to', { exact: true })).toBeInViewport();
  await captureScreen(page, 'mix-added');
});

test('a mix with an unknown value', async ({ createFamily, openPhone }) => {
  const { crackers, soup } = SAMPLE_FOODS;
  const mix = createMixFood(soup.id, {
    name: 'Grandma’s birthday cola cake with the crunchy cracker base',
    ingredients: [createSamplePortion(DIET_COLA, 200), createSamplePortion(crackers, 56)],
  });
  const family = await createFamily({ records: [mix, crackers].map(createSampleFoodEdit) });
  const page = await openPhone(family.owner, { path: `/food/mix?id=${mix.id}` });
  await expect(page.getByText(/is unknown, so this food’s is too/)).toBeVisible();
  await captureScreen(page, 'mix-notices', { height: 1400 });
});
