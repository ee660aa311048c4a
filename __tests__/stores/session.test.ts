import { MemoryBackend } from '@/dev/backend/memoryBackend';
import { createLogEdit } from '@/dev/backend/sampleData';
import { seedRecords } from '@/dev/backend/seeding';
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

const OTHER_USER_EMAIL = 'kim@example.com';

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

describe('sign-out', () => {
  test('wipes the entries even if the keychain fails', async () => {
    const { app } = await createFamily([createLogEdit(TODAY, 60)]);
    jest
      .spyOn(app.phone.services.tokenStore, 'deleteToken')
      .mockRejectedValue(new Error('Locked.'));

    await app.stores.session.actions.signOut();

    expect(app.storedText).not.toContain('Potatoes');
  });

  test('wipes the data, also offline, and keeps the preferences', async () => {
    const { app } = await createFamily([createLogEdit(TODAY, 60)]);
    await app.stores.preferences.updatePreferences({ appearance: 'dark' });
    const onSignedOut = jest.fn();
    app.stores.events.signedOut.subscribe(onSignedOut);
    app.phone.setOnline(false);

    await app.stores.session.actions.signOut();

    expect([...app.phone.keyValueStore.entries.keys()]).toEqual([
      'formatVersion',
      'v2/preferences',
    ]);
    expect(onSignedOut).toHaveBeenCalledTimes(1);
  });

  test('revokes the session on the server', async () => {
    const { app, backend } = await createFamily();
    const token = await app.phone.services.tokenStore.getToken();

    await app.stores.session.actions.signOut();
    await advanceTime();

    expect(backend.state.findSessionUser(token)).toBeUndefined();
  });

  test.each([
    ['reconnecting', async () => {}],
    ['a restart', (app) => app.launch()],
  ])('offline revokes the session and deletes the token after %s', async (_event, interrupt) => {
    const { app, backend } = await createFamily();
    const { tokenStore } = app.phone.services;
    const token = await tokenStore.getToken();
    app.phone.setOnline(false);
    await app.stores.session.actions.signOut();
    await interrupt(app);

    app.phone.setOnline(true);
    await advanceTime();

    expect([backend.state.findSessionUser(token), await tokenStore.getToken()]).toEqual([
      undefined,
      null,
    ]);
  });

  test('uploads unsent entries first', async () => {
    const { app, backend, profileId } = await createFamily();
    await app.session.database.saveEdits(profileId, [createLogEdit(TODAY, 40)]);

    await app.stores.session.actions.signOut();

    expect((await startApp(backend, CAREGIVER_EMAIL)).listGrams(profileId)).toEqual([40]);
  });

  test('keeps an entry that cannot be sent for its user’s next sign-in', async () => {
    const { app, profileId } = await createFamily();
    app.phone.setOnline(false);
    await app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);
    await app.stores.session.actions.signOut();
    app.phone.setOnline(true);

    await app.signIn(OWNER_EMAIL);

    expect(app.listGrams(profileId)).toEqual([40]);
  });

  test('during a pull keeps its response from the next user and from storage', async () => {
    const { app, backend, owner, profileId } = await createFamily();
    const releaseResponses = app.holdResponses();
    seedRecords(backend, owner, profileId, [createLogEdit(TODAY, 60)]);
    await advanceTime();
    app.interceptRequest = (_request, send) => send();

    await app.stores.session.actions.signOut();
    await app.signIn(OTHER_USER_EMAIL);
    await releaseResponses();

    expect(app.listRecords(profileId)).toEqual([]);
    expect(app.storedText).not.toContain(profileId);
  });

  test('makes a late save fail, although the next user shares the profile', async () => {
    const { app, profileId } = await createFamily();
    const earlierSession = app.session;
    await app.stores.session.actions.signOut();
    await app.signIn(CAREGIVER_EMAIL);

    await expect(earlierSession.saveEdits(profileId, [createLogEdit(TODAY, 40)])).rejects.toThrow(
      'closed',
    );
  });

  test('keeps the old session’s 401 from signing out the next user', async () => {
    const { app } = await createFamily();
    const earlierApi = app.session.api;
    await app.stores.session.actions.signOut();
    await app.signIn(OTHER_USER_EMAIL);

    await expect(earlierApi.GET('/account')).rejects.toMatchObject({ status: 401 });
    await advanceTime();

    expect(app.stores.session.getState().user.email).toBe(OTHER_USER_EMAIL);
  });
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
