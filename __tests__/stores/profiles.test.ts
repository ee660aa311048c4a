import { z } from 'zod';

import { createLogEdit } from '@/dev/backend/sampleData';
import { seedCaregiver, seedProfile } from '@/dev/backend/seeding';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { API_LIMITS } from '@/types/apiLimits';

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

const NOTE = { name: 'note', scope: 'profile', schema: z.string(), defaultValue: '' };

async function createCaregiverPhone() {
  const family = await createFamily([createLogEdit('2026-01-05', 50), createLogEdit(TODAY, 60)]);
  const app = await startApp(family.backend, CAREGIVER_EMAIL);
  const { state } = family.backend;
  const removeCaregiver = () =>
    state.removeMember(state.tables.profiles[family.profileId], family.caregiver.id);
  return { ...family, app, removeCaregiver };
}

test('a profile created during a pull is not purged by that pull', async () => {
  const { app } = await createFamily();
  const releaseResponses = app.holdResponses();
  void app.session.syncNow();
  await advanceTime();
  const profileId = await app.session.createProfile(SAMPLE_PROFILE, [createLogEdit(TODAY, 40)]);

  await releaseResponses();

  expect(app.data).toMatchObject({ activeProfile: { id: profileId }, pendingCount: 0 });
  expect(app.listGrams(profileId)).toEqual([40]);
});

test('the active profile survives a restart', async () => {
  const { app } = await createFamily();
  const profileId = await app.session.createProfile({ ...SAMPLE_PROFILE, displayName: 'Zoe' });

  await app.launch();

  expect(app.data.activeProfile.id).toBe(profileId);
});

test('a profile that arrives by sync does not become active, now or after a restart', async () => {
  const { app, backend, owner, profileId } = await createFamily();

  seedProfile(backend, owner, { ...SAMPLE_PROFILE, displayName: 'Aaron' });
  await advanceTime();
  expect(app.data.profiles).toHaveLength(2);
  expect(app.data.activeProfile.id).toBe(profileId);

  await app.launch();
  expect(app.data.activeProfile.id).toBe(profileId);
});

test('a pull without changes keeps the identity of the profiles', async () => {
  const { app } = await createFamily();
  const { profiles, activeProfile } = app.data;

  await app.session.syncNow();

  expect(app.data.profiles).toBe(profiles);
  expect(app.data.activeProfile).toBe(activeProfile);
});

test('saving a whole profile record uploads only its data', async () => {
  const { app, backend, profileId } = await createFamily();

  await app.session.saveEdits(profileId, [
    { entity: 'profile', data: { ...app.data.activeProfile, displayName: 'May' } },
  ]);
  await advanceTime();

  const { state } = backend;
  expect(state.getProfileData(state.tables.profiles[profileId])).toEqual({
    ...SAMPLE_PROFILE,
    displayName: 'May',
  });
});

describe('a removed caregiver’s phone', () => {
  test('keeps nothing of the profile', async () => {
    const { app, profileId, removeCaregiver } = await createCaregiverPhone();
    const onProfilePurged = jest.fn();
    app.stores.events.profilePurged.subscribe(onProfilePurged);
    await app.session.database.updateLocalState(NOTE, profileId, () => 'Private note');

    removeCaregiver();
    await advanceTime();

    expect(app.data.profiles).toEqual([]);
    expect(app.storedText).not.toMatch(/Mia|Potatoes|Private note/);
    expect(onProfilePurged.mock.calls).toEqual([[profileId]]);
  });

  test('keeps its unsent entry as refused, so that the user can tell the family', async () => {
    const { app, profileId, removeCaregiver } = await createCaregiverPhone();
    app.phone.setOnline(false);
    await app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);
    removeCaregiver();

    app.phone.setOnline(true);
    await advanceTime();

    expect(app.data.refusals).toMatchObject([
      { code: 'not_a_member', edit: { entity: 'food_log', data: { grams: 40 } } },
    ]);
  });

  test('refuses a later save to the profile', async () => {
    const { app, profileId, removeCaregiver } = await createCaregiverPhone();
    removeCaregiver();
    await advanceTime();

    await expect(
      app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]),
    ).rejects.toMatchObject({ code: 'not_a_member' });
  });

  test.each([0, 1, 2, 3, 4])(
    'gets the whole history on rejoining, after a crash at write %i of the purge',
    async (writeCount) => {
      const { app, backend, caregiver, profileId, removeCaregiver } = await createCaregiverPhone();
      let remainingWriteCount = writeCount;
      app.phone.keyValueStore.beforeMutation = () => {
        if (remainingWriteCount-- <= 0) throw new Error('The phone crashed.');
      };
      removeCaregiver();
      await advanceTime();
      await app.stores.stop();
      app.phone.keyValueStore.beforeMutation = () => undefined;

      seedCaregiver(backend, profileId, caregiver);
      await app.launch();
      await advanceTime();
      await app.session.readRecords(profileId, 'food_log');

      expect(app.listGrams(profileId)).toEqual([50, 60]);
    },
  );
});

test('leaving a profile uploads the queued entries first', async () => {
  const { app, backend, profileId } = await createCaregiverPhone();
  await app.session.database.saveEdits(profileId, [createLogEdit(TODAY, 40)]);

  await app.session.leaveProfile(profileId);

  expect(app.data.profiles).toEqual([]);
  expect((await startApp(backend, OWNER_EMAIL)).listGrams(profileId)).toEqual([40, 50, 60]);
});

test('leaving a profile is refused while its queued entries cannot be uploaded', async () => {
  const { app, profileId } = await createCaregiverPhone();
  app.interceptRequest = (request, send) =>
    request.url.includes('/sync') ? Promise.reject(new TypeError('lost')) : send();
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);

  await expect(app.session.leaveProfile(profileId)).rejects.toMatchObject({ code: 'offline' });

  expect(app.data).toMatchObject({ activeProfile: { id: profileId }, pendingCount: 1 });
});

test('deleting the active profile purges it and activates another', async () => {
  const { app, profileId } = await createFamily();
  const deletedId = await app.session.createProfile({ ...SAMPLE_PROFILE, displayName: 'Zoe' });

  await app.session.deleteProfile(deletedId);

  expect(app.data.activeProfile.id).toBe(profileId);
  expect(app.storedText).not.toContain('Zoe');
});

test('a profile above the limit is refused at once, also offline', async () => {
  const { app } = await createFamily();
  app.phone.setOnline(false);
  while (app.data.profiles.length < API_LIMITS.maxOwnedProfiles) {
    await app.session.createProfile(SAMPLE_PROFILE);
  }

  await expect(app.session.createProfile(SAMPLE_PROFILE)).rejects.toMatchObject({
    code: 'profile_limit_reached',
  });
});
