import { listPheTyrRatios } from '@/domain/labs/pheTyrRatio';
import { getNextSampleDate } from '@/domain/labs/sampleSchedule';

import { createLabResult } from '../../support/labFixtures';
import { planForProfiles } from '../../support/reminderPlans';

describe('the phenylalanine to tyrosine ratio', () => {
  const createTyrosine = (overrides) =>
    createLabResult({ analyte: 'Tyr', value: 60, ...overrides });
  const listValues = (...results) => listPheTyrRatios(results).map((ratio) => ratio.value);

  test.each([
    [{}, [4]],
    [{ value: 1, unit: 'mg/dL' }, [4.35]],
    [{ collectedAt: '2027-03-02' }, []],
    [{ comparator: '<' }, []],
    [{ value: 0 }, []],
    [{ collectedTime: '19:00' }, []],
  ])('of 240 µmol/L at 07:00 and a tyrosine with %j is %j', (overrides, expected) => {
    const phe = createLabResult({ collectedTime: '07:00' });
    expect(listValues(phe, createTyrosine(overrides))).toEqual(expected);
  });

  test('of two untimed samples on one day pairs only results entered together', () => {
    const enteredAt = '2027-03-05T10:00:00.000Z';
    const results = [createLabResult(), createLabResult({ value: 600, enteredAt })];
    expect(listValues(...results, createTyrosine({ enteredAt }))).toEqual([10]);
  });
});

test.each([
  ['2027-02-01', [], '2027-03-01'],
  ['2027-03-01', [], '2027-03-01'],
  ['2027-03-02', [], '2027-03-15'],
  ['2027-03-15', ['2027-03-15'], '2027-03-29'],
])('every 14 days from March 1, on %s with samples %j, the next is %s', (from, dates, expected) => {
  const schedule = { startDate: '2027-03-01', intervalDays: 14, time: '07:00' };
  expect(getNextSampleDate(schedule, from, dates)).toBe(expected);
});

describe('the reminder', () => {
  const sample_schedule = [{ startDate: '2027-03-01', intervalDays: 7, time: '07:00' }];
  const now = new Date(2027, 2, 8, 6, 30).getTime();

  test('of a weekly sample repeats on its weekday, and opens Labs', () => {
    expect(planForProfiles({ Mia: { sample_schedule } }, now)).toMatchObject([
      { title: 'Blood sample for Mia', section: 'labs', trigger: { kind: 'weekly', weekday: 1 } },
    ]);
  });

  test('skips a day whose sample is already sent', () => {
    const pending_sample = [{ collectedAt: '2027-03-08' }];
    const [first] = planForProfiles({ Mia: { sample_schedule, pending_sample } }, now);
    expect(first.trigger).toEqual({ kind: 'date', date: '2027-03-15', time: '07:00' });
  });
});
