import { calculateAdherence, summarizeDays } from '@/domain/medications/adherence';

import {
  createDose,
  createHistory,
  createPrescription,
  getTime,
  MONDAY,
  TUESDAY,
} from './fixtures';

const FRIDAY = '2027-03-05';
const now = getTime(FRIDAY, '09:00');
const prescription = createPrescription(['08:00', '20:00']);
const doses = [
  createDose(MONDAY, '08:00'),
  createDose(MONDAY, '08:00'),
  createDose(MONDAY, '20:00'),
  createDose(TUESDAY, '08:00'),
  createDose(TUESDAY, null, getTime(TUESDAY, '15:00')),
  ...['08:00', '20:00'].map((time) => ({ ...createDose('2027-03-03', time), status: 'skipped' })),
];
const history = createHistory([prescription], doses);

test('adherence counts each settled dose once, and no open or extra dose', () => {
  expect(calculateAdherence(history, '2027-02-01', FRIDAY, now)).toEqual({
    expectedCount: 8,
    takenCount: 3,
    skippedCount: 2,
    missedCount: 3,
    extraCount: 1,
    doubleDoseCount: 1,
    percent: 37,
  });
});

test('a new prescription leaves earlier adherence unchanged', () => {
  const change = createPrescription(['06:00', '12:00', '18:00'], { effectiveFrom: FRIDAY });
  const changed = createHistory([prescription, change], doses);
  expect(calculateAdherence(changed, MONDAY, '2027-03-04', now)).toEqual(
    calculateAdherence(history, MONDAY, '2027-03-04', now),
  );
});

test('days while a medication was stopped are not missed doses', () => {
  const stop = createPrescription(['08:00'], { effectiveFrom: TUESDAY, isActive: false });
  const stopped = createHistory([prescription, stop], doses.slice(1, 3));
  expect(calculateAdherence(stopped, MONDAY, FRIDAY, now).percent).toBe(100);
});

test('adherence is unknown before any dose is settled', () => {
  expect(calculateAdherence(history, FRIDAY, FRIDAY, now).percent).toBeNull();
});

test('each day of the strip has one state', () => {
  expect(summarizeDays(history, '2027-02-28', FRIDAY, now).map((day) => day.state)).toEqual([
    'none',
    'taken',
    'partial',
    'skipped',
    'missed',
    'open',
  ]);
});

test('a second dose 50 minutes after a once-daily dose counts as a possible double dose', () => {
  const pair = [createDose(MONDAY, '08:00'), createDose(MONDAY, null, getTime(MONDAY, '08:50'))];
  const onceDaily = createHistory([createPrescription(['08:00'])], pair);
  expect(calculateAdherence(onceDaily, MONDAY, MONDAY, now).doubleDoseCount).toBe(1);
});

test('a dose whose status only a newer release knows is neither taken nor missed', () => {
  const unknownDose = { ...createDose(MONDAY, '08:00'), needsUpdate: true };
  const course = createHistory([prescription], [unknownDose, createDose(MONDAY, '20:00')]);

  expect(calculateAdherence(course, MONDAY, MONDAY, now)).toMatchObject({
    expectedCount: 1,
    takenCount: 1,
    extraCount: 0,
  });
});
