import { act, screen, waitFor } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { seedCaregiver, seedUser, signInPhone } from '@/dev/backend/seeding';
import { createFoodLogEdit } from '@/dev/seed/sampleRecords';

import {
  INVITE_CODE,
  saveEdit,
  seedInvite,
  seedOtherProfile,
  setOnline,
} from '../support/careTeam';
import { pressControl, typeText } from '../support/controls';
import { createPhone, createSignedInPhone, launchApp } from '../support/renderApp';

async function openAsOwner(arrange = () => {}) {
  const setup = await createSignedInPhone();
  const profile = setup.backend.state.tables.profiles[setup.profileId];
  arrange({ ...setup, profile });
  return { ...(await launchApp(setup, '/care-team')), profile };
}

async function openAsCaregiver() {
  const setup = createPhone();
  const profile = seedOtherProfile(setup.backend);
  for (const name of ['Dad', 'Gran']) {
    const user = seedUser(setup.backend, `${name.toLowerCase()}@example.com`, name);
    seedCaregiver(setup.backend, profile.id, user);
  }
  await signInPhone(setup.backend, setup.services, 'dad@example.com');
  return { ...(await launchApp(setup, '/care-team')), profile };
}

async function submitInvite(email) {
  await pressControl('button', 'Invite a caregiver');
  await typeText('Their email', email);
  await pressControl('button', 'Send invite');
}

describe('the owner', () => {
  test('sees the code of a new invite', async () => {
    const { profile } = await openAsOwner();
    await submitInvite('dad@example.com');

    const { code } = profile.invites[0];
    expect(await screen.findByText(`${code.slice(0, 4)}-${code.slice(4)}`)).toBeOnTheScreen();
  });

  test('keeps the typed address when the invite is refused', async () => {
    await openAsOwner(({ profile }) => seedInvite(profile));
    await submitInvite('dad@example.com');

    expect(
      await screen.findByText('That address already has an invite waiting.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Their email')).toHaveDisplayValue('dad@example.com');
  });

  test('is asked for a missing name before inviting', async () => {
    const app = await openAsOwner();
    await act(() => app.stores.session.actions.updateDisplayName(null));
    await submitInvite('dad@example.com');
    expect(app.profile.invites).toEqual([]);

    await typeText('Your name', 'Mama');
    await pressControl('button', 'Send invite');
    expect(await screen.findByText('Mama (you)')).toBeOnTheScreen();
  });

  test('shares the code', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openAsOwner(({ profile }) => seedInvite(profile));
    await pressControl('button', /^Share the code/);

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('K7MP-Q2XW') });
  });

  test('gets a new code by resending an expired invite', async () => {
    const { profile } = await openAsOwner((setup) =>
      seedInvite(setup.profile, { status: 'expired' }),
    );
    await pressControl('button', /^Resend/);

    expect(await screen.findByText(/^Expires/)).toBeOnTheScreen();
    expect(profile.invites[0].code).not.toBe(INVITE_CODE);
  });

  test('sees a queued email fail without a refresh', async () => {
    const { profile } = await openAsOwner((setup) =>
      seedInvite(setup.profile, { emailStatus: 'queued' }),
    );
    await screen.findByText('Sending email');
    profile.invites[0].emailStatus = 'failed';
    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(await screen.findByText('Email not sent')).toBeOnTheScreen();
  });

  test('revokes an invite', async () => {
    const { profile } = await openAsOwner((setup) => seedInvite(setup.profile));
    await pressControl('button', 'Cancel the invite to dad@example.com');
    await pressControl('button', 'Cancel invite');

    expect(await screen.findByText('No invites waiting')).toBeOnTheScreen();
    expect(profile.invites[0].status).toBe('revoked');
  });

  test('removes a caregiver', async () => {
    const { profile, user } = await openAsOwner(({ backend, profileId }) =>
      seedCaregiver(backend, profileId, seedUser(backend, 'dad@example.com', 'Dad')),
    );
    await pressControl('button', 'Remove Dad');
    await pressControl('button', 'Remove');

    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
    expect(Object.keys(profile.roles)).toEqual([user.id]);
  });

  test('cannot invite to a full team', async () => {
    await openAsOwner(({ backend, profileId }) => {
      for (let index = 0; index < 9; index++) {
        seedCaregiver(backend, profileId, seedUser(backend, `aide${index}@example.com`));
      }
    });

    expect(await screen.findByText(/^This team is full/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Invite a caregiver' })).toBeDisabled();
  });

  test('sees the members offline, and the invites after reconnecting', async () => {
    const app = await openAsOwner(({ phone, profile }) => {
      seedInvite(profile);
      phone.setOnline(false);
    });
    expect(await screen.findByText('Invites need a connection.')).toBeOnTheScreen();
    expect(screen.getByText('Mom (you)')).toBeOnTheScreen();

    await setOnline(app, true);
    expect(await screen.findByText('K7MP-Q2XW')).toBeOnTheScreen();
  });
});

describe('a caregiver', () => {
  test('sees owner-only actions disabled, with the reason', async () => {
    await openAsCaregiver();

    expect(await screen.findByText(/^Only the owner, Ana,/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Invite a caregiver' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Remove Gran' })).toBeDisabled();
  });

  test('leaves the care team', async () => {
    await openAsCaregiver();
    await pressControl('button', 'Leave this care team');
    await pressControl('button', 'Leave');

    await waitFor(() => expect(screen).toHavePathname('/setup'));
  });

  test('cannot leave while an entry is unsent', async () => {
    const app = await openAsCaregiver();
    await setOnline(app, false);
    await saveEdit(app, app.profile.id, createFoodLogEdit('09040', 50));
    await pressControl('button', 'Leave this care team');
    expect(screen.getByText(/^1 change hasn’t been sent yet/)).toBeOnTheScreen();

    await pressControl('button', 'Leave');
    expect(await screen.findByText('Offline — try later')).toBeOnTheScreen();
    expect(app.listRecords('food_log', app.profile.id)).toHaveLength(1);
  });
});
