import { createFoodLogEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { stallHistoryLoading } from './stallHistoryLoading';

test('the tabs while the history loads', async ({ createFamily, openPhone }) => {
  const date = getDateDaysAgo(60);
  const { owner } = await createFamily({
    records: [createFoodLogEdit('09040', 100, 'lunch', date)],
  });
  const page = await openPhone(owner, {
    prepare: (newPage) => stallHistoryLoading(newPage, date),
  });
  const spinner = page.getByRole('progressbar', { name: 'Loading' });

  await page.getByRole('button', { name: /choose/i }).click();
  await page.getByLabel('YYYY-MM-DD').fill(date);
  await page.getByRole('button', { name: 'OK' }).click();
  await expect(spinner).toBeVisible();
  await captureScreen(page, 'today-loading');

  await page.getByRole('tab', { name: 'Health' }).click();
  await page.getByRole('tab', { name: 'Labs' }).click();
  await captureScreen(page, 'labs-loading');

  await page.getByRole('tab', { name: 'Trends' }).click();
  await captureScreen(page, 'trends-loading');
});

test('unreadable storage at launch', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner);
  await expect(page.getByText('Log your first food')).toBeVisible();
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('localStorage.key failed');
    };
  });
  await page.reload();
  await expect(page.getByRole('button', { name: /restart/i })).toBeVisible();
  await captureScreen(page, 'startup-failure');
});

test('an error during rendering', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner);
  await expect(page.getByText('Log your first food')).toBeVisible();
  // Today calls `findLast` while it renders a day's targets.
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- The injected failure affects this page only.
    Array.prototype.findLast = () => {
      throw new Error('Array.prototype.findLast failed');
    };
  });
  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(page.getByText('Everything you saved is still on this phone.')).toBeVisible();
  await captureScreen(page, 'crash');
});
