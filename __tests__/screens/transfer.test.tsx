import { act, screen } from 'expo-router/testing-library';

import { seedCaregiver, seedUser, signInPhone } from '@/dev/backend/seeding';

import { seedOtherProfile } from '../support/careTeam';
import { pressControl } from '../support/controls';
import { createPhone, createSignedInPhone, launchApp } from '../support/renderApp';

async function openAsOwner(url) {
  const setup = await createSignedInPhone();
  const dad = seedUser(setup.backend, 'dad@example.com', 'Dad');
  seedCaregiver(setup.backend, setup.profileId, dad);
  const profile = setup.backend.state.tables.profiles[setup.profileId];
  return { ...(await launchApp(setup, url)), dad, profile };
}

async function reviewOffer() {
  const setup = createPhone();
  const profile = seedOtherProfile(setup.backend);
  const dad = seedUser(setup.backend, 'dad@example.com', 'Dad');
  seedCaregiver(setup.backend, profile.id, dad);
  await signInPhone(setup.backend, setup.services, dad.email);
  await launchApp(setup);
  await act(async () =>
    setup.backend.state.updateTerms(profile, dad.id, { isOfferedOwnership: true }),
  );
  await pressControl('button', 'Review the offer');
  return { getRole: () => profile.roles[dad.id] };
}

async function sendOffer() {
  await pressControl('radio', /Dad/);
  await pressControl('button', 'Send the offer');
}

test('an offer changes no role until it is accepted', async () => {
  const { dad, profile } = await openAsOwner('/care-team');
  await pressControl('button', 'Hand over this profile');

  await sendOffer();

  expect(await screen.findByText('Waiting for Dad to accept')).toBeOnTheScreen();
  expect(profile.roles[dad.id]).toBe('caregiver');
});

test('deleting an account offers to hand a shared profile over', async () => {
  await openAsOwner('/settings');
  await pressControl('button', 'Delete my account');
  await pressControl('button', 'Hand over instead');

  await sendOffer();

  expect(await screen.findByText('Waiting for Dad to accept')).toBeOnTheScreen();
});

test('the other parent accepts from Today', async () => {
  const { getRole } = await reviewOffer();

  await pressControl('radio', 'Someone I care for');
  await pressControl('button', 'Become the owner');

  expect(await screen.findByText('You now own Leo’s profile')).toBeOnTheScreen();
  expect(getRole()).toBe('owner');
});

test('a child under 13 cannot take over their own profile', async () => {
  const { getRole } = await reviewOffer();

  await pressControl('radio', 'Myself');
  await pressControl('button', 'Become the owner');

  expect(await screen.findByText(/has to own the profile of anyone under 13/)).toBeOnTheScreen();
  expect(getRole()).toBe('caregiver');
});

test('declining removes the offer', async () => {
  await reviewOffer();

  await pressControl('button', 'Decline');

  expect(await screen.findByText('Offer declined')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Review the offer' })).toBeNull();
});
