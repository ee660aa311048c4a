import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import {
  type Reminder,
  REMINDER_SECTIONS,
  type ReminderPayload,
  type ReminderTrigger,
} from '@/types/reminders';
import { toWallClockDate } from '@/utils/dates';

export const CHANNEL_ID = 'reminders';

const time = z.iso.time({ precision: -1 });
const payloadSchema: z.ZodType<ReminderPayload> = z.object({
  // Release 1.0 stored null.
  profileId: z.string().optional().catch(undefined),
  section: z.enum(REMINDER_SECTIONS).optional(),
  trigger: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('daily'), time }),
    z.object({ kind: z.literal('weekly'), weekday: z.int().min(0).max(6), time }),
    z.object({ kind: z.literal('date'), date: z.iso.date(), time }),
  ]),
});

export function parsePayload(
  request: Notifications.NotificationRequest,
): ReminderPayload | undefined {
  return payloadSchema.safeParse(request.content.data).data;
}

function toNativeTrigger(
  trigger: ReminderTrigger,
): Notifications.SchedulableNotificationTriggerInput {
  const { CALENDAR, DAILY, WEEKLY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const [hour, minute] = [Number(trigger.time.slice(0, 2)), Number(trigger.time.slice(3))];
  const channelId = CHANNEL_ID;
  if (trigger.kind === 'daily') return { type: DAILY, channelId, hour, minute };
  // expo-notifications numbers weekdays from 1 (Sunday).
  if (trigger.kind === 'weekly')
    return { type: WEEKLY, channelId, weekday: trigger.weekday + 1, hour, minute };

  const date = toWallClockDate(trigger.date, trigger.time);
  if (Platform.OS !== 'ios') return { type: DATE, channelId, date };
  // iOS turns a date into a fixed interval. Components without a zone follow the phone's. They are
  // read from `date`, which has moved a time that daylight saving skips to one that exists.
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

export function toNativeRequest(reminder: Reminder): Notifications.NotificationRequestInput {
  const { id, title, body, isTimeSensitive, ...payload } = reminder;
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active',
      data: payload,
    },
    trigger: toNativeTrigger(reminder.trigger),
  };
}
