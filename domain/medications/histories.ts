import type { DateSpan, LocalDate } from '@/types/dates';
import type { MedDose, Medication, Prescription } from '@/types/records';
import { addDays, toLocalDate } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';
import { compareText } from '@/utils/text';

import { getIngredient } from './ingredients';
import { PRESCRIPTION_KIND } from './medicationEdits';
import { type AmountPicker, getEnteredAt, resolveRevisions } from './revisions';
import type { Course, MedicationHistory, Revision, SlotRecord } from './types';

/** How many days after its occurrence a scheduled dose can be dated. */
export const MAX_LATE_DAY_COUNT = 14;

/** Covers a dose taken the day before, and one recorded in a time zone that is a day behind. */
const MAX_EARLY_DAY_COUNT = 2;

/** The `localDate` range of the doses that can answer, or conflict with, a dose within `span`. */
export function getDoseSpan({ from, to }: DateSpan): DateSpan {
  return { from: addDays(from, -MAX_EARLY_DAY_COUNT), to: addDays(to, MAX_LATE_DAY_COUNT) };
}

/** The day that a dose belongs to: Monday's 23:00 dose is Monday's even if taken on Tuesday. */
export function getDoseDate(dose: SlotRecord): LocalDate {
  return dose.scheduledOccurrence?.date ?? dose.localDate;
}

export function sortDoses<D extends SlotRecord>(doses: readonly D[]): D[] {
  return [...doses].sort((a, b) => compareText(a.takenAt, b.takenAt) || compareText(a.id, b.id));
}

export function buildCourse<R extends Revision, D extends SlotRecord>(
  revisions: readonly R[],
  pickAmount: AmountPicker<R>,
  records: readonly D[],
): Course<R, D> {
  const prescriptions = resolveRevisions(revisions, pickAmount);
  const doses = sortDoses(records);
  return {
    prescriptions,
    doses,
    dosesByDate: groupBy(doses, getDoseDate),
    trackedFrom: prescriptions[0] ? toLocalDate(getEnteredAt(prescriptions[0])) : '',
    pauses: [],
  };
}

/** One history per medication, ordered by name. The input of every other calculation here. */
export function buildMedicationHistories(
  medications: readonly Medication[],
  prescriptions: readonly Prescription[],
  doses: readonly MedDose[],
): MedicationHistory[] {
  const prescriptionGroups = groupBy(prescriptions, (item) => item.medicationId);
  const doseGroups = groupBy(doses, (dose) => dose.medicationId);
  const ingredientGroups = groupBy(medications, getIngredient);
  return [...medications]
    .sort((a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase()))
    .map((medication) => ({
      ...buildCourse<Prescription, MedDose>(
        prescriptionGroups.get(medication.id) ?? [],
        PRESCRIPTION_KIND.pickAmount,
        doseGroups.get(medication.id) ?? [],
      ),
      medication,
      relatedDoses: (ingredientGroups.get(getIngredient(medication)) ?? [])
        .filter((other) => other !== medication)
        .flatMap((other) => doseGroups.get(other.id) ?? []),
    }));
}

export function findHistory(
  histories: readonly MedicationHistory[],
  medicationId: string | undefined,
): MedicationHistory | undefined {
  return histories.find((history) => history.medication.id === medicationId);
}
