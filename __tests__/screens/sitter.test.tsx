import { act, screen } from 'expo-router/testing-library';

import { seedCaregiver, seedRecords, seedUser, signInPhone } from '@/dev/backend/seeding';
import { createSampleMedication } from '@/dev/seed/medications';
import { createFoodLogEdit } from '@/dev/seed/sampleRecords';
import { ENTITY_NAMES } from '@/storage/entities';
import { API_PERMISSIONS } from '@/types/apiPermissions';
import { MILLISECONDS_PER_HOUR } from '@/utils/dates';

import { seedOtherProfile, setOnline } from '../support/careTeam';
import { pressControl } from '../support/controls';
import { createPhone, launchApp } from '../support/renderApp';
import { SAMPLE_ENTITY_EDITS } from '../support/sampleEntities';

const MARKER = 'withheld-marker';
const WITHHELD_ENTITIES = ENTITY_NAMES.filter(
  (entity) => API_PERMISSIONS.sitter.entities[entity] === 'none',
);

async function joinTeam(terms, edits = []) {
  const setup = createPhone();
  const { backend } = setup;
  const profile = seedOtherProfile(backend);
  const owner = seedUser(backend, 'ana@example.com', 'Ana');
  const recordIds = seedRecords(backend, owner, profile.id, edits);
  const user = seedUser(backend, 'school@example.com', 'School');
  seedCaregiver(backend, profile.id, user, terms);
  await signInPhone(backend, setup.services, user.email);
  const getStoredText = () => JSON.stringify([...setup.phone.keyValueStore.entries]);
  return { ...setup, profileId: profile.id, user, recordIds, getStoredText };
}

const openAsSitter = async (url, edits?) =>
  launchApp(await joinTeam({ role: 'sitter' }, edits), url);

/** Where a record has no free text, its ID stands for the marker. */
function createWithheldEdits() {
  return WITHHELD_ENTITIES.map((entity) => {
    const { data } = SAMPLE_ENTITY_EDITS.find((edit) => edit.entity === entity);
    const textFields = ['note', 'label'].filter((field) => field in data);
    return {
      entity,
      data: { ...data, ...Object.fromEntries(textFields.map((field) => [field, MARKER])) },
    };
  });
}

function findLeaks({ getStoredText, recordIds }) {
  return [MARKER, ...recordIds].filter((text) => getStoredText().includes(text));
}

test('no withheld record reaches a sitter’s storage', async () => {
  expect(findLeaks(await openAsSitter('/', createWithheldEdits()))).toEqual([]);
});

test('a caregiver who returns as a sitter loses the withheld records', async () => {
  const setup = await joinTeam({ role: 'caregiver' }, createWithheldEdits());
  expect(findLeaks(setup)).toHaveLength(WITHHELD_ENTITIES.length + 1);
  seedCaregiver(setup.backend, setup.profileId, setup.user, { role: 'sitter' });

  const { stores } = await launchApp(setup);
  await act(() => stores.session.getSession().syncNow());

  expect(findLeaks(setup)).toEqual([]);
  expect(stores.data.getState().activeProfile.role).toBe('sitter');
});

test('a sitter’s phone erases the profile after the last day, also offline', async () => {
  const accessEndsAt = new Date(Date.now() + MILLISECONDS_PER_HOUR).toISOString();
  const app = await launchApp(await joinTeam({ role: 'sitter', accessEndsAt }));
  await setOnline(app, false);

  jest.setSystemTime(Date.parse(accessEndsAt));
  await act(async () => app.phone.enterForeground());

  expect(await screen.findByText(/access to Leo’s profile has ended/)).toBeOnTheScreen();
  expect(app.getStoredText()).not.toContain('Leo');
});

test('the last day also ends the access of a sitter whose session has expired', async () => {
  const accessEndsAt = new Date(Date.now() + MILLISECONDS_PER_HOUR).toISOString();
  const app = await launchApp(await joinTeam({ role: 'sitter', accessEndsAt }));
  app.backend.state.expireSessions();
  await act(() => app.stores.session.getSession().syncNow());
  await screen.findByRole('button', { name: 'Leo’s emergency card' });

  jest.setSystemTime(Date.parse(accessEndsAt));
  await act(async () => app.phone.enterForeground());
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(screen.queryByRole('button', { name: 'Leo’s emergency card' })).toBeNull();
  expect(app.getStoredText()).not.toContain('Leo');
});

test('a sitter sees the day’s entries, and is offered neither mood nor trends', async () => {
  await openAsSitter('/', [createFoodLogEdit('09040', 80)]);

  expect(await screen.findByText(/^Banana/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Mood/ })).toBeNull();
  expect(screen.queryByRole('tab', { name: 'Trends' })).toBeNull();
});

test.each(['/health', '/health?section=labs', '/health?section=growth'])(
  '%s shows a sitter the medications, and no withheld section',
  async (url) => {
    await openAsSitter(url, createSampleMedication('Sapropterin').edits);

    expect((await screen.findAllByText('Sapropterin'))[0]).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: /Labs|Growth|Diagnoses/ })).toBeNull();
  },
);

test('a sitter’s menu leaves out reports, devices and research', async () => {
  await openAsSitter('/');

  await pressControl('tab', 'More');

  expect(screen.getAllByRole('menuitem')).toHaveLength(3);
});

test.each(['/targets', '/trends', '/labs/edit', '/emergency-plan', '/settings/export'])(
  'a link to %s opens Today for a sitter',
  async (url) => {
    await openAsSitter(url);

    expect(screen).toHavePathname('/');
  },
);

test('leaving a team shows no warning that access has ended', async () => {
  await openAsSitter('/care-team');

  await pressControl('button', 'Leave this care team');
  await pressControl('button', 'Leave');

  expect(await screen.findByText('Who is this profile for?')).toBeOnTheScreen();
  expect(screen.queryByText(/has ended/)).toBeNull();
});
