import {
  createFood,
  createFormula,
  createLog,
  createPortion,
  createTarget,
} from '@/__tests__/support/nutritionFixtures';
import { getIntakeDays, getIntakeSeries } from '@/domain/nutrition/intakeSeries';
import { summarizeIntake } from '@/domain/nutrition/intakeSummary';
import { createTargetSchedule } from '@/domain/nutrition/targetSchedule';

const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-03-08', '2027-03-09', '2027-03-10'];

function logLeucine(date, leu, overrides) {
  return createLog(date, createPortion(createFood({ leu }, overrides), 100));
}

function getSeries(logs, targets = [createTarget('leu', 500)]) {
  return getIntakeSeries(
    getIntakeDays(logs, createTargetSchedule(targets), MONDAY, WEDNESDAY),
    'leu',
  );
}

describe('a day with only formula, then an unlogged day', () => {
  const series = getSeries([
    logLeucine(MONDAY, 600),
    createLog(TUESDAY, createPortion(createFormula({ protein: 20 }), 100)),
  ]);

  test('the formula day is a zero and the unlogged day is a gap', () => {
    expect(series.map(({ amount }) => amount && amount.value)).toEqual([600, 0, null]);
  });

  test('the mean leaves out both', () => {
    expect(summarizeIntake(series, 'leu', null)).toMatchObject({
      average: { value: 600 },
      averagedDayCount: 1,
      formulaOnlyDayCount: 1,
      averageTarget: 500,
      loggedDayCount: 2,
      dayCount: 3,
      incompleteDayCount: 1,
      overDayCount: 1,
      underGoalDayCount: 0,
    });
  });
});

test('a lowered limit leaves earlier days as they were', () => {
  const targets = [
    createTarget('leu', 300),
    createTarget('leu', 250, { effectiveFrom: WEDNESDAY }),
  ];
  const [, tuesday, wednesday] = getSeries(
    [logLeucine(TUESDAY, 280), logLeucine(WEDNESDAY, 280)],
    targets,
  );
  expect([tuesday.target.dailyLimit, tuesday.band]).toEqual([300, 'near']);
  expect([wednesday.target.dailyLimit, wednesday.band]).toEqual([250, 'over']);
});

test('an entry is filed under its localDate, whatever its instant', () => {
  const dinner = { ...logLeucine(MONDAY, 100), loggedAt: `${TUESDAY}T03:30:00.000Z` };
  expect(getSeries([dinner]).map(({ amount }) => amount !== null)).toEqual([true, false, false]);
});

test('an unknown value makes the day incomplete', () => {
  expect(getSeries([logLeucine(MONDAY, null)])[0].isIncomplete).toBe(true);
});

test('the unfinished day stays out of the average', () => {
  const series = getSeries([logLeucine(MONDAY, 400), logLeucine(WEDNESDAY, 20)]);
  expect(summarizeIntake(series, 'leu', WEDNESDAY).average.value).toBe(400);
});

test('the estimated share is by amount', () => {
  const estimate = logLeucine(TUESDAY, 100, { provenance: { leu: 'estimated' } });
  const series = getSeries([logLeucine(MONDAY, 300), estimate]);
  expect(summarizeIntake(series, 'leu', null).estimatedShare).toBe(0.25);
});

test('a range without entries has no average', () => {
  expect(summarizeIntake(getSeries([]), 'leu', null).average).toBeNull();
});

function summarizeLogs(logs, nutrient, targets, periods) {
  const days = getIntakeDays(logs, createTargetSchedule(targets, periods), MONDAY, WEDNESDAY);
  return summarizeIntake(getIntakeSeries(days, nutrient), nutrient, null);
}

const logFormula = (date) =>
  createLog(date, createPortion(createFormula({ protein: 20, kcal: 400 }), 100));

test('a formula-only day still counts toward the average of a goal', () => {
  const targets = [createTarget('kcal', 1000, { kind: 'goal' })];
  expect(summarizeLogs([logFormula(MONDAY)], 'kcal', targets).average.value).toBe(400);
});

test('sick days are averaged apart, with their formula-only zeros', () => {
  const period = {
    startedAt: `${TUESDAY}T00:00:00.000Z`,
    startDate: TUESDAY,
    endedAt: null,
    endDate: null,
    targets: [],
  };
  const logs = [logLeucine(MONDAY, 500), logLeucine(TUESDAY, 200), logFormula(WEDNESDAY)];
  expect(summarizeLogs(logs, 'leu', [], [period])).toMatchObject({
    average: { value: 500 },
    sickAverage: { value: 100 },
    sickDayCount: 2,
  });
});

test.each([
  [true, 26.3, 30],
  [false, 6.3, 7],
])(
  'protein is averaged by one measure when includesFormula becomes %s',
  (includesFormula, average, limit) => {
    const targets = [
      createTarget('protein', 37 - limit, { includesFormula: !includesFormula }),
      createTarget('protein', limit, { includesFormula, effectiveFrom: TUESDAY }),
    ];
    const logs = [MONDAY, TUESDAY].flatMap((date) => [
      createLog(date, createPortion(createFood({ protein: 6.3 }), 100)),
      logFormula(date),
    ]);
    expect(summarizeLogs(logs, 'protein', targets)).toMatchObject({
      average: { value: average },
      averageTarget: limit,
    });
  },
);

test('only a complete day under the minimum is below range', () => {
  const logs = [logLeucine(MONDAY, 300), logLeucine(TUESDAY, null), logFormula(WEDNESDAY)];
  const series = getSeries(logs, [createTarget('leu', 500, { dailyMinimum: 400 })]);
  expect(series.map((point) => point.isBelowRange)).toEqual([true, false, false]);
});
