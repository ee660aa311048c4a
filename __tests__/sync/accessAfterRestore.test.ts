import { createLogEdit } from '@/dev/backend/sampleData';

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

async function backUpFamily() {
  const family = await createFamily([createLogEdit(TODAY, 10)]);
  const caregiverApp = await startApp(family.backend, CAREGIVER_EMAIL);
  const backup = family.backend.createBackup();
  await advanceTime(1000);
  const restoreBackup = async () => {
    await advanceTime(1000);
    family.backend.restoreBackup(backup);
  };
  return { ...family, caregiverApp, restoreBackup };
}

async function signInAgain(app, email) {
  await app.launch();
  await advanceTime();
  await app.signIn(email);
}

function removeCaregiver({ app, profileId, caregiver }) {
  const path = { profileId, userId: caregiver.id };
  return app.session.api.DELETE('/profiles/{profileId}/members/{userId}', { params: { path } });
}

test('a caregiver waits until the owner’s phone has confirmed them', async () => {
  const { app, caregiverApp, profileId, restoreBackup } = await backUpFamily();
  await restoreBackup();
  await signInAgain(caregiverApp, CAREGIVER_EMAIL);
  expect(caregiverApp.data).toMatchObject({ profiles: [], pausedProfiles: [{ id: profileId }] });

  await signInAgain(app, OWNER_EMAIL);

  expect(caregiverApp.data).toMatchObject({ profiles: [{ id: profileId }], pausedProfiles: [] });
});

test('a removed caregiver regains nothing, before or after the owner returns', async () => {
  const family = await backUpFamily();
  const { app, caregiverApp, profileId } = family;
  await removeCaregiver(family);
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 20)]);
  await family.restoreBackup();

  await signInAgain(caregiverApp, CAREGIVER_EMAIL);
  expect(caregiverApp.storedText).not.toContain('Potatoes');
  await signInAgain(app, OWNER_EMAIL);

  expect(caregiverApp.storedText).not.toContain('Potatoes');
  expect(app.data.activeProfile.members).toHaveLength(1);
});

test('an owner’s phone that missed a removal cannot undo its replay', async () => {
  const family = await backUpFamily();
  const staleApp = await startApp(family.backend, OWNER_EMAIL);
  await staleApp.stores.stop();
  await removeCaregiver(family);
  await family.restoreBackup();

  await family.app.launch();
  await signInAgain(staleApp, OWNER_EMAIL);
  await signInAgain(family.caregiverApp, CAREGIVER_EMAIL);

  expect(family.caregiverApp.data.profiles).toEqual([]);
});

test('a deleted profile is deleted again before its owner signs in', async () => {
  const { app, backend, profileId, restoreBackup } = await backUpFamily();
  await app.session.deleteProfile(profileId);
  await restoreBackup();

  await app.session.syncNow();
  await advanceTime();

  expect(backend.state.tables.profiles).toEqual({});
});

test('a deleted account is deleted again when its phone next opens the app', async () => {
  const { app, backend, owner, restoreBackup } = await backUpFamily();
  await app.stores.session.actions.deleteAccount();
  await restoreBackup();

  await app.launch();
  await advanceTime();

  expect([backend.state.tables.users[owner.id], backend.state.tables.profiles]).toEqual([
    undefined,
    {},
  ]);
});

test('a profile that was handed over returns to its new owner', async () => {
  const { app, caregiverApp, caregiver, profileId, restoreBackup } = await backUpFamily();
  const params = { path: { profileId } };
  const [offer, acceptance] = [{ userId: caregiver.id }, { relationship: 'dependent' }];
  await app.session.api.PUT('/profiles/{profileId}/transfer', { params, body: offer });
  await caregiverApp.session.api.POST('/profiles/{profileId}/transfer/accept', {
    params,
    body: acceptance,
  });
  await restoreBackup();

  await signInAgain(caregiverApp, CAREGIVER_EMAIL);
  await signInAgain(app, OWNER_EMAIL);

  expect([app, caregiverApp].map(({ data }) => data.activeProfile.role)).toEqual([
    'caregiver',
    'owner',
  ]);
});
