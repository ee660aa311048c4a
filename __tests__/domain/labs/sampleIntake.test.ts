import { getSampleIntake } from '@/domain/labs/sampleIntake';
import { createTargetSchedule } from '@/domain/nutrition/targetSchedule';

import {
  createFood,
  createLog,
  createPortion,
  createTarget,
} from '../../support/nutritionFixtures';

const SAMPLE = { analyte: 'Phe', collectedAt: '2027-03-02' };

function createPheLog(date, phe) {
  return createLog(date, createPortion(createFood({ phe }), 100));
}

test('averages the logged days among the three before the sample', () => {
  const logs = [
    createPheLog('2027-02-26', 900),
    createPheLog('2027-02-27', 250),
    createPheLog('2027-03-01', 350),
    createPheLog('2027-03-02', 900),
  ];

  const { summary } = getSampleIntake(
    SAMPLE,
    { logs, targetSchedule: createTargetSchedule([createTarget('phe', 300)]) },
    'PKU',
  );

  expect(summary).toMatchObject({ average: { value: 300 }, loggedDayCount: 2, dayCount: 3 });
});

test('uses the limit of those days, not a later one', () => {
  const targets = [
    createTarget('phe', 300),
    createTarget('phe', 250, { effectiveFrom: '2027-03-02' }),
  ];
  const logs = [createPheLog('2027-03-01', 280)];

  expect(
    getSampleIntake(SAMPLE, { logs, targetSchedule: createTargetSchedule(targets) }, 'PKU').summary
      .averageTarget,
  ).toBe(300);
});

test.each([
  ['valine', 'MSUD', ['leu', 'val'], 'val'],
  ['valine', 'MSUD', ['leu'], 'leu'],
  ['homocysteine', 'HCU', ['met'], 'met'],
  ['ammonia', 'UCD', ['protein'], 'protein'],
])('a %s sample in %s with targets %j shows %s', (analyte, disorder, nutrients, expected) => {
  const targets = nutrients.map((nutrient) => createTarget(nutrient, 300));

  expect(
    getSampleIntake(
      { ...SAMPLE, analyte },
      { logs: [], targetSchedule: createTargetSchedule(targets) },
      disorder,
    ).nutrient,
  ).toBe(expected);
});
