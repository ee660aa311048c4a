import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('the error log and the licenses', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner, { path: '/settings/error-log' });
  await expect(page.getByText('No errors')).toBeVisible();
  await captureScreen(page, 'error-log-empty');

  await page.evaluate(() => {
    const entry = { time: Date.now(), source: 'sync', name: 'TypeError', frames: [], count: 3 };
    localStorage.setItem(
      'errorLog',
      JSON.stringify([{ ...entry, source: 'save', count: 1 }, entry]),
    );
  });
  await page.reload();
  await expect(page.getByText('While syncing')).toBeVisible();
  await captureScreen(page, 'error-log');

  await page.goto('/settings/notices');
  await expect(page.getByText('Open-source licenses')).toBeVisible();
  await captureScreen(page, 'notices');
  await page.getByRole('button', { name: /^zustand/ }).click();
  await captureScreen(page, 'notice');
});
