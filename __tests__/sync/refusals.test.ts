import { BackendError } from '@/dev/backend/errors';
import { defineRoute } from '@/dev/backend/routing';
import { createLogEdit } from '@/dev/backend/sampleData';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { readErrorLog } from '@/storage/errorLog';

import {
  advanceTime,
  createFamily,
  createTwoPhones,
  installFakeClock,
  reconnect,
  TODAY,
} from '../support/syncHarness';

installFakeClock();

/** Refuses every write until the returned function is called. */
function refuseWrites(app, code = 'invalid_input') {
  app.interceptRequest = async (request, send) => {
    if (request.method !== 'POST' || !request.url.endsWith('/sync')) return send();
    const { writes } = await request.json();
    const results = writes.map(({ writeId }) => ({
      writeId,
      outcome: 'refused',
      code,
      record: null,
    }));
    return Response.json({ epoch: app.backend.state.epoch, results, page: null });
  };
  return () => (app.interceptRequest = (_request, send) => send());
}

async function retryAll(app) {
  await app.session.retryRefusals(app.data.refusals);
  await advanceTime();
}

test('120 refused logs leave the day, outlast a restart and can all be retried', async () => {
  const { app, otherApp, profileId } = await createTwoPhones();
  const acceptWrites = refuseWrites(app);
  await app.session.saveEdits(
    profileId,
    Array.from({ length: 120 }, () => createLogEdit(TODAY, 5)),
  );
  await advanceTime();
  await app.launch();
  expect([app.listGrams(profileId).length, app.data.refusals.length]).toEqual([0, 120]);

  acceptWrites();
  await retryAll(app);

  expect([otherApp.listGrams(profileId).length, app.data.refusals.length]).toEqual([120, 0]);
});

test('retrying a log of a refused profile brings the profile back too', async () => {
  const { app } = await createFamily();
  const acceptWrites = refuseWrites(app, 'profile_limit_reached');
  const profileId = await app.session.createProfile(SAMPLE_PROFILE, [createLogEdit(TODAY, 40)]);
  await advanceTime();
  expect(app.data.profiles).toHaveLength(1);

  acceptWrites();
  await app.session.retryRefusals(
    app.data.refusals.filter(({ edit }) => edit.entity === 'food_log'),
  );
  await advanceTime();

  expect(app.data).toMatchObject({ profiles: { length: 2 }, refusals: [], pendingCount: 0 });
  expect(app.listGrams(profileId)).toEqual([40]);
});

test('a valid edit on top of a refused one is accepted without it', async () => {
  const { app, profileId } = await createFamily([createLogEdit(TODAY, 60)]);
  const [{ id }] = app.listRecords(profileId);
  app.phone.setOnline(false);
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 9000, id)]);
  const data = { ...app.listRecords(profileId)[0], meal: 'dinner' };
  await app.session.saveEdits(profileId, [{ entity: 'food_log', id, data }]);

  await reconnect(app);

  expect(app.listRecords(profileId)).toMatchObject([{ grams: 60, meal: 'dinner' }]);
  expect(app.data.refusals).toHaveLength(1);
});

test('a profile that a restored server refuses is kept whole, and returns on Retry', async () => {
  const { app, backend } = await createFamily();
  const backup = backend.createBackup();
  const profileId = await app.session.createProfile(SAMPLE_PROFILE, [createLogEdit(TODAY, 40)]);
  await advanceTime();
  const { epoch } = backend.state;
  backend.state.tables.profiles = JSON.parse(backup).profiles;
  backend.state.epoch = `${epoch}-restored`;
  const acceptWrites = refuseWrites(app, 'profile_limit_reached');
  await app.session.syncNow();
  expect(app.data.refusals.map(({ edit }) => edit.data?.grams)).toContain(40);

  acceptWrites();
  await retryAll(app);

  expect(app.listGrams(profileId)).toEqual([40]);
  expect(app.data.profiles).toHaveLength(2);
});

test('an app that the server no longer serves keeps logging, and keeps its outbox', async () => {
  const { app, backend, profileId } = await createFamily();
  backend.overrideRoute(
    defineRoute('post', '/sync', () => {
      throw new BackendError(426, 'update_required');
    }),
  );

  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);
  await advanceTime();

  expect(app.listGrams(profileId)).toEqual([40]);
  expect(app.data).toMatchObject({ failure: 'outdated', pendingCount: 1, refusals: [] });
});

test('a defect in the app is logged, and not retried as a server failure', async () => {
  const { app } = await createFamily();
  app.interceptRequest = async () => Response.json({ epoch: app.backend.state.epoch });
  await app.session.syncNow();
  const requestCount = app.requests.length;

  await advanceTime(3_600_000);

  expect([app.data.failure, app.requests.length]).toEqual(['unexpected', requestCount]);
  expect(await readErrorLog(app.phone.services)).toMatchObject([{ source: 'sync' }]);
});
