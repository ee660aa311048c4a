import { createLogEdit } from '@/dev/backend/sampleData';
import { seedRecords } from '@/dev/backend/seeding';
import { createTargetEdit } from '@/dev/seed/sampleRecords';

import {
  advanceTime,
  CAREGIVER_EMAIL,
  createFamily,
  installFakeClock,
  startApp,
  TODAY,
} from '../support/syncHarness';

installFakeClock();

function corruptValue(app, keyPart) {
  const { entries } = app.phone.keyValueStore;
  entries.set(
    [...entries.keys()].find((key) => key.includes(keyPart)),
    '[{"entity":"food_l',
  );
}

describe('with full storage', () => {
  test('a save rejects and changes nothing', async () => {
    const { app, profileId } = await createFamily([createLogEdit(TODAY, 60)]);
    const { storedText } = app;
    app.phone.keyValueStore.isFull = true;

    const saving = app.session.saveEdits(profileId, [
      createLogEdit(TODAY, 40),
      createTargetEdit('phe', 300),
    ]);

    await expect(saving).rejects.toMatchObject({ code: 'storage_failed' });
    expect(app.listGrams(profileId)).toEqual([60]);
    expect(app.storedText).toBe(storedText);
  });

  test('queued entries still upload, and the failure is reported', async () => {
    const { app, backend, profileId } = await createFamily();
    app.phone.setOnline(false);
    await app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);
    app.phone.keyValueStore.isFull = true;

    app.phone.setOnline(true);
    await advanceTime();

    expect(app.data.failure).toBe('storage');
    expect((await startApp(backend, CAREGIVER_EMAIL)).listGrams(profileId)).toEqual([40]);
  });

  test('a pulled entry is stored once there is space again', async () => {
    const { app, backend, owner, profileId } = await createFamily();
    app.phone.keyValueStore.isFull = true;
    seedRecords(backend, owner, profileId, [createLogEdit(TODAY, 60)]);
    await advanceTime();

    app.phone.keyValueStore.isFull = false;
    await app.session.syncNow();
    app.phone.setOnline(false);
    await app.launch();

    expect(app.listGrams(profileId)).toEqual([60]);
  });
});

test.each(['/dated/', '/undated/', '/checkpoint'])(
  'a corrupt value under %s is pulled again',
  async (keyPart) => {
    const { app, profileId } = await createFamily([
      createLogEdit('2026-05-01', 50),
      createLogEdit(TODAY, 60),
    ]);
    await app.stores.stop();
    corruptValue(app, keyPart);

    await app.launch();
    await app.session.readRecords(profileId, 'food_log');
    await advanceTime();

    expect(app.data.activeProfile.id).toBe(profileId);
    expect(app.listGrams(profileId)).toEqual([50, 60]);
  },
);

test('a corrupt queued write is reported and does not block the others', async () => {
  const { app, profileId } = await createFamily();
  app.phone.setOnline(false);
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);
  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 45)]);
  await app.stores.stop();
  corruptValue(app, '/outbox/');
  app.phone.setOnline(true);

  await app.launch();
  await advanceTime();

  expect(app.listGrams(profileId)).toEqual([45]);
  expect(app.data).toMatchObject({ pendingCount: 0, refusals: [{ code: 'unreadable_write' }] });
});
