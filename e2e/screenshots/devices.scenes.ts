import { HEALTH_STORE_SCENARIO_KEY } from '@/dev/standIns/healthStore';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const path = '/devices';

test('connecting both sources', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner, { path });
  await expect(page.getByText('How it works')).toBeVisible();
  await captureScreen(page, 'devices-empty');

  await page.getByRole('switch', { name: 'Apple Health' }).click();
  await captureScreen(page, 'devices-confirm');
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(page.getByText(/^Synced \w+ \d/)).toBeVisible();

  await page.getByRole('switch', { name: 'Fitness tracker' }).click();
  await expect(page.getByText('Choose a tracker')).toBeVisible();
  await captureScreen(page, 'devices-trackers');
  await page.getByRole('button', { name: 'Sample Band' }).click();
  await expect(page.getByText('Connected to Sample Band')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen(page, 'devices-connected', { height: 1300 });

  await page.route(/\/sync(\?|$)/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Offline — try later')).toBeVisible();
  await page.getByRole('button', { name: 'Sync now, Apple Health' }).click();
  await expect(page.getByText(/The next sync is due at \d/)).toBeVisible();
  await captureScreen(page, 'devices-offline-not-due');

  await page.unrouteAll();
  await page.reload();
  await page.getByRole('switch', { name: 'Apple Health' }).click();
  const deleteButton = page.getByRole('button', { name: /^Delete saved readings/ });
  await expect(deleteButton).toBeVisible();
  await captureScreen(page, 'devices-disconnected');
  await deleteButton.click();
  await captureScreen(page, 'devices-delete');
});

test('problems with the health store', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner, { path });
  for (const [scenario, title] of [
    ['denied', 'Permission is off'],
    ['empty', 'No data came back'],
    ['unavailable', 'Apple Health isn’t available'],
    ['failed', 'Apple Health couldn’t be read'],
  ]) {
    await page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [HEALTH_STORE_SCENARIO_KEY, scenario],
    );
    await page.reload();
    await page.getByRole('switch', { name: 'Apple Health' }).click();
    await page.getByRole('button', { name: 'Connect', exact: true }).click();
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `devices-problem-${scenario}`);
  }
});
