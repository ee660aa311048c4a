import { createDoseReminders, createLoggingReminder } from '@/domain/reminders/reminderContent';
import { MAX_PENDING_COUNT, planDoseReminders } from '@/domain/reminders/reminderPlan';
import { getLastFiring, getTriggerKey } from '@/domain/reminders/reminderTriggers';
import { i18n } from '@/locales/i18n';
import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

import {
  createDose,
  createHistory,
  createPrescription,
  getTime,
  MONDAY,
  TUESDAY,
} from '../medications/fixtures';

const now = getTime(MONDAY, '08:10');
const t = i18n.getFixedT('en', 'medications');

function createPlan(...histories) {
  return planDoseReminders([{ profileId: 'mia', histories }], now);
}

function getKeys(prescriptions, doses = []) {
  const { doseReminders } = createPlan(createHistory(prescriptions, doses));
  return doseReminders.map((reminder) => getTriggerKey(reminder.trigger));
}

function createContent(plan) {
  const names = new Map(Object.entries({ mia: 'Mia', leo: 'Leo' }));
  return createDoseReminders(plan, names, createFormatter(US_FORMAT_SETTINGS), t);
}

function createIntervalHistory(times) {
  const schedule = { kind: 'interval', intervalDays: 2, startDate: MONDAY, times };
  return createHistory([createPrescription([], { schedule })]);
}

test('an unanswered morning dose leaves the evening reminder in force', () => {
  expect(getKeys([createPrescription(['08:00', '20:00'])]).sort()).toEqual([
    'daily/08:00',
    'daily/20:00',
  ]);
});

test('moving 20:00 to 21:00 leaves exactly one evening reminder', () => {
  const change = createPrescription(['08:00', '21:00'], { effectiveTime: '08:10' });
  expect(getKeys([createPrescription(['08:00', '20:00']), change]).sort()).toEqual([
    'daily/08:00',
    'daily/21:00',
  ]);
});

test('chosen weekdays repeat weekly', () => {
  const schedule = { kind: 'weekly', weekdays: [0, 1], times: ['08:00'] };
  expect(getKeys([createPrescription([], { schedule })])).toEqual([
    'weekly/0/08:00',
    'weekly/1/08:00',
  ]);
});

test('a dose taken early has no reminder, and tomorrow’s has', () => {
  const keys = getKeys([createPrescription(['09:00'])], [createDose(MONDAY, '09:00', now)]);
  expect(keys[0]).toBe(`date/${TUESDAY}/09:00`);
});

test('a past dose moved later in the day is not announced again that day', () => {
  const change = createPrescription(['20:00'], { effectiveTime: '08:10' });
  expect(getKeys([createPrescription(['08:00']), change])[0]).toBe(`date/${TUESDAY}/20:00`);
});

test('a change with a later date switches the reminders on that date', () => {
  const change = createPrescription(['10:00'], { effectiveFrom: TUESDAY });
  expect(getKeys([createPrescription(['09:00']), change]).slice(0, 2)).toEqual([
    `date/${MONDAY}/09:00`,
    `date/${TUESDAY}/10:00`,
  ]);
});

test.each([
  ['stopped', { isActive: false }],
  ['as-needed', { schedule: { kind: 'as_needed' } }],
])('a %s medication has no reminders', (_, overrides) => {
  expect(
    createContent(createPlan(createHistory([createPrescription(['09:00'], overrides)]))),
  ).toEqual([]);
});

test('each profile gets one notification a time, with its name and its medications', () => {
  const histories = ['Sapropterin', 'Tyrosine'].map((name) =>
    createHistory([createPrescription(['09:00'])], [], name),
  );
  const profiles = [
    { profileId: 'mia', histories },
    { profileId: 'leo', histories: histories.slice(1) },
  ];
  expect(createContent(planDoseReminders(profiles, now))).toMatchObject([
    { title: 'Mia’s 9:00 AM dose', body: expect.stringMatching(/^Sapropterin, Tyrosine\./) },
    { title: 'Leo’s 9:00 AM dose', body: expect.stringMatching(/^Tyrosine\./) },
  ]);
});

test('the renewal notice fires at the first dose that no longer fits', () => {
  const { doseReminders, renewal } = createPlan(createIntervalHistory(['09:00', '21:00']));
  expect(doseReminders.at(-1).trigger).toMatchObject({ date: '2027-04-30', time: '21:00' });
  expect(renewal).toMatchObject({ date: '2027-05-02', time: '09:00' });
});

test('many profiles stay within the iOS limit, with unique IDs', () => {
  const histories = [
    createHistory([createPrescription(['06:00', '12:00', '18:00', '23:00'])]),
    createIntervalHistory(['09:00']),
  ];
  const profiles = Array.from({ length: 20 }, (_, index) => ({
    profileId: `p${index}`,
    histories,
  }));
  const reminders = [
    ...createContent(planDoseReminders(profiles, now)),
    createLoggingReminder('20:00', t),
  ];
  expect(reminders).toHaveLength(MAX_PENDING_COUNT);
  expect(new Set(reminders.map((reminder) => reminder.id)).size).toBe(MAX_PENDING_COUNT);
});

test.each([
  [{ kind: 'daily', time: '00:10' }, TUESDAY],
  [{ kind: 'daily', time: '23:00' }, MONDAY],
  [{ kind: 'weekly', weekday: 0, time: '08:00' }, '2027-02-28'],
  [{ kind: 'date', date: '2027-02-20', time: '08:00' }, '2027-02-20'],
])('%j tapped on Tuesday at 00:20 is about %s', (trigger, date) => {
  expect(getLastFiring(trigger, getTime(TUESDAY, '00:20'))).toEqual({ date, time: trigger.time });
});
