import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { seedCaregiver, seedRecords, seedUser } from '@/dev/backend/seeding';
import { createSampleFoodEdit, SAMPLE_FOODS } from '@/dev/seed/foods';
import { BOTTLE_MIX, BOTTLE_MIX_EDITS, createBottle } from '@/dev/seed/formula';
import { createFoodLogEdit, createTargetEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';
import { createCheckInEdit, createSickDayPlanEdits, HALF_PROTEIN_STAGE } from '@/dev/seed/sickDays';
import { createSampleEdits } from '@/domain/labs/labEdits';
import { createQuickPortion } from '@/domain/quickAdd/quickAddPortion';

import { pickDate, pressControl, typeText } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { SAMPLE_ENTITY_EDITS } from '../support/sampleEntities';

const ID = '7c1f7e52-6a0b-4d38-9e21-0b5a8c4d7f99';
const DATE = getDateDaysAgo(1);
/** Saved in another time zone, at an instant that is not a whole minute. */
const MOMENT = { at: `${DATE}T03:15:42.123Z`, localDate: DATE, localTime: '08:15' };

function createEdit(entity, fields = {}) {
  const { data } = SAMPLE_ENTITY_EDITS.find((edit) => edit.entity === entity);
  return { entity, id: ID, data: { ...data, ...fields } };
}

function getStoredChange({ backend, profileId }, entity, id) {
  return backend.state.tables.profiles[profileId].records[`${profileId}/${entity}/${id}`]?.change;
}

/** Dad changes the stored record, and this phone receives it. Returns his version. */
async function saveOnOtherPhone(app, entity, id, changes) {
  const { backend, profileId } = app;
  const dad = seedUser(backend, 'dad@example.com', 'Dad');
  const data = { ...getStoredChange(app, entity, id)?.data, ...changes };
  await act(async () => {
    seedCaregiver(backend, profileId, dad);
    seedRecords(backend, dad, profileId, [{ entity, id, data }]);
    await jest.advanceTimersByTimeAsync(1000);
  });
  return data;
}

async function submitForm() {
  await pressControl('button', /^(Save|Update)(?! as)/);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

const listNotices = ({ stores }) => stores.data.getState().conflictNotices;
const eatenLog = createFoodLogEdit('09040', 55.555);
const QUICK_LOG = {
  entity: 'food_log',
  id: '7c1f7e52-6a0b-4d38-9e21-0b5a8c4d7f98',
  data: {
    ...eatenLog.data,
    ...createQuickPortion('Party', { nutrient: 'phe', value: 33.3, kcal: null }, 'serving'),
  },
};
const { formulaPowder } = SAMPLE_FOODS;
const scaleFood = ({ per100g }) => ({ per100g: { ...per100g, kcal: per100g.kcal + 1 } });

test.each([
  [
    `/food/portion?logId=${ID}`,
    [{ ...eatenLog, id: ID }],
    { grams: 150, localTime: '00:01', meal: 'dinner' },
  ],
  [
    `/food/portion?logId=${QUICK_LOG.id}`,
    [QUICK_LOG],
    { snapshot: { ...QUICK_LOG.data.snapshot, name: 'Cake' } },
  ],
  [
    `/food/breastfeed?id=${ID}`,
    [createEdit('breastfeed', MOMENT)],
    { minutes: 20, side: 'right', localTime: '09:00' },
  ],
  [
    `/mood?id=${ID}`,
    [createEdit('mood_entry', MOMENT)],
    { score: 1, note: 'Tired', localTime: '09:00' },
  ],
  [
    `/symptom?id=${ID}`,
    [createEdit('symptom_entry', MOMENT)],
    { severity: 3, note: 'After school', localTime: '09:00' },
  ],
  [
    `/sick-day/check-in?id=${ID}`,
    [
      {
        ...createCheckInEdit({
          ...MOMENT,
          temperature: { value: 37.25, unit: '°C' },
          glucose: { value: 5.55, unit: 'mmol/L' },
          bloodKetones: 0.25,
        }),
        id: ID,
      },
    ],
    { temperature: null, glucose: null, bloodKetones: null, note: 'Asleep', localTime: '09:00' },
  ],
  [
    `/labs/edit?id=${ID}`,
    [
      createEdit('lab_result', {
        collectedAt: DATE,
        value: 6.125,
        unit: 'mg/dL',
        rangeLow: 1.982,
        rangeHigh: 5.947,
      }),
    ],
    { value: 5, note: 'Repeated', collectedTime: '06:00' },
  ],
  [`/diagnoses/edit?id=${ID}`, [createEdit('diagnosis')], { label: 'PKU', diagnosedOn: DATE }],
  ['/emergency-plan', [createEdit('emergency_plan')], { contacts: [], instructions: 'New' }],
  [
    `/food/custom?id=${formulaPowder.id}`,
    [createSampleFoodEdit(formulaPowder)],
    { ...scaleFood(formulaPowder), name: 'Renamed' },
  ],
  [
    `/food/mix?id=${BOTTLE_MIX.id}`,
    BOTTLE_MIX_EDITS,
    { ...scaleFood(BOTTLE_MIX), name: 'Renamed' },
  ],
  [
    `/sick-day/stage?id=${HALF_PROTEIN_STAGE.id}`,
    createSickDayPlanEdits().slice(0, 2),
    { targets: [], feeds: [{ id: ID, portion: createBottle(90), times: ['08:00'] }], name: 'A' },
  ],
])('saving %s untouched keeps what another phone saved', async (path, records, changes) => {
  const app = await renderApp(path, { records });
  const { entity } = records.at(-1);
  const id = entity === 'emergency_plan' ? app.listRecords(entity)[0].id : records.at(-1).id;
  const expectedData = await saveOnOtherPhone(app, entity, id, changes);

  await submitForm();

  expect(screen).not.toHavePathname(path.split('?')[0]);
  expect(app.listRecords(entity).find((record) => record.id === id)).toMatchObject(expectedData);
  expect(listNotices(app)).toEqual([]);
});

test('a free-food threshold keeps the one that another phone changed', async () => {
  const app = await renderApp('/targets', { records: [createEdit('diet_settings')] });
  const [{ id, freeFoodRule }] = app.listRecords('diet_settings');
  await pressControl('button', /^Your clinic’s rule/);
  await saveOnOtherPhone(app, 'diet_settings', id, {
    freeFoodRule: { ...freeFoodRule, maxProtein: 0.3 },
  });

  await typeText(/^Fruit and vegetables/, '50');
  await pressControl('button', 'Save');

  expect(app.listRecords('diet_settings')[0].freeFoodRule).toEqual({
    maxProtein: 0.3,
    maxProduce: { aminoAcid: 'phe', milligrams: 50 },
    exceptions: ['potato'],
  });
});

test('a measurement moves to another date with the value that another phone corrected', async () => {
  const records = [createEdit('growth_measurement', { measuredOn: DATE })];
  const app = await renderApp('/', { records });
  const [{ id }] = app.listRecords('growth_measurement');
  await act(async () => router.push(`/growth/edit?id=${id}`));
  await saveOnOtherPhone(app, 'growth_measurement', id, { value: 22.4 });

  await pickDate(/^Measured on/, getDateDaysAgo(4));
  await submitForm();

  expect(app.listRecords('growth_measurement')).toMatchObject([
    { value: 22.4, measuredOn: getDateDaysAgo(4) },
  ]);
});

test('a target change does not copy an amount that another phone corrected', async () => {
  const app = await renderApp('/targets', { targets: [createTargetEdit('phe', 300)] });
  const [{ id }] = app.listRecords('target');
  await pressControl('button', 'Phenylalanine');
  await saveOnOtherPhone(app, 'target', id, { dailyLimit: 250 });

  await pressControl('button', 'Save');

  expect(app.listRecords('target')).toMatchObject([{ dailyLimit: 250 }, { dailyLimit: 250 }]);
});

test('a new name keeps the birth date and disorder that another phone corrected', async () => {
  const app = await renderApp('/settings/profile');
  const changes = { birthDate: '2020-04-21', disorder: 'TYR' };
  await saveOnOtherPhone(app, 'profile', app.profileId, changes);

  await typeText(/name/i, 'May');
  await submitForm();

  expect(app.listRecords('profile')).toMatchObject([{ ...changes, displayName: 'May' }]);
});

test('the person whose result for a sample is replaced is told, about the value only', async () => {
  const records = [createEdit('pending_sample', { collectedAt: DATE, note: '' })];
  const app = await renderApp(`/labs/edit?sampleId=${ID}`, { records });
  const { data } = createEdit('lab_result', { collectedAt: DATE, value: 240 });
  const [edit] = createSampleEdits([data], { sampleId: ID, now: Date.now() });
  await typeText(/^Result/, '420');
  await saveOnOtherPhone(app, 'lab_result', edit.id, edit.data);

  await submitForm();

  const { history } = getStoredChange(app, 'lab_result', edit.id);
  expect(history.conflicts.map(({ lostValues }) => JSON.parse(lostValues))).toMatchObject([
    { value: 240 },
  ]);
  expect(app.listRecords('lab_result')).toMatchObject([{ value: 420 }]);
});
