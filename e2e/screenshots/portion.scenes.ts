import { createMixFood, createSampleFoodEdit, SAMPLE_FOODS } from '@/dev/seed/foods';
import {
  createFoodLogEdit,
  createSamplePortion,
  createTargetEdit,
  getDateDaysAgo,
  SAMPLE_TARGET_EDITS,
} from '@/dev/seed/sampleRecords';

import { getButton, getField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const POTATO = '11363';
const SWEET_POTATO = '11508';
const WHOLE_MILK = '01077';
const DIET_COLA = '14416';
const LOG_ID = '5e2a7c91-4d3b-4a68-b0f5-8c1d9e6a3b72';
/** An 844-point phone, less its decimal pad. */
const HEIGHT_ABOVE_KEYPAD = 844 - 291;
const records = [createFoodLogEdit(POTATO, 138, 'breakfast')];

test('portion', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({ records });
  const page = await openPhone(owner, { path: `/food/portion?foodId=${SWEET_POTATO}&meal=lunch` });
  await expect(page.getByText('234 of 300 mg today')).toBeVisible();
  await captureScreen(page, 'portion');
  await captureScreen(page, 'portion-keypad', { height: HEIGHT_ABOVE_KEYPAD });
  await page.setViewportSize({ width: 390, height: HEIGHT_ABOVE_KEYPAD });
  await expect(page.getByText('66 mg left after this')).toBeInViewport({ ratio: 1 });

  await getButton(page, /^Unit, /).click();
  await captureScreen(page, 'portion-units');
  await page.getByRole('radio', { name: /medium/ }).click();
  await getField(page, 'Amount').fill('2 1/2');
  await page.getByRole('checkbox', { name: 'Leftovers' }).click();
  await getField(page, 'Left over').fill('30');
  await getButton(page, /All nutrients/).click();
  await captureScreen(page, 'portion-over', { height: 1100 });

  await getButton(page, /^Unit, /).click();
  await getButton(page, 'Save your own serving').click();
  await captureScreen(page, 'portion-own-serving');
  await getButton(page, 'Close').click();

  await getButton(page, 'Food options').click();
  await captureScreen(page, 'portion-options');
  await getButton(page, 'Close').click();

  await getButton(page, /^When it was eaten/).click();
  await captureScreen(page, 'portion-time');
  await getButton(page, 'Close').click();

  await getField(page, 'Amount').fill('1,5,2');
  await getButton(page, 'Add to Lunch').click();
  await captureScreen(page, 'portion-invalid');
});

test('a portion in exchanges', async ({ createFamily, openPhone }) => {
  const exchange = { entity: 'exchange_unit', data: { nutrient: 'phe', milligrams: 50 } };
  const { owner } = await createFamily({ targets: [...SAMPLE_TARGET_EDITS, exchange], records });
  const page = await openPhone(owner, { path: `/food/portion?foodId=${WHOLE_MILK}&meal=snack` });
  await getButton(page, /^Unit, /).click();
  await page.getByRole('radio', { name: /^1 exchange = / }).click();
  await captureScreen(page, 'portion-exchanges');
});

test('a bottle of formula and milk under a protein limit', async ({ createFamily, openPhone }) => {
  const bottle = createMixFood(SAMPLE_FOODS.soup.id, {
    name: 'Bottle mix',
    ingredients: [
      createSamplePortion(SAMPLE_FOODS.formulaPowder, 50),
      createSamplePortion(WHOLE_MILK, 100),
    ],
    finishedMilliliters: '600',
    servingCount: '5',
  });
  const { owner } = await createFamily({
    profile: { disorder: 'UCD' },
    targets: [createTargetEdit('protein', 12)],
    records: [createSampleFoodEdit(bottle)],
  });
  const page = await openPhone(owner, { path: `/food/portion?foodId=${bottle.id}&meal=snack` });
  await expect(page.getByText('Natural protein')).toBeVisible();
  await captureScreen(page, 'portion-bottle');
});

test('an entry whose value is unknown', async ({ createFamily, openPhone }) => {
  const log = { ...createFoodLogEdit(DIET_COLA, 355, 'snack'), id: LOG_ID };
  const { owner } = await createFamily({ records: [...records, log] });
  const page = await openPhone(owner, { path: `/food/portion?logId=${LOG_ID}` });
  await expect(page.getByText('Total incomplete')).toBeVisible();
  await captureScreen(page, 'portion-unknown', { height: 1000 });

  await getButton(page, 'Enter a value').click();
  await captureScreen(page, 'portion-enter-value');
});

test('an entry whose food was corrected', async ({ createFamily, openPhone }) => {
  const { crackers } = SAMPLE_FOODS;
  const earlierCrackers = { ...crackers, per100g: { ...crackers.per100g, phe: 50 } };
  const log = { ...createFoodLogEdit(earlierCrackers, 28), id: LOG_ID };
  const { owner } = await createFamily({ records: [createSampleFoodEdit(crackers), log] });
  const page = await openPhone(owner, { path: `/food/portion?logId=${LOG_ID}` });
  await expect(getButton(page, 'Update this entry')).toBeVisible();
  await captureScreen(page, 'portion-corrected');
});

test('quick add and a breastfeed', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({ profile: { birthDate: getDateDaysAgo(42) }, records });
  const page = await openPhone(owner, { path: '/food/search?meal=lunch' });
  await expect(getButton(page, 'Breastfeed')).toBeVisible();
  await captureScreen(page, 'quick-entry-buttons');

  await getButton(page, 'Quick add').click();
  await getField(page, 'Phenylalanine').fill('85');
  await captureScreen(page, 'quick-add');
  await getButton(page, 'Add to Lunch').click();

  await page.goto(new URL('/food/search?meal=lunch', page.url()).href);
  await page.getByRole('searchbox').fill('lowpro bread');
  await getField(page, 'Phenylalanine').fill('85');
  await captureScreen(page, 'quick-add-card');

  await page.getByRole('searchbox').fill('');
  await getButton(page, 'Breastfeed').click();
  await getButton(page, '15 min').click();
  await page.getByRole('radio', { name: 'Left' }).click();
  await captureScreen(page, 'breastfeed');
  await getButton(page, 'Save breastfeed').click();
  await expect(page.getByText('Breastfeeds not counted')).toBeVisible();
  await captureScreen(page, 'today-breastfeed');
});
