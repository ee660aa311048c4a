import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import { i18n } from '@/locales/i18n';
import type {
  Reminder,
  ReminderPayload,
  ReminderPermission,
  ReminderScheduler,
  ReminderTrigger,
} from '@/types/reminders';
import { toWallClockDate } from '@/utils/dates';

const CHANNEL_ID = 'reminders';

const time = z.iso.time({ precision: -1 });
const payloadSchema: z.ZodType<ReminderPayload> = z.object({
  profileId: z.string().nullable(),
  trigger: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('daily'), time }),
    z.object({ kind: z.literal('weekly'), weekday: z.int().min(0).max(6), time }),
    z.object({ kind: z.literal('date'), date: z.iso.date(), time }),
  ]),
});

function parsePayload(notification: Notifications.Notification): ReminderPayload | undefined {
  return payloadSchema.safeParse(notification.request.content.data).data;
}

function toPermission(status: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'blocked';
}

function toNativeTrigger(
  trigger: ReminderTrigger,
): Notifications.SchedulableNotificationTriggerInput {
  const { DAILY, WEEKLY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const [hour, minute] = [Number(trigger.time.slice(0, 2)), Number(trigger.time.slice(3))];
  switch (trigger.kind) {
    case 'daily':
      return { type: DAILY, channelId: CHANNEL_ID, hour, minute };
    case 'weekly':
      // expo-notifications numbers weekdays from 1 (Sunday).
      return { type: WEEKLY, channelId: CHANNEL_ID, weekday: trigger.weekday + 1, hour, minute };
    case 'date':
      return {
        type: DATE,
        channelId: CHANNEL_ID,
        date: toWallClockDate(trigger.date, trigger.time),
      };
  }
}

/** Android 13 shows the permission prompt only after a channel exists. On iOS this is a no-op. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('medications:reminders.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

async function scheduleReminder({ id, title, body, profileId, trigger }: Reminder): Promise<void> {
  const nativeTrigger = toNativeTrigger(trigger);
  // iOS throws on a date that passed between planning and scheduling.
  if ('date' in nativeTrigger && Number(nativeTrigger.date) <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { profileId, trigger } },
    trigger: nativeTrigger,
  });
}

/** Retained IDs are replaced without being cancelled, so an interruption loses no reminder. */
async function applyReminders(reminders: readonly Reminder[]): Promise<void> {
  const retainedIds = new Set(reminders.map((reminder) => reminder.id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!retainedIds.has(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  await createChannel();
  for (const reminder of reminders) await scheduleReminder(reminder);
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
    async getPermission() {
      return toPermission(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    replaceReminders(reminders) {
      // The previous call's caller handles its rejection, which must not block this call.
      const apply = (): Promise<void> => applyReminders(reminders);
      lastReplacement = lastReplacement.then(apply, apply);
      return lastReplacement;
    },
    async dismissOtherProfiles(profileIds) {
      for (const notification of await Notifications.getPresentedNotificationsAsync()) {
        const profileId = parsePayload(notification)?.profileId;
        if (profileId && !profileIds.includes(profileId)) {
          await Notifications.dismissNotificationAsync(notification.request.identifier);
        }
      }
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response === null) return;
        Notifications.clearLastNotificationResponse();
        const payload = parsePayload(response.notification);
        if (payload) listener(payload);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
