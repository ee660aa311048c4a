import { createFood, createPortion, createTarget } from '@/__tests__/support/nutritionFixtures';
import {
  createTargetSchedule,
  getDayTargets,
  getStandingTargets,
} from '@/domain/nutrition/targetSchedule';
import { getTargetStatus } from '@/domain/nutrition/targetStatus';

const listLimits = (targets) => targets.map((target) => target.dailyLimit);

test.each([
  ['2027-02-01', [300]],
  ['2027-03-09', [300]],
  ['2027-03-10', [250]],
  ['2027-03-15', [250, 500]],
  ['2027-03-20', [250]],
])('the limits on %s are %j', (date, expected) => {
  const schedule = createTargetSchedule([
    createTarget('phe', 250, { effectiveFrom: '2027-03-10' }),
    createTarget('phe', 300, { effectiveFrom: '2027-03-01' }),
    createTarget('leu', 500, { effectiveFrom: '2027-03-15' }),
    createTarget('leu', null, { effectiveFrom: '2027-03-20' }),
  ]);
  expect(listLimits(getDayTargets(schedule, date))).toEqual(expected);
});

describe('a period', () => {
  const schedule = createTargetSchedule(
    [createTarget('leu', 500), createTarget('protein', 8)],
    [
      {
        startedAt: '2027-03-10T10:00:00.000Z',
        startDate: '2027-03-10',
        endedAt: '2027-03-12T09:00:00.000Z',
        endDate: '2027-03-12',
        targets: [createTarget('leu', 0)],
      },
    ],
  );

  test.each([
    ['2027-03-09', [500, 8]],
    ['2027-03-10', [0, 8]],
    ['2027-03-11', [0, 8]],
    ['2027-03-12', [500, 8]],
  ])('gives %s the limits %j', (date, expected) => {
    expect(listLimits(getDayTargets(schedule, date))).toEqual(expected);
  });

  test('leaves the standing prescription unchanged', () => {
    expect(listLimits(getStandingTargets(schedule, '2027-03-11'))).toEqual([500, 8]);
  });

  test('does not count an entry from before its start', () => {
    const portion = createPortion(createFood({ leu: 100 }), 100);
    const logs = ['07:00', '12:00'].map((time) => ({
      ...portion,
      loggedAt: `2027-03-10T${time}:00.000Z`,
    }));
    const [leucineTarget] = getDayTargets(schedule, '2027-03-10');
    expect(getTargetStatus(logs, leucineTarget).consumed.value).toBe(100);
  });
});
