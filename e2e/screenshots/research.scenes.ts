import { createLabHistoryEdits } from '@/dev/seed/labs';
import { createFoodLogEdit } from '@/dev/seed/sampleRecords';
import { createMoodHistoryEdits } from '@/dev/seed/trends';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const path = '/research';
const records = [
  createFoodLogEdit('09003', 120),
  ...createMoodHistoryEdits(30),
  ...createLabHistoryEdits(),
];

test('consenting and withdrawing', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily({ records })).owner, { path });
  const toggle = page.getByRole('switch', { name: 'Share with research' });
  const sheet = page.getByRole('dialog');
  const dialog = page.getByRole('alertdialog');
  await expect(page.getByText(/No entries yet/).first()).toBeVisible();
  await captureScreen(page, 'research-none', { height: 1800 });

  await toggle.click();
  await captureScreen(page, 'research-consent');
  await page.getByRole('button', { name: /I agree/ }).click();
  await captureScreen(page, 'research-consent-no-category');
  await sheet.getByRole('switch', { name: 'Diet' }).click();
  await sheet.getByRole('switch', { name: 'Lab results' }).click();
  await page.getByRole('button', { name: /I agree/ }).click();
  await expect(page.getByText(/4 of 4 shared/)).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen(page, 'research-active', { height: 1200 });

  await page.getByRole('button', { name: /See exactly/ }).click();
  await captureScreen(page, 'research-preview', { height: 1200 });
  await sheet.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Delete my contributed data' }).click();
  await captureScreen(page, 'research-delete');
  await dialog.getByRole('button', { name: 'Cancel' }).click();

  await toggle.click();
  await dialog.getByRole('button', { name: 'Withdraw' }).click();
  await expect(page.getByText('Withdrawn', { exact: true })).toBeVisible();
  await captureScreen(page, 'research-withdrawn');

  await toggle.click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /I agree/ }).click();
  await expect(page.getByTestId('toast').getByText('Offline — try later')).toBeVisible();
  await captureScreen(page, 'research-consent-again-offline');
});

test('a caregiver', async ({ createAccount, createFamily, openPhone }) => {
  const { owner, profileId } = await createFamily();
  const caregiver = await createAccount('Dad');
  await owner.addCaregiver(profileId, caregiver);
  let releaseRequest = () => {};
  const release = new Promise<void>((resolve) => (releaseRequest = resolve));
  const page = await openPhone(caregiver, {
    path,
    prepare: (newPage) =>
      newPage.route('**/research/consent?*', (route) => release.then(() => route.abort())),
  });
  await expect(page.getByText('Checking your choices')).toBeVisible();
  await captureScreen(page, 'research-loading');

  releaseRequest();
  await expect(page.getByText('Offline — try later')).toBeVisible();
  await captureScreen(page, 'research-offline');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText(/Only the profile’s owner/)).toBeVisible();
  await captureScreen(page, 'research-caregiver');
});
