import { createLogEdit } from '@/dev/backend/sampleData';
import { restoreKeepingSessions, seedCaregiver } from '@/dev/backend/seeding';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';

import {
  advanceTime,
  CAREGIVER_EMAIL,
  createFamily,
  installFakeClock,
  OWNER_EMAIL,
  startApp,
  TODAY,
} from '../support/syncHarness';

installFakeClock();

async function listServerGrams(backend, profileId) {
  return (await startApp(backend, OWNER_EMAIL)).listGrams(profileId);
}

test('entries and deletions made after the backup return to the server', async () => {
  const { app, backend, profileId } = await createFamily([createLogEdit(TODAY, 10)]);
  const backup = backend.createBackup();
  const [{ id }] = app.listRecords(profileId);
  await app.session.saveEdits(profileId, [
    createLogEdit(TODAY, 20),
    { entity: 'food_log', data: null, id },
  ]);
  await advanceTime();

  restoreKeepingSessions(backend, backup);
  await app.session.syncNow();

  expect(await listServerGrams(backend, profileId)).toEqual([20]);
});

test('a profile created after the backup returns, with its queued entries', async () => {
  const { app, backend } = await createFamily();
  const backup = backend.createBackup();
  const profileId = await app.session.createProfile(SAMPLE_PROFILE, [createLogEdit(TODAY, 10)]);
  await advanceTime();

  restoreKeepingSessions(backend, backup);
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 20)]);
  await advanceTime();

  expect(await listServerGrams(backend, profileId)).toEqual([10, 20]);
  expect(app.data.refusals).toEqual([]);
});

test('a caregiver’s phone does not recreate a lost profile as its owner', async () => {
  const { app, backend, caregiver } = await createFamily();
  const caregiverApp = await startApp(backend, CAREGIVER_EMAIL);
  const backup = backend.createBackup();
  const profileId = await app.session.createProfile(SAMPLE_PROFILE);
  await advanceTime();
  seedCaregiver(backend, profileId, caregiver);
  await advanceTime();

  restoreKeepingSessions(backend, backup);
  await caregiverApp.session.syncNow();

  expect(backend.state.tables.profiles[profileId]).toBeUndefined();
});

test('a session newer than the backup restores its entries after the next sign-in', async () => {
  const { backend, profileId, app: ownerApp } = await createFamily();
  await ownerApp.stores.stop();
  const backup = backend.createBackup();
  const app = await startApp(backend, CAREGIVER_EMAIL);
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 20)]);
  await advanceTime();

  backend.restoreBackup(backup);
  await app.session.syncNow();
  await advanceTime();
  await app.signIn(CAREGIVER_EMAIL);
  await (await ownerApp.launch()).signIn(OWNER_EMAIL);

  expect(await listServerGrams(backend, profileId)).toEqual([20]);
});

test('a caregiver’s queued profile edit does not recreate a lost profile as its owner', async () => {
  const { app, backend, caregiver } = await createFamily();
  const caregiverApp = await startApp(backend, CAREGIVER_EMAIL);
  const backup = backend.createBackup();
  const profileId = await app.session.createProfile(SAMPLE_PROFILE);
  await advanceTime();
  seedCaregiver(backend, profileId, caregiver);
  await advanceTime();

  restoreKeepingSessions(backend, backup);
  await caregiverApp.session.saveEdits(profileId, [
    { entity: 'profile', data: { ...SAMPLE_PROFILE, displayName: 'May' } },
  ]);
  await advanceTime();

  expect(backend.state.tables.profiles[profileId]).toBeUndefined();
});

describe('a caregiver who joined after the backup', () => {
  /** The entries of 10 g, uploaded, and 20 g, queued, are on the caregiver's phone alone. */
  async function loseMembership() {
    const { app: ownerApp, backend, caregiver } = await createFamily();
    const app = await startApp(backend, CAREGIVER_EMAIL);
    const backup = backend.createBackup();
    const profileId = await ownerApp.session.createProfile(SAMPLE_PROFILE);
    await advanceTime();
    ownerApp.phone.setOnline(false);
    seedCaregiver(backend, profileId, caregiver);
    await app.session.syncNow();
    await app.session.saveEdits(profileId, [createLogEdit(TODAY, 10)]);
    await advanceTime();
    restoreKeepingSessions(backend, backup);
    await app.session.saveEdits(profileId, [createLogEdit(TODAY, 20)]);
    await advanceTime();
    return { app, ownerApp, backend, caregiver, profileId };
  }

  test('no longer sees the profile', async () => {
    const { app, profileId } = await loseMembership();

    expect(app.data.profiles.map(({ id }) => id)).not.toContain(profileId);
  });

  test('uploads the entries after a restart and a new invite', async () => {
    const { app, ownerApp, backend, caregiver, profileId } = await loseMembership();
    await app.launch();
    ownerApp.phone.setOnline(true);
    await ownerApp.session.syncNow();

    seedCaregiver(backend, profileId, caregiver);
    await app.session.syncNow();

    expect(await listServerGrams(backend, profileId)).toEqual([10, 20]);
    expect(app.data).toMatchObject({ pendingCount: 0, refusals: [] });
  });

  test('loses the phone’s copy after 30 days without an invite', async () => {
    const { app } = await loseMembership();

    jest.setSystemTime(Date.now() + 31 * 86_400_000);
    await app.session.syncNow();

    expect(app.storedText).not.toContain('"grams\\":10');
    expect(app.data.refusals).toMatchObject([
      { code: 'not_a_member', edit: { data: { grams: 20 } } },
    ]);
  });
});

test('a caregiver’s edit of the profile returns to the server', async () => {
  const { app: ownerApp, backend, profileId } = await createFamily();
  await ownerApp.stores.stop();
  const app = await startApp(backend, CAREGIVER_EMAIL);
  const backup = backend.createBackup();
  await app.session.saveEdits(profileId, [
    { entity: 'profile', data: { ...SAMPLE_PROFILE, displayName: 'May' } },
  ]);
  await advanceTime();

  restoreKeepingSessions(backend, backup);
  await ownerApp.launch();
  await advanceTime();

  expect((await startApp(backend, OWNER_EMAIL)).data.activeProfile.displayName).toBe('May');
});

test.each([
  ['owner', 0],
  ['caregiver', 1],
])('entries keep their authors when the %s’s phone syncs first', async (_role, firstIndex) => {
  const { app, backend, owner, caregiver, profileId } = await createFamily();
  const apps = [app, await startApp(backend, CAREGIVER_EMAIL)];
  const backup = backend.createBackup();
  await apps[0].session.saveEdits(profileId, [createLogEdit('2027-03-01', 10)]);
  await apps[1].session.saveEdits(profileId, [createLogEdit('2027-03-02', 20)]);
  await advanceTime();
  for (const { stores } of apps) await stores.stop();

  restoreKeepingSessions(backend, backup);
  for (const index of [firstIndex, 1 - firstIndex]) {
    await apps[index].launch();
    await advanceTime();
  }

  const records = (await startApp(backend, OWNER_EMAIL)).listRecords(profileId);
  expect(records.map(({ enteredBy }) => enteredBy)).toEqual([owner.id, caregiver.id]);
});
