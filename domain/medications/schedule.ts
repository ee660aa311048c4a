import type { LocalDate, LocalTime } from '@/types/dates';
import type { Schedule } from '@/types/records';
import { addDays, getDaysBetween, getWeekday } from '@/utils/dates';

import { pairNearestTimes, START_OF_DAY } from './occurrences';
import { countStarted } from './prescriptions';
import type { Occurrence, PrescriptionTiming } from './types';

const SEARCH_DAY_COUNT = 366;
const END_OF_DAY: LocalTime = '23:59';

function isDoseDate(schedule: Exclude<Schedule, { kind: 'as_needed' }>, date: LocalDate): boolean {
  if (schedule.kind === 'weekly') return schedule.weekdays.includes(getWeekday(date));
  const dayCount = getDaysBetween(schedule.startDate, date);
  return dayCount >= 0 && dayCount % schedule.intervalDays === 0;
}

function getPrescribedTimes(prescription: PrescriptionTiming | null, date: LocalDate): LocalTime[] {
  if (prescription === null || !prescription.isActive) return [];
  const { schedule } = prescription;
  if (schedule.kind === 'as_needed' || !isDoseDate(schedule, date)) return [];
  return [...schedule.times].sort();
}

/**
 * The day's times after `change` takes effect during it. Each dose before the change counts as
 * the nearest dose of the new schedule, so moving a time does not add a dose. Where a new time
 * has already passed, the old time is kept for that day, so moving a time does not drop one.
 */
function applyChange(previousTimes: readonly LocalTime[], change: PrescriptionTiming): LocalTime[] {
  const newTimes = getPrescribedTimes(change, change.effectiveFrom);
  const pastTimes = previousTimes.filter((time) => time < change.effectiveTime);
  const usedTimes = new Set(pairNearestTimes(pastTimes, newTimes).values());
  const times = [
    ...pastTimes,
    ...newTimes.filter((time) => time >= change.effectiveTime && !usedTimes.has(time)),
  ];
  const droppedCount = Math.min(previousTimes.length, newTimes.length) - times.length;
  const keptTimes = previousTimes
    .filter((time) => !times.includes(time))
    .slice(0, Math.max(0, droppedCount));
  return [...times, ...keptTimes].sort();
}

export interface DaySchedule<Timing> {
  /** Ascending. */
  times: LocalTime[];
  /** The day's last active prescription. */
  prescription: Timing;
}

/** Null when no prescription is active at any time on `date`. `prescriptions` is sorted. */
export function getDaySchedule<Timing extends PrescriptionTiming>(
  prescriptions: readonly Timing[],
  date: LocalDate,
): DaySchedule<Timing> | null {
  const initialCount = countStarted(prescriptions, { date, time: START_OF_DAY });
  const initial = prescriptions[initialCount - 1] ?? null;
  const changes = prescriptions.slice(
    initialCount,
    countStarted(prescriptions, { date, time: END_OF_DAY }),
  );
  const prescription = [initial, ...changes].filter((item) => item?.isActive).at(-1);
  if (!prescription) return null;
  return { times: changes.reduce(applyChange, getPrescribedTimes(initial, date)), prescription };
}

/** The day's times in the latest prescription that scheduled `occurrence`. */
export function listTimesPrescribedWith(
  prescriptions: readonly PrescriptionTiming[],
  { date, time }: Occurrence,
): LocalTime[] {
  return (
    prescriptions
      .filter((item) => item.effectiveFrom <= date)
      .map((item) => getPrescribedTimes(item, date))
      .filter((times) => times.includes(time))
      .at(-1) ?? []
  );
}

/** The first scheduled dose within a year after `date`. `prescriptions` is sorted. */
export function findOccurrenceAfter(
  prescriptions: readonly PrescriptionTiming[],
  date: LocalDate,
): Occurrence | null {
  const last = prescriptions.at(-1);
  const isUnscheduled = last && (!last.isActive || last.schedule.kind === 'as_needed');
  if (isUnscheduled && last.effectiveFrom <= date) return null;
  for (let dayCount = 1; dayCount <= SEARCH_DAY_COUNT; dayCount += 1) {
    const laterDate = addDays(date, dayCount);
    const time = getDaySchedule(prescriptions, laterDate)?.times[0];
    if (time !== undefined) return { date: laterDate, time };
  }
  return null;
}
