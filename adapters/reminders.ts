import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { ActivityAction, ResultCode, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { compareOccurrences, getMinutesSince } from '@/domain/medications/occurrences';
import { getLastFiring } from '@/domain/reminders/reminderTriggers';
import { i18n } from '@/locales/i18n';
import type {
  DueOccurrence,
  Reminder,
  ReminderPayload,
  ReminderPermission,
  ReminderScheduler,
} from '@/types/reminders';

import { CHANNEL_ID, parsePayload, toNativeRequest } from './reminderRequests';

/** Android 14, the first to deny exact alarms by default. */
const EXACT_ALARM_API_LEVEL = 34;
/** Expo Go schedules the alarms itself, so the permission is its own. */
const EXPO_GO_PACKAGE_NAME = 'host.exp.exponent';
/** How late Android can deliver an inexact alarm. */
const MAX_ALARM_DELAY_MINUTES = 60;

function toPermission(status: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'blocked';
}

/** Android 13 shows the permission prompt only after a channel exists. On iOS this is a no-op. */
async function createChannel(): Promise<void> {
  // The call rejects in Expo Go, where the library falls back to a channel of its own.
  if (isRunningInExpoGo()) return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('medications:reminders.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

/** The library cannot read this permission, but the system's screen reports it when it closes. */
async function requestExactAlarms(): Promise<boolean> {
  const packageName = isRunningInExpoGo()
    ? EXPO_GO_PACKAGE_NAME
    : Constants.expoConfig?.android?.package;
  const { resultCode } = await startActivityAsync(
    ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM,
    packageName ? { data: `package:${packageName}` } : {},
  );
  return resultCode === ResultCode.Success;
}

function isAboutDose(payload: ReminderPayload | undefined): payload is ReminderPayload {
  return payload?.profileId !== undefined && payload.section === undefined;
}

function findDueOccurrence(
  { profileId, trigger }: ReminderPayload,
  dueOccurrences: readonly DueOccurrence[],
): DueOccurrence | undefined {
  const firing = getLastFiring(trigger, Date.now());
  return dueOccurrences.find(
    (due) => due.profileId === profileId && compareOccurrences(due, firing) === 0,
  );
}

/** Cancelling or replacing an Android alarm that is running late would drop its notification. */
function canStillFire(
  payload: ReminderPayload | undefined,
  dueOccurrences: readonly DueOccurrence[],
): boolean {
  const due =
    Platform.OS === 'android' && isAboutDose(payload) && findDueOccurrence(payload, dueOccurrences);
  if (!due) return false;
  const lateMinutes = getMinutesSince(due, Date.now());
  return lateMinutes >= 0 && lateMinutes <= MAX_ALARM_DELAY_MINUTES;
}

async function dismissDelivered(
  isObsolete: (payload: ReminderPayload | undefined) => boolean,
): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (isObsolete(parsePayload(request)))
      await Notifications.dismissNotificationAsync(request.identifier);
  }
}

/** Retained IDs are replaced without being cancelled, so an interruption loses no reminder. */
async function applyReminders(
  reminders: readonly Reminder[],
  dueOccurrences: readonly DueOccurrence[],
): Promise<void> {
  const retainedIds = new Set(reminders.map((reminder) => reminder.id));
  const lateIds = new Set<string>();
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    const { identifier } = request;
    const payload = parsePayload(request);
    // A repeating trigger that the plan has dropped must go, or it would fire again tomorrow.
    const canStay = retainedIds.has(identifier) || payload?.trigger.kind === 'date';
    if (canStay && canStillFire(payload, dueOccurrences)) lateIds.add(identifier);
    else if (!retainedIds.has(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  await createChannel();
  for (const reminder of reminders) {
    const { id, trigger } = reminder;
    const hasPassed = trigger.kind === 'date' && getMinutesSince(trigger, Date.now()) >= 0;
    if (!hasPassed && !lateIds.has(id))
      await Notifications.scheduleNotificationAsync(toNativeRequest(reminder));
  }
  await dismissDelivered(
    (payload) => isAboutDose(payload) && !findDueOccurrence(payload, dueOccurrences),
  );
}

export function createReminderScheduler(): ReminderScheduler {
  let lastReplacement = Promise.resolve();

  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    openSettings,
    needsExactAlarmPermission:
      Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL,
    requestExactAlarms,
    async getPermission() {
      return toPermission(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    replaceReminders(reminders, dueOccurrences) {
      // The previous call's caller handles its rejection, which must not block this call.
      const runReplacement = (): Promise<void> => applyReminders(reminders, dueOccurrences);
      lastReplacement = lastReplacement.then(runReplacement, runReplacement);
      return lastReplacement;
    },
    dismissOtherProfiles: (profileIds) =>
      dismissDelivered(
        (payload) => payload?.profileId !== undefined && !profileIds.includes(payload.profileId),
      ),
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response === null) return;
        Notifications.clearLastNotificationResponse();
        const payload = parsePayload(response.notification.request);
        if (payload) listener(payload);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
