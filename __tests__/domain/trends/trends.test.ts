import { createSampleMedication } from '@/dev/seed/medications';
import { toProfileRecords } from '@/dev/seed/reports';
import { getTrends, getTrendSpan } from '@/domain/trends/trends';
import { getNearestRating } from '@/domain/wellbeing/ratings';
import { createTargetSchedule } from '@/domain/nutrition/targetSchedule';

import { createLabResult } from '../../support/labFixtures';
import {
  createFood,
  createFormula,
  createLog,
  createPortion,
  createTarget,
} from '../../support/nutritionFixtures';

const TODAY = '2027-03-11';

function getWeekTrends(
  {
    targets = [],
    logs = [],
    exchangeUnits = [],
    moods = [],
    labResults = [],
    deviceSamples = [],
    ...records
  },
  options = {},
) {
  return getTrends(
    {
      ...toProfileRecords([]),
      food_log: logs,
      targetSchedule: createTargetSchedule(targets),
      exchange_unit: exchangeUnits,
      mood_entry: moods,
      lab_result: labResults,
      device_sample: deviceSamples,
      ...records,
    },
    {
      span: getTrendSpan(TODAY, 7),
      today: TODAY,
      disorder: 'PKU',
      labUnit: 'as_entered',
      ...options,
    },
  );
}

function createMealLog(date, values) {
  return createLog(date, createPortion(createFood(values), 100));
}

test('every chart has the same time axis', () => {
  const { intake, labs, mood, devices } = getWeekTrends({ targets: [createTarget('phe', 300)] });

  for (const { chart } of [...intake, ...labs, mood, ...devices]) {
    expect(chart).toMatchObject({ from: '2027-03-05', to: TODAY });
  }
});

describe('intake', () => {
  test.each([
    ['MSUD', ['kcal', 'val', 'leu'], ['leu', 'val', 'protein', 'kcal']],
    ['UCD', ['protein'], ['protein']],
  ])('%s with targets %j charts %j', (disorder, nutrients, expectedNutrients) => {
    const targets = nutrients.map((nutrient) => createTarget(nutrient, 100));

    const { intake } = getWeekTrends({ targets }, { disorder });

    expect(intake.map((trend) => trend.nutrient)).toEqual(expectedNutrients);
  });

  test('a lowered limit does not repaint earlier days', () => {
    const targets = [
      createTarget('phe', 300),
      createTarget('phe', 250, { effectiveFrom: '2027-03-10' }),
    ];
    const logs = ['2027-03-09', '2027-03-10'].map((date) => createMealLog(date, { phe: 280 }));

    expect(getWeekTrends({ targets, logs }).intake[0].chart).toMatchObject({
      points: [{ tone: 'near' }, { tone: 'above' }],
      targets: [
        { from: '2027-03-05', to: '2027-03-09', value: 300 },
        { from: '2027-03-10', to: TODAY, value: 250 },
      ],
    });
  });

  test('a formula-only day is drawn as a zero outside the mean, and an unlogged day is a gap', () => {
    const logs = [
      createMealLog('2027-03-08', { leu: 600 }),
      createLog('2027-03-09', createPortion(createFormula({ protein: 15 }), 100)),
    ];

    const [{ summary, chart }] = getWeekTrends(
      { logs, targets: [createTarget('leu', 700)] },
      { disorder: 'MSUD', span: { from: '2027-03-08', to: '2027-03-10' } },
    ).intake;

    expect(summary).toMatchObject({ average: { value: 600 }, loggedDayCount: 2, dayCount: 3 });
    expect(chart.points).toMatchObject([
      { date: '2027-03-08', value: 600, isPartial: false },
      { date: '2027-03-09', value: 0, isPartial: true },
    ]);
  });

  test("today's total is drawn as partial and stays out of the average", () => {
    const logs = [createMealLog('2027-03-10', { phe: 280 }), createMealLog(TODAY, { phe: 40 })];

    const [{ summary, chart }] = getWeekTrends({
      logs,
      targets: [createTarget('phe', 300)],
    }).intake;

    expect(summary.average.value).toBe(280);
    expect(chart.points.map((point) => point.isPartial)).toEqual([false, true]);
  });

  test('the chart is in exchanges when the profile counts in them', () => {
    const [{ chart }] = getWeekTrends({
      logs: [createMealLog('2027-03-10', { phe: 275 })],
      targets: [createTarget('phe', 300)],
      exchangeUnits: [{ nutrient: 'phe', milligrams: 50 }],
    }).intake;

    expect(chart).toMatchObject({ points: [{ value: 5.5 }], targets: [{ value: 6 }] });
  });

  test('passing a goal is not marked as over', () => {
    const targets = [createTarget('protein', 10, { kind: 'goal' })];
    const logs = [createMealLog('2027-03-10', { protein: 20 })];

    expect(getWeekTrends({ logs, targets }).intake[0].chart.points[0].tone).toBe('neutral');
  });
});

