import { buildChecklist } from '@/domain/medications/checklist';

import {
  createDose,
  createHistory,
  createPrescription,
  getTime,
  MONDAY,
  TUESDAY,
} from './fixtures';

function getRows(doses, now) {
  const history = createHistory([createPrescription(['23:00'])], doses);
  return buildChecklist([history], doses, TUESDAY, now).slots.map((slot) => [
    slot.date,
    slot.state,
  ]);
}

test('last night’s unrecorded dose leads the list after midnight', () => {
  expect(getRows([], getTime(TUESDAY, '00:20'))).toEqual([
    [MONDAY, 'overdue'],
    [TUESDAY, 'upcoming'],
  ]);
});

test('a dose marked after midnight is Monday’s, and Tuesday’s is still due', () => {
  const doses = [createDose(MONDAY, '23:00', getTime(TUESDAY, '00:20'))];
  expect(getRows(doses, getTime(TUESDAY, '23:00'))).toEqual([
    [MONDAY, 'taken'],
    [TUESDAY, 'due'],
  ]);
});

test('a carried-over dose is not in the day’s counts', () => {
  const doses = [createDose(MONDAY, '23:00', getTime(TUESDAY, '00:20'))];
  const history = createHistory([createPrescription(['23:00'])], doses);
  expect(buildChecklist([history], doses, TUESDAY, getTime(TUESDAY, '01:00'))).toMatchObject({
    scheduledCount: 1,
    takenCount: 0,
    extraDoses: [],
  });
});

test('last night’s unrecorded dose leaves the list by morning', () => {
  expect(getRows([], getTime(TUESDAY, '08:00'))).toEqual([[TUESDAY, 'upcoming']]);
});

test('an as-needed medication is offered with its latest dose', () => {
  const doses = ['09:00', '15:00'].map((time) => createDose(MONDAY, null, getTime(MONDAY, time)));
  const history = createHistory(
    [createPrescription([], { schedule: { kind: 'as_needed' } })],
    doses,
  );
  const { asNeededItems } = buildChecklist([history], doses, TUESDAY, getTime(TUESDAY, '08:00'));
  expect(asNeededItems).toMatchObject([{ lastDose: { localTime: '15:00' } }]);
});

test('the doses of a deleted medication stay on their day', () => {
  const doses = [createDose(MONDAY, '08:00')];
  expect(buildChecklist([], doses, MONDAY, getTime(TUESDAY, '08:00')).extraDoses).toEqual(doses);
});

test('an as-needed dose dated tomorrow by a time zone ahead is the last dose', () => {
  const dose = createDose(MONDAY, null, getTime(MONDAY, '20:00'), { localDate: TUESDAY });
  const history = createHistory(
    [createPrescription([], { schedule: { kind: 'as_needed' } })],
    [dose],
  );
  const { asNeededItems } = buildChecklist([history], [dose], MONDAY, getTime(MONDAY, '21:00'));
  expect(asNeededItems[0].lastDose).toBe(dose);
});
