import { createLogEdit } from '@/dev/backend/sampleData';
import { createBottle } from '@/dev/seed/formula';
import { createTargetEdit } from '@/dev/seed/sampleRecords';
import { createStageEdit, NO_PROTEIN_STAGE } from '@/dev/seed/sickDays';
import { MILLISECONDS_PER_DAY } from '@/utils/dates';

import {
  advanceTime,
  createTwoPhones,
  installFakeClock,
  reconnect,
  TODAY,
} from '../support/syncHarness';

installFakeClock();

const CLINIC = { label: 'Clinic', phone: '555 0100' };
const ON_CALL = { label: 'On call', phone: '555 0199' };
const NEW_CLINIC = { ...CLINIC, phone: '555 0111' };
const MOMENT = { at: `${TODAY}T12:00:00.000Z`, localDate: TODAY, localTime: '12:00' };
const FEED = {
  id: '3c1f7e52-6a0b-4d38-9e21-0b5a8c4d7f77',
  portion: createBottle(90),
  times: ['08:00'],
};
const RECORDS = [
  createStageEdit({ ...NO_PROTEIN_STAGE, feeds: [FEED] }),
  createLogEdit(TODAY, 55),
  createTargetEdit('phe', 300),
  { entity: 'emergency_plan', data: { contacts: [CLINIC], instructions: 'Old' } },
  { entity: 'medication', data: { name: 'Kuvan', labelSetId: null, note: '' } },
  {
    entity: 'symptom_entry',
    data: { symptoms: ['fever'], otherSymptom: '', severity: 2, note: '', ...MOMENT },
  },
];

/** Saves `changes` from a form that opened on `base`. Null deletes the record. */
async function saveForm(app, entity, base, changes) {
  await advanceTime(1000);
  const data = changes && { ...base, ...changes };
  const saved = await app.session.saveReversibleEdits(base.profileId, [
    { entity, id: base.id, base, data },
  ]);
  await advanceTime();
  return saved;
}

/** The owner saves first. The caregiver then saves from the record as it was before. */
async function editOnBoth(entity, firstChanges, secondChanges, offlinePhone?) {
  const family = await createTwoPhones(RECORDS);
  const { app, otherApp, profileId } = family;
  const [base] = app.listRecords(profileId, entity);
  family[offlinePhone]?.phone.setOnline(false);
  await saveForm(app, entity, base, firstChanges);
  await saveForm(otherApp, entity, base, secondChanges);
  await reconnect(family[offlinePhone] ?? app);
  const records = app.listRecords(profileId, entity);
  expect(otherApp.listRecords(profileId, entity)).toEqual(records);
  return { ...family, record: records[0] };
}

const listConflicts = (app) =>
  app.data.conflictNotices.map(({ conflict }) => ({
    kept: JSON.parse(conflict.keptValues),
    lost: JSON.parse(conflict.lostValues),
  }));

