import { toOccurrence } from '@/domain/medications/occurrences';
import type { Occurrence } from '@/domain/medications/types';
import type { ReminderTrigger } from '@/types/reminders';
import { addDays, DAYS_PER_WEEK, getWeekday } from '@/utils/dates';

export function getTriggerKey(trigger: ReminderTrigger): string {
  switch (trigger.kind) {
    case 'daily':
      return `daily/${trigger.time}`;
    case 'weekly':
      return `weekly/${trigger.weekday}/${trigger.time}`;
    case 'date':
      return `date/${trigger.date}/${trigger.time}`;
  }
}

/** The occurrence that a notification tapped at `now` is about: its trigger's latest firing. */
export function getLastFiring(trigger: ReminderTrigger, now: number): Occurrence {
  const { time } = trigger;
  if (trigger.kind === 'date') return { date: trigger.date, time };
  const moment = toOccurrence(now);
  const date = time <= moment.time ? moment.date : addDays(moment.date, -1);
  if (trigger.kind === 'daily') return { date, time };
  const dayCount = (getWeekday(date) - trigger.weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return { date: addDays(date, -dayCount), time };
}
