import { listDoseSlots } from '@/domain/medications/doseSlots';

import {
  createDose,
  createHistory,
  createPrescription,
  getStates,
  getTime,
  MONDAY,
  TUESDAY,
} from './fixtures';

test.each([
  [MONDAY, '07:29', 'upcoming'],
  [MONDAY, '07:30', 'due'],
  [MONDAY, '08:09', 'due'],
  [MONDAY, '08:10', 'overdue'],
  [MONDAY, '23:59', 'overdue'],
  [TUESDAY, '00:00', 'missed'],
])('on %s at %s, Monday’s unrecorded 08:00 dose is %s', (date, time, state) => {
  const history = createHistory([createPrescription(['08:00'])]);
  expect(getStates(history, MONDAY, getTime(date, time))).toEqual({ '08:00': state });
});

test('an overdue dose is no longer prompted for once the next one is due', () => {
  const history = createHistory([createPrescription(['08:00', '20:00'])]);
  expect(getStates(history, MONDAY, getTime(MONDAY, '19:45'))).toEqual({
    '08:00': 'missed',
    '20:00': 'due',
  });
});

test('a stopped medication is not overdue', () => {
  const stop = createPrescription(['08:00'], { effectiveTime: '09:00', isActive: false });
  const history = createHistory([createPrescription(['08:00']), stop]);
  expect(getStates(history, MONDAY, getTime(MONDAY, '09:00'))).toEqual({ '08:00': 'missed' });
});

test('a dose change leaves an earlier dose taken, with its own amount', () => {
  const change = createPrescription(['09:00'], { effectiveFrom: '2027-03-05', dose: 300 });
  const history = createHistory(
    [createPrescription(['08:00']), change],
    [createDose(MONDAY, '08:00')],
  );
  expect(listDoseSlots(history, MONDAY, getTime('2027-03-06', '12:00'))).toMatchObject([
    { time: '08:00', state: 'taken', prescription: { dose: 200 }, takenDoses: [{ amount: 200 }] },
  ]);
});

test('a change after the day’s dose neither rewrites it nor adds a second', () => {
  const change = createPrescription(['20:00'], { effectiveTime: '10:00', dose: 300 });
  const history = createHistory(
    [createPrescription(['08:00']), change],
    [createDose(MONDAY, '08:00')],
  );
  expect(listDoseSlots(history, MONDAY, getTime(MONDAY, '20:00'))).toMatchObject([
    { time: '08:00', state: 'taken', takenDoses: [{ amount: 200 }] },
  ]);
});

test('an overdue dose shows the corrected amount, not the mistyped one', () => {
  const history = createHistory([
    createPrescription(['08:00'], { dose: 4000 }),
    createPrescription(['08:00'], { effectiveTime: '09:00', dose: 400 }),
  ]);
  const [slot] = listDoseSlots(history, MONDAY, getTime(MONDAY, '09:05'));
  expect(slot.prescription.dose).toBe(400);
});

test('a dose taken early stays taken when its time is then moved', () => {
  const history = createHistory(
    [
      createPrescription(['08:00', '20:00']),
      createPrescription(['09:00', '20:00'], { effectiveTime: '07:45' }),
    ],
    [createDose(MONDAY, '08:00', getTime(MONDAY, '07:30'))],
  );
  expect(getStates(history, MONDAY, getTime(MONDAY, '09:00'))).toEqual({
    '09:00': 'taken',
    '20:00': 'upcoming',
  });
});

test('a dose that one caregiver skipped and another gave is taken', () => {
  const skipped = { ...createDose(MONDAY, '08:00'), status: 'skipped' };
  const history = createHistory(
    [createPrescription(['08:00'])],
    [createDose(MONDAY, '08:00'), skipped],
  );
  expect(getStates(history, MONDAY, getTime(MONDAY, '12:00'))).toEqual({ '08:00': 'taken' });
});