describe('labs', () => {
  test('only analytes with a result in the period are charted', () => {
    const labResults = [
      createLabResult({ collectedAt: '2027-03-04' }),
      createLabResult({ analyte: 'tyrosine', collectedAt: '2027-03-05' }),
    ];

    expect(getWeekTrends({ labResults }).labs).toMatchObject([{ analyte: 'tyrosine' }]);
  });

  test("with no result, the disorder's principal analyte stands empty", () => {
    expect(getWeekTrends({}, { disorder: 'HCU' }).labs).toMatchObject([
      { analyte: 'homocysteine', readings: [] },
    ]);
  });
});

describe('mood', () => {
  test('a day with several entries counts once', () => {
    const moods = [
      { localDate: '2027-03-10', score: 1 },
      { localDate: '2027-03-10', score: 3 },
      { localDate: '2027-03-09', score: 5 },
      { localDate: '2027-03-01', score: 1 },
    ];

    expect(getWeekTrends({ moods }).mood).toMatchObject({
      average: 3.5,
      chart: { points: [{ value: 5 }, { value: 2 }] },
    });
  });

  test.each([
    [1, 1],
    [3.49, 3],
    [3.5, 4],
    [5, 5],
  ])('a mean of %d takes the word of score %i', (mean, expectedScore) => {
    expect(getNearestRating(mean)).toBe(expectedScore);
  });
});

describe('devices', () => {
  function getDeviceTrend(kind, ...samples) {
    const deviceSamples = samples.map(([value, source, localDate = '2027-03-10']) => ({
      kind,
      value,
      source,
      localDate,
    }));
    return getWeekTrends({ deviceSamples }).devices.find((trend) => trend.kind === kind);
  }

  test.each([
    ['health_store', 'tracker'],
    ['tracker', 'health_store'],
  ])('9,000 steps from %s and 8,800 from %s are not added together', (first, second) => {
    const { chart } = getDeviceTrend('steps', [9000, first], [8800, second]);

    expect(chart.points).toMatchObject([{ value: 9000 }]);
  });

  test('resting heart rate prefers the health store', () => {
    expect(getDeviceTrend('rest_hr', [80, 'tracker'], [72, 'health_store']).average).toBe(72);
  });

  test("today's steps stay out of the average", () => {
    expect(getDeviceTrend('steps', [9000, 'tracker'], [400, 'tracker', TODAY]).average).toBe(9000);
  });

  test('sleep is in hours and includes last night', () => {
    expect(getDeviceTrend('sleep_min', [480, 'tracker'], [540, 'tracker', TODAY]).average).toBe(
      8.5,
    );
  });
});

describe('the overview', () => {
  const period = {
    startedAt: '2027-03-07T09:00:00.000Z',
    startDate: '2027-03-07',
    endedAt: '2027-03-08T09:00:00.000Z',
    endDate: '2027-03-08',
    targets: [],
  };

  test('sick days are marked on every chart', () => {
    const { intake, labs, mood, devices } = getWeekTrends({
      targetSchedule: createTargetSchedule([], [period]),
    });
    for (const { chart } of [...intake, ...labs, mood, ...devices]) {
      expect(chart.sickSpans).toEqual([{ from: '2027-03-07', to: '2027-03-08' }]);
    }
  });

  test('a changed limit or dose is marked, and the first prescription of setup is not', () => {
    const medication = createSampleMedication('Sapropterin');
    const { medication: medications, prescription } = toProfileRecords([
      ...medication.edits,
      medication.createChangeEdit({ effectiveFrom: '2027-03-09', dose: 400 }),
    ]);
    const targets = [
      createTarget('phe', 300, { effectiveFrom: '2027-03-06', isInitial: true }),
      createTarget('phe', 250, { effectiveFrom: '2027-03-10', isInitial: false }),
    ];

    const { overview } = getWeekTrends({ targets, medication: medications, prescription });

    expect(overview.intake.chart.changeDates).toEqual(['2027-03-09', '2027-03-10']);
  });

  test.each([
    ['phenylalanine', 'phenylalanine'],
    ['Ferritin', undefined],
  ])('a %s result makes the level above the intake %s', (analyte, expected) => {
    const labResults = [createLabResult({ analyte, collectedAt: '2027-03-09' })];
    expect(getWeekTrends({ labResults }).overview.level?.analyte).toBe(expected);
  });
});
