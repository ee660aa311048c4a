import { createLogEdit, createSampleLog } from '@/dev/backend/sampleData';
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
