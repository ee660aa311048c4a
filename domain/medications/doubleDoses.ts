import type { MedDose } from '@/types/records';
import { addDays, MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/utils/dates';

import { getDoseDate } from './histories';
import { listDoseSlots } from './doseSlots';
import { toMinuteOfDay } from './occurrences';
import { getDaySchedule } from './schedule';
import type { DoseData, MedicationHistory } from './types';

const MAX_RECENT_MINUTES = 4 * MINUTES_PER_HOUR;
/** A dose this near to another dose is flagged as a possible double dose. */
const DOUBLE_DOSE_MINUTES = 30;

export interface DoseConflict {
  reason: 'sameOccurrence' | 'recent';
  dose: MedDose;
}

function getMinutesApart(left: DoseData, right: DoseData): number {
  return Math.abs(Date.parse(left.takenAt) - Date.parse(right.takenAt)) / MILLISECONDS_PER_MINUTE;
}

function listTakenDosesNear(history: MedicationHistory, dose: DoseData): MedDose[] {
  const [from, to] = [addDays(dose.localDate, -1), addDays(dose.localDate, 1)];
  return history.doses.filter(
    ({ status, localDate }) => status === 'taken' && localDate >= from && localDate <= to,
  );
}

/** Half the shortest gap between the day's times, so that on-time doses never ask. */
function getRecentMinutes(history: MedicationHistory, dose: DoseData): number {
  const minutes = getDaySchedule(history.prescriptions, dose.localDate)?.times.map(toMinuteOfDay);
  const gaps = (minutes ?? []).map((minute, index, all) => {
    const nextMinute = all[index + 1] ?? Math.min(...all) + MINUTES_PER_DAY;
    return nextMinute - minute;
  });
  return Math.min(MAX_RECENT_MINUTES, Math.min(...gaps) / 2);
}

/** The recorded dose that the user must be shown before `candidate` is saved, if any. */
export function findDoseConflict(
  history: MedicationHistory,
  candidate: DoseData,
  now: number,
): DoseConflict | null {
  if (candidate.status === 'skipped') return null;
  const occurrence = candidate.scheduledOccurrence;
  const slots = occurrence === null ? [] : listDoseSlots(history, occurrence.date, now);
  const sameDose = slots.find((slot) => slot.time === occurrence?.time)?.takenDoses.at(-1);
  if (sameDose) return { reason: 'sameOccurrence', dose: sameDose };

  const recentMinutes = getRecentMinutes(history, candidate);
  const recentDose = listTakenDosesNear(history, candidate)
    .filter((dose) => getMinutesApart(dose, candidate) < recentMinutes)
    .at(-1);
  return recentDose ? { reason: 'recent', dose: recentDose } : null;
}

/**
 * True when `dose` shares its occurrence with another, or was taken minutes from one. Phones in
 * different time zones can file one dose under two occurrences.
 */
export function isPossibleDoubleDose(
  history: MedicationHistory,
  dose: MedDose,
  now: number,
): boolean {
  if (dose.status === 'skipped') return false;
  const slot = listDoseSlots(history, getDoseDate(dose), now).find(({ takenDoses }) =>
    takenDoses.some(({ id }) => id === dose.id),
  );
  if (slot && slot.takenDoses.length > 1) return true;
  const maxMinutes = Math.min(DOUBLE_DOSE_MINUTES, getRecentMinutes(history, dose));
  return listTakenDosesNear(history, dose).some(
    (other) => other.id !== dose.id && getMinutesApart(other, dose) <= maxMinutes,
  );
}
