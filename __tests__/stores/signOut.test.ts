import { createLogEdit } from '@/dev/backend/sampleData';
import { seedRecords } from '@/dev/backend/seeding';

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
