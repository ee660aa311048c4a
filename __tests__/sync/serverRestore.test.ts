import { createLogEdit } from '@/dev/backend/sampleData';
import { seedCaregiver } from '@/dev/backend/seeding';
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

  backend.restoreBackup(backup);
  await app.session.syncNow();

  expect(await listServerGrams(backend, profileId)).toEqual([20]);
});

test('a profile created after the backup returns, with its queued entries', async () => {
  const { app, backend } = await createFamily();
  const backup = backend.createBackup();
  const profileId = await app.session.createProfile(SAMPLE_PROFILE, [createLogEdit(TODAY, 10)]);
  await advanceTime();

  backend.restoreBackup(backup);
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

  backend.restoreBackup(backup);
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

  backend.restoreBackup(backup);
  await caregiverApp.session.saveEdits(profileId, [
    { entity: 'profile', data: { ...SAMPLE_PROFILE, displayName: 'May' } },
  ]);
  await advanceTime();

  expect(backend.state.tables.profiles[profileId]).toBeUndefined();
});
