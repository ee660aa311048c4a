/** The real stores, planner and adapter, launched by the background task as the system would. */
import { runInThisContext } from 'node:vm';

import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { registerBackgroundRefresh } from '@/adapters/backgroundRefresh';
import { createReminderScheduler } from '@/adapters/reminders';
import { MemoryBackend } from '@/dev/backend/memoryBackend';
import { MemoryPhone } from '@/dev/backend/memoryPhone';
import {
  seedCaregiver,
  seedProfile,
  seedRecords,
  seedUser,
  signInPhone,
} from '@/dev/backend/seeding';
import { createDailySchedule, createSampleMedication } from '@/dev/seed/medications';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { createStores } from '@/stores/createStores';
import { ReminderPlanner } from '@/stores/reminderPlanner';
import { toWallClockDate } from '@/utils/dates';
import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

jest.mock('expo-notifications', () =>
  jest.requireActual('../support/nativeNotifications').createNativeNotifications(),
);
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => {},
}));

const native = jest.requireMock('expo-notifications');
const [MONDAY, TUESDAY] = ['2027-03-01', '2027-03-02'];
const daily = createSampleMedication('Sapropterin', { schedule: createDailySchedule('20:00') });
const course = createSampleMedication('Amoxicillin', { effectiveFrom: MONDAY, endDate: TUESDAY });
// Jest gives each test a copy of `process.env`, whose TZ does not reach the engine.
const realEnvironment = runInThisContext('process').env;
const originalTimeZone = realEnvironment.TZ;

const EVENING_TRIGGER = { type: 'daily', channelId: 'reminders', hour: 20, minute: 0 };

function getMorningTrigger(day, androidInstant) {
  return Platform.select({
    ios: { type: 'calendar', year: 2027, month: 3, day, hour: 8, minute: 0 },
    android: { type: 'date', channelId: 'reminders', date: new Date(androidInstant) },
  });
}

function listTriggers() {
  return [...native.pendingRequests.values()].map(({ trigger }) => trigger);
}

/** Dad's phone, with Mom's child. Each `runTask` is a new process on the same storage. */
async function createFamily() {
  const backend = new MemoryBackend();
  const phone = new MemoryPhone(backend);
  const mom = seedUser(backend, 'mom@example.com', 'Mom');
  const profileId = seedProfile(backend, mom, SAMPLE_PROFILE, [...daily.edits, ...course.edits]);
  const dad = seedUser(backend, 'dad@example.com', 'Dad');
  seedCaregiver(backend, profileId, dad);
  await signInPhone(backend, phone.services, 'dad@example.com');

  async function runTask(date, time) {
    jest.setSystemTime(toWallClockDate(date, time));
    const services = { ...phone.services, reminders: createReminderScheduler() };
    const stores = createStores(services);
    const planner = new ReminderPlanner(stores, services, createFormatter(US_FORMAT_SETTINGS));
    const onError = jest.fn();
    registerBackgroundRefresh(() => planner.syncAndReplan(), onError);
    await defineTask.mock.lastCall[1]();
    await stores.stop();
    expect(onError.mock.calls).toEqual([]);
  }

  await runTask(MONDAY, '07:00');
  return {
    phone,
    runTask,
    removeDad: () => backend.state.removeMember(backend.state.tables.profiles[profileId], dad.id),
    saveAsMom: (edit) => seedRecords(backend, mom, profileId, [edit]),
  };
}

function deliverMorningReminder() {
  const request = [...native.pendingRequests.values()][1];
  native.pendingRequests.delete(request.identifier);
  native.presentedRequests.set(request.identifier, request);
}

beforeEach(() => {
  realEnvironment.TZ = 'America/New_York';
  jest.useFakeTimers({ now: toWallClockDate(MONDAY, '07:00'), advanceTimers: true });
  native.reset();
});

afterEach(() => {
  jest.useRealTimers();
  if (originalTimeZone === undefined) delete realEnvironment.TZ;
  else realEnvironment.TZ = originalTimeZone;
});

test('after a reboot without a connection, each trigger is there exactly once', async () => {
  const { phone, runTask } = await createFamily();
  phone.setOnline(false);
  await runTask(MONDAY, '07:30');
  expect(listTriggers()).toEqual([
    EVENING_TRIGGER,
    getMorningTrigger(1, '2027-03-01T13:00:00Z'),
    getMorningTrigger(2, '2027-03-02T13:00:00Z'),
  ]);
});

test('after a time-zone change, a one-off trigger is at 08:00 in the new zone', async () => {
  const { runTask } = await createFamily();
  realEnvironment.TZ = 'Europe/Berlin';
  await runTask(MONDAY, '22:00');
  expect(listTriggers()).toEqual([EVENING_TRIGGER, getMorningTrigger(2, '2027-03-02T07:00:00Z')]);
});

test('a dose that another caregiver gives early is not announced on a closed app', async () => {
  const { runTask, saveAsMom } = await createFamily();
  saveAsMom(course.createDoseEdit(MONDAY, '08:00'));
  await runTask(MONDAY, '07:45');
  expect(listTriggers()).toEqual([EVENING_TRIGGER, getMorningTrigger(2, '2027-03-02T13:00:00Z')]);
});

test('a delivered reminder stays until another caregiver gives its dose', async () => {
  const { runTask, saveAsMom } = await createFamily();
  deliverMorningReminder();
  await runTask(MONDAY, '08:20');
  expect(native.presentedRequests.size).toBe(1);

  saveAsMom(course.createDoseEdit(MONDAY, '08:00'));
  await runTask(MONDAY, '08:40');
  expect(native.presentedRequests.size).toBe(0);
});

test('a replan keeps an alarm that Android is still holding back', async () => {
  const { runTask } = await createFamily();
  await runTask(MONDAY, '08:20');
  expect(listTriggers()).toHaveLength(Platform.select({ android: 3, ios: 2 }));
});

test('a lost profile leaves no pending or delivered reminder', async () => {
  const { removeDad, runTask } = await createFamily();
  deliverMorningReminder();
  removeDad();
  await runTask(MONDAY, '08:20');
  expect([listTriggers(), native.presentedRequests.size]).toEqual([[], 0]);
});
