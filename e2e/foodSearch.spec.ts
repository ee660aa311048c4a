import { BOTTLE_MIX_EDITS, createBottle, createSampleFormulaPlan } from '@/dev/seed/formula';
import { createFoodLogEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';
import { toWallClockDate } from '@/utils/dates';

import { expect, test } from './support/fixtures';
import { startCountingTaps } from './support/taps';

const BANANA = '09040';

test('a recent food is logged in 2 taps from Today', async ({ createFamily, openPhone }) => {
  const records = [createFoodLogEdit(BANANA, 100, 'snack', getDateDaysAgo(1))];
  const page = await openPhone((await createFamily({ records })).owner);
  const getTapCount = await startCountingTaps(page);

  await page.getByRole('button', { name: 'Add food to Dinner' }).click();
  await page.getByRole('button', { name: 'Add Banana, 100 g' }).click();

  await expect(page.getByText('Banana added to Dinner')).toBeVisible();
  await expect(page.getByText('251 mg Phe left').filter({ visible: true })).toBeVisible();
  expect(await getTapCount()).toBe(2);
});

test('a scheduled feed is logged in 1 tap from Today', async ({ createFamily, openPhone }) => {
  const records = [...BOTTLE_MIX_EDITS, createSampleFormulaPlan(createBottle(180), ['08:00']).edit];
  const page = await openPhone((await createFamily({ records })).owner, {
    prepare: (page) => page.clock.setFixedTime(toWallClockDate(getDateDaysAgo(0), '08:00')),
  });
  const getTapCount = await startCountingTaps(page);

  await page.getByRole('button', { name: 'Mark as taken: Bottle mix, 8:00 AM' }).click();

  await expect(page.getByText('Bottle mix logged, 180 mL')).toBeVisible();
  expect(await getTapCount()).toBe(1);
});

test('a searched food with a typed amount is logged in 3 taps from Today, offline', async ({
  createFamily,
  openPhone,
}) => {
  const page = await openPhone((await createFamily()).owner);
  await expect(page.getByText('Log your first food')).toBeVisible();
  await page.context().setOffline(true);
  const getTapCount = await startCountingTaps(page);

  await page.getByRole('button', { name: 'Add food to Dinner' }).click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('bananna');
  await page.getByRole('button', { name: /^Banana raw/ }).click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
  await page.keyboard.type('200');
  await page.getByRole('button', { name: 'Add to Dinner' }).click();

  await expect(page.getByRole('button', { name: /^Phenylalanine: 98/ })).toBeVisible();
  expect(await getTapCount()).toBe(3);
});
