import type { LocalDate } from '@/types/dates';
import type { MedDose, Prescription } from '@/types/records';
import { addDays, toLocalDate } from '@/utils/dates';

import { isCarriedOver, isOutcomeUnknown, listDoseSlots, listExtraDoses } from './doseSlots';
import { getDoseDate, sortDoses } from './histories';
import { compareOccurrences, toOccurrence } from './occurrences';
import { findCurrentPrescription } from './prescriptions';
import { getDaySchedule } from './schedule';
import type { DoseSlot, MedicationHistory } from './types';

export interface AsNeededItem {
  history: MedicationHistory;
  prescription: Prescription;
  /** The latest taken dose up to the end of the checklist's date, or up to now for today. */
  lastDose: MedDose | null;
}

export interface Checklist {
  /** In time order. Today's list starts with any dose carried over from last night. */
  slots: DoseSlot[];
  /** Taken doses outside the schedule, those of deleted medications included. */
  extraDoses: MedDose[];
  asNeededItems: AsNeededItem[];
  /** Both counts leave out carried-over doses, which belong to the day before. */
  scheduledCount: number;
  takenCount: number;
}

function listAsNeededItems(
  history: MedicationHistory,
  date: LocalDate,
  now: number,
): AsNeededItem[] {
  const isToday = date === toLocalDate(now);
  const prescription = isToday
    ? findCurrentPrescription(history.prescriptions, toOccurrence(now))
    : getDaySchedule(history.prescriptions, date)?.prescription;
  if (!prescription?.isActive || prescription.schedule.kind !== 'as_needed') return [];
  // A caregiver in a time zone ahead records today's dose under tomorrow's date.
  const takenDoses = history.doses.filter(
    (dose) => dose.status === 'taken' && (isToday || dose.localDate <= date),
  );
  return [{ history, prescription, lastDose: takenDoses.at(-1) ?? null }];
}

/** `doses` includes those of deleted medications, which are in no history. */
export function buildChecklist(
  histories: readonly MedicationHistory[],
  doses: readonly MedDose[],
  date: LocalDate,
  now: number,
): Checklist {
  const ownSlots = histories.flatMap((history) => listDoseSlots(history, date, now));
  const carriedOverSlots =
    date === toLocalDate(now)
      ? histories
          .flatMap((history) => listDoseSlots(history, addDays(date, -1), now))
          .filter((slot) => isCarriedOver(slot, date))
      : [];
  const ownDoses = doses.filter((dose) => getDoseDate(dose) === date);
  return {
    slots: [...carriedOverSlots, ...ownSlots].sort(compareOccurrences),
    extraDoses: sortDoses(listExtraDoses(ownDoses, ownSlots)),
    asNeededItems: histories.flatMap((history) => listAsNeededItems(history, date, now)),
    scheduledCount: ownSlots.length,
    takenCount: ownSlots.filter((slot) => slot.state === 'taken' && !isOutcomeUnknown(slot)).length,
  };
}
