import fc from 'fast-check';

import { getDaySchedule } from '@/domain/medications/schedule';
import { listDates } from '@/utils/dates';

import { createHistory, createPrescription, MONDAY, TUESDAY } from './fixtures';

function getTimes(prescriptions, date) {
  return getDaySchedule(createHistory(prescriptions).prescriptions, date)?.times ?? [];
}

function listDoseDates(schedule, from, to) {
  const prescriptions = [createPrescription([], { schedule: { ...schedule, times: ['08:00'] } })];
  return listDates(from, to).filter((date) => getTimes(prescriptions, date).length > 0);
}

test('a weekly schedule has doses on its weekdays only', () => {
  expect(listDoseDates({ kind: 'weekly', weekdays: [0, 3] }, MONDAY, '2027-03-08')).toEqual([
    '2027-03-03',
    '2027-03-07',
  ]);
});

test('an interval counts calendar days from its start, across daylight-saving changes', () => {
  const schedule = { kind: 'interval', intervalDays: 10, startDate: '2027-03-12' };
  expect(listDoseDates(schedule, MONDAY, '2027-04-05')).toEqual([
    '2027-03-12',
    '2027-03-22',
    '2027-04-01',
  ]);
});

test('an as-needed medication has no scheduled times', () => {
  expect(getTimes([createPrescription([], { schedule: { kind: 'as_needed' } })], MONDAY)).toEqual(
    [],
  );
});

test('a medication added at noon has no dose that morning', () => {
  const prescriptions = [createPrescription(['08:00', '20:00'], { effectiveTime: '12:00' })];
  expect(getTimes(prescriptions, MONDAY)).toEqual(['20:00']);
  expect(getTimes(prescriptions, TUESDAY)).toEqual(['08:00', '20:00']);
});

test.each([
  ['a past dose moved later is not repeated', '08:00', '10:00', '20:00', '08:00'],
  ['a dose moved into the past is not dropped', '20:00', '12:00', '08:00', '20:00'],
  ['a coming dose moves at once', '08:00 20:00', '08:10', '08:00 21:00', '08:00 21:00'],
  ['an added evening dose starts at once', '08:00', '12:00', '08:00 20:00', '08:00 20:00'],
  ['an added morning dose starts tomorrow', '20:00', '12:00', '08:00 20:00', '20:00'],
  ['both doses moved earlier', '08:00 20:00', '19:30', '07:00 19:00', '08:00 20:00'],
  ['both doses moved later', '08:00 20:00', '08:30', '09:00 21:00', '08:00 21:00'],
  ['twice daily becomes once daily', '08:00 20:00', '12:00', '20:00', '08:00'],
])('on the day of a change, %s', (_, before, effectiveTime, after, expected) => {
  const prescriptions = [
    createPrescription(before.split(' ')),
    createPrescription(after.split(' '), { effectiveTime }),
  ];
  expect(getTimes(prescriptions, MONDAY)).toEqual(expected.split(' '));
  expect(getTimes(prescriptions, TUESDAY)).toEqual(after.split(' '));
});

test('stopping removes the rest of the day', () => {
  const prescriptions = [
    createPrescription(['08:00', '20:00']),
    createPrescription(['08:00', '20:00'], { effectiveTime: '12:00', isActive: false }),
  ];
  expect(getTimes(prescriptions, MONDAY)).toEqual(['08:00']);
  expect(getTimes(prescriptions, TUESDAY)).toEqual([]);
});

test('stopping and resuming with a later time does not repeat the dose', () => {
  const prescriptions = [
    createPrescription(['08:00']),
    createPrescription(['08:00'], { effectiveTime: '09:00', isActive: false }),
    createPrescription(['20:00'], { effectiveTime: '10:00' }),
  ];
  expect(getTimes(prescriptions, MONDAY)).toEqual(['08:00']);
});

test('a change keeps past times, and a dose count between those of the two schedules', () => {
  const time = fc.integer({ min: 1, max: 23 }).map((hour) => `${hour}:00`.padStart(5, '0'));
  const times = fc.uniqueArray(time, { minLength: 1, maxLength: 6 });
  const property = fc.property(times, times, time, (before, after, effectiveTime) => {
    const result = getTimes(
      [createPrescription(before), createPrescription(after, { effectiveTime })],
      MONDAY,
    );
    const pastTimes = before.filter((item) => item < effectiveTime).sort();
    expect(result.filter((item) => item < effectiveTime)).toEqual(pastTimes);
    expect(new Set(result).size).toBe(result.length);
    expect(result.length).toBeGreaterThanOrEqual(Math.min(before.length, after.length));
    expect(result.length).toBeLessThanOrEqual(Math.max(pastTimes.length, after.length));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
