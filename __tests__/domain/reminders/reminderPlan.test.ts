import { createLoggingReminder, MAX_PENDING_COUNT } from '@/domain/reminders/reminderPlan';
import { getLastFiring, getTriggerKey } from '@/domain/reminders/reminderTriggers';
import { i18n } from '@/locales/i18n';

import {
  createDose,
  createPrescription,
  getTime,
  medication,
  MONDAY,
  TUESDAY,
} from '../medications/fixtures';
import { planForProfiles } from '../../support/reminderPlans';
import { createFeed, createPlan, EIGHT_TIMES } from '../formula/fixtures';

const now = getTime(MONDAY, '08:10');

function createRecords(prescription, doses = []) {
  return { medication: [medication], prescription, med_dose: doses };
}

function listKeys(reminders) {
  return reminders.map((reminder) => getTriggerKey(reminder.trigger));
}

function getKeys(prescriptions, doses) {
  return listKeys(planForProfiles({ Mia: createRecords(prescriptions, doses) }, now));
}

function createInterval(times, intervalDays = 2) {
  const schedule = { kind: 'interval', intervalDays, startDate: MONDAY, times };
  return createPrescription([], { schedule });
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
  expect(getKeys([createPrescription(['09:00'], overrides)])).toEqual([]);
});

test('a course reminds of each dose and then stops, without a renewal notice', () => {
  const course = createPrescription(['09:00', '14:00', '20:00'], { endDate: '2027-03-07' });
  const keys = getKeys([course]);
  expect(keys).toHaveLength(21);
  expect(keys.at(-1)).toBe('date/2027-03-07/20:00');
});

test('each profile gets one notification a time, which names its feeds and doses', () => {
  const records = createRecords([createPrescription(['09:00'])]);
  const profiles = { Mia: { ...records, formula_plan: [createPlan(['09:00'])] }, Leo: records };
  expect(planForProfiles(profiles, now)).toMatchObject([
    {
      title: 'Mia’s 9:00 AM formula and dose',
      body: expect.stringMatching(/^Bottle mix, Sapropterin\./),
    },
    { title: 'Leo’s 9:00 AM dose', body: expect.stringMatching(/^Sapropterin\./) },
  ]);
});

test('the renewal notice fires at the first dose that no longer fits', () => {
  const reminders = planForProfiles(
    { Mia: createRecords([createInterval(['09:00', '21:00'])]) },
    now,
  );
  expect(reminders.slice(-2)).toMatchObject([
    { trigger: { date: '2027-04-30', time: '21:00' } },
    { id: 'renewal', trigger: { date: '2027-05-02', time: '09:00' } },
  ]);
});

test('a dose beyond the planning window still gets the renewal notice', () => {
  expect(getKeys([createInterval(['08:00'], 120)])).toEqual(['date/2027-06-29/08:00']);
});

test('eight feeds a day take eight notifications', () => {
  const reminders = planForProfiles({ Theo: { formula_plan: [createPlan(EIGHT_TIMES)] } }, now);
  expect(listKeys(reminders).sort()).toEqual(EIGHT_TIMES.map((time) => `daily/${time}`));
});

test('a feed logged early is not announced, and the other seven still repeat', () => {
  const records = {
    formula_plan: [createPlan(EIGHT_TIMES)],
    food_log: [createFeed(MONDAY, '09:00', now)],
  };
  const keys = listKeys(planForProfiles({ Theo: records }, now));
  expect(keys.filter((key) => key.startsWith('daily'))).toHaveLength(7);
  expect(keys.find((key) => key.startsWith('date'))).toBe(`date/${TUESDAY}/09:00`);
});

test('eight feeds with a planned change are covered without a gap up to the renewal notice', () => {
  const laterTimes = EIGHT_TIMES.map((time) => time.replace(':00', ':30'));
  const plans = [createPlan(EIGHT_TIMES), createPlan(laterTimes, { effectiveFrom: TUESDAY })];
  const reminders = planForProfiles({ Theo: { formula_plan: plans } }, now);
  expect(reminders).toHaveLength(MAX_PENDING_COUNT - 1);
  // The three times that have passed today can repeat. The other five a day fill 59 one-offs.
  expect(reminders.at(-1)).toMatchObject({
    id: 'renewal',
    trigger: { date: '2027-03-12', time: '21:30' },
  });
});

test('a supply reminds at its notice and again two days before it runs out', () => {
  const supply = {
    itemId: medication.id,
    packageCount: 48,
    packageName: 'tablet',
    packageAmount: 100,
    unit: 'mg',
    countedOn: MONDAY,
    countedTime: '07:00',
    reorderDays: 10,
  };
  const records = { ...createRecords([createPrescription(['08:00'])]), supply: [supply] };
  const body = 'Sapropterin is expected to run out on Thu, Mar 25.';
  expect(planForProfiles({ Mia: records }, now).slice(1)).toMatchObject([
    { trigger: { date: '2027-03-15' }, section: 'medications', isTimeSensitive: false, body },
    { trigger: { date: '2027-03-23' }, body },
  ]);
});

test('many profiles stay within the iOS limit, with unique IDs', () => {
  const records = {
    ...createRecords([createInterval(['10:00'])]),
    formula_plan: [createPlan(EIGHT_TIMES)],
  };
  const profiles = Object.fromEntries(
    Array.from({ length: 20 }, (_, index) => [`p${index}`, records]),
  );
  const reminders = [...planForProfiles(profiles, now), createLoggingReminder('20:00', i18n)];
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
