import { createFood, createPortion, createTarget } from '@/__tests__/support/nutritionFixtures';
import { getDateDaysAgo } from '@/dev/seed/sampleRecords';
import { createSickDayEventEdit, HALF_PROTEIN_STAGE, NO_PROTEIN_STAGE } from '@/dev/seed/sickDays';
import { findLatestTarget, getIntakeDays, getIntakeSeries } from '@/domain/nutrition/intakeSeries';
import { createFoodLog } from '@/domain/nutrition/portions';
import {
  createTargetSchedule,
  getDayTargets,
  listEarlierParts,
} from '@/domain/nutrition/targetSchedule';
import { getTargetStatus } from '@/domain/nutrition/targetStatus';
import { listSickPeriods } from '@/domain/sickDays/periods';
import { toWallClockInstant } from '@/utils/dates';

const [HALF, NONE] = [HALF_PROTEIN_STAGE, NO_PROTEIN_STAGE];
const DATE = getDateDaysAgo(1);

/** Each row is a stage or "end", the days ago and a time. The standing limit is 450 mg. */
function createSchedule(rows) {
  const events = rows.map((row, index) => ({
    ...createSickDayEventEdit(...row).data,
    id: `${index}`,
  }));
  return createTargetSchedule(
    [createTarget('leu', 450, { isInitial: true })],
    listSickPeriods(events),
  );
}

function logLeucine(leu, localTime) {
  const slot = { meal: 'snack', localDate: DATE, localTime };
  return createFoodLog(createPortion(createFood({ leu }), 100), slot, new Date().toISOString());
}

const LOGS = [logLeucine(200, '07:00'), logLeucine(30, '11:00'), logLeucine(100, '18:00')];

function formatLeucine(targets) {
  const target = targets.find(({ nutrient }) => nutrient === 'leu');
  return `${getTargetStatus(LOGS, target).consumed.value} of ${target.dailyLimit}`;
}

test.each([
  ['no stage', [], ['330 of 450'], 'within'],
  ['a whole day in a stage', [[HALF, 2, '09:00']], ['330 of 250'], 'over'],
  ['a start', [[HALF, 1, '09:00']], ['200 of 450', '130 of 250'], 'within'],
  [
    'an end',
    [
      [NONE, 2, '09:00'],
      ['end', 1, '09:00'],
    ],
    ['200 of 0', '330 of 450'],
    'over',
  ],
  [
    'a start and an end',
    [
      [HALF, 1, '09:00'],
      ['end', 1, '15:00'],
    ],
    ['30 of 250', '330 of 450'],
    'within',
  ],
  [
    'a change',
    [
      [NONE, 1, '09:00'],
      [HALF, 1, '15:00'],
    ],
    ['200 of 450', '30 of 0', '100 of 250'],
    'over',
  ],
  [
    'a stage that is ended and restarted',
    [
      [HALF, 2, '09:00'],
      ['end', 1, '12:00'],
      [HALF, 1, '12:05'],
    ],
    ['0 of 450', '330 of 250'],
    'over',
  ],
])(
  'with %s, each part of the day counts its own entries',
  (_name, rows, expectedParts, expectedBand) => {
    const schedule = createSchedule(rows);
    const targetLists = [
      ...listEarlierParts(schedule, DATE).map(({ targets }) => targets),
      getDayTargets(schedule, DATE),
    ];
    const [point] = getIntakeSeries(getIntakeDays(LOGS, schedule, DATE, DATE), 'leu');

    expect(targetLists.map(formatLeucine)).toEqual(expectedParts);
    expect([point.amount.value, point.band]).toEqual([330, expectedBand]);
  },
);

test.each([
  ['07:00', '200 of 450'],
  ['11:00', '30 of 0'],
  ['18:00', '100 of 250'],
])('an entry at %s is compared with the targets of that time', (time, expected) => {
  const schedule = createSchedule([
    [NONE, 1, '09:00'],
    [HALF, 1, '15:00'],
  ]);
  expect(formatLeucine(getDayTargets(schedule, DATE, toWallClockInstant(DATE, time)))).toBe(
    expected,
  );
});

test('a stage that has run for days is not taken for the prescription', () => {
  const days = getIntakeDays(LOGS, createSchedule([[NONE, 3, '09:00']]), getDateDaysAgo(6), DATE);
  expect(findLatestTarget(days, 'leu').dailyLimit).toBe(450);
});
