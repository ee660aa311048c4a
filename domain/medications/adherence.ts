import type { LocalDate } from '@/types/dates';
import { listDates } from '@/utils/dates';
import { sumBy } from '@/utils/math';

import { isSlotCounted, isSlotOpen, listExtraDoses, listSlots } from './doseSlots';
import { countDoubleDoses } from './doubleDoses';
import type { Course, DoseState, MedicationHistory, Slot } from './types';

export interface Adherence {
  /** Scheduled doses that were taken, skipped or missed. Doses still open are left out. */
  expectedCount: number;
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  /** As-needed and extra doses. They never raise `percent`. */
  extraCount: number;
  /** Doses that repeat an earlier one. Two records of one slot count once in `takenCount`. */
  doubleDoseCount: number;
  /** Rounded down, so 100 means every dose. Null when `expectedCount` is 0. */
  percent: number | null;
}

/** `none`: nothing scheduled or taken. `open`: none taken yet, and one can still be. */
export type DayState = 'none' | 'open' | 'taken' | 'partial' | 'skipped' | 'missed';

export interface DaySummary {
  date: LocalDate;
  state: DayState;
}

function countSlots(slots: readonly Slot[], state: DoseState): number {
  return slots.filter((slot) => slot.state === state).length;
}

function getDay(
  course: Course,
  date: LocalDate,
  now: number,
): { slots: Slot[]; extraCount: number } {
  const slots = listSlots(course, date, now).filter((slot) => slot.state !== 'untracked');
  return { slots, extraCount: listExtraDoses(course.dosesByDate.get(date) ?? [], slots).length };
}

export function getAdherencePercent(takenCount: number, expectedCount: number): number | null {
  return expectedCount === 0 ? null : Math.floor((100 * takenCount) / expectedCount);
}

/** Each day from `from` to `to` is evaluated by the prescriptions in force on that day. */
export function calculateAdherence(
  course: Course | MedicationHistory,
  from: LocalDate,
  to: LocalDate,
  now: number,
): Adherence {
  const days = listDates(from, to).map((date) => getDay(course, date, now));
  const slots = days.flatMap((day) => day.slots).filter(isSlotCounted);
  const takenCount = countSlots(slots, 'taken');
  return {
    expectedCount: slots.length,
    takenCount,
    skippedCount: countSlots(slots, 'skipped'),
    missedCount: countSlots(slots, 'missed'),
    extraCount: sumBy(days, (day) => day.extraCount),
    doubleDoseCount: countDoubleDoses(course, { from, to }, now),
    percent: getAdherencePercent(takenCount, slots.length),
  };
}

function getDayState(slots: readonly Slot[], extraCount: number): DayState {
  const takenCount = countSlots(slots, 'taken');
  if (slots.length === 0) return extraCount > 0 ? 'taken' : 'none';
  if (takenCount > 0) return takenCount === slots.length ? 'taken' : 'partial';
  if (slots.some(isSlotOpen)) return 'open';
  return countSlots(slots, 'missed') > 0 ? 'missed' : 'skipped';
}

export function summarizeDays(
  course: Course,
  from: LocalDate,
  to: LocalDate,
  now: number,
): DaySummary[] {
  return listDates(from, to).map((date) => {
    const { slots, extraCount } = getDay(course, date, now);
    return { date, state: getDayState(slots, extraCount) };
  });
}
