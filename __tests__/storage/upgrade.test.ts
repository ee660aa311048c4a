import { MemoryBackend } from '@/dev/backend/memoryBackend';
import { MemoryKeyValueStore } from '@/dev/backend/memoryKeyValueStore';
import { createLogEdit } from '@/dev/backend/sampleData';
import { seedRecords, seedUser } from '@/dev/backend/seeding';
import { applyWrite } from '@/dev/backend/syncRoutes';
import { openStorage } from '@/storage/migrations';
import { UserDatabase } from '@/storage/userDatabase';
import { Synchronizer } from '@/sync/synchronizer';
import { addDays } from '@/utils/dates';

import storedFormat1 from '../fixtures/storedFormat1.json';
import storedFormat2 from '../fixtures/storedFormat2.json';
import {
  CAREGIVER_EMAIL,
  createFamily,
  installFakeClock,
  OWNER_EMAIL,
  startApp,
  TestApp,
  TODAY,
} from '../support/syncHarness';

installFakeClock();

const copyEntries = (entries) => entries;

/** A fixture is what a released app wrote. Never edit one; add one for each new format. */
async function openFixture(fixture, backend = new MemoryBackend()) {
  const app = new TestApp(backend);
  for (const [key, value] of Object.entries(fixture)) {
    app.phone.keyValueStore.entries.set(key, JSON.stringify(value));
  }
  await app.phone.services.tokenStore.setToken('token');
  await app.load();
  await app.session.database.loadAllHistory();
  return app;
}

const listStoredChanges = (fixture) =>
  Object.entries(fixture).flatMap(([key, value]) => {
    const [profileId, entity] = key.split('/').slice(-2);
    return key.includes('dated/') ? value.map((change) => ({ ...change, profileId, entity })) : [];
  });

describe.each([
  [1, storedFormat1],
  [2, storedFormat2],
])('a phone that was left in format %i', (_version, fixture) => {
  test('keeps its user, profile and preferences', async () => {
    const { stores, data } = await openFixture(fixture);

    expect(stores.session.getState().user.email).toBe('alex@example.com');
    expect(data.activeProfile).toMatchObject({ displayName: 'Mia', role: 'owner' });
    expect(stores.preferences.getState().appearance).toBe('dark');
  });

  test('keeps its entries, queued writes, refused entry and cursor', async () => {
    const app = await openFixture(fixture);

    expect(app.listGrams(app.data.activeProfile.id)).toEqual([10, 25, 30]);
    expect(app.data).toMatchObject({
      pendingCount: 2,
      refusals: [{ code: 'invalid_input', edit: { data: { grams: expect.any(Number) } } }],
    });
    expect(app.session.database.replica.checkpoint.cursor).not.toBeNull();
  });

  test('can read every record', async () => {
    const { data } = await openFixture(fixture);

    const missingChanges = listStoredChanges(fixture).filter(
      (change) =>
        change.data &&
        !data.index.getEntityIndex(change.profileId, change.entity).getRecord(change.id),
    );
    expect([missingChanges, data.index.listUnreadableRecords()]).toEqual([[], []]);
  });
});

test('a conflict notice of format 2 is kept', async () => {
  expect((await openFixture(storedFormat2)).data.conflictNotices).toHaveLength(1);
});

test('an unsent edit of format 1 uploads without undoing another phone’s edit', async () => {
  const backend = new MemoryBackend();
  const owner = seedUser(backend, OWNER_EMAIL);
  const changes = listStoredChanges(storedFormat1);
  for (const change of [changes.find(({ entity }) => entity === 'profile'), ...changes]) {
    applyWrite(backend.state, owner, change);
  }
  const { profileId, id, data } = changes.find((change) => change.data?.grams === 20);
  seedRecords(backend, owner, profileId, [
    { entity: 'food_log', id, data: { ...data, meal: 'dinner' } },
  ]);
  const app = await openFixture(storedFormat1, backend);
  backend.state.epoch = app.session.database.replica.checkpoint.epoch;

  await app.signIn(OWNER_EMAIL);

  expect((await startApp(backend, OWNER_EMAIL)).listRecords(profileId)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ grams: 25, meal: 'dinner' }),
      expect.objectContaining({ grams: 30 }),
    ]),
  );
});

test('an upgrade keeps 400 days of logs and uploads the three queued writes', async () => {
  const logs = Array.from({ length: 400 }, (_, index) =>
    createLogEdit(addDays(TODAY, -index), index + 1),
  );
  const { app, backend, owner, profileId } = await createFamily(logs);
  app.phone.setOnline(false);
  for (const grams of [501, 502, 503])
    await app.session.saveEdits(profileId, [createLogEdit(TODAY, grams)]);
  const expectedRecords = app.listRecords(profileId);
  const { api } = app.session;
  await app.stores.stop();
  app.phone.setOnline(true);

  const storage = await openStorage(app.phone.keyValueStore, [copyEntries, copyEntries]);
  const database = new UserDatabase({
    storage,
    user: owner,
    services: app.phone.services,
    onChange: jest.fn(),
  });
  await database.loadRecentData();
  await database.loadAllHistory();
  expect(database.replica.index.getEntityIndex(profileId, 'food_log').listRecords()).toEqual(
    expectedRecords,
  );
  await new Synchronizer(database, api, app.phone.services.createUuid).synchronize();

  expect((await startApp(backend, CAREGIVER_EMAIL)).listRecords(profileId)).toEqual(
    expectedRecords,
  );
});

describe('a migration', () => {
  const OLD_ENTRIES: [string, string][] = [
    ['v1/a', '1'],
    ['v1/b', '2'],
  ];
  const doubleValues = (entries) => entries.map(([key, value]) => [key, String(value * 2)]);

  test('that throws leaves the old data in place', async () => {
    const store = new MemoryKeyValueStore(new Map(OLD_ENTRIES));
    const failMigration = () => {
      throw new Error('Unexpected value.');
    };

    await expect(openStorage(store, [failMigration])).rejects.toThrow('Unexpected value.');

    expect([...store.entries]).toEqual(OLD_ENTRIES);
  });

  test.each([0, 1, 2, 3, 4])(
    'that crashes at write %i ends correctly on the next launch',
    async (writeCount) => {
      const store = new MemoryKeyValueStore(new Map(OLD_ENTRIES));
      let remainingWriteCount = writeCount;
      store.beforeMutation = () => {
        if (remainingWriteCount-- === 0) throw new Error('The phone crashed.');
      };
      await expect(openStorage(store, [doubleValues])).rejects.toMatchObject({
        code: 'storage_failed',
      });

      await openStorage(store, [doubleValues]);

      expect(Object.fromEntries(store.entries)).toEqual({
        formatVersion: '2',
        'v2/a': '2',
        'v2/b': '4',
      });
    },
  );
});

test('data from a newer release is refused and left alone', async () => {
  const store = new MemoryKeyValueStore(new Map([['formatVersion', '9']]));

  await expect(openStorage(store)).rejects.toThrow('format version 9');

  expect(store.writtenByteCount).toBe(0);
});
