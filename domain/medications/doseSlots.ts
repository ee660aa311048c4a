import type { LocalDate, LocalTime } from '@/types/dates';
import type { MedDose } from '@/types/records';
import { addDays, MILLISECONDS_PER_DAY, MINUTES_PER_HOUR, toDayNumber } from '@/utils/dates';

import { getMinutesSince, pairNearestTimes, toOccurrence } from './occurrences';
import { applyRemoteStop, findCurrentPrescription } from './prescriptions';
import { getDaySchedule, listTimesPrescribedWith } from './schedule';
import type { DoseSlot, DoseState, MedicationHistory, Occurrence } from './types';

const DUE_LEAD_MINUTES = 30;
const OVERDUE_AFTER_MINUTES = 10;
/** How long after its time yesterday's last dose stays overdue. */
const CARRY_OVER_MINUTES = 8 * MINUTES_PER_HOUR;
const DISTANT_DAY_COUNT = 3;

export function isSlotOpen(slot: DoseSlot): boolean {
  return slot.state === 'upcoming' || slot.state === 'due' || slot.state === 'overdue';
}

/** Local time conversion is slow on Hermes, and no UTC offset changes a distant date's doses. */
function isDistantDate(date: LocalDate, now: number): boolean {
  return Math.abs(toDayNumber(date) - now / MILLISECONDS_PER_DAY) > DISTANT_DAY_COUNT;
}

function hasLaterDoseComeDue(history: MedicationHistory, slot: Occurrence, now: number): boolean {
  return [slot.date, addDays(slot.date, 1)].some((date) =>
    getDaySchedule(history.prescriptions, date)?.times.some(
      (time) =>
        (date > slot.date || time > slot.time) &&
        getMinutesSince({ date, time }, now) >= -DUE_LEAD_MINUTES,
    ),
  );
}

/** A dose stops being overdue once the next is due, so the app never prompts for two at once. */
function getUnrecordedState(history: MedicationHistory, slot: Occurrence, now: number): DoseState {
  if (isDistantDate(slot.date, now)) {
    return toDayNumber(slot.date) > now / MILLISECONDS_PER_DAY ? 'upcoming' : 'missed';
  }

  const lateMinutes = getMinutesSince(slot, now);
  if (lateMinutes < -DUE_LEAD_MINUTES) return 'upcoming';
  if (lateMinutes <= 0) return 'due';
  const moment = toOccurrence(now);
  const isExpired = slot.date < moment.date && lateMinutes > CARRY_OVER_MINUTES;
  if (isExpired || !findCurrentPrescription(history.prescriptions, moment)?.isActive)
    return 'missed';
  if (lateMinutes < OVERDUE_AFTER_MINUTES) return 'due';
  return hasLaterDoseComeDue(history, slot, now) ? 'missed' : 'overdue';
}

/**
 * Maps recorded times that are no longer scheduled to the nearest scheduled ones. They arise when
 * a dose is recorded early, or on an offline phone, and its time is then moved. A time that was
 * prescribed alongside the recorded one is a different dose, so it is never the target.
 */
function mapMovedTimes(
  history: MedicationHistory,
  date: LocalDate,
  times: LocalTime[],
): Map<LocalTime, LocalTime> {
  const recordedTimes = new Set(
    history.dosesByDate.get(date)?.flatMap((dose) => dose.scheduledOccurrence?.time ?? []),
  );
  const movedTimes = [...recordedTimes].filter((time) => !times.includes(time)).sort();
  const otherDoseTimes = movedTimes.flatMap((time) =>
    listTimesPrescribedWith(history.prescriptions, { date, time }),
  );
  return pairNearestTimes(
    movedTimes,
    times.filter((time) => !otherDoseTimes.includes(time)),
  );
}

/** The scheduled doses of `date`, in time order. `now` is in epoch milliseconds. */
export function listDoseSlots(
  history: MedicationHistory,
  date: LocalDate,
  now: number,
): DoseSlot[] {
  const prescriptions = isDistantDate(date, now)
    ? history.prescriptions
    : applyRemoteStop(history.prescriptions, toOccurrence(now));
  const daySchedule = getDaySchedule(prescriptions, date);
  if (daySchedule === null) return [];
  const doses = history.dosesByDate.get(date) ?? [];
  const movedTimes = mapMovedTimes(history, date, daySchedule.times);

  return daySchedule.times.map((time) => {
    const slotDoses = doses.filter(
      ({ scheduledOccurrence: occurrence }) =>
        occurrence !== null && (movedTimes.get(occurrence.time) ?? occurrence.time) === time,
    );
    const takenDoses = slotDoses.filter((dose) => dose.status === 'taken');
    const skippedDose = slotDoses.find((dose) => dose.status === 'skipped') ?? null;
    const recordedState = takenDoses.length > 0 ? 'taken' : skippedDose?.status;
    return {
      date,
      time,
      medication: history.medication,
      prescription: daySchedule.prescription,
      state: recordedState ?? getUnrecordedState(history, { date, time }, now),
      takenDoses,
      skippedDose,
    };
  });
}

/** The taken doses among `doses` that answer none of `slots`: as needed, extra or unscheduled. */
export function listExtraDoses(doses: readonly MedDose[], slots: readonly DoseSlot[]): MedDose[] {
  return doses.filter(
    (dose) =>
      dose.status === 'taken' &&
      !slots.some((slot) => slot.takenDoses.some(({ id }) => id === dose.id)),
  );
}
