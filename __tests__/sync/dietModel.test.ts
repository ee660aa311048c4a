import fc from 'fast-check';

import { createMixFood, createSampleFoodEdit } from '@/dev/seed/foods';
import { toProfileRecords, toReportRecords } from '@/dev/seed/reports';
import { createSamplePortion, createTargetEdit, SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { getDayStatus } from '@/domain/nutrition/dayStatus';
import { createFoodResolver } from '@/domain/nutrition/foodResolver';
import { createFoodLog, editFoodLog, toPortion } from '@/domain/nutrition/portions';
import { createTargetSchedule, getDayTargets } from '@/domain/nutrition/targetSchedule';
import {
  createLogUpdateEdits,
  createOutcomeEdit,
  createPlannedEntry,
} from '@/domain/planning/plans';
import { createTargetChanges } from '@/domain/profiles/targetHistory';
import { createDietReport } from '@/domain/reports/dietReport';
import { getTrends } from '@/domain/trends/trends';
import { addDays, listDates } from '@/utils/dates';

import { DietModel, MIX_INGREDIENTS, MODEL_NUTRIENTS } from '../support/dietModel';
import { createCustomFoodEdit, createFood } from '../support/nutritionFixtures';
import { advanceTime, createFamily, installFakeClock, TODAY } from '../support/syncHarness';

installFakeClock();

const SEEDS = Array.from({ length: 30 }, (_, index) => index + 1);
const STEP_COUNT = 40;
const SPAN = { from: addDays(TODAY, -4), to: TODAY };
const DATES = listDates(SPAN.from, SPAN.to);
const SETUP_DATE = DATES[2];
const SETUP_AMOUNTS = { phe: 300, protein: 7 };
const FOOD_NAMES = ['Pasta', 'Crackers', 'Formula', 'Mix'];

const getFoodId = (name) => `5d1f7e52-6a0b-4d38-9e21-0b5a8c4d7f0${FOOD_NAMES.indexOf(name)}`;
const getNow = () => new Date().toISOString();

function createModelFood(model, name) {
  const { naturalProtein, formulaProtein, ...values } = model.foods[name];
  const food = createFood(
    { ...values, protein: (naturalProtein + formulaProtein) / 10 },
    { name, formulaProtein: formulaProtein / 10, isFormula: formulaProtein > 0 },
  );
  return { ...food, id: getFoodId(name) };
}

function createFoodEdit(model, name) {
  const { id, ...food } = createModelFood(model, name);
  return createCustomFoodEdit(food, id);
}

function createResolver(listRecords) {
  const customFoods = listRecords('custom_food');
  return createFoodResolver({ customFoods, customServings: [], typedValues: [] });
}

function createPortion(listRecords, { name, grams, isCounted }) {
  const foodId = getFoodId(name);
  const food = createResolver(listRecords).getFood(foodId);
  const portion = createSamplePortion({ ...food, id: foodId }, grams);
  return { ...portion, snapshot: { ...portion.snapshot, isCounted } };
}

const pickItem = (items, index) => items[index % items.length];
const findById = (records, id) => records.find((record) => record.id === id);

/**
 * Each action changes `model`, and returns the edits that its screen would save, or null if the
 * model has nothing to act on. A new entry or plan takes its ID from the first edit once saved.
 */
const ACTIONS = {
  logFood(listRecords, model, step) {
    model.addEntry(step);
    const slot = { meal: 'lunch', localDate: step.date };
    const data = createFoodLog(createPortion(listRecords, step), slot, getNow());
    return [{ entity: 'food_log', data }];
  },
  editEntry(listRecords, model, { index, grams, date }) {
    const entry = pickItem(model.entries, index);
    if (!entry) return null;
    Object.assign(entry, { grams, date });
    const log = findById(listRecords('food_log'), entry.id);
    const portion = { ...toPortion(log), grams };
    return createLogUpdateEdits(log, editFoodLog(log, portion, { meal: 'lunch', localDate: date }));
  },
  deleteEntry(_listRecords, model, { index }) {
    const [entry] = model.entries.splice(index % model.entries.length, 1);
    return entry ? [{ entity: 'food_log', id: entry.id, data: null }] : null;
  },
  correctFood(_listRecords, model, { index, amount }) {
    const name = pickItem(['Pasta', 'Crackers'], index);
    Object.assign(model.foods[name], { phe: 2 * amount, naturalProtein: 2 * (amount % 30) + 10 });
    return [createFoodEdit(model, name)];
  },
  planFood(listRecords, model, step) {
    model.plans.push({ ...step });
    const slot = { meal: 'lunch', localDate: step.date };
    const data = createPlannedEntry(createPortion(listRecords, step), slot, getNow());
    return [{ entity: 'planned_entry', data }];
  },
  answerPlan(listRecords, model, { index, outcome }) {
    const [modelPlan] = model.plans.splice(index % model.plans.length, 1);
    if (!modelPlan) return null;
    const { id, grams, ...entry } = modelPlan;
    if (outcome !== 'none')
      model.addEntry({ ...entry, grams: outcome === 'half' ? grams / 2 : grams });
    const plan = findById(listRecords('planned_entry'), id);
    const portion = createResolver(listRecords).renewPortion(plan.portion);
    return [createOutcomeEdit({ ...plan, portion }, outcome, getNow())];
  },
  changeTarget(listRecords, model, { nutrient, date, index, includesFormula, ...step }) {
    const amount = index % 5 === 0 ? null : step.amount;
    model.setTarget({ nutrient, date, amount, includesFormula });
    const fields = { effectiveFrom: date, includesFormula, isInitial: false };
    const { data: change } = createTargetEdit(nutrient, amount, fields);
    const schedule = createTargetSchedule(listRecords('target'));
    return createTargetChanges(schedule, change).map((data) => ({ entity: 'target', data }));
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('logFood', 'changeTarget', ...Object.keys(ACTIONS)),
  isUndone: fc.constantFrom(false, false, false, true),
  name: fc.constantFrom(...FOOD_NAMES),
  nutrient: fc.constantFrom(...MODEL_NUTRIENTS),
  date: fc.constantFrom(...DATES),
  index: fc.nat(99),
  grams: fc.integer({ min: 1, max: 250 }),
  amount: fc.integer({ min: 0, max: 200 }),
  isCounted: fc.constantFrom(true, true, true, false),
  includesFormula: fc.boolean(),
  outcome: fc.constantFrom('all', 'half', 'none'),
});

/** One row for each figure that Today, Trends or the report shows. */
function listShownFigures(listRecords) {
  const [food_log, target] = ['food_log', 'target'].map(listRecords);
  const records = toReportRecords({ ...toProfileRecords([]), food_log, target });
  const options = { span: SPAN, today: TODAY, now: Date.now(), labUnit: 'as_entered' };
  const trendsByView = {
    trends: getTrends(records, { ...options, disorder: 'PKU' }).intake,
    report: createDietReport(records, { ...options, profile: SAMPLE_PROFILE })?.trends ?? [],
  };
  const chartFigures = Object.entries(trendsByView).flatMap(([view, trends]) =>
    trends.flatMap(({ nutrient, points }) => points.map((point) => ({ view, nutrient, ...point }))),
  );
  const ringFigures = DATES.flatMap((date) => {
    const logs = food_log.filter((log) => log.localDate === date);
    const { statuses } = getDayStatus(logs, getDayTargets(records.targetSchedule, date), 'PKU');
    return statuses.map((status) => ({
      view: 'today',
      date,
      nutrient: status.target.nutrient,
      target: status.target,
      amount: logs.length > 0 ? status.consumed : null,
    }));
  });
  return [...chartFigures, ...ringFigures].map(({ view, nutrient, date, ...figure }) => ({
    key: { view, nutrient, date },
    amount: figure.target?.dailyLimit ?? null,
    total: figure.amount?.value ?? null,
    hasUnknown: figure.amount?.hasUnknown ?? false,
  }));
}

function expectModelFigures(listRecords, model) {
  const figures = listShownFigures(listRecords);
  const differences = figures
    .map(({ key, ...actual }) => ({ key, actual, expected: model.getDay(key.nutrient, key.date) }))
    .filter(({ actual, expected }) => JSON.stringify(actual) !== JSON.stringify(expected));
  expect(differences).toEqual([]);

  const modelTargets = DATES.flatMap((date) =>
    MODEL_NUTRIENTS.filter((nutrient) => model.getDay(nutrient, date).amount !== null),
  );
  expect(figures.filter(({ key }) => key.view === 'today')).toHaveLength(modelTargets.length);
}

/** `isInitial` is null for a profile that release 1.0 set up. */
function createSetupEdits(model, isInitial) {
  const ingredients = MIX_INGREDIENTS.map((name) =>
    createSamplePortion(createModelFood(model, name), 100),
  );
  return [
    ...Object.keys(model.foods).map((name) => createFoodEdit(model, name)),
    createSampleFoodEdit(createMixFood(getFoodId('Mix'), { name: 'Mix', ingredients })),
    ...model.targets.map(({ nutrient, amount }) =>
      createTargetEdit(nutrient, amount, { effectiveFrom: SETUP_DATE, isInitial }),
    ),
  ];
}

test.each(SEEDS)('every day equals the model after every step of seed %i', async (seed) => {
  let model = new DietModel();
  for (const [nutrient, amount] of Object.entries(SETUP_AMOUNTS)) {
    model.setTarget({
      nutrient,
      amount,
      date: SETUP_DATE,
      includesFormula: false,
      isInitial: true,
    });
  }
  const { app, profileId } = await createFamily(createSetupEdits(model, seed % 2 ? true : null));
  const listRecords = (entity) => app.listRecords(profileId, entity);

  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    const nextModel = model.clone();
    const edits = ACTIONS[step.action](listRecords, nextModel, step);
    if (!edits) continue;
    const { ids, undoEdits } = await app.session.saveReversibleEdits(profileId, edits);
    for (const item of [...nextModel.entries, ...nextModel.plans]) item.id ??= ids[0];
    await advanceTime(1000);
    if (step.isUndone) await app.session.saveEdits(profileId, undoEdits);
    else model = nextModel;
    expectModelFigures(listRecords, model);
  }
});
