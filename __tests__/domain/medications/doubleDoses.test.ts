import { findDoseConflict, isPossibleDoubleDose } from '@/domain/medications/doubleDoses';

import {
  createDose,
  createHistory,
  createPrescription,
  getTime,
  MONDAY,
  TUESDAY,
} from './fixtures';

const twiceDaily = [createPrescription(['08:00', '20:00'])];
const asNeeded = [createPrescription([], { schedule: { kind: 'as_needed' } })];
const now = getTime(TUESDAY, '12:00');

function createMondayDose(scheduledTime, takenTime) {
  return createDose(MONDAY, scheduledTime, getTime(MONDAY, takenTime));
}

function findConflict(prescriptions, dose, candidate) {
  return findDoseConflict(createHistory(prescriptions, [dose]), candidate, now);
}

function getFlags(prescriptions, doses) {
  return doses.map((dose) => isPossibleDoubleDose(createHistory(prescriptions, doses), dose, now));
}

test('a second dose for one occurrence names the first', () => {
  const dose = createMondayDose('08:00', '08:02');
  expect(findConflict(twiceDaily, dose, createMondayDose('08:00', '08:10'))).toEqual({
    reason: 'sameOccurrence',
    dose,
  });
});

test('the next dose needs confirmation soon after a late one', () => {
  const dose = createMondayDose('08:00', '19:00');
  expect(findConflict(twiceDaily, dose, createMondayDose('20:00', '20:00'))?.reason).toBe('recent');
});

test('an as-needed dose needs confirmation soon after one before midnight', () => {
  const candidate = createDose(TUESDAY, null, getTime(TUESDAY, '00:30'));
  expect(findConflict(asNeeded, createMondayDose(null, '23:30'), candidate)?.reason).toBe('recent');
});

test('on-time doses of a two-hourly schedule need no confirmation', () => {
  const prescriptions = [createPrescription(['08:00', '10:00', '12:00'])];
  const [first, second] = [createMondayDose('08:00', '08:20'), createMondayDose('10:00', '10:00')];
  expect(findConflict(prescriptions, first, second)).toBeNull();
});

test('a skipped dose does not count as given', () => {
  const skipped = { ...createMondayDose('08:00', '08:00'), status: 'skipped' };
  expect(findConflict(twiceDaily, skipped, createMondayDose('08:00', '08:10'))).toBeNull();
});

test('two doses recorded offline for one occurrence are both flagged', () => {
  const doses = [
    createMondayDose('08:00', '08:02'),
    createMondayDose('08:00', '11:00'),
    createMondayDose('20:00', '20:00'),
  ];
  expect(getFlags(twiceDaily, doses)).toEqual([true, true, false]);
});

test('doses recorded under the old and the new time of one dose are flagged', () => {
  const change = createPrescription(['09:00', '20:00'], { effectiveTime: '07:00' });
  const doses = [createMondayDose('08:00', '08:00'), createMondayDose('09:00', '09:00')];
  expect(getFlags([...twiceDaily, change], doses)).toEqual([true, true]);
});

test('as-needed doses minutes apart are flagged, and one hours later is not', () => {
  const doses = ['08:00', '08:10', '14:00'].map((time) => createMondayDose(null, time));
  expect(getFlags(asNeeded, doses)).toEqual([true, true, false]);
});

test('one dose that two time zones filed under different occurrences is flagged', () => {
  const takenAt = getTime(MONDAY, '20:05');
  const doses = [
    createMondayDose('20:00', '20:00'),
    createDose(TUESDAY, '08:00', takenAt, { localDate: TUESDAY, localTime: '08:05' }),
  ];
  expect(getFlags(twiceDaily, doses)).toEqual([true, true]);
});

test('on-time doses of a half-hourly schedule are not flagged', () => {
  const doses = ['08:00', '08:30'].map((time) => createMondayDose(time, time));
  expect(getFlags([createPrescription(['08:00', '08:30'])], doses)).toEqual([false, false]);
});

test.each([
  ['the medication is stopped', createPrescription(['08:00', '20:00'], { isActive: false })],
  ['that time is removed', createPrescription(['08:00'])],
])('an early evening dose is not a second morning dose once %s', (_, change) => {
  const prescriptions = [...twiceDaily, { ...change, effectiveTime: '19:45' }];
  const doses = [createMondayDose('08:00', '08:00'), createMondayDose('20:00', '19:40')];
  expect(getFlags(prescriptions, doses)).toEqual([false, false]);
});
