import { act, screen } from 'expo-router/testing-library';

import { seedCaregiver, seedProfile, seedRecords, seedUser } from '@/dev/backend/seeding';
import { createSampleMedication } from '@/dev/seed/medications';
import {
  createFoodLogEdit,
  createTargetEdit,
  getDateDaysAgo,
  SAMPLE_PROFILE,
  SAMPLE_TARGET_EDITS,
} from '@/dev/seed/sampleRecords';

import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

const BANANA_ID = '09040';

/** The user changes a record offline, and Dad changes it a second later. */
async function renderConflict(entity, myChanges, theirChanges) {
  const app = await renderApp('/', {
    records: [createFoodLogEdit(BANANA_ID, 55)],
    targets: [createTargetEdit('phe', 300)],
  });
  const { backend, phone, profileId, stores } = app;
  const dad = seedUser(backend, 'dad@example.com', 'Dad');
  const [{ id }] = app.listRecords(entity);
  const { data } =
    backend.state.tables.profiles[profileId].records[`${profileId}/${entity}/${id}`].change;
  await act(async () => {
    phone.setOnline(false);
    await stores.session
      .getSession()
      .saveEdits(profileId, [{ entity, id, data: { ...data, ...myChanges } }]);
    await jest.advanceTimersByTimeAsync(1000);
    seedCaregiver(backend, profileId, dad);
    seedRecords(backend, dad, profileId, [
      { entity, id, data: theirChanges && { ...data, ...theirChanges } },
    ]);
    phone.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
  });
  await pressControl('button', 'Review');
  return { ...app, dad };
}

