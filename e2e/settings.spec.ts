import Papa from 'papaparse';

import { createLabResultEdit } from '@/dev/seed/labs';
import { createFoodLogEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { expect, test } from './support/fixtures';
import { requestSignInCode, submitSignInCode } from './support/onboarding';
import { readSharedDocument } from './support/pdf';

const BANANA_ID = '09040';

function downloadExport(page, name) {
  return readSharedDocument(page.getByRole('button', { name }));
}

async function confirmDeletion(page, confirmLabel) {
  await page.getByRole('switch', { name: /^I understand/ }).click();
  await page.getByRole('button', { name: confirmLabel, exact: true }).click();
}

test('the export holds a year-old entry and keeps a typed formula as text', async ({
  createFamily,
  openPhone,
}) => {
  const oldDate = getDateDaysAgo(400);
  const { owner } = await createFamily({
    records: [
      createFoodLogEdit(BANANA_ID, 100, 'lunch', oldDate),
      createLabResultEdit(420, 3, { note: '=1+1' }),
    ],
  });
  const page = await openPhone(owner, { path: '/settings/export' });

  const json = await downloadExport(page, /^Data file/);
  expect(JSON.parse(json).records.food_log).toMatchObject([{ localDate: oldDate, grams: 100 }]);

  const rows = Papa.parse(await downloadExport(page, /^Spreadsheet/)).data;
  expect(rows).toContainEqual(expect.arrayContaining([oldDate, 'Lunch', '100', 'Mom']));
  expect(rows).toContainEqual(expect.arrayContaining(['Phenylalanine', '420', 'µmol/L', "'=1+1"]));
});

test('deleting an account offers the export, then removes its profile for everyone', async ({
  createAccount,
  createFamily,
  openPhone,
}) => {
  const { owner, profileId } = await createFamily({ records: [createFoodLogEdit(BANANA_ID, 50)] });
  const caregiver = await createAccount('Dad');
  await owner.addCaregiver(profileId, caregiver);
  const page = await openPhone(owner, { path: '/settings' });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('Dad will lose access.');
  const json = await downloadExport(page, 'Export Mia’s data as JSON');
  expect(JSON.parse(json).records.food_log).toHaveLength(1);
  await confirmDeletion(page, 'Delete account');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(profileId);
  await caregiver.syncRecords();
  expect(caregiver.stores.data.getState().profiles).toEqual([]);

  await submitSignInCode(page, await requestSignInCode(page, owner.email));
  await expect(page.getByText('Who is this profile for?')).toBeVisible();
});

test('deleting the only profile leads to setup, where the account can be deleted', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily();
  const page = await openPhone(owner, { path: '/settings' });

  await page.getByRole('button', { name: /^Delete this profile/ }).click();
  await confirmDeletion(page, 'Delete profile');
  await expect(page.getByText('Who is this profile for?')).toBeVisible();

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await confirmDeletion(page, 'Delete account');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(owner.api.GET('/account')).rejects.toMatchObject({ status: 401 });
});
