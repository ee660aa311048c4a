import type { DateSpan, LocalDate } from '@/types/dates';
import type { MedDose, Medication, Prescription } from '@/types/records';
import { addDays } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';
import { compareText } from '@/utils/text';

import { sortPrescriptions } from './prescriptions';
import type { MedicationHistory } from './types';

/** How many days after its occurrence a scheduled dose can be dated. */
export const MAX_LATE_DAY_COUNT = 14;

/** Covers a dose taken the day before, and one recorded in a time zone that is a day behind. */
const MAX_EARLY_DAY_COUNT = 2;

/** The `localDate` range of the doses that can answer, or conflict with, a dose within `span`. */
export function getDoseSpan({ from, to }: DateSpan): DateSpan {
  return { from: addDays(from, -MAX_EARLY_DAY_COUNT), to: addDays(to, MAX_LATE_DAY_COUNT) };
}

/** The day that a dose belongs to: Monday's 23:00 dose is Monday's even if taken on Tuesday. */
export function getDoseDate(dose: MedDose): LocalDate {
  return dose.scheduledOccurrence?.date ?? dose.localDate;
}

export function sortDoses(doses: readonly MedDose[]): MedDose[] {
  return [...doses].sort((a, b) => compareText(a.takenAt, b.takenAt) || compareText(a.id, b.id));
}

/** One history per medication, ordered by name. The input of every other calculation here. */
export function buildMedicationHistories(
  medications: readonly Medication[],
  prescriptions: readonly Prescription[],
  doses: readonly MedDose[],
): MedicationHistory[] {
  const prescriptionGroups = groupBy(prescriptions, (item) => item.medicationId);
  const doseGroups = groupBy(doses, (dose) => dose.medicationId);
  return [...medications]
    .sort((a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase()))
    .map((medication) => {
      const ownDoses = sortDoses(doseGroups.get(medication.id) ?? []);
      return {
        medication,
        prescriptions: sortPrescriptions(prescriptionGroups.get(medication.id) ?? []),
        doses: ownDoses,
        dosesByDate: groupBy(ownDoses, getDoseDate),
      };
    });
}

export function findHistory(
  histories: readonly MedicationHistory[],
  medicationId: string | undefined,
): MedicationHistory | undefined {
  return histories.find((history) => history.medication.id === medicationId);
}
