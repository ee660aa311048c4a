import type { LocalDate } from '@/types/dates';
import { listDates } from '@/utils/dates';
import { sumBy } from '@/utils/math';

import {
  isOutcomeUnknown,
  isSlotCounted,
  isSlotOpen,
  listExtraDoses,
  listSlots,
} from './doseSlots';
import { countDoubleDoses } from './doubleDoses';
import type { Course, DoseState, MedicationHistory, Revision, Slot, SlotRecord } from './types';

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

export interface SlotDay<R extends Revision = Revision, D extends SlotRecord = SlotRecord> {
  date: LocalDate;
  slots: Slot<R, D>[];
  extraDoses: D[];
}

function countSlots(slots: readonly Slot[], state: DoseState): number {
  return slots.filter((slot) => slot.state === state).length;
}

/** One item for each date from `from` to `to`. */
export function listSlotDays<R extends Revision, D extends SlotRecord>(
  course: Course<R, D>,
  from: LocalDate,
  to: LocalDate,
  now: number,
): SlotDay<R, D>[] {
  return listDates(from, to).map((date) => {
    const slots = listSlots(course, date, now).filter((slot) => slot.state !== 'untracked');
    const extraDoses = listExtraDoses(course.dosesByDate.get(date) ?? [], slots);
    return { date, slots: slots.filter((slot) => !isOutcomeUnknown(slot)), extraDoses };
  });
}

export function getAdherencePercent(takenCount: number, expectedCount: number): number | null {
  return expectedCount === 0 ? null : Math.floor((100 * takenCount) / expectedCount);
}

/**
 * Each day from `from` to `to` is evaluated by the prescriptions in force on that day. A caller
 * that has already listed those days passes them as `days`.
 */
export function calculateAdherence(
  course: Course | MedicationHistory,
  from: LocalDate,
  to: LocalDate,
  now: number,
  days: readonly SlotDay[] = listSlotDays<Revision, SlotRecord>(course, from, to, now),
): Adherence {
  const slots = days.flatMap((day) => day.slots).filter(isSlotCounted);
  const takenCount = countSlots(slots, 'taken');
  return {
    expectedCount: slots.length,
    takenCount,
    skippedCount: countSlots(slots, 'skipped'),
    missedCount: countSlots(slots, 'missed'),
    extraCount: sumBy(days, (day) => day.extraDoses.length),
    doubleDoseCount: countDoubleDoses(course, { from, to }, slots, now),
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
  return listSlotDays(course, from, to, now).map(({ date, slots, extraDoses }) => ({
    date,
    state: getDayState(slots, extraDoses.length),
  }));
}
