import type { LocalDate } from '@/types/dates';
import type { MedDose, Medication, Prescription } from '@/types/records';
import { groupBy } from '@/utils/groupBy';

import { compareKeys } from './occurrences';
import { sortPrescriptions } from './prescriptions';
import type { MedicationHistory } from './types';

/** The day that a dose belongs to: Monday's 23:00 dose is Monday's even if taken on Tuesday. */
export function getDoseDate(dose: MedDose): LocalDate {
  return dose.scheduledOccurrence?.date ?? dose.localDate;
}

export function sortDoses(doses: readonly MedDose[]): MedDose[] {
  return [...doses].sort((a, b) => compareKeys(a.takenAt, b.takenAt) || compareKeys(a.id, b.id));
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
    .sort((a, b) => compareKeys(a.name.toLowerCase(), b.name.toLowerCase()))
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
