import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { BROWSER_TOKEN_KEY } from '@/dev/standIns/browserTokenStore';

import { getCapsule } from './support/careTeam';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { requestSignInCode, submitSignInCode } from './support/onboarding';
import { getTestUrls } from './support/testUrls';

/** Ends the phone's session on the server without the phone's knowledge. */
async function expireSession(page) {
  const token = await page.evaluate((key) => localStorage.getItem(key), BROWSER_TOKEN_KEY);
  await fetch(`${getTestUrls().apiUrl}/auth/signout`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}` },
  });
}

test('an entry logged offline survives a session that expires while a sheet is open', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily();
  const page = await openPhone(owner);
  await expect(getCapsule(page)).toHaveAccessibleName(/Synced/);
  await page.context().setOffline(true);
  await getButton(page, 'Mood').click();
  await getButton(page, 'Save mood').click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('menuitem', { name: 'Care team' }).click();
  await getButton(page, 'Invite a caregiver').click();

  await expireSession(page);
  await page.context().setOffline(false);
  await expect(page.getByText(/^Your session has ended/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await submitSignInCode(page, await requestSignInCode(page, owner.email));

  await expect(page.getByRole('button', { name: /^Mood: Okay/ })).toBeVisible();
  await expect(getCapsule(page)).toHaveAccessibleName('Mia. Synced. Switch profile');
});

test('deleting a shared profile closes a caregiver’s form, and their own profile gets nothing', async ({
  createFamily,
  createAccount,
  openPhone,
}) => {
  const { owner, profileId } = await createFamily();
  const caregiver = await createAccount('Dad');
  await caregiver.createProfile({ ...SAMPLE_PROFILE, displayName: 'Noah' });
  await owner.addCaregiver(profileId, caregiver);
  const page = await openPhone(caregiver);
  await getCapsule(page).click();
  await page.getByRole('button', { name: /^Mia, Caregiver/ }).click();
  await getButton(page, 'Mood').click();
  await page.getByRole('textbox').fill('Slept badly');

  await owner.stores.session.getSession().deleteProfile(profileId);

  await expect(page.getByText('Your access to Mia’s profile has ended')).toBeVisible();
  await expect(getButton(page, 'Save mood')).toBeHidden();
  await expect(getCapsule(page)).toHaveAccessibleName('Noah. Synced. Switch profile');
  await expect(page.getByText('Slept badly')).toBeHidden();
});
