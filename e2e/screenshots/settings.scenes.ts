import { createLabHistoryEdits } from '@/dev/seed/labs';
import { createMedicationHistoryEdits } from '@/dev/seed/medications';
import { createFoodLogEdit, SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'Maximiliana Alexandrina Featherstonehaugh-Cholmondeley';

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

async function captureSubScreen(page, rowName, fileName, options) {
  await pressButton(page, rowName);
  await expect(page).toHaveURL(/settings\/\w+/);
  await captureScreen(page, fileName, options);
  await pressButton(page, 'Back');
}

test('settings screens', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    records: [
      ...createLabHistoryEdits(),
      ...createMedicationHistoryEdits(),
      createFoodLogEdit('09040', 120),
    ],
  });
  const page = await openPhone(owner, { path: '/settings' });
  await expect(page.getByText('This phone')).toBeVisible();
  await captureScreen(page, 'settings', { height: 1120 });
  await captureSubScreen(page, /^Units/, 'settings-units');
  await captureSubScreen(page, /^Export data/, 'settings-export');

  await pressButton(page, /^About/);
  await captureScreen(page, 'settings-about', { height: 1500 });
  await captureSubScreen(page, /^Your data/, 'settings-your-data', { height: 1100 });
  await pressButton(page, 'Back');

  await pressButton(page, /^Reminders/);
  await page.getByRole('switch', { name: 'Daily logging reminder' }).click();
  await captureScreen(page, 'settings-reminders');
  await pressButton(page, 'Back');

  await pressButton(page, /^Appearance/);
  await page.getByRole('radio', { name: 'Purple' }).click();
  await captureScreen(page, 'settings-appearance');
});

test('settings forms and deletion', async ({ createAccount, createFamily, openPhone }) => {
  const { owner, profileId } = await createFamily();
  await owner.addCaregiver(profileId, await createAccount('Dad'));
  await owner.addCaregiver(profileId, await createAccount('Sunshine Daycare'));
  await owner.createProfile({ ...SAMPLE_PROFILE, displayName: 'Noah' });
  const page = await openPhone(owner, { path: '/settings' });

  await pressButton(page, /^Your name/);
  await captureScreen(page, 'settings-name');
  await pressButton(page, 'Close');

  await pressButton(page, /^Delete this profile/);
  await page.getByRole('switch', { name: /^I understand/ }).click();
  await captureScreen(page, 'settings-delete-profile');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'settings-delete-account');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Edit Mia’s profile');
  await page.getByRole('radio', { name: /MSUD/ }).click();
  await captureScreen(page, 'settings-profile', { height: 1050 });
  await pressButton(page, 'Save');
  await captureScreen(page, 'settings-disorder-change');
});

test('settings of a caregiver, offline', async ({ createAccount, createFamily, openPhone }) => {
  const { owner, profileId } = await createFamily({ profile: { displayName: LONG_NAME } });
  const caregiver = await createAccount();
  await owner.addCaregiver(profileId, caregiver);
  const page = await openPhone(caregiver, { path: '/settings' });
  await expect(page.getByText(/^Only the owner/)).toBeVisible();
  await captureScreen(page, 'settings-caregiver', { height: 1260 });

  await page.context().setOffline(true);
  await pressButton(page, /^Edit .* profile/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Max');
  await pressButton(page, 'Save');
  await pressButton(page, /^Sign out/);
  await captureScreen(page, 'settings-sign-out-unsent');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'settings-delete-offline');
  await pressButton(page, 'Cancel');
  await captureSubScreen(page, /^Export data/, 'settings-export-offline');
});

test('account deletion without a profile', async ({ createAccount, openPhone }) => {
  const page = await openPhone(await createAccount());
  await expect(page.getByText(/^Signed in as/)).toBeVisible();
  await captureScreen(page, 'setup-account');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'setup-delete-account');
});
