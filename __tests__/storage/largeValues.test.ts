import { MemoryKeyValueStore } from '@/dev/backend/memoryKeyValueStore';
import { createLogEdit } from '@/dev/backend/sampleData';
import { ScopedStore } from '@/storage/scopedStore';

import {
  advanceTime,
  createFamily,
  installFakeClock,
  reconnect,
  TODAY,
} from '../support/syncHarness';

installFakeClock();

const createLogs = (count) => Array.from({ length: count }, () => createLogEdit(TODAY, 1));
const getLargestByteCount = ({ entries }) =>
  Math.max(...[...entries.values()].map((value) => Buffer.byteLength(value)));

function failAfterWrites(store, writeCount) {
  store.beforeMutation = () => {
    if (writeCount-- <= 0) throw new Error('The phone crashed.');
  };
}

test('4,000 entries of one day are queued, stored and deleted in values under 1 MB', async () => {
  const { app, profileId } = await createFamily();
  app.phone.setOnline(false);
  const ids = await app.session.saveEdits(profileId, createLogs(4000));
  const byteCounts = [getLargestByteCount(app.phone.keyValueStore)];
  await reconnect(app);
  byteCounts.push(getLargestByteCount(app.phone.keyValueStore));
  await app.launch();
  expect(app.listRecords(profileId)).toHaveLength(4000);

  await app.session.saveEdits(
    profileId,
    ids.map((id) => ({ entity: 'food_log', id, data: null })),
  );
  byteCounts.push(getLargestByteCount(app.phone.keyValueStore));
  await advanceTime();

  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect(app.storedText).not.toContain('Potatoes');
});

test.each([1, 3, 6])(
  'a large save that crashes at write %i leaves none of its entries',
  async (writeCount) => {
    const { app, profileId } = await createFamily();
    app.phone.setOnline(false);
    failAfterWrites(app.phone.keyValueStore, writeCount);
    await expect(app.session.saveEdits(profileId, createLogs(1200))).rejects.toMatchObject({
      code: 'storage_failed',
    });
    failAfterWrites(app.phone.keyValueStore, Infinity);

    await app.launch();
    await app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);
    await app.launch();

    expect(app.listGrams(profileId)).toEqual([40]);
  },
);

test.each([0, 1, 2, 3])(
  'a long value keeps its old text after a crash at write %i',
  async (writeCount) => {
    const store = new MemoryKeyValueStore();
    await new ScopedStore(store).writeJson('key', 'a'.repeat(500_000));
    failAfterWrites(store, writeCount);

    await expect(new ScopedStore(store).writeJson('key', 'b'.repeat(500_000))).rejects.toThrow();

    expect(JSON.parse(await new ScopedStore(store).readValue('key'))).toBe('a'.repeat(500_000));
  },
);

test('no chunk ends in half of an emoji', async () => {
  const store = new MemoryKeyValueStore();

  await new ScopedStore(store).writeJson('key', '😀'.repeat(150_000));

  expect([...store.entries.values()].map((chunk) => chunk.isWellFormed())).toEqual([
    true,
    true,
    true,
  ]);
});
