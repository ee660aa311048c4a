import type { TFunction } from 'i18next';

import type { LocalTime } from '@/types/dates';
import type { Reminder } from '@/types/reminders';
import type { Formatter } from '@/utils/format';

import type { ReminderPlan } from './reminderPlan';
import { getTriggerKey } from './reminderTriggers';

/**
 * The text has no amount: another caregiver can change the prescription, or give the dose, while
 * this phone's app is closed. `profileNames` is keyed by profile ID.
 */
export function createDoseReminders(
  { doseReminders, renewal }: ReminderPlan,
  profileNames: ReadonlyMap<string, string>,
  format: Formatter,
  t: TFunction<'medications'>,
): Reminder[] {
  const reminders = doseReminders.map<Reminder>(({ profileId, medicationNames, trigger }) => ({
    id: `dose/${profileId}/${getTriggerKey(trigger)}`,
    profileId,
    trigger,
    title: t('reminders.doseTitle', {
      name: profileNames.get(profileId),
      time: format.formatTime(trigger.time),
    }),
    body: t('reminders.doseBody', { medications: medicationNames.join(', ') }),
  }));
  if (renewal === null) return reminders;
  return reminders.concat({
    id: 'renewal',
    profileId: null,
    trigger: { kind: 'date', date: renewal.date, time: renewal.time },
    title: t('reminders.renewalTitle'),
    body: t('reminders.renewalBody'),
  });
}

export function createLoggingReminder(time: LocalTime, t: TFunction<'medications'>): Reminder {
  return {
    id: 'logging',
    profileId: null,
    trigger: { kind: 'daily', time },
    title: t('reminders.loggingTitle'),
    body: t('reminders.loggingBody'),
  };
}
