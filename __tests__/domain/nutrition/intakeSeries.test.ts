import {
  createFood,
  createFormula,
  createLog,
  createPortion,
  createTarget,
} from '@/__tests__/support/nutritionFixtures';
import { getIntakeDays, getIntakeSeries, summarizeIntake } from '@/domain/nutrition/intakeSeries';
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

describe('a sick day with only formula, then an unlogged day', () => {
  const series = getSeries([
    logLeucine(MONDAY, 600),
    createLog(TUESDAY, createPortion(createFormula({ protein: 20 }), 100)),
  ]);

  test('the sick day is a zero and the unlogged day is a gap', () => {
    expect(series.map(({ amount }) => amount && amount.value)).toEqual([600, 0, null]);
  });

  test('the mean covers 2 of 3 days', () => {
    expect(summarizeIntake(series, 'leu', null)).toMatchObject({
      average: { value: 300 },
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
