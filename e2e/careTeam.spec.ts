import { createTestEmail } from '@/dev/backend/testServer';
import { createFoodLogEdit } from '@/dev/seed/sampleRecords';
import { receiveEmail } from '@/dev/stack/mailInbox';
import { startApiProcess, stopProcess } from '@/dev/stack/serverProcess';

import { getCapsule, submitInvite, submitInviteCode } from './support/careTeam';
import { expect, test as base } from './support/fixtures';
import { requestSignInCode, submitSignInCode } from './support/onboarding';
import { getTestUrls } from './support/testUrls';

const BANANA_ID = '09040';

const test = base.extend({
  sharedProfile: async ({ createFamily, createAccount }, use) => {
    const family = await createFamily();
    const caregiver = await createAccount('Dad');
    await family.owner.addCaregiver(family.profileId, caregiver);
    await use({ ...family, caregiver });
  },
});

async function openMenuItem(page, name) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('menuitem', { name }).click();
}

/** Invites `email` on the Care team screen and returns the emailed link's route. */
async function inviteCaregiver(page, email) {
  await page.getByRole('button', { name: 'Invite a caregiver' }).click();
  const { text } = await receiveEmail(getTestUrls().inboxUrl, email, () =>
    submitInvite(page, email),
  );
  return /aminote:\/(\/join\S+)/.exec(text)[1];
}

test('acceptance 5: an invited user joins as a caregiver and cannot change research', async ({
  createFamily,
  createAccount,
  openPhone,
}) => {
  const { owner } = await createFamily();
  const caregiver = await createAccount('Dad');
  const ownerPhone = await openPhone(owner, { path: '/care-team' });
  await inviteCaregiver(ownerPhone, caregiver.email);
  const code = await ownerPhone.getByText(/^\w{4}-\w{4}$/).innerText();

  const caregiverPhone = await openPhone(caregiver);
  await caregiverPhone.getByRole('button', { name: 'I have an invite code' }).click();
  await submitInviteCode(caregiverPhone, code.toLowerCase());
  await expect(ownerPhone.getByRole('button', { name: 'Remove Dad' })).toBeVisible();
  await expect(ownerPhone.getByText('No invites waiting')).toBeVisible();

  await getCapsule(caregiverPhone).click();
  await caregiverPhone.getByRole('button', { name: /^Mia, Caregiver/ }).click();
  await openMenuItem(caregiverPhone, 'Research');
  await expect(caregiverPhone.getByRole('switch', { name: 'Share with research' })).toBeDisabled();
});

test('acceptance 6: a mood logged offline reaches a second phone on reconnect', async ({
  sharedProfile,
  openPhone,
}) => {
  const ownerPhone = await openPhone(sharedProfile.owner);
  const caregiverPhone = await openPhone(sharedProfile.caregiver);
  const getMoodRow = (page) => page.getByRole('button', { name: /^Mood: Okay/ });
  await expect(getCapsule(ownerPhone)).toHaveAccessibleName(/Synced/);
  await expect(getCapsule(caregiverPhone)).toHaveAccessibleName(/Synced/);

  await ownerPhone.context().setOffline(true);
  await ownerPhone.getByRole('button', { name: 'Mood', exact: true }).click();
  await ownerPhone.getByRole('button', { name: 'Save mood' }).click();
  await expect(getMoodRow(ownerPhone)).toBeVisible();
  await expect(getCapsule(ownerPhone)).toHaveAccessibleName(/Offline\. 1 change waiting/);
  await expect(getMoodRow(caregiverPhone)).toBeHidden();

  await ownerPhone.context().setOffline(false);
  await expect(getCapsule(ownerPhone)).toHaveAccessibleName('Mia. Synced. Switch profile');
  await expect(getMoodRow(caregiverPhone)).toContainText('by Mom');
});

test('an emailed link joins the profile after sign-in', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily();
  const email = createTestEmail();
  const path = await inviteCaregiver(await openPhone(owner, { path: '/care-team' }), email);

  const page = await openPhone(null, { path });
  await submitSignInCode(page, await requestSignInCode(page, email));
  await page.getByRole('textbox', { name: 'Your name' }).fill('Gran');
  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(getCapsule(page)).toHaveAccessibleName(/^Mia\. Synced/);
});

test('an entry reaches a phone on another API process without a refresh', async ({
  sharedProfile,
  openPhone,
}) => {
  const secondApi = await startApiProcess(getTestUrls().serverEnvironment);
  try {
    const ownerPhone = await openPhone(sharedProfile.owner, { apiUrl: secondApi.url });
    await expect(ownerPhone.getByText('Log your first food')).toBeVisible();

    const caregiverPhone = await openPhone(sharedProfile.caregiver, {
      path: `/food/portion?foodId=${BANANA_ID}`,
    });
    await caregiverPhone.getByRole('button', { name: /^Add to [A-Z]/ }).click();

    await expect(ownerPhone.getByRole('button', { name: /Banana.*Dad/ })).toBeVisible();
  } finally {
    await stopProcess(secondApi.childProcess);
  }
});

test('a removed caregiver’s phone drops the profile’s data', async ({
  sharedProfile,
  openPhone,
}) => {
  const { owner, caregiver, profileId } = sharedProfile;
  await owner.saveRecords(profileId, [createFoodLogEdit(BANANA_ID, 80)]);
  const caregiverPhone = await openPhone(caregiver);
  const readStorage = () => caregiverPhone.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Banana');

  const ownerPhone = await openPhone(owner, { path: '/care-team' });
  await ownerPhone.getByRole('button', { name: 'Remove Dad' }).click();
  await ownerPhone.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(caregiverPhone.getByText('Your access to Mia’s profile has ended')).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/Banana|"Mia/);
  expect(await readStorage()).not.toContain(owner.email);
});