describe.each([
  ['a form left open', undefined],
  ['the first phone offline', 'app'],
  ['the second phone offline', 'otherApp'],
])('with %s', (_situation, offlinePhone) => {
  test.each([
    ['food_log', { grams: 150 }, { meal: 'dinner' }, {}],
    ['emergency_plan', { instructions: 'New' }, { contacts: [NEW_CLINIC] }, {}],
    ['emergency_plan', { contacts: [CLINIC, ON_CALL] }, { instructions: 'New' }, {}],
    [
      'emergency_plan',
      { contacts: [CLINIC, ON_CALL] },
      { contacts: [NEW_CLINIC] },
      { contacts: [NEW_CLINIC, ON_CALL] },
    ],
    ['profile', { disorder: 'TYR', birthDate: '2020-04-21' }, { displayName: 'May' }, {}],
    ['symptom_entry', { note: 'After school' }, { severity: 4 }, {}],
  ])('a %s keeps both %j and %j', async (entity, first, second, merged) => {
    const { record, app, otherApp } = await editOnBoth(entity, first, second, offlinePhone);

    expect(record).toMatchObject({ ...first, ...second, ...merged });
    expect([...listConflicts(app), ...listConflicts(otherApp)]).toEqual([]);
  });

  test('a sick-day feed keeps both a new amount and a new time', async () => {
    const [portion, times] = [createBottle(60), ['09:00']];
    const { record } = await editOnBoth(
      'sick_day_stage',
      { feeds: [{ ...FEED, portion }] },
      { feeds: [{ ...FEED, times }] },
      offlinePhone,
    );

    expect(record.feeds).toMatchObject([{ portion: { grams: 60 }, times }]);
  });

  test('the later portion wins, and only the other person is told', async () => {
    const { record, app, otherApp } = await editOnBoth(
      'food_log',
      { grams: 150 },
      { grams: 200 },
      offlinePhone,
    );

    expect(record.grams).toBe(200);
    expect(listConflicts(app)).toMatchObject([{ kept: { grams: 200 }, lost: { grams: 150 } }]);
    expect(listConflicts(otherApp)).toEqual([]);
  });

  test('an amount and its serving are replaced together', async () => {
    const serving = { label: '1 slice', grams: 30, quantity: 2 };
    const { record } = await editOnBoth(
      'food_log',
      { grams: 60, serving },
      { grams: 200 },
      offlinePhone,
    );

    expect(record).toMatchObject({ grams: 200, serving: { label: '1 cup, diced' } });
  });

  test.each([
    ['target', 'dailyLimit', 250, 280],
    ['emergency_plan', 'instructions', 'First', 'Second'],
  ])('both are told about a %s', async (entity, field, first, second) => {
    const { app, otherApp } = await editOnBoth(
      entity,
      { [field]: first },
      { [field]: second },
      offlinePhone,
    );

    const expected = [{ kept: { [field]: second }, lost: { [field]: first } }];
    expect([listConflicts(app), listConflicts(otherApp)]).toMatchObject([expected, expected]);
  });

  test('an ended target beats a later edit', async () => {
    const { record } = await editOnBoth(
      'target',
      { dailyLimit: null },
      { dailyLimit: 280 },
      offlinePhone,
    );

    expect(record.dailyLimit).toBeNull();
  });

  test.each([
    ['food_log', { meal: 'dinner' }],
    ['medication', { note: 'With food' }],
  ])('a deleted %s stays deleted, and the later editor is told', async (entity, changes) => {
    const { record, otherApp } = await editOnBoth(entity, null, changes, offlinePhone);

    expect(record).toBeUndefined();
    expect(listConflicts(otherApp)).toMatchObject([{ kept: null, lost: changes }]);
  });

  test('a deletion that did not see an edit tells its editor', async () => {
    const { record, app } = await editOnBoth('food_log', { grams: 150 }, null, offlinePhone);

    expect(record).toBeUndefined();
    expect(listConflicts(app)).toMatchObject([{ kept: null, lost: { grams: 150 } }]);
  });
});

test.each([
  ['a value', { grams: 200, meal: 'dinner' }, 'dinner'],
  ['a deleted entry', null, 'lunch'],
])('putting back %s reaches both phones and ends the notice', async (_kind, changes, meal) => {
  const { app, otherApp, profileId } = await editOnBoth('food_log', { grams: 150 }, changes);

  await app.session.restoreLostValues(app.data.conflictNotices[0]);
  await advanceTime();

  expect(otherApp.listRecords(profileId)).toMatchObject([{ grams: 150, meal }]);
  expect(app.data.conflictNotices).toEqual([]);
});

test('a dismissed notice stays away after a restart and a later edit', async () => {
  const { app, otherApp, record } = await editOnBoth('food_log', { grams: 150 }, { grams: 200 });
  await app.session.dismissConflict(app.data.conflictNotices[0]);
  await app.launch();

  await saveForm(otherApp, 'food_log', record, { meal: 'dinner' });

  expect(app.data.conflictNotices).toEqual([]);
});

test('an entry names who last changed it, and keeps its author', async () => {
  const { record, owner, caregiver } = await editOnBoth(
    'food_log',
    { grams: 150 },
    { meal: 'dinner' },
  );

  expect(record).toMatchObject({ enteredBy: owner.id, lastChange: { userId: caregiver.id } });
});

