import { MemoryBackend } from '@/dev/backend/memoryBackend';
import { createLogEdit } from '@/dev/backend/sampleData';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';

import {
  advanceTime,
  CAREGIVER_EMAIL,
  createFamily,
  installFakeClock,
  OTHER_USER_EMAIL,
  OWNER_EMAIL,
  startApp,
  TODAY,
} from '../support/syncHarness';

installFakeClock();

async function expireSessionWithQueuedEntry({ app, backend, profileId }) {
  backend.state.expireSessions();
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);
  await advanceTime();
}

test('the session and its entries survive a restart without a connection', async () => {
  const { app, profileId } = await createFamily([createLogEdit(TODAY, 60)]);
  app.phone.setOnline(false);
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);

  await app.launch();

  expect(app.data.activeProfile).toMatchObject({ id: profileId, role: 'owner' });
  expect(app.listGrams(profileId)).toEqual([40, 60]);
});

test('a token that outlived an uninstall is not a session', async () => {
  const { app } = await createFamily();
  app.phone.keyValueStore.entries.clear();

  await app.launch();

  expect(app.stores.session.getState().user).toBeNull();
});

test('a token that outlived an uninstall is removed from the keychain', async () => {
  const { app } = await createFamily();
  app.phone.keyValueStore.entries.clear();

  await app.launch();
  await advanceTime();

  expect(await app.phone.services.tokenStore.getToken()).toBeNull();
});

describe('after a 401', () => {
  test('the user is signed out and the data is kept, also after a restart', async () => {
    const family = await createFamily();
    await expireSessionWithQueuedEntry(family);

    await family.app.launch();

    expect(family.app.stores.session.getState()).toMatchObject({
      user: null,
      expiredUser: { email: OWNER_EMAIL },
    });
    expect(family.app.data).toMatchObject({ pendingCount: 1, profiles: [{ displayName: 'Mia' }] });
  });

  test('another user neither sees nor uploads the queued entry', async () => {
    const family = await createFamily();
    await expireSessionWithQueuedEntry(family);

    await family.app.signIn(CAREGIVER_EMAIL);

    expect(family.app.listGrams(family.profileId)).toEqual([]);
  });

  test.each([
    ['the same user', OWNER_EMAIL, 0],
    ['another user', OTHER_USER_EMAIL, 1],
  ])(
    'a sign-in by %s (%s) announces %i wipes, which delete report files',
    async (_description, email, wipeCount) => {
      const family = await createFamily();
      const onSignedOut = jest.fn();
      family.app.stores.events.signedOut.subscribe(onSignedOut);
      await expireSessionWithQueuedEntry(family);

      await family.app.signIn(email);

      expect(onSignedOut).toHaveBeenCalledTimes(wipeCount);
    },
  );

  test('the queued entry uploads at its user’s next sign-in, even after another user’s', async () => {
    const family = await createFamily([createLogEdit(TODAY, 60)]);
    const { app, backend, profileId } = family;
    await expireSessionWithQueuedEntry(family);
    await app.signIn(OTHER_USER_EMAIL);
    await app.stores.session.actions.signOut();

    await app.signIn(OWNER_EMAIL);

    expect(app.listGrams(profileId)).toEqual([40, 60]);
    expect((await startApp(backend, CAREGIVER_EMAIL)).listGrams(profileId)).toEqual([40, 60]);
  });
});

describe('account deletion', () => {
  test('wipes the phone', async () => {
    const { app } = await createFamily([createLogEdit(TODAY, 60)]);

    await app.stores.session.actions.deleteAccount();
    await advanceTime();

    expect([...app.phone.keyValueStore.entries.keys()]).toEqual([
      'formatVersion',
      expect.stringMatching(/receipts$/),
    ]);
    expect(app.stores.session.getState()).toMatchObject({ user: null, expiredUser: null });
  });

  test('wipes the user’s other phone, unsent entries included', async () => {
    const { app, backend, profileId } = await createFamily([createLogEdit(TODAY, 60)]);
    const otherApp = await startApp(backend, OWNER_EMAIL);
    otherApp.phone.setOnline(false);
    await otherApp.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);
    await app.stores.session.actions.deleteAccount();

    otherApp.phone.setOnline(true);
    await advanceTime();

    expect([...otherApp.phone.keyValueStore.entries.keys()]).toEqual(['formatVersion']);
    expect(otherApp.stores.session.getState()).toMatchObject({
      expiredUser: null,
      isRevoked: true,
    });
  });

  test.each([
    ['launch', (app) => app.launch()],
    ['return to the foreground', (app) => app.phone.enterForeground()],
  ])('wipes a phone whose session had expired, at its next %s', async (_event, openApp) => {
    const family = await createFamily([createLogEdit(TODAY, 60)]);
    await expireSessionWithQueuedEntry(family);
    const otherApp = await startApp(family.backend, OWNER_EMAIL);
    await otherApp.stores.session.actions.deleteAccount();

    await openApp(family.app);
    await advanceTime();

    expect([...family.app.phone.keyValueStore.entries.keys()]).toEqual(['formatVersion']);
    expect(family.app.stores.session.getState().isRevoked).toBe(true);
  });

  test('leaves an expired phone nothing to upload into a new account of that address', async () => {
    const family = await createFamily([createLogEdit(TODAY, 60)]);
    await expireSessionWithQueuedEntry(family);
    const otherApp = await startApp(family.backend, OWNER_EMAIL);
    await otherApp.stores.session.actions.deleteAccount();

    await family.app.signIn(OWNER_EMAIL);

    expect(family.app.data).toMatchObject({ profiles: [], pendingCount: 0, refusals: [] });
  });

  test('changes nothing while offline', async () => {
    const { app, profileId } = await createFamily([createLogEdit(TODAY, 60)]);
    app.phone.setOnline(false);

    await expect(app.stores.session.actions.deleteAccount()).rejects.toMatchObject({
      code: 'offline',
    });

    expect(app.listGrams(profileId)).toEqual([60]);
  });
});

test('a new display name is stored and reaches the care team', async () => {
  const { app, backend } = await createFamily();
  const caregiverApp = await startApp(backend, CAREGIVER_EMAIL);

  await app.stores.session.actions.updateDisplayName('Alex');
  await advanceTime();
  await app.launch();

  expect(app.stores.session.getState().user.displayName).toBe('Alex');
  expect(caregiverApp.data.activeProfile.members[0].displayName).toBe('Alex');
});

test('a first profile is usable offline after a restart, before any pull has succeeded', async () => {
  const app = await startApp(new MemoryBackend(), OWNER_EMAIL);
  await app.stores.session.actions.signOut();
  app.interceptRequest = (request, send) =>
    request.url.includes('/sync') ? Promise.reject(new TypeError('lost')) : send();
  await app.signIn(OTHER_USER_EMAIL);
  await app.session.createProfile(SAMPLE_PROFILE);

  await app.launch();

  expect(app.data).toMatchObject({ isDownloading: false, activeProfile: { displayName: 'Mia' } });
});

test('a new display name reaches the user’s other phone', async () => {
  const { app, backend } = await createFamily();
  const otherApp = await startApp(backend, OWNER_EMAIL);

  await app.stores.session.actions.updateDisplayName('Alex');
  await advanceTime();
  await otherApp.load();

  expect(otherApp.stores.session.getState().user.displayName).toBe('Alex');
});
