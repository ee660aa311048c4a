import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { getColors } from '@/constants/theme';
import { seedCaregiver, seedProfile, seedUser, signInPhone } from '@/dev/backend/seeding';
import { createLabResultEdit } from '@/dev/seed/labs';
import { createFoodLogEdit, getDateDaysAgo, SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';

import { pickDate, pressControl, typeText } from '../support/controls';
import {
  createPhone,
  createSignedInPhone,
  launchApp,
  OWNER_EMAIL,
  renderApp,
} from '../support/renderApp';

const BANANA_ID = '09040';

async function confirmDeletion(confirmLabel) {
  await pressControl('switch', /^I understand/);
  await pressControl('button', confirmLabel);
}

async function saveEntryOffline(app) {
  await act(async () => {
    app.phone.setOnline(false);
    const session = app.stores.session.getSession();
    await session.saveEdits(app.profileId, [createFoodLogEdit(BANANA_ID, 50)]);
    await session.syncNow();
  });
}

async function waitForExportedRecords({ sharedDocuments }) {
  await waitFor(() => expect(sharedDocuments).toHaveLength(1));
  return JSON.parse(sharedDocuments[0].content).records;
}

async function renderCaregiverApp(profile = SAMPLE_PROFILE) {
  const setup = createPhone();
  const owner = seedUser(setup.backend, OWNER_EMAIL, 'Mom');
  const profileId = seedProfile(setup.backend, owner, profile);
  seedCaregiver(setup.backend, profileId, seedUser(setup.backend, 'dad@example.com', 'Dad'));
  await signInPhone(setup.backend, setup.services, 'dad@example.com');
  return launchApp({ ...setup, profileId }, '/settings');
}

describe('profile', () => {
  test('a new name shows in Settings after saving', async () => {
    await renderApp('/settings');
    await pressControl('button', 'Edit Mia’s profile');
    await typeText('Name', 'Mia Rose');
    await pressControl('button', 'Save');
    expect(await screen.findByRole('button', { name: 'Edit Mia Rose’s profile' })).toBeVisible();
  });

  test('a caregiver who makes a self-managed owner under 13 is told to ask the owner', async () => {
    await renderCaregiverApp({ ...SAMPLE_PROFILE, relationship: 'self', birthDate: '1990-01-01' });
    await pressControl('button', 'Edit Mia’s profile');
    await pickDate(/^Birth date/, getDateDaysAgo(3000));
    await pressControl('button', 'Save');
    expect(await screen.findByText(/must be 13 or older.*ask them/)).toBeOnTheScreen();
  });

  test('changing the disorder first names the kept and the missing targets', async () => {
    const app = await renderApp('/settings/profile');
    await pressControl('radio', /MSUD/);
    await pressControl('button', 'Save');
    expect(await screen.findByText(/^Phe 300 mg/)).toBeOnTheScreen();
    expect(screen.getByText(/no target for leucine/)).toBeOnTheScreen();
    expect(app.listRecords('profile')[0].disorder).toBe('PKU');
  });

  test('a confirmed disorder change keeps the targets and opens them', async () => {
    const app = await renderApp('/settings/profile');
    const targets = app.listRecords('target');
    await pressControl('radio', /MSUD/);
    await pressControl('button', 'Save');
    await pressControl('button', 'Save and review targets');
    expect(await screen.findByText('From your clinic')).toBeOnTheScreen();
    expect(app.listRecords('profile')[0].disorder).toBe('MSUD');
    expect(app.listRecords('target')).toEqual(targets);
  });
});

describe('preferences', () => {
  test('with ounces, a new portion starts in ounces', async () => {
    const app = await renderApp('/settings/units');
    await pressControl('radio', 'Ounces');
    await act(async () => router.push(`/food/portion?foodId=${BANANA_ID}&meal=lunch`));
    await pressControl('button', /^Add to lunch/i);
    expect(app.listRecords('food_log')[0].serving).toMatchObject({ label: 'oz', quantity: 1 });
  });

  test('with mg/dL, a result typed in µmol/L is converted', async () => {
    await renderApp('/settings/units', { records: [createLabResultEdit(363, 1)] });
    await pressControl('radio', 'mg/dL');
    await act(async () => router.push('/health'));
    await pressControl('tab', 'Labs');
    expect(await screen.findAllByText(/^6(\.0+)? mg\/dL/)).not.toHaveLength(0);
  });

  test('with an exchange size, Today counts in exchanges', async () => {
    await renderApp('/settings/units');
    await pressControl('button', /Phenylalanine exchange/);
    await typeText('One exchange', '15');
    await pressControl('button', 'Save');
    await act(async () => router.push('/'));
    expect(await screen.findAllByText(/20 exch\./)).not.toHaveLength(0);
  });

  test('the theme and the accent apply at once', async () => {
    await renderApp('/settings/appearance');
    await pressControl('radio', 'Dark');
    await pressControl('radio', 'Purple');
    expect(screen.getByText('Dark')).toHaveStyle({
      color: getColors('dark', 'purple').accent.text,
    });
  });
});

describe('display name', () => {
  test('the server receives the new name', async () => {
    const app = await renderApp('/settings');
    await pressControl('button', /Your name/);
    await typeText('Your name', ' Ana ');
    await pressControl('button', 'Save');
    expect(app.backend.state.tables.users[app.user.id].displayName).toBe('Ana');
  });

  test('offline, the typed name stays beside the error', async () => {
    const app = await renderApp('/settings');
    await act(async () => app.phone.setOnline(false));
    await pressControl('button', /Your name/);
    await typeText('Your name', 'Ana');
    await pressControl('button', 'Save');
    expect(await screen.findByText('Offline — try later')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Ana')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('offline, it holds the history and unsent entries', async () => {
    const app = await renderApp('/settings/export', {
      records: [createFoodLogEdit(BANANA_ID, 80, 'lunch', getDateDaysAgo(400))],
    });
    await saveEntryOffline(app);
    await pressControl('button', /Data file/);
    const records = await waitForExportedRecords(app);
    expect(records.food_log.map(({ grams }) => grams)).toEqual([80, 50]);
  });

  test('it is not offered before the history has loaded', async () => {
    const app = await renderApp('/settings/export');
    await screen.findByText('Data file (JSON)');
    act(() => app.stores.data.setState({ isHistoryLoaded: () => false }));
    expect(screen.queryByText('Data file (JSON)')).toBeNull();
  });

  test('a file that cannot be written shows an error', async () => {
    const app = await renderApp('/settings/export');
    jest.spyOn(app.services.documents, 'saveText').mockRejectedValue(new Error('ENOSPC'));
    await pressControl('button', /Spreadsheet/);
    expect(await screen.findByText(/^The export couldn’t be shared/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('it warns about unsent entries until they have synced', async () => {
    const app = await renderApp('/settings');
    await saveEntryOffline(app);
    await pressControl('button', /Sign out/);
    expect(await screen.findByText('1 change hasn’t been sent')).toBeOnTheScreen();

    await act(async () => app.phone.setOnline(true));
    await act(() => app.stores.session.getSession().syncNow());
    expect(screen.queryByText('1 change hasn’t been sent')).toBeNull();
  });

  test('confirming opens Sign-in', async () => {
    const app = await renderApp('/settings');
    await saveEntryOffline(app);
    await pressControl('button', /Sign out/);
    await pressControl('button', 'Sign out');
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('a caregiver cannot delete the profile, and reads why', async () => {
    await renderCaregiverApp();
    expect(await screen.findByRole('button', { name: /Delete this profile/ })).toBeDisabled();
    expect(screen.getByText(/^Only the owner, Mom,/)).toBeOnTheScreen();
  });

  test('deleting a caregiver’s account keeps the shared profile', async () => {
    const app = await renderCaregiverApp();
    await pressControl('button', 'Delete my account');
    expect(await screen.findByText(/leave the care team of Mia/)).toBeOnTheScreen();
    await confirmDeletion('Delete account');
    await screen.findByRole('button', { name: 'Sign in' });
    expect(Object.keys(app.backend.state.tables.profiles)).toEqual([app.profileId]);
  });

  test('the account dialog exports a profile that is not the active one', async () => {
    const setup = await createSignedInPhone();
    seedProfile(setup.backend, setup.user, { ...SAMPLE_PROFILE, displayName: 'Noah' });
    const app = await launchApp(setup, '/settings');
    await pressControl('button', 'Delete my account');
    await pressControl('button', 'Export Noah’s data as JSON');
    expect(await waitForExportedRecords(app)).toMatchObject({
      profile: [{ displayName: 'Noah' }],
      target: [],
    });
  });

  test('deleting one of two profiles keeps the other and closes the dialog', async () => {
    const setup = await createSignedInPhone();
    const otherId = seedProfile(setup.backend, setup.user, {
      ...SAMPLE_PROFILE,
      displayName: 'Noah',
    });
    const app = await launchApp(setup, '/settings');
    await pressControl('button', /Delete this profile/);
    await confirmDeletion('Delete profile');
    await screen.findByText('Mia’s profile was deleted');
    expect(Object.keys(app.backend.state.tables.profiles)).toEqual([otherId]);
    expect(screen.queryByText('Delete profile')).toBeNull();
  });

  test('deletion is disabled until it is acknowledged', async () => {
    await renderApp('/settings');
    await pressControl('button', 'Delete my account');
    expect(await screen.findByRole('button', { name: 'Delete account' })).toBeDisabled();
  });

  test('offline, deletion is disabled with the reason', async () => {
    const app = await renderApp('/settings');
    await pressControl('button', 'Delete my account');
    await pressControl('switch', /^I understand/);
    await saveEntryOffline(app);
    expect(await screen.findByText(/Deleting needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });
});

test('About opens a statement of where data is stored and who can read it', async () => {
  await renderApp('/settings/about');
  await pressControl('button', /^Your data/);

  expect(await screen.findByText('No ads or analytics')).toBeOnTheScreen();
  expect(screen.getByText(/runs the server can read them/)).toBeOnTheScreen();
});
