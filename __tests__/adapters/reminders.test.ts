import { isRunningInExpoGo } from 'expo';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { createReminderScheduler } from '@/adapters/reminders';
import { createLoggingReminder } from '@/domain/reminders/reminderPlan';
import { i18n } from '@/locales/i18n';

jest.mock('expo-notifications', () =>
  jest.requireActual('../support/nativeNotifications').createNativeNotifications(),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('@/app.json').expo }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  ResultCode: { Success: -1 },
  startActivityAsync: jest.fn(),
}));

const native = jest.requireMock('expo-notifications');
const dailyTrigger = { kind: 'daily', time: '08:05' };
const payload = { profileId: 'mia', trigger: dailyTrigger };
let scheduler;

function createReminder(id, trigger = dailyTrigger) {
  return { id, title: 'Title', body: 'Body', profileId: 'mia', trigger, isTimeSensitive: true };
}

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function replaceReminders(...reminders) {
  return scheduler.replaceReminders(reminders, []);
}

beforeEach(() => {
  native.reset();
  scheduler = createReminderScheduler();
});

test.each([
  [dailyTrigger, { type: 'daily', hour: 8, minute: 5, channelId: 'reminders' }],
  [
    { kind: 'weekly', weekday: 0, time: '20:00' },
    { type: 'weekly', weekday: 1, hour: 20, minute: 0, channelId: 'reminders' },
  ],
  [
    { kind: 'date', date: '2099-07-01', time: '08:00' },
    Platform.select({
      ios: { type: 'calendar', year: 2099, month: 7, day: 1, hour: 8, minute: 0 },
      android: { type: 'date', date: new Date(2099, 6, 1, 8), channelId: 'reminders' },
    }),
  ],
])('%j is scheduled on the wall clock', async (trigger, expected) => {
  await replaceReminders(createReminder('a', trigger));
  expect(native.pendingRequests.get('a').trigger).toEqual(expected);
});

test('a dose is time sensitive, and the logging reminder is not', async () => {
  await replaceReminders(createReminder('a'), createLoggingReminder('20:00', i18n));
  const levels = [...native.pendingRequests.values()].map(
    ({ content }) => content.interruptionLevel,
  );
  expect(levels).toEqual(['timeSensitive', 'active']);
});

test('a reminder about no profile has no profileId key', async () => {
  await replaceReminders(createLoggingReminder('20:00', i18n));
  expect(Object.keys(native.pendingRequests.get('logging').content.data)).toEqual(['trigger']);
});

test('a date that has just passed does not block the other reminders', async () => {
  const pastTrigger = { kind: 'date', date: '2020-01-01', time: '08:00' };
  await replaceReminders(createReminder('past', pastTrigger), createReminder('b'));
  expect([...native.pendingRequests.keys()]).toEqual(['b']);
});

test('overlapping replacements leave only the last set', async () => {
  await Promise.all([
    replaceReminders(createReminder('08:00'), createReminder('20:00')),
    replaceReminders(createReminder('08:00'), createReminder('21:00')),
  ]);
  expect([...native.pendingRequests.keys()]).toEqual(['08:00', '21:00']);
});

test('a failed replacement does not block the next', async () => {
  native.scheduleNotificationAsync.mockRejectedValueOnce(new Error('native failure'));
  await expect(replaceReminders(createReminder('a'))).rejects.toThrow('native failure');
  await replaceReminders(createReminder('b'));
  expect([...native.pendingRequests.keys()]).toEqual(['b']);
});

test('the channel exists before the permission prompt', async () => {
  native.requestPermissionsAsync.mockImplementation(async () => ({
    granted: native.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await scheduler.requestPermission()).toBe('granted');
});

test('Expo Go schedules without creating the channel, which it would refuse', async () => {
  isRunningInExpoGo.mockReturnValueOnce(true);
  await replaceReminders(createReminder('a'));
  expect(native.setNotificationChannelAsync).not.toHaveBeenCalled();
  expect([...native.pendingRequests.keys()]).toEqual(['a']);
});

test.each([
  [true, 'requestable'],
  [false, 'blocked'],
])('a missing permission with canAskAgain %s is %s', async (canAskAgain, expected) => {
  native.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain });
  expect(await scheduler.getPermission()).toBe(expected);
});

test.each([
  [-1, true],
  [0, false],
])('the exact alarm screen’s result %i means %s', async (resultCode, expected) => {
  startActivityAsync.mockResolvedValue({ resultCode });
  expect(await scheduler.requestExactAlarms()).toBe(expected);
  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.aminote',
  });
});

test('in Expo Go the exact alarm screen is Expo Go’s own', async () => {
  isRunningInExpoGo.mockReturnValueOnce(true);
  startActivityAsync.mockResolvedValue({ resultCode: -1 });
  await scheduler.requestExactAlarms();
  expect(startActivityAsync).toHaveBeenLastCalledWith(expect.any(String), {
    data: 'package:host.exp.exponent',
  });
});

test('the tap that launched the app is reported once', () => {
  native.lastResponse = createResponse(payload);
  const listener = jest.fn();
  scheduler.subscribeToTaps(listener);
  scheduler.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[payload]]);
});

test('a tap while running is reported unless its payload is invalid', () => {
  const listener = jest.fn();
  scheduler.subscribeToTaps(listener);
  const [handleResponse] = native.addNotificationResponseReceivedListener.mock.calls[0];
  handleResponse(createResponse({ profileId: 'mia' }));
  handleResponse(createResponse(payload));
  expect(listener.mock.calls).toEqual([[payload]]);
});
