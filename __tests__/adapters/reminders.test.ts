import * as Notifications from 'expo-notifications';

import { createReminderScheduler } from '@/adapters/reminders';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly', DATE: 'date' },
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const native = jest.mocked(Notifications);
const dailyTrigger = { kind: 'daily', time: '08:05' };
const payload = { profileId: 'mia', trigger: dailyTrigger };
let pendingRequests;
let lastResponse;
let scheduler;

function createReminder(id, trigger = dailyTrigger) {
  return { id, title: 'Title', body: 'Body', profileId: 'mia', trigger };
}

function createNotification(data, identifier = 'id') {
  return { request: { identifier, content: { data } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  pendingRequests = new Map();
  lastResponse = null;
  native.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...pendingRequests.values(),
  ]);
  native.scheduleNotificationAsync.mockImplementation(async (request) =>
    pendingRequests.set(request.identifier, request),
  );
  native.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
    pendingRequests.delete(id),
  );
  native.getLastNotificationResponse.mockImplementation(() => lastResponse);
  native.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  scheduler = createReminderScheduler();
});

test.each([
  [dailyTrigger, { type: 'daily', hour: 8, minute: 5 }],
  [
    { kind: 'weekly', weekday: 0, time: '20:00' },
    { type: 'weekly', weekday: 1, hour: 20, minute: 0 },
  ],
  [
    { kind: 'date', date: '2099-07-01', time: '08:00' },
    { type: 'date', date: new Date(2099, 6, 1, 8) },
  ],
])('%j is scheduled on the wall clock', async (trigger, expected) => {
  await scheduler.replaceReminders([createReminder('a', trigger)]);
  expect(pendingRequests.get('a').trigger).toEqual({ ...expected, channelId: 'reminders' });
});

test('a date that has just passed does not block the other reminders', async () => {
  const pastTrigger = { kind: 'date', date: '2020-01-01', time: '08:00' };
  await scheduler.replaceReminders([createReminder('past', pastTrigger), createReminder('b')]);
  expect([...pendingRequests.keys()]).toEqual(['b']);
});

test('overlapping replacements leave only the last set', async () => {
  await Promise.all([
    scheduler.replaceReminders([createReminder('08:00'), createReminder('20:00')]),
    scheduler.replaceReminders([createReminder('08:00'), createReminder('21:00')]),
  ]);
  expect([...pendingRequests.keys()]).toEqual(['08:00', '21:00']);
});

test('a failed replacement does not block the next', async () => {
  native.scheduleNotificationAsync.mockRejectedValueOnce(new Error('native failure'));
  await expect(scheduler.replaceReminders([createReminder('a')])).rejects.toThrow('native failure');
  await scheduler.replaceReminders([createReminder('b')]);
  expect([...pendingRequests.keys()]).toEqual(['b']);
});

test('the channel exists before the permission prompt', async () => {
  native.requestPermissionsAsync.mockImplementation(async () => ({
    granted: native.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await scheduler.requestPermission()).toBe('granted');
});

test.each([
  [true, 'requestable'],
  [false, 'blocked'],
])('a missing permission with canAskAgain %s is %s', async (canAskAgain, expected) => {
  native.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
  expect(await scheduler.getPermission()).toBe(expected);
});

test('the tap that launched the app is reported once', () => {
  lastResponse = { notification: createNotification(payload) };
  const listener = jest.fn();
  scheduler.subscribeToTaps(listener);
  scheduler.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[payload]]);
});

test('a tap while running is reported unless its payload is invalid', () => {
  const listener = jest.fn();
  scheduler.subscribeToTaps(listener);
  const [handleResponse] = native.addNotificationResponseReceivedListener.mock.calls[0];
  handleResponse({ notification: createNotification({ profileId: 'mia' }) });
  handleResponse({ notification: createNotification(payload) });
  expect(listener.mock.calls).toEqual([[payload]]);
});

test('only the delivered notifications of a lost profile are dismissed', async () => {
  native.getPresentedNotificationsAsync.mockResolvedValue([
    createNotification(payload, 'retained'),
    createNotification({ ...payload, profileId: 'leo' }, 'lost'),
  ]);
  await scheduler.dismissOtherProfiles(['mia']);
  expect(native.dismissNotificationAsync.mock.calls).toEqual([['lost']]);
});
