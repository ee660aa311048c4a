import type { LocalDate, LocalTime } from '@/types/dates';
import { addDays, MILLISECONDS_PER_DAY, MINUTES_PER_HOUR, toDayNumber } from '@/utils/dates';

import {
  compareOccurrences,
  getMinutesSince,
  isInOccurrenceSpan,
  pairNearestTimes,
  toOccurrence,
} from './occurrences';
import { applyRemoteStop, findCurrentPrescription, findPrescriptionAt } from './prescriptions';
import { getDaySchedule, listTimesPrescribedWith } from './schedule';
import type {
  Course,
  DoseSlot,
  DoseState,
  MedicationHistory,
  Occurrence,
  Revision,
  Slot,
  SlotRecord,
} from './types';

const DUE_LEAD_MINUTES = 30;
const OVERDUE_AFTER_MINUTES = 10;
/** How long after its time yesterday's last dose stays overdue. */
const CARRY_OVER_MINUTES = 8 * MINUTES_PER_HOUR;
const DISTANT_DAY_COUNT = 3;

export function isSlotOpen({ state }: Pick<Slot, 'state'>): boolean {
  return state === 'upcoming' || state === 'due' || state === 'overdue';
}

/** True when its records have a status that only a newer release knows. */
export function isOutcomeUnknown({ takenDoses }: Slot): boolean {
  return takenDoses.length > 0 && takenDoses.every((dose) => dose.needsUpdate);
}

/** True when its outcome is settled and counts toward adherence. */
export function isSlotCounted(slot: Slot): boolean {
  return !isSlotOpen(slot) && slot.state !== 'untracked';
}

function isPaused(course: Course, moment: Occurrence): boolean {
  return course.pauses.some((pause) => isInOccurrenceSpan(moment, pause));
}

/** Local time conversion is slow on Hermes, and no UTC offset changes a distant date's doses. */
function isDistantDate(date: LocalDate, now: number): boolean {
  return Math.abs(toDayNumber(date) - now / MILLISECONDS_PER_DAY) > DISTANT_DAY_COUNT;
}

function hasLaterDoseComeDue(course: Course, slot: Occurrence, now: number): boolean {
  return [slot.date, addDays(slot.date, 1)].some((date) =>
    getDaySchedule(course.prescriptions, date)?.times.some(
      (time) =>
        (date > slot.date || time > slot.time) &&
        getMinutesSince({ date, time }, now) >= -DUE_LEAD_MINUTES,
    ),
  );
}

/** A dose stops being overdue once the next is due, so the app never prompts for two at once. */
function getUnrecordedState(course: Course, slot: Occurrence, now: number): DoseState {
  if (slot.date < course.trackedFrom) return 'untracked';
  if (isDistantDate(slot.date, now)) {
    return toDayNumber(slot.date) > now / MILLISECONDS_PER_DAY ? 'upcoming' : 'missed';
  }

  const lateMinutes = getMinutesSince(slot, now);
  if (lateMinutes < -DUE_LEAD_MINUTES) return 'upcoming';
  if (lateMinutes <= 0) return 'due';
  const moment = toOccurrence(now);
  const isExpired = slot.date < moment.date && lateMinutes > CARRY_OVER_MINUTES;
  const isActive = findCurrentPrescription(course.prescriptions, moment)?.isActive;
  // The last dose of a course stays open after the midnight that ends it.
  const hasJustEnded = findPrescriptionAt(course.prescriptions, moment)?.stored === null;
  if (isExpired || !(isActive || hasJustEnded) || isPaused(course, moment)) return 'missed';
  if (lateMinutes < OVERDUE_AFTER_MINUTES) return 'due';
  return hasLaterDoseComeDue(course, slot, now) ? 'missed' : 'overdue';
}

/**
 * Maps recorded times that are no longer scheduled to the nearest scheduled ones. They arise when
 * a dose is recorded early, or on an offline phone, and its time is then moved. A time that was
 * prescribed alongside the recorded one is a different dose, so it is never the target.
 */