test('a replaced portion is shown with both values, and can be put back', async () => {
  const app = await renderConflict('food_log', { grams: 150 }, { grams: 200 });
  for (const text of ['In use now · Dad', 'Amount: 200 g', 'Replaced · you', 'Amount: 150 g']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  await pressControl('button', /^Put mine back/);

  expect(app.listRecords('food_log')).toMatchObject([{ grams: 150 }]);
  expect(screen.queryByText('Two people changed the same thing')).toBeNull();
});

test('a replaced target is shown with its nutrient and unit', async () => {
  await renderConflict('target', { dailyLimit: 250 }, { dailyLimit: 280 });

  expect(screen.getByText('Target: Phenylalanine')).toBeOnTheScreen();
  expect(screen.getByText('Daily amount: 250 mg')).toBeOnTheScreen();
});

test('an entry that someone else edited names them, also after they have left', async () => {
  const { backend, profileId, dad } = await renderConflict(
    'food_log',
    { grams: 150 },
    { grams: 200 },
  );
  await pressControl('button', /^Keep as it is/);

  backend.state.removeMember(backend.state.tables.profiles[profileId], dad.id);
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(screen.getByText(/changed by Dad/)).toBeOnTheScreen();
});

test('a target of an unknown nutrient is announced, and no limit shows what is left', async () => {
  const records = [createFoodLogEdit(BANANA_ID, 55)];
  await renderApp('/', {
    records,
    targets: [...SAMPLE_TARGET_EDITS, createTargetEdit('his', 100)],
  });

  expect(screen.getByText(/can’t fully show: target\./)).toBeOnTheScreen();
  expect(screen.queryByText(/\d+ mg left/)).toBeNull();
});

test.each(['/', '/emergency-card', '/trends'])(
  '%s opens with an unknown disorder and an unknown schedule',
  async (path) => {
    const { edits } = createSampleMedication('Kuvan', { schedule: { kind: 'tapering' } });

    await renderApp(path, { profile: { disorder: 'GA1' }, records: edits });

    expect(
      (await screen.findAllByText(/update Aminote|Metabolic disorder/i)).length,
    ).toBeGreaterThan(0);
  },
);

test('a dose with an unknown status is not shown as due', async () => {
  const { edits, createDoseEdit } = createSampleMedication('Kuvan');
  const dose = createDoseEdit(getDateDaysAgo(0), '08:00', { status: 'half_given' });

  await renderApp('/medications/doses', { records: [...edits, dose] });

  expect(await screen.findByText(/update Aminote to see this dose/)).toBeOnTheScreen();
  expect(screen.getByText(/0 of 1 taken/)).toBeOnTheScreen();
});

test('a report that would count a dose of unknown status asks for an update', async () => {
  const { edits, createDoseEdit } = createSampleMedication('Kuvan');
  const dose = createDoseEdit(getDateDaysAgo(1), '08:00', { status: 'refused' });
  const { sharedDocuments } = await renderApp('/reports', { records: [...edits, dose] });

  await pressControl('button', 'Share PDF report');

  expect(screen.getByText('Update Aminote to continue.')).toBeOnTheScreen();
  expect(sharedDocuments).toEqual([]);
});

test.each([
  [/^Spreadsheet/, 'Kuvan,Unknown (update Aminote)'],
  [/^Data file/, '"status": null'],
])('the export %s does not state a dose of unknown status as taken', async (name, expected) => {
  const { edits, createDoseEdit } = createSampleMedication('Kuvan');
  const dose = createDoseEdit(getDateDaysAgo(1), '08:00', { status: 'refused' });
  const { sharedDocuments } = await renderApp('/settings/export', { records: [...edits, dose] });

  await pressControl('button', name);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(sharedDocuments[0].content).toContain(expected);
});

test('a profile with an unknown relationship opens', async () => {
  await renderApp('/emergency-card', { profile: { relationship: 'ward' } });

  expect(screen.getByText(/can’t fully show: profile\./)).toBeOnTheScreen();
});

/** The user records a dose for Dad's child offline, and Dad removes them before it is sent. */
async function renderUnsentDose(status) {
  const app = await renderApp('/');
  const { backend, phone, stores, user } = app;
  const { edits, createDoseEdit } = createSampleMedication('Kuvan');
  const dad = seedUser(backend, 'dad@example.com', 'Dad');
  const profileId = seedProfile(backend, dad, SAMPLE_PROFILE, edits);
  const session = stores.session.getSession();
  await act(async () => {
    seedCaregiver(backend, profileId, user);
    await session.syncNow();
    phone.setOnline(false);
    await session.saveEdits(profileId, [createDoseEdit(getDateDaysAgo(0), '08:00', { status })]);
    backend.state.removeMember(backend.state.tables.profiles[profileId], user.id);
    phone.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
  });
}

test('a removed caregiver is urged to tell the family about an unsent dose', async () => {
  await renderUnsentDose('taken');

  expect(screen.getByText('The family hasn’t seen a dose that you recorded')).toBeOnTheScreen();
  await pressControl('button', 'Review');
  expect(screen.getByText('Dose: Kuvan')).toBeOnTheScreen();
});

test('an unsent skip does not read as a dose that was given', async () => {
  await renderUnsentDose('skipped');

  await pressControl('button', 'Review');

  expect(screen.getByText('Skipped dose: Kuvan')).toBeOnTheScreen();
});

test('a sitter whose amount for a plan differs from the owner’s is told to tell the family', async () => {
  const { backend, phone, stores, user } = await renderApp('/');
  const dad = seedUser(backend, 'dad@example.com', 'Dad');
  const profileId = seedProfile(backend, dad, SAMPLE_PROFILE);
  const session = stores.session.getSession();
  function createAnswerEdit(grams) {
    const { entity, data } = createFoodLogEdit(BANANA_ID, grams);
    return { entity, data: { ...data, plannedEntryId: '5f0c1c0e-8a57-4a0b-9d57-0d2f6f1f7a11' } };
  }
  await act(async () => {
    seedCaregiver(backend, profileId, user, { role: 'sitter' });
    await session.syncNow();
    phone.setOnline(false);
    seedRecords(backend, dad, profileId, [createAnswerEdit(100)]);
    await jest.advanceTimersByTimeAsync(1000);
    await session.saveEdits(profileId, [createAnswerEdit(50)]);
    phone.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
  });

  await pressControl('button', 'Review');

  expect(screen.getByText(/^Someone else already logged this planned food/)).toBeOnTheScreen();
  expect(screen.getByText('The family hasn’t seen this. Tell them about it.')).toBeOnTheScreen();
});

test('Doses says when this phone is not synced', async () => {
  const app = await renderApp('/medications/doses');

  await act(async () => app.phone.setOnline(false));

  expect(screen.getByText('This phone isn’t synced')).toBeOnTheScreen();
});
