import type { i18n } from 'i18next';

import { compareOccurrences, toOccurrence } from '@/domain/medications/occurrences';
import type { Occurrence } from '@/domain/medications/types';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { Reminder, ReminderTrigger } from '@/types/reminders';
import { addDays, getWeekday, listDates, toLocalDate } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';

import type { ReminderEvent } from './reminderSource';
import { getTriggerKey } from './reminderTriggers';

/** iOS drops pending notifications beyond this count. A repeating trigger counts once. */
export const MAX_PENDING_COUNT = 64;
/** One notification is reserved for the logging reminder and one for the renewal notice. */
const MAX_EVENT_REMINDER_COUNT = MAX_PENDING_COUNT - 2;
/** Leaves one-off triggers room for the events that no repeating trigger describes. */
const MAX_REPEATING_COUNT = 42;
const PLANNING_DAY_COUNT = 91;

export type ProfileEvent = ReminderEvent & { profileId: string };
type Translations = Pick<i18n, 'getFixedT'>;

export function listPlanningDates(now: number): LocalDate[] {
  const today = toLocalDate(now);
  return listDates(today, addDays(today, PLANNING_DAY_COUNT));
}

function toReminder(event: ProfileEvent, trigger: ReminderTrigger): Reminder {
  const { topic, profileId, section } = event;
  return {
    id: `${topic}/${profileId}/${getTriggerKey(trigger)}`,
    profileId,
    ...(section && { section }),
    trigger,
    isTimeSensitive: section === undefined,
    ...event.createText(),
  };
}

/** The first of `series` if it repeats with the same text on all `dateCount` dates. */
function findRepeated(
  series: readonly ProfileEvent[],
  dateCount: number,
): ProfileEvent | undefined {
  const contentKeys = new Set(series.map((event) => event.contentKey));
  return series.length === dateCount && contentKeys.size === 1 ? series[0] : undefined;
}

/**
 * Repeating reminders that fire on `dates` exactly as `series` does, which has one time. Null when
 * there are none: a repeating trigger cannot leave out a dose that was taken early.
 */
function toRepeating(
  series: readonly ProfileEvent[],
  dates: readonly LocalDate[],
): Reminder[] | null {
  const daily = findRepeated(series, dates.length);
  if (daily) return [toReminder(daily, { kind: 'daily', time: daily.time })];

  const reminders: Reminder[] = [];
  for (const [weekday, group] of groupBy(series, (event) => getWeekday(event.date))) {
    const weekly = findRepeated(group, dates.filter((date) => getWeekday(date) === weekday).length);
    if (!weekly) return null;
    reminders.push(toReminder(weekly, { kind: 'weekly', weekday, time: weekly.time }));
  }
  return reminders.length > 0 ? reminders : null;
}

/** It stands in for the first event that has no notification, which may be a dose. */
function createRenewalReminder({ date, time }: Occurrence, translations: Translations): Reminder {
  const t = translations.getFixedT(null, 'medications');
  return {
    id: 'renewal',
    trigger: { kind: 'date', date, time },
    isTimeSensitive: true,
    title: t('reminders.renewalTitle'),
    body: t('reminders.renewalBody'),
  };
}

export function createLoggingReminder(time: LocalTime, translations: Translations): Reminder {
  const t = translations.getFixedT(null, 'medications');
  return {
    id: 'logging',
    trigger: { kind: 'daily', time },
    isTimeSensitive: false,
    title: t('reminders.loggingTitle'),
    body: t('reminders.loggingBody'),
  };
}

/** The notifications for the events after `now`, earliest first within iOS's limit. */
export function planReminders(
  events: readonly ProfileEvent[],
  now: number,
  translations: Translations,
): Reminder[] {
  const moment = toOccurrence(now);
  const dates = listPlanningDates(now);
  const lastDate = addDays(moment.date, PLANNING_DAY_COUNT);
  const futureEvents = events.filter((event) => compareOccurrences(event, moment) > 0);
  const repeating: Reminder[] = [];
  const dated: ProfileEvent[] = [];

  const getSeriesKey = ({ profileId, topic, time }: ProfileEvent): string =>
    `${profileId}/${topic}/${time}`;
  for (const series of groupBy(futureEvents, getSeriesKey).values()) {
    const firesToday = series.some(({ time }) => time > moment.time);
    const candidates = toRepeating(
      series.filter(({ date }) => date <= lastDate),
      firesToday ? dates : dates.slice(1),
    );
    if (candidates && repeating.length + candidates.length <= MAX_REPEATING_COUNT) {
      repeating.push(...candidates);
    } else {
      dated.push(...series);
    }
  }

  dated.sort(compareOccurrences);
  const scheduled = dated
    .filter(({ date }) => date <= lastDate)
    .slice(0, MAX_EVENT_REMINDER_COUNT - repeating.length);
  const firstUnscheduled = dated[scheduled.length];
  return [
    ...repeating,
    ...scheduled.map((event) =>
      toReminder(event, { kind: 'date', date: event.date, time: event.time }),
    ),
    ...(firstUnscheduled ? [createRenewalReminder(firstUnscheduled, translations)] : []),
  ];
}