function mapMovedTimes(
  course: Course,
  date: LocalDate,
  times: LocalTime[],
): Map<LocalTime, LocalTime> {
  const recordedTimes = new Set(
    course.dosesByDate.get(date)?.flatMap((dose) => dose.scheduledOccurrence?.time ?? []),
  );
  if (recordedTimes.size === 0) return new Map();
  const movedTimes = [...recordedTimes].filter((time) => !times.includes(time)).sort();
  const otherDoseTimes = movedTimes.flatMap((time) =>
    listTimesPrescribedWith(course.prescriptions, { date, time }),
  );
  return pairNearestTimes(
    movedTimes,
    times.filter((time) => !otherDoseTimes.includes(time)),
  );
}

/** The scheduled doses or feeds of `date`, in time order. `now` is in epoch milliseconds. */
export function listSlots<R extends Revision, D extends SlotRecord>(
  course: Course<R, D>,
  date: LocalDate,
  now: number,
): Slot<R, D>[] {
  const moment = isDistantDate(date, now) ? null : toOccurrence(now);
  const prescriptions = moment
    ? applyRemoteStop(course.prescriptions, moment)
    : course.prescriptions;
  const daySchedule = getDaySchedule(prescriptions, date);
  if (daySchedule === null) return [];
  const doses = course.dosesByDate.get(date) ?? [];
  const movedTimes = mapMovedTimes(course, date, daySchedule.times);

  function findActiveAt(at: Occurrence | null): (typeof prescriptions)[number] | null {
    const prescription = at && findPrescriptionAt(prescriptions, at);
    return prescription?.isActive ? prescription : null;
  }

  return daySchedule.times.flatMap((time) => {
    const slotDoses = doses.filter(
      ({ scheduledOccurrence: occurrence }) =>
        occurrence !== null && (movedTimes.get(occurrence.time) ?? occurrence.time) === time,
    );
    if (slotDoses.length === 0 && isPaused(course, { date, time })) return [];
    const takenDoses = slotDoses.filter((dose) => dose.status === 'taken');
    const skippedDose = slotDoses.find((dose) => dose.status === 'skipped') ?? null;
    const [takenDose] = takenDoses;
    const state =
      (takenDose ?? skippedDose)?.status ?? getUnrecordedState(course, { date, time }, now);

    const scheduledPrescription = findActiveAt({ date, time }) ?? daySchedule.prescription;
    const takenMoment = takenDose && { date: takenDose.localDate, time: takenDose.localTime };
    const isLate =
      isSlotOpen({ state }) && moment && compareOccurrences(moment, { date, time }) > 0;
    const prescription =
      findActiveAt(takenMoment ?? (isLate ? moment : null)) ?? scheduledPrescription;
    return { date, time, prescription, scheduledPrescription, state, takenDoses, skippedDose };
  });
}

export function listDoseSlots(
  history: MedicationHistory,
  date: LocalDate,
  now: number,
): DoseSlot[] {
  const { medication } = history;
  return listSlots(history, date, now).map((slot) => ({ ...slot, medication }));
}

/** Yesterday's slots that are still open, or that were recorded after midnight. */
export function isCarriedOver(slot: Slot, today: LocalDate): boolean {
  return isSlotOpen(slot) || slot.takenDoses.some((dose) => dose.localDate === today);
}

/** The taken doses among `doses` that answer none of `slots`: as needed, extra or unscheduled. */
export function listExtraDoses<D extends SlotRecord>(
  doses: readonly D[],
  slots: readonly Slot[],
): D[] {
  return doses.filter(
    (dose) =>
      dose.status === 'taken' &&
      !slots.some((slot) => slot.takenDoses.some(({ id }) => id === dose.id)),
  );
}

/** The taken records, oldest first, or else the skip. */
export function listSlotRecords<D extends SlotRecord>(slot: Slot<Revision, D>): readonly D[] {
  return slot.takenDoses.length === 0 && slot.skippedDose ? [slot.skippedDose] : slot.takenDoses;
}

/** Undefined when no slot, or more than one, is scheduled for `occurrence`. */
export function findOnlySlotAt<S extends Slot>(
  slots: readonly S[],
  occurrence: Occurrence | undefined,
): S | undefined {
  const matches = slots.filter((slot) => occurrence && compareOccurrences(slot, occurrence) === 0);
  return matches.length === 1 ? matches[0] : undefined;
}
