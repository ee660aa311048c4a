import { createFoodLogEdit } from '@/dev/seed/sampleRecords';
import { MILLISECONDS_PER_DAY } from '@/utils/dates';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const SESSIONS_URL = '**/account/sessions';

const isSyncUrl = (url) => url.pathname === '/sync';
const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

/** Replaces each pull's `profiles`, since a real restore would end the other scenes' sessions. */
function rewriteProfiles(page, rewrite) {
  return page.route(isSyncUrl, async (route) => {
    if (route.request().method() !== 'GET') return route.continue();
    const response = await route.fetch();
    const json = await response.json();
    await route.fulfill({ response, json: { ...json, profiles: rewrite(json.profiles) } });
  });
}

test('signed-in phones', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily();
  const page = await openPhone(owner, {
    path: '/settings/phones',
    prepare: (phone) => phone.route(SESSIONS_URL, (route) => route.fulfill({ status: 500 })),
  });
  await expect(page.getByText('That didn’t work')).toBeVisible();
  await captureScreen(page, 'phones-error');

  await page.unroute(SESSIONS_URL);
  await pressButton(page, 'Try again');
  await expect(page.getByText('This phone', { exact: true })).toBeVisible();
  await captureScreen(page, 'phones');
  await pressButton(page, 'Sign out Pixel 8');
  await captureScreen(page, 'phones-sign-out');

  await owner.api.DELETE('/account');
  await expect(page.getByText(/was erased\.$/)).toBeVisible();
  await captureScreen(page, 'sign-in-revoked');
});

test('an expired session', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily();
  const json = { code: 'unauthenticated' };
  const page = await openPhone(owner, {
    prepare: (phone) => phone.route(isSyncUrl, (route) => route.fulfill({ status: 401, json })),
  });
  await expect(page.getByText(/^Your session has ended/)).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
  await pressButton(page, 'Mia’s emergency card');
  await captureScreen(page, 'emergency-card-expired');
});

test('a care team after a restore', async ({ createFamily, createAccount, openPhone }) => {
  const { owner, profileId } = await createFamily();
  const dad = await createAccount('Dad');
  await owner.addCaregiver(profileId, dad);
  const pauseMembers = (profile) => ({
    ...profile,
    members: profile.members.map((member) => ({ ...member, isConfirmed: member.role === 'owner' })),
  });
  const ownerPage = await openPhone(owner, {
    prepare: (phone) => rewriteProfiles(phone, (profiles) => profiles.map(pauseMembers)),
  });
  await expect(ownerPage.getByText('Is Dad still on this care team?')).toBeVisible();
  await captureScreen(ownerPage, 'restore-confirmation');

  const dadPage = await openPhone(dad, {
    async prepare(phone) {
      await rewriteProfiles(phone, () => []);
      const json = { code: 'epoch_changed' };
      await phone.route(isSyncUrl, (route) => route.fulfill({ status: 409, json }), { times: 1 });
    },
  });
  await expect(dadPage.getByText('Mia’s profile is paused on this phone').last()).toBeVisible();
  await captureScreen(dadPage, 'restore-paused');
});

test('an account past its write rate', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily();
  const json = { code: 'rate_limited' };
  const page = await openPhone(owner, {
    path: '/profiles',
    prepare: (phone) => phone.route(isSyncUrl, (route) => route.fulfill({ status: 429, json })),
  });
  await expect(page.getByText(/^This account sent a lot/)).toBeVisible();
  await captureScreen(page, 'sync-throttled');
});

test('handing a profile over', async ({ createFamily, createAccount, openPhone }) => {
  const { owner, profileId } = await createFamily();
  const dad = await createAccount('Dad');
  await owner.addCaregiver(profileId, dad);
  const page = await openPhone(owner, { path: '/settings' });
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'transfer-before-deletion');
  await pressButton(page, 'Hand over instead');
  await page.getByRole('radio', { name: /Dad/ }).click();
  await captureScreen(page, 'transfer-offer');
  await pressButton(page, 'Send the offer');
  await expect(page.getByText('Waiting for Dad to accept')).toBeVisible();
  await page.goto('/care-team');
  await captureScreen(page, 'transfer-waiting');

  const dadPage = await openPhone(dad);
  await expect(dadPage.getByText(/wants to hand/)).toBeVisible();
  await captureScreen(dadPage, 'transfer-notice');
  await pressButton(dadPage, 'Review the offer');
  await dadPage.getByRole('radio', { name: 'Myself' }).click();
  await pressButton(dadPage, 'Become the owner');
  await captureScreen(dadPage, 'transfer-too-young');
});

test('a school or sitter', async ({ createFamily, createAccount, openPhone }) => {
  const { owner, profileId } = await createFamily({ records: [createFoodLogEdit('09040', 80)] });
  const school = await createAccount('Little Acorns');
  const accessEndsAt = new Date(Date.now() + 90 * MILLISECONDS_PER_DAY).toISOString();
  await owner.addCaregiver(profileId, school, { role: 'sitter', accessEndsAt });
  const ownerPage = await openPhone(owner, { path: '/care-team' });
  await pressButton(ownerPage, 'Invite a caregiver');
  await ownerPage.getByRole('radio', { name: /^School or sitter/ }).click();
  await captureScreen(ownerPage, 'sitter-invite');

  const page = await openPhone(school);
  for (const path of ['', 'health', 'care-team', 'settings', 'emergency-card']) {
    await page.goto(`/${path}`);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await captureScreen(page, `sitter-${path || 'today'}`);
  }
});
