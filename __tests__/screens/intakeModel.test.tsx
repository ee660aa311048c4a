import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import fc from 'fast-check';

import { createLabelFood, createMixFood, createSampleFoodEdit } from '@/dev/seed/foods';
import { toProfileRecords, toReportRecords } from '@/dev/seed/reports';
import { createSamplePortion, createTargetEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';
import { getTrends } from '@/domain/trends/trends';

import { pickDate, pressControl, typeText } from '../support/controls';
import { IntakeModel } from '../support/intakeModel';
import { renderApp } from '../support/renderApp';
import { renderReport } from '../support/reportFixtures';

const STEP_COUNT = 16;
const DAYS_AGO = [2, 1, 0];
const TEST_TIMEOUT_MS = 180_000;

const createLabel = (id, name, phe) =>
  createLabelFood(id, { name, servingGrams: '100', protein: '2', kcal: '100', phe });
const Pasta = createLabel('5d1f7e52-6a0b-4d38-9e21-0b5a8c4d7f01', 'Pasta', '30');
const Crackers = createLabel('5d1f7e52-6a0b-4d38-9e21-0b5a8c4d7f02', 'Crackers', '120');
const Bake = createMixFood('5d1f7e52-6a0b-4d38-9e21-0b5a8c4d7f03', {
  name: 'Bake',
  ingredients: [createSamplePortion(Pasta, 100), createSamplePortion(Crackers, 100)],
});
const FOODS = { Pasta, Crackers, Bake };

const openRoute = (url) => act(async () => router.push(url));

async function chooseGrams(grams) {
  await pressControl('button', /^Unit, /);
  await pressControl('radio', /^grams/i);
  await typeText('Amount', String(grams));
}

function findLog(app, { name, grams, date, per100g }) {
  return app
    .listRecords('food_log')
    .find(
      (log) =>
        log.snapshot.name === name &&
        log.grams === grams &&
        log.localDate === date &&
        log.snapshot.per100g.phe === per100g,
    );
}

/**
 * Each action fills in a form, applies the same change to `model`, and gives the names of the
 * buttons that save and that leave. It gives null if the model has nothing to act on.
 */
const ACTIONS = {
  async logFood(_app, model, { name, grams, date }) {
    await openRoute(`/food/portion?foodId=${FOODS[name].id}&meal=lunch&date=${date}`);
    await chooseGrams(grams);
    model.addEntry(name, grams, date);
    return { save: 'Add to Lunch', leave: 'Back' };
  },
  async editEntry(app, model, { index, grams, date }) {
    const entry = model.entries[index % model.entries.length];
    if (!entry || entry.grams === grams) return null;
    await openRoute(`/food/portion?logId=${findLog(app, entry).id}`);
    await typeText('Amount', String(grams));
    await pressControl('button', /^When|^Time/);
    await pickDate(/^Date/, date);
    await pressControl('button', 'Done');
    Object.assign(entry, { grams, date });
    return { save: 'Save changes', leave: 'Back' };
  },
  async deleteEntry(app, model, { index }) {
    const [entry] = model.entries.splice(index % model.entries.length, 1);
    if (!entry) return null;
    await openRoute(`/food/portion?logId=${findLog(app, entry).id}`);
    return { save: 'Delete entry' };
  },
  async correctFood(_app, model, { index, milligrams }) {
    const name = index % 2 === 0 ? 'Pasta' : 'Crackers';
    if (model.foods[name] === milligrams) return null;
    await openRoute(`/food/custom?id=${FOODS[name].id}`);
    await typeText('Phenylalanine', String(milligrams));
    model.foods[name] = milligrams;
    return { save: 'Save food', leave: 'Back' };
  },
  async changeLimit(_app, model, { date, milligrams }) {
    const limit = milligrams + 201;
    if (limit === model.getLimit(getDateDaysAgo(0))) return null;
    await openRoute('/targets');
    await pressControl('button', 'Phenylalanine');
    await typeText('Daily amount', String(limit));
    await pickDate(/^From/, date);
    model.setLimit(date, limit);
    return { save: 'Save', leave: 'Close' };
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('logFood', 'logFood', ...Object.keys(ACTIONS)),
  ending: fc.constantFrom('save', 'save', 'save', 'undo', 'discard'),
  name: fc.constantFrom(...Object.keys(FOODS)),
  daysAgo: fc.constantFrom(...DAYS_AGO),
  index: fc.nat(99),
  grams: fc.integer({ min: 5, max: 99 }),
  milligrams: fc.integer({ min: 16, max: 70 }).map((half) => 2 * half),
});

/** Resolves to the model that the app should equal afterwards. */
async function runStep(app, model, step) {
  const nextModel = model.clone();
  const date = getDateDaysAgo(step.daysAgo);
  const buttons = await ACTIONS[step.action](app, nextModel, { ...step, date });
  if (!buttons) return model;

  const isDiscarded = step.ending === 'discard' && buttons.leave !== undefined;
  await pressControl('button', isDiscarded ? buttons.leave : buttons.save);
  if (isDiscarded) await pressControl('button', 'Discard');
  if (step.ending === 'undo') await pressControl('button', 'Undo');
  await act(async () => router.dismissTo('/'));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return isDiscarded || step.ending === 'undo' ? model : nextModel;
}

function listChartedDays(app) {
  const edits = ['food_log', 'target'].flatMap((entity) =>
    app.listRecords(entity).map((data) => ({ entity, data })),
  );
  const { report } = renderReport(edits, { dayCount: DAYS_AGO.length, sections: ['diet'] });
  const records = toReportRecords(toProfileRecords(edits));
  const [trend] = getTrends(records, { ...report, disorder: 'PKU' }).intake;
  const toDays = ({ points }) =>
    points.map(({ amount, target }) => [amount?.value ?? null, target.dailyLimit]);
  // A report without entries has no diet section.
  return { trends: toDays(trend), report: toDays(report.diet?.primary ?? trend) };
}

async function expectRing(app, model, date) {
  await act(async () => app.stores.calendar.selectDate(date));
  const ring = await screen.findByLabelText(/^Phenylalanine: /);
  const expected = `: ${model.getTotal(date) ?? 0} of ${model.getLimit(date)} mg`;
  expect(ring).toHaveAccessibleName(new RegExp(expected));
}

test.each([1, 2])(
  'Today, Trends and the report equal the model after every step of seed %i',
  async (seed) => {
    const dates = DAYS_AGO.map(getDateDaysAgo);
    const app = await renderApp('/', {
      targets: [createTargetEdit('phe', 300, { effectiveFrom: dates[1], isInitial: true })],
      records: Object.values(FOODS).map(createSampleFoodEdit),
    });
    await screen.findByText('Log your first food');
    let model = new IntakeModel();
    model.setLimit(dates[1], 300);

    for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
      model = await runStep(app, model, step);
      const expected = dates.map((date) => [model.getTotal(date), model.getLimit(date)]);
      expect({ step, ...listChartedDays(app) }).toEqual({
        step,
        trends: expected,
        report: expected,
      });
      await expectRing(app, model, getDateDaysAgo(step.daysAgo));
    }
    for (const date of dates) await expectRing(app, model, date);
  },
  TEST_TIMEOUT_MS,
);
