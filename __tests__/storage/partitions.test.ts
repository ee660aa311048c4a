import { createLogEdit, createSampleLog } from '@/dev/backend/sampleData';
import { seedRecords } from '@/dev/backend/seeding';
import { EntityIndex } from '@/storage/entityIndex';

import { advanceTime, createFamily, installFakeClock, TODAY } from '../support/syncHarness';

installFakeClock();

test('launch reads the last week, and the history loads on request without a connection', async () => {
  const { app, profileId } = await createFamily([
    createLogEdit('2026-05-01', 10),
    createLogEdit('2027-03-03', 20),
  ]);
  app.phone.setOnline(false);

  await app.load();
  expect(app.listGrams(profileId)).toEqual([20]);
  await app.session.readRecords(profileId, 'food_log');

  expect(app.listGrams(profileId)).toEqual([10, 20]);
});

test('an entry whose date changes leaves its old partition', async () => {
  const { app, profileId } = await createFamily([createLogEdit('2026-05-01', 10)]);
  const [{ id }] = app.listRecords(profileId);

  await app.session.saveEdits(profileId, [createLogEdit(TODAY, 10, id)]);
  await advanceTime();

  expect(app.storedText).toContain(TODAY);
  expect(app.storedText).not.toContain('2026-05-01T');
});

test('a deleted entry leaves none of its contents on the phone', async () => {
  const { app, profileId } = await createFamily([createLogEdit(TODAY, 10)]);
  const [{ id }] = app.listRecords(profileId);

  await app.session.saveEdits(profileId, [{ entity: 'food_log', data: null, id }]);
  await advanceTime();

  expect(app.storedText).not.toContain('Potatoes');
});

describe('the index', () => {
  const createRecord = (id, date, fields = {}) => ({ ...createSampleLog(date, 10), id, ...fields });
  const listIds = (records) => records.map(({ id }) => id);

  function createIndex(...records) {
    const index = new EntityIndex('food_log');
    for (const record of records) index.setRecord(record);
    return index;
  }

  test('orders by date, then by time', () => {
    const index = createIndex(
      createRecord('a', '2027-03-02'),
      createRecord('b', '2027-03-02', { loggedAt: '2027-03-02T07:00:00.000Z' }),
      createRecord('c', '2027-03-01'),
    );

    expect(listIds(index.listRecords())).toEqual(['c', 'b', 'a']);
  });

  test.each([
    ['2027-03-02', '2027-03-04', ['b', 'c']],
    ['2027-03-02', '2027-03-03', ['b']],
    ['2027-01-01', '2028-01-01', ['a', 'b', 'c']],
    ['2027-03-04', '2027-03-01', []],
  ])('lists %s to %s, both included', (from, to, expectedIds) => {
    const index = createIndex(
      createRecord('a', '2027-03-01'),
      createRecord('b', '2027-03-02'),
      createRecord('c', '2027-03-04'),
    );

    expect(listIds(index.listRecordsInRange(from, to))).toEqual(expectedIds);
  });

  test('keeps the identity of lists that a write does not touch', () => {
    const index = createIndex(createRecord('a', '2027-03-01'));
    const day = index.listRecordsOnDate('2027-03-01');
    const range = index.listRecordsInRange('2027-02-01', '2027-03-01');

    index.setRecord(createRecord('b', '2027-03-02'));

    expect(index.listRecordsOnDate('2027-03-01')).toBe(day);
    expect(index.listRecordsInRange('2027-02-01', '2027-03-01')).toBe(range);
  });

  test('updates a range when a record moves out of it', () => {
    const index = createIndex(createRecord('a', '2027-03-01'));
    const range = index.listRecordsInRange('2027-02-01', '2027-03-01');

    index.setRecord(createRecord('a', '2027-03-02'));

    expect(index.listRecordsInRange('2027-02-01', '2027-03-01')).toEqual([]);
    expect(listIds(range)).toEqual(['a']);
  });
});

describe('with the history not loaded', () => {
  async function editFromOtherPhone(createEdit) {
    const { app, backend, owner, profileId } = await createFamily([
      createLogEdit('2026-05-01', 10),
    ]);
    const [{ id }] = app.listRecords(profileId);
    await app.launch();
    seedRecords(backend, owner, profileId, [createEdit(id)]);
    await advanceTime();
    await app.load();
    return app.session.readRecords(profileId, 'food_log');
  }

  test('an old entry that another phone deleted is removed', async () => {
    expect(await editFromOtherPhone((id) => ({ entity: 'food_log', id, data: null }))).toEqual([]);
  });

  test('an old entry that another phone moved is not counted twice', async () => {
    expect(await editFromOtherPhone((id) => createLogEdit('2026-01-01', 10, id))).toMatchObject([
      { localDate: '2026-01-01' },
    ]);
  });

  test('sync loads none of it, and a range loads only itself', async () => {
    const dates = ['2025-05-01', '2026-05-01'];
    const { app, profileId } = await createFamily(
      dates.map((date, i) => createLogEdit(date, i + 1)),
    );
    await app.launch();
    await advanceTime();

    await app.session.readRecords(profileId, 'food_log', { from: '2026-04-01', to: '2026-06-01' });

    expect(app.listGrams(profileId)).toEqual([2]);
  });
});