test.each([
  [{ grams: 200 }, { grams: 200 }],
  [{ meal: 'dinner' }, { grams: 60, meal: 'dinner' }],
])('Undo of 60 to 70 g after another phone saved %j gives %j', async (changes, expected) => {
  const { app, otherApp, profileId } = await createTwoPhones([createLogEdit(TODAY, 60)]);
  const { undoEdits } = await saveForm(app, 'food_log', app.listRecords(profileId)[0], {
    grams: 70,
  });
  await saveForm(otherApp, 'food_log', otherApp.listRecords(profileId)[0], changes);

  await app.session.saveEdits(profileId, undoEdits);
  await advanceTime();

  expect(otherApp.listRecords(profileId)).toMatchObject([expected]);
});

test.each([
  ['an edit', 'food_log', { grams: 150 }, { grams: 70 }],
  ['a deletion', 'food_log', { grams: 150 }, null],
  [
    'a list',
    'emergency_plan',
    { contacts: [NEW_CLINIC] },
    { contacts: [{ ...CLINIC, phone: '555 0122' }, ON_CALL] },
  ],
])(
  'Undo of %s, made offline, keeps the correction that it never saw',
  async (_kind, entity, correction, changes) => {
    const { app, otherApp, profileId } = await createTwoPhones(RECORDS);
    const [base] = app.listRecords(profileId, entity);
    app.phone.setOnline(false);
    await saveForm(otherApp, entity, base, correction);
    const { undoEdits } = await saveForm(app, entity, base, changes);

    await app.session.saveEdits(profileId, undoEdits);
    await reconnect(app);

    expect(otherApp.listRecords(profileId, entity)).toMatchObject([correction]);
  },
);

test('a phone that was offline for 40 days is told, although the record was edited again', async () => {
  const { app, otherApp, profileId } = await createTwoPhones(RECORDS);
  const [base] = app.listRecords(profileId);
  await saveForm(app, 'food_log', base, { grams: 150 });
  app.phone.setOnline(false);
  await saveForm(otherApp, 'food_log', base, { grams: 200 });
  jest.setSystemTime(Date.now() + 40 * MILLISECONDS_PER_DAY);
  await otherApp.session.syncNow();

  await saveForm(otherApp, 'food_log', otherApp.listRecords(profileId)[0], { meal: 'dinner' });
  await reconnect(app);

  expect(listConflicts(app)).toMatchObject([{ lost: { grams: 150 } }]);
});

test.each([
  ['an edit', { contacts: [{ ...CLINIC, phone: '555 0122' }] }],
  ['a deletion', null],
])(
  'the author of a contact is told when %s replaces it, whoever edited the list last',
  async (_kind, changes) => {
    const { app, otherApp, profileId } = await createTwoPhones(RECORDS);
    const [base] = app.listRecords(profileId, 'emergency_plan');
    await saveForm(app, 'emergency_plan', base, { contacts: [NEW_CLINIC] });
    await saveForm(otherApp, 'emergency_plan', base, { contacts: [CLINIC, ON_CALL] });

    await saveForm(otherApp, 'emergency_plan', base, changes);

    expect(listConflicts(app)).toMatchObject([{ lost: { contacts: [NEW_CLINIC, ON_CALL] } }]);
  },
);

test('a target with the greatest timestamp can still be edited', async () => {
  const { app, otherApp, backend, profileId } = await createTwoPhones([
    createTargetEdit('phe', 300),
  ]);
  const records = Object.values(backend.state.tables.profiles[profileId].records);
  records.at(-1).change.updatedAt = Number.MAX_SAFE_INTEGER;
  records.at(-1).sequenceNumber = ++backend.state.tables.profiles[profileId].sequenceNumber;
  await app.session.syncNow();

  await saveForm(app, 'target', app.listRecords(profileId, 'target')[0], { dailyLimit: 250 });

  expect(otherApp.listRecords(profileId, 'target')).toMatchObject([
    { dailyLimit: 250, updatedAt: Number.MAX_SAFE_INTEGER },
  ]);
});
