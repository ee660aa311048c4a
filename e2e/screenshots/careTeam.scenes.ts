import { createTestEmail } from '@/dev/backend/testServer';
import { createFoodLogEdit, SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { MILLISECONDS_PER_DAY } from '@/utils/dates';

import { getCapsule, submitInvite, submitInviteCode } from '../support/careTeam';
import { expect, test } from '../support/fixtures';
import { requestSignInCode, submitSignInCode } from '../support/onboarding';
import { captureScreen } from './captureScreen';

const INVITES_ROUTE_PATTERN = '**/profiles/*/invites';
const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

function createInvite(email, status, emailStatus) {
  const dayCount = status === 'expired' ? -2 : 5;
  const expiresAt = new Date(Date.now() + dayCount * MILLISECONDS_PER_DAY).toISOString();
  const terms =
    status === 'expired'
      ? { role: 'caregiver', accessEndsAt: null }
      : { role: 'sitter', accessEndsAt: expiresAt };
  return { id: email, email, code: 'W7MWQ2XM', status, emailStatus, expiresAt, ...terms };
}

test('care team as the owner', async ({ createFamily, createAccount, openPhone }) => {
  const { owner, profileId } = await createFamily();
  const page = await openPhone(owner, { path: '/care-team' });
  await expect(page.getByText('No invites waiting')).toBeVisible();
  await captureScreen(page, 'care-team-empty');

  await owner.addCaregiver(profileId, await createAccount('Dad'));
  await pressButton(page, 'Invite a caregiver');
  await captureScreen(page, 'care-team-invite');
  await submitInvite(page, createTestEmail());
  await expect(page.getByText('Email sent')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen(page, 'care-team-filled');

  await pressButton(page, 'Remove Dad');
  await captureScreen(page, 'care-team-remove');
});

test('care team invite states', async ({ createFamily, createAccount, openPhone }) => {
  const { owner, profileId } = await createFamily({ profile: { displayName: LONG_NAME } });
  await owner.addCaregiver(profileId, await createAccount('Little Acorns Daycare, Butterfly Room'));
  const heldRoutes = [];
  const page = await openPhone(owner, {
    path: '/care-team',
    prepare: (phone) => phone.route(INVITES_ROUTE_PATTERN, (route) => heldRoutes.push(route)),
  });
  await expect(page.getByText('Loading invites')).toBeVisible();
  await captureScreen(page, 'care-team-loading');
  await page.route(INVITES_ROUTE_PATTERN, (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText('Invites need a connection.')).toBeVisible();
  await captureScreen(page, 'care-team-offline');

  await page.route(INVITES_ROUTE_PATTERN, (route) => route.fulfill({ status: 502 }));
  await pressButton(page, 'Try again');
  await expect(page.getByText('That didn’t work')).toBeVisible();
  await captureScreen(page, 'care-team-error');

  const json = [
    createInvite('gran@example.com', 'expired', 'sent'),
    createInvite('front.desk.butterfly.room@little-acorns.example.com', 'pending', 'failed'),
    createInvite('dad@example.com', 'pending', 'queued'),
  ];
  await page.route(INVITES_ROUTE_PATTERN, (route) => route.fulfill({ json }));
  await pressButton(page, 'Try again');
  await expect(page.getByText('Email not sent')).toBeVisible();
  await captureScreen(page, 'care-team-long', { height: 1400 });
});

test('care team as a caregiver', async ({ createFamily, createAccount, openPhone }) => {
  const { owner, profileId } = await createFamily({ records: [createFoodLogEdit('09040', 80)] });
  const caregiver = await createAccount('Dad');
  await owner.addCaregiver(profileId, caregiver);
  await owner.addCaregiver(profileId, await createAccount('Gran'));
  const page = await openPhone(caregiver, { path: '/care-team' });
  await expect(page.getByText('Dad (you)')).toBeVisible();
  await captureScreen(page, 'care-team-caregiver');

  await pressButton(page, 'Leave this care team');
  await page.context().setOffline(true);
  await pressButton(page, 'Leave');
  await expect(page.getByText('Offline — try later')).toBeVisible();
  await captureScreen(page, 'care-team-leave');

  await page.context().setOffline(false);
  await pressButton(page, 'Cancel');
  await owner.api.DELETE('/profiles/{profileId}', { params: { path: { profileId } } });
  await expect(page.getByText(/profile has ended$/)).toBeVisible();
  await captureScreen(page, 'care-team-access-ended');
});

test('joining by link', async ({ openPhone }) => {
  const page = await openPhone(null, { path: '/join?code=K7MPQ2XW' });
  await expect(page.getByText(/^Sign in to accept/)).toBeVisible();
  await captureScreen(page, 'join-signed-out');

  await submitSignInCode(page, await requestSignInCode(page, createTestEmail()));
  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
  await captureScreen(page, 'join-link');

  await page.getByRole('textbox', { name: 'Your name' }).fill('Dad');
  await submitInviteCode(page, 'WWWW-WWWW');
  await expect(page.getByText(/^That code doesn’t match/)).toBeVisible();
  await captureScreen(page, 'join-refused');
});

test('downloading a joined profile', async ({ createFamily, createAccount, openPhone }) => {
  const { owner, profileId } = await createFamily();
  const caregiver = await createAccount('Dad');
  const { data: invite } = await owner.api.POST('/profiles/{profileId}/invites', {
    params: { path: { profileId } },
    body: { email: caregiver.email },
  });
  const page = await openPhone(caregiver, {
    path: `/join?code=${invite?.code}`,
    prepare: (newPage) =>
      newPage.route(
        (url) => url.pathname === '/sync',
        () => {},
      ),
  });
  await pressButton(page, 'Join');
  await expect(page.getByText(/^Getting Mia’s records/)).toBeVisible();
  await captureScreen(page, 'join-loading');
});

test('profiles and sync', async ({ createFamily, createAccount, openPhone }) => {
  const { owner } = await createFamily();
  const neighbor = await createAccount('Ana');
  const sharedProfile = { ...SAMPLE_PROFILE, displayName: LONG_NAME, disorder: 'MSUD' };
  const page = await openPhone(owner, { path: '/food/portion?foodId=09040' });
  await expect(page.getByText('For Mia')).toBeVisible();
  await page.route('**/sync', (route) => route.abort());
  await page.getByRole('button', { name: /^Add to [A-Z]/ }).click();
  await getCapsule(page).click();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden({ timeout: 15_000 });
  await captureScreen(page, 'profiles-offline');

  // The real server refuses a portion above its limit.
  await page.route('**/sync', (route) =>
    route.continue({
      postData: route.request().postData()?.replaceAll('"grams":', '"grams":9999'),
    }),
  );
  await neighbor.addCaregiver(await neighbor.createProfile(sharedProfile), owner);
  await expect(page.getByRole('button', { name: /^Discard/ }).first()).toBeVisible();
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'profiles-refused', { height: 1050 });

  await pressButton(page, 'Back');
  await captureScreen(page, 'profiles-banner');
  await pressButton(page, 'Review');
  await captureScreen(page, 'profiles-refusal-sheet');
});
