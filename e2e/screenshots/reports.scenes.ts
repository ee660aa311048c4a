import { createFoodLogEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { stallHistoryLoading } from './stallHistoryLoading';

test('reports and export while the history loads', async ({ createFamily, openPhone }) => {
  const date = getDateDaysAgo(60);
  const { owner } = await createFamily({
    records: [createFoodLogEdit('09040', 100, 'lunch', date)],
  });
  const page = await openPhone(owner, {
    path: '/reports',
    prepare: (newPage) => stallHistoryLoading(newPage, date),
  });
  const shareButton = page.getByRole('button', { name: 'Share PDF report' });
  await page.getByRole('radio', { name: '90 days' }).click();
  await shareButton.click();
  await expect(shareButton).toHaveAttribute('aria-busy', 'true');
  await captureScreen(page, 'reports-loading');
  await expect(page.getByRole('button', { name: /^Share again/ })).toHaveCount(0);

  await page.goto('/settings/export');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'settings-export-loading');
});

test('reports', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner, { path: '/reports' });
  const shareButton = page.getByRole('button', { name: /^Share (PDF|CSV) report/ });
  await expect(shareButton).toBeVisible();
  await captureScreen(page, 'reports-empty', { height: 1050 });

  await shareButton.click();
  await expect(page.getByRole('button', { name: /^Share again/ })).toHaveCount(1);
  await page.getByRole('switch', { name: 'Activity' }).click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await page.getByRole('radio', { name: 'CSV', exact: true }).click();
  await shareButton.click();
  await expect(page.getByRole('button', { name: /^Share again/ })).toHaveCount(2);
  await captureScreen(page, 'reports-earlier', { height: 1300 });

  await page
    .getByRole('button', { name: /^Delete: / })
    .first()
    .click();
  await captureScreen(page, 'reports-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.route(/\/sync(\?|$)/, (route) => route.abort());
  await page.reload();
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await page.getByRole('button', { name: /^First day/ }).click();
  await page.getByLabel('YYYY-MM-DD').fill(getDateDaysAgo(400));
  await page.getByRole('button', { name: 'OK' }).click();
  for (const name of ['Diet', 'Labs', 'Medications', 'Mood and symptoms', 'Activity']) {
    await page.getByRole('switch', { name }).click();
  }
  await shareButton.click();
  await expect(page.getByText(/other phones may be missing/)).toBeAttached();
  await captureScreen(page, 'reports-offline-errors', { height: 1700 });
});
