import { screen } from 'expo-router/testing-library';

import { createLabelFood, createSampleFoodEdit, SAMPLE_FOODS } from '@/dev/seed/foods';
import { BOTTLE_MIX_EDITS, createBottle, createSampleFormulaPlan } from '@/dev/seed/formula';
import { createDailySchedule, createSampleMedication } from '@/dev/seed/medications';

import { pressControl, typeText } from '../support/controls';
import { MONDAY, openOnTuesday, TUESDAY } from '../support/medicationScreens';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [{ uses24hourClock: false }],
}));

const plan = createSampleFormulaPlan(createBottle(180), ['08:00', '12:00', '17:30'], MONDAY);
const RECORDS = [...BOTTLE_MIX_EDITS, plan.edit];
const TAKE_BUTTON = 'Mark as taken: Bottle mix, 8:00 AM';

describe('Up next', () => {
  test('lists a feed and a dose together, and one tap logs the feed as a food', async () => {
    const app = await openOnTuesday('/', '08:05', [
      ...RECORDS,
      ...createSampleMedication('Tyrosine').edits,
    ]);
    await screen.findByRole('button', { name: 'Mark as taken: Tyrosine, 8:00 AM' });
    await pressControl('button', TAKE_BUTTON);
    expect(await screen.findByText('1 of 4 done')).toBeOnTheScreen();
    expect(app.listRecords('food_log')).toMatchObject([
      {
        grams: 180,
        meal: 'breakfast',
        feedOccurrence: { planId: plan.planId, date: TUESDAY, time: '08:00' },
      },
    ]);
  });

  test('half a feed takes one more tap', async () => {
    await openOnTuesday('/', '08:05', RECORDS);
    await pressControl('button', /^8:00 AM, Bottle mix/);
    await pressControl('button', '½ · 90 mL');
    expect(await screen.findByText(/90 of 180 mL · given by you/)).toBeOnTheScreen();
  });

  test('the entry of half a feed keeps the planned amount after it leaves Up next', async () => {
    await openOnTuesday('/', '10:00', [...RECORDS, plan.createFeedEdit(TUESDAY, '08:00', 0.5)]);
    expect(await screen.findByText(/^90 of 180 mL/)).toBeOnTheScreen();
  });

  test('a feed is logged with its powder’s corrected label', async () => {
    const app = await openOnTuesday('/', '08:05', RECORDS);
    const label = {
      name: 'Powder',
      basis: 'per100g',
      protein: '20',
      kcal: '380',
      phe: '0',
      isFormula: true,
    };
    await app.saveAsDad(
      createSampleFoodEdit(createLabelFood(SAMPLE_FOODS.formulaPowder.id, label)),
    );
    await pressControl('button', TAKE_BUTTON);
    // 60 g of powder at 20 g per 100 g, in 600 mL.
    expect(app.listRecords('food_log')[0].snapshot.formulaProtein).toBe(2);
  });

  test.each([
    ['Yes, count it once', [90]],
    ['No, log another feed', [90, 180]],
  ])('marking a feed that was logged as a food asks first: %s', async (answer, expected) => {
    const { data } = plan.createFeedEdit(TUESDAY, '07:50', 0.5);
    const app = await openOnTuesday('/', '08:20', [
      ...RECORDS,
      { entity: 'food_log', data: { ...data, feedOccurrence: null } },
    ]);
    await pressControl('button', TAKE_BUTTON);
    await pressControl('button', answer);
    expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
    const grams = app.listRecords('food_log').map((log) => log.grams);
    expect(grams.sort((left, right) => left - right)).toEqual(expected);
  });

  test('a feed that two phones recorded is flagged', async () => {
    const app = await openOnTuesday('/', '10:00', [
      ...RECORDS,
      plan.createFeedEdit(TUESDAY, '08:00'),
    ]);
    await app.saveAsDad(plan.createFeedEdit(TUESDAY, '08:00'));
    expect(
      await screen.findByRole('button', { name: /Recorded 2 times, Possible duplicate/ }),
    ).toBeOnTheScreen();
  });

  test('is absent for a profile with nothing scheduled', async () => {
    await openOnTuesday('/', '08:05', []);
    await screen.findByText('Breakfast');
    expect(screen.queryByText('Up next')).toBeNull();
  });
});

test('a skipped feed that is taken after all leaves one record', async () => {
  const app = await openOnTuesday('/medications/doses', '08:05', RECORDS);
  await pressControl('button', /^8:00 AM, Bottle mix/);
  await pressControl('button', 'None was taken');
  await pressControl('button', /^8:00 AM, Bottle mix, 180 mL · skipped by you/);
  await pressControl('button', 'Mark as taken');
  expect([app.listRecords('food_log').length, app.listRecords('skipped_feed').length]).toEqual([
    1, 0,
  ]);
});

async function chooseBottle(amount) {
  await pressControl('button', /^Bottle mix/);
  await typeText('Amount', amount);
  await pressControl('button', 'Use this for each feed');
}

test('a plan of eight bottles is added from Health', async () => {
  const app = await openOnTuesday('/health', '07:00', BOTTLE_MIX_EDITS);
  await pressControl('button', /^Add a formula plan/);
  await pressControl('button', 'Save plan');
  await screen.findByText('Choose a formula or a mix, and its amount.');
  await chooseBottle('75');
  await pressControl('button', 'Every 3 hours');
  await screen.findByText('600 mL in 8 feeds');
  await pressControl('button', 'Save plan');
  expect(app.listRecords('formula_plan')).toMatchObject([
    {
      portion: { grams: 75 },
      schedule: { times: expect.arrayContaining(['02:00', '08:00', '23:00']) },
    },
  ]);
});

test('a formula that was entered as a medication moves to a plan with its times', async () => {
  const times = ['08:00', '18:00'];
  const drink = createSampleMedication('PKU drink', {
    dose: 180,
    unit: 'mL',
    schedule: createDailySchedule(...times),
  });
  const app = await openOnTuesday(`/medications/${drink.id}`, '12:00', [
    ...BOTTLE_MIX_EDITS,
    ...drink.edits,
  ]);
  await pressControl('button', /^Is this a formula/);
  await chooseBottle('180');
  await pressControl('button', 'Save plan');
  expect(await screen.findByText('Stopped today')).toBeOnTheScreen();
  expect(app.listRecords('formula_plan')).toMatchObject([
    { effectiveTime: '12:00', schedule: { times } },
  ]);
});

test('96 tablets of 100 mg at 400 mg a day show 24 days left', async () => {
  const sapropterin = createSampleMedication('Sapropterin');
  await openOnTuesday(`/medications/${sapropterin.id}`, '12:00', sapropterin.edits);
  await pressControl('button', /^Track the supply/);
  await typeText('In stock', '96');
  await pressControl('radio', 'tablets');
  await typeText(/^Amount in each/, '100');
  await pressControl('button', 'Save the count');
  expect(
    await screen.findByRole('button', { name: 'Sapropterin, 24 days left, 96 tablets' }),
  ).toBeOnTheScreen();
});
