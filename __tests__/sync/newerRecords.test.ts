/** Records that a newer or an older release wrote. */
import { createLogEdit, createSampleLog } from '@/dev/backend/sampleData';
import { seedRecords } from '@/dev/backend/seeding';
import { createSampleMedication } from '@/dev/seed/medications';
import { createTargetEdit, SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { getCountedTotal } from '@/domain/nutrition/contribution';

import { advanceTime, createFamily, installFakeClock, TODAY } from '../support/syncHarness';

installFakeClock();

const LOG = createSampleLog(TODAY, 60);

const getServerData = (backend, { profileId, id }, entity) =>
  backend.state.tables.profiles[profileId].records[`${profileId}/${entity}/${id}`].change.data;

test('an edit keeps the fields that this release does not know, at any depth', async () => {
  const per100g = { ...LOG.snapshot.per100g, his: 12 };
  const data = { ...LOG, mood: 'hungry', snapshot: { ...LOG.snapshot, per100g } };
  const { app, backend, profileId } = await createFamily([{ entity: 'food_log', data }]);
  const [base] = app.listRecords(profileId);
  const edited = { ...LOG, grams: 70, snapshot: { ...LOG.snapshot, isCounted: false } };

  await app.session.saveEdits(profileId, [{ entity: 'food_log', id: base.id, base, data: edited }]);
  await advanceTime();

  expect(getServerData(backend, base, 'food_log')).toMatchObject({
    grams: 70,
    mood: 'hungry',
    snapshot: { isCounted: false, per100g: { his: 12 } },
  });
});

test('a missing nutrient reads as unknown', async () => {
  const { phe: _phe, ...per100g } = LOG.snapshot.per100g;
  const data = { ...LOG, snapshot: { ...LOG.snapshot, per100g } };
  const { app, profileId } = await createFamily([{ entity: 'food_log', data }]);

  expect(getCountedTotal(app.listRecords(profileId), 'phe')).toMatchObject({
    value: 0,
    hasUnknown: true,
  });
});

test('an entry with an unknown meal counts, and an edit keeps its meal', async () => {
  const { app, backend, profileId } = await createFamily([
    { entity: 'food_log', data: { ...LOG, meal: 'brunch' } },
  ]);
  const [base] = app.listRecords(profileId);
  expect(base).toMatchObject({ grams: 60, meal: 'snack', needsUpdate: true });

  await app.session.saveEdits(profileId, [
    { entity: 'food_log', id: base.id, base, data: { ...base, grams: 70 } },
  ]);
  await advanceTime();

  expect(getServerData(backend, base, 'food_log')).toMatchObject({ grams: 70, meal: 'brunch' });
});

test('a profile with an unknown disorder opens, and a new name keeps the disorder', async () => {
  const { app, backend, owner, profileId } = await createFamily();
  seedRecords(backend, owner, profileId, [
    { entity: 'profile', data: { ...SAMPLE_PROFILE, disorder: 'GA1' } },
  ]);
  await advanceTime();
  const base = app.data.activeProfile;
  expect(base.disorder).toBe('unknown');

  await app.session.saveEdits(profileId, [
    { entity: 'profile', base, data: { ...base, displayName: 'May' } },
  ]);
  await advanceTime();

  expect(getServerData(backend, base, 'profile')).toMatchObject({
    disorder: 'GA1',
    displayName: 'May',
  });
});

test('no prescription can be saved while one has an unknown schedule', async () => {
  const { edits } = createSampleMedication('Kuvan', { schedule: { kind: 'tapering' } });
  const { app, profileId } = await createFamily(edits);
  const [prescription] = app.listRecords(profileId, 'prescription');

  const saving = app.session.saveEdits(profileId, [{ entity: 'prescription', data: prescription }]);

  await expect(saving).rejects.toMatchObject({ code: 'update_required' });
});

test('a record of an unknown entity is reported, and disturbs nothing beside it', async () => {
  const { app, backend, owner, profileId } = await createFamily();
  app.interceptRequest = async (_request, send) =>
    new Response((await (await send()).text()).replace('"entity":"target"', '"entity":"infusion"'));
  seedRecords(backend, owner, profileId, [createLogEdit(TODAY, 60), createTargetEdit('phe', 300)]);
  await advanceTime();
  app.phone.setOnline(false);

  await app.launch();

  expect(app.listGrams(profileId)).toEqual([60]);
  expect(app.data.index.listUnreadableRecords()).toMatchObject([
    { entity: 'infusion', isHidden: true },
  ]);
});

test('after an update, the records of a dated entity that was unknown are fetched again', async () => {
  const { app, profileId } = await createFamily([createLogEdit(TODAY, 60)]);
  await app.stores.stop();
  // An earlier release files the records of an entity that it does not know as undated.
  const { entries } = app.phone.keyValueStore;
  const [key, value] = [...entries].find(([name]) => name.endsWith('/food_log'));
  entries.delete(key);
  entries.set(key.replace(/dated\/\d+/, 'undated/0'), value);

  await app.launch();
  await advanceTime();

  expect(app.listGrams(profileId)).toEqual([60]);
  expect(entries.get(key)).toBe(value);
});
