import { listDoseSlots, isSlotOpen } from '@/domain/medications/doseSlots';
import { compareOccurrences, toOccurrence } from '@/domain/medications/occurrences';
import type { MedicationHistory, Occurrence } from '@/domain/medications/types';
import type { LocalDate } from '@/types/dates';
import type { ReminderTrigger } from '@/types/reminders';
import { addDays, getWeekday, listDates } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';

/** iOS drops pending notifications beyond this count. A repeating trigger counts once. */
export const MAX_PENDING_COUNT = 64;
/** One notification is reserved for the logging reminder and one for the renewal notice. */
const MAX_DOSE_REMINDER_COUNT = MAX_PENDING_COUNT - 2;
/** Leaves one-off triggers room for the doses that no repeating trigger describes. */
const MAX_REPEATING_COUNT = 42;
const HORIZON_DAYS = 91;

export interface ProfileMedications {
  profileId: string;
  histories: readonly MedicationHistory[];
}

export interface DoseReminder<Trigger = ReminderTrigger> {
  profileId: string;
  medicationNames: string[];
  trigger: Trigger;
}

type DatedReminder = DoseReminder<Extract<ReminderTrigger, { kind: 'date' }>>;

export interface ReminderPlan {
  doseReminders: DoseReminder[];
  /** When the one-off triggers run out and the user must open the app, or null if none does. */
  renewal: Occurrence | null;
}

/** One reminder per date and time at which the profile has an unrecorded dose after `now`. */
function listDatedReminders(
  { profileId, histories }: ProfileMedications,
  dates: readonly LocalDate[],
  now: number,
): DatedReminder[] {
  const moment = toOccurrence(now);
  return dates.flatMap((date) => {
    const slots = histories
      .flatMap((history) => listDoseSlots(history, date, now))
      .filter((slot) => isSlotOpen(slot) && compareOccurrences(slot, moment) > 0);
    return [...groupBy(slots, (slot) => slot.time)].map(([time, group]) => ({
      profileId,
      medicationNames: group.map((slot) => slot.medication.name),
      trigger: { kind: 'date', date, time },
    }));
  });
}

/** The first of `series` if it repeats with the same medications on all `dateCount` dates. */
function findRepeated(
  series: readonly DatedReminder[],
  dateCount: number,
): DatedReminder | undefined {
  const contents = new Set(series.map((item) => JSON.stringify(item.medicationNames)));
  return series.length === dateCount && contents.size === 1 ? series[0] : undefined;
}

/**
 * Repeating triggers that fire exactly as `series` does, which has one profile and one time.
 * Null when there are none: a repeating trigger cannot leave out a dose that was taken early.
 */
function toRepeating(
  series: readonly DatedReminder[],
  dates: readonly LocalDate[],
): DoseReminder[] | null {
  const daily = findRepeated(series, dates.length);
  if (daily) return [{ ...daily, trigger: { kind: 'daily', time: daily.trigger.time } }];

  const reminders: DoseReminder[] = [];
  for (const [weekday, group] of groupBy(series, (item) => getWeekday(item.trigger.date))) {
    const weekly = findRepeated(group, dates.filter((date) => getWeekday(date) === weekday).length);
    if (!weekly) return null;
    reminders.push({ ...weekly, trigger: { kind: 'weekly', weekday, time: weekly.trigger.time } });
  }
  return reminders;
}

/** Plans the notifications for every unrecorded dose after `now`, within iOS's limit. */
export function planDoseReminders(
  profiles: readonly ProfileMedications[],
  now: number,
): ReminderPlan {
  const moment = toOccurrence(now);
  const lastDate = addDays(moment.date, HORIZON_DAYS);
  const dates = listDates(moment.date, lastDate);
  const repeating: DoseReminder[] = [];
  const dated: DatedReminder[] = [];

  for (const profile of profiles) {
    const reminders = listDatedReminders(profile, dates, now);
    for (const [time, series] of groupBy(reminders, (item) => item.trigger.time)) {
      const candidates = toRepeating(series, time > moment.time ? dates : dates.slice(1));
      if (candidates && repeating.length + candidates.length <= MAX_REPEATING_COUNT) {
        repeating.push(...candidates);
      } else {
        dated.push(...series);
      }
    }
  }

  dated.sort((a, b) => compareOccurrences(a.trigger, b.trigger));
  const capacity = MAX_DOSE_REMINDER_COUNT - repeating.length;
  const horizon = dated.length > 0 ? { date: lastDate, time: '12:00' } : null;
  return {
    doseReminders: [...repeating, ...dated.slice(0, capacity)],
    renewal: dated[capacity]?.trigger ?? horizon,
  };
}
