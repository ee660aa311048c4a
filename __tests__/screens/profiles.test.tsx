import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { BackendError, defineRoute } from '@/dev/backend/routing';
import { seedCaregiver, signInPhone } from '@/dev/backend/seeding';
import { createFoodLogEdit, getDateDaysAgo, SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';

import {
  INVITE_CODE,
  saveEdit,
  seedInvite,
  seedOtherProfile,
  setOnline,
} from '../support/careTeam';
import { pressControl, typeText } from '../support/controls';
import { createPhone, launchApp, renderApp } from '../support/renderApp';

const INVITE_PATH = `/join?code=${INVITE_CODE}`;

const findCapsule = (name) => screen.findByRole('button', { name: new RegExp(`^${name}\\. `) });

async function openWithInvite(initialUrl, overrides) {
  const app = await renderApp(initialUrl);
  seedInvite(seedOtherProfile(app.backend), overrides);
  return app;
}

async function switchToSharedProfile() {
  const app = await renderApp('/');
  const profile = seedOtherProfile(app.backend);
  await act(async () => seedCaregiver(app.backend, profile.id, app.user));
  await pressControl('button', /Switch profile$/);
  await pressControl('button', 'Leo, Caregiver, PKU');
  return { ...app, profile };
}

test('renaming a profile to another with the same birth date is questioned', async () => {
  await switchToSharedProfile();
  await act(async () => router.push('/settings/profile'));
  await typeText('Name', SAMPLE_PROFILE.displayName);
  await pressControl('button', 'Save');

  expect(await screen.findByText(/with this birth date is already saved/)).toBeOnTheScreen();
});

describe('joining', () => {
  test('a typed code opens the shared profile', async () => {
    await openWithInvite('/profiles');
    await pressControl('button', 'Enter an invite code');
    await typeText('Invite code', ' k7mp-q2xw ');
    await pressControl('button', 'Join');

    expect(await findCapsule('Leo')).toBeOnTheScreen();
  });

  test('an expired code is refused beside its field', async () => {
    await openWithInvite(INVITE_PATH, { status: 'expired' });
    await pressControl('button', 'Join');

    expect(await screen.findByText(/^That invite has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(INVITE_CODE);
  });

  test('a user without a profile joins from setup under a name', async () => {
    const setup = createPhone();
    seedInvite(seedOtherProfile(setup.backend));
    await signInPhone(setup.backend, setup.services, 'dad@example.com');
    const { stores } = await launchApp(setup);
    await pressControl('button', 'I have an invite code');
    await typeText('Invite code', INVITE_CODE);
    await typeText('Your name', 'Dad');
    await pressControl('button', 'Join');

    expect(await findCapsule('Leo')).toBeOnTheScreen();
    expect(stores.session.getState().user.displayName).toBe('Dad');
  });

  test('a link keeps its code through sign-in', async () => {
    const { backend } = await launchApp(createPhone(), INVITE_PATH);
    await typeText('Email', 'dad@example.com');
    await pressControl('button', 'Sign in');
    await typeText('Code', backend.getSignInCode('dad@example.com'));
    await pressControl('button', 'Continue');

    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(INVITE_CODE);
  });

  test('going back from a link without a profile opens setup', async () => {
    const setup = createPhone();
    await signInPhone(setup.backend, setup.services, 'dad@example.com');
    await launchApp(setup, INVITE_PATH);
    await pressControl('button', 'Back');

    await waitFor(() => expect(screen).toHavePathname('/setup'));
  });

  test('a link opened over a form leaves the active profile unchanged', async () => {
    const { stores } = await openWithInvite('/labs/edit');
    await act(async () => router.push(INVITE_PATH));
    await pressControl('button', 'Join');

    await waitFor(() => expect(screen).toHavePathname('/labs/edit'));
    expect(stores.data.getState().activeProfile.displayName).toBe('Mia');
  });

  test('the profile opens when a failed download is retried', async () => {
    const { backend } = await openWithInvite(INVITE_PATH);
    const { routes } = backend;
    backend.overrideRoute(
      defineRoute('get', '/sync', () => {
        throw new BackendError(503, 'service_unavailable');
      }),
    );
    await pressControl('button', 'Join');
    await screen.findByText(/server isn’t answering/);
    backend.routes = routes;
    await pressControl('button', 'Try again');

    expect(await findCapsule('Leo')).toBeOnTheScreen();
  });
});

describe('the switcher', () => {
  test('activates the chosen profile', async () => {
    await switchToSharedProfile();

    expect(await findCapsule('Leo')).toBeOnTheScreen();
  });

  test('counts offline changes until they are sent', async () => {
    const app = await renderApp('/profiles');
    await setOnline(app, false);
    await saveEdit(app, app.profileId, createFoodLogEdit('09040', 50));
    expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();

    await setOnline(app, true);
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    expect(screen.queryByText('1 change waiting')).toBeNull();
  });

  test('pulls on "Sync now"', async () => {
    const { backend, user } = await renderApp('/profiles');
    // Assigning the role directly sends no live update.
    seedOtherProfile(backend).roles[user.id] = 'caregiver';
    await pressControl('button', 'Sync now');

    expect(await screen.findByText('Leo')).toBeOnTheScreen();
  });
});

describe('losing access to the active one of two profiles', () => {
  test('closes an edited form without saving it to the other profile', async () => {
    const { backend, profile, user, listRecords } = await switchToSharedProfile();
    await act(async () => router.push('/settings/profile'));
    await typeText('Name', 'Leonardo');
    await act(async () => backend.state.removeMember(profile, user.id));

    expect(await findCapsule('Mia')).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    expect(listRecords('profile')).toMatchObject([{ displayName: 'Mia' }]);
  });

  test('closes a dialog that would act on the other profile', async () => {
    const { backend, profile, user } = await switchToSharedProfile();
    await act(async () => router.push('/devices'));
    await pressControl('switch', 'Apple Health');
    await screen.findByText('Is this Leo’s data?');
    await act(async () => backend.state.removeMember(profile, user.id));

    expect(await findCapsule('Mia')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Connect' })).toBeNull();
  });
});

describe('banners', () => {
  test('a refused write is listed with its reason until it is discarded', async () => {
    const app = await renderApp('/');
    const data = { ...SAMPLE_PROFILE, relationship: 'self', birthDate: getDateDaysAgo(900) };
    await saveEdit(app, app.profileId, { entity: 'profile', data });
    await pressControl('button', 'Review');
    expect(screen.getByText('Profile: Mia')).toBeOnTheScreen();
    expect(screen.getByText(/^A parent or guardian has to/)).toBeOnTheScreen();

    await pressControl('button', 'Discard Profile: Mia');
    await pressControl('button', 'Discard');
    expect(screen.queryByText('1 change wasn’t saved')).toBeNull();
  });

  test('lost access is reported until it is dismissed', async () => {
    const { backend, profile, user } = await switchToSharedProfile();
    await act(async () => backend.state.removeMember(profile, user.id));
    expect(await screen.findByText('Your access to Leo’s profile has ended')).toBeOnTheScreen();

    await pressControl('button', 'Got it');
    expect(screen.queryByText('Your access to Leo’s profile has ended')).toBeNull();
  });
});
