import type { DateSpan, LocalDate } from '@/types/dates';
import type { MedDose, Medication, Prescription } from '@/types/records';
import { addDays, toLocalDate } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';
import { memoizeByIdentity } from '@/utils/memoizeByIdentity';
import { compareText } from '@/utils/text';

import { getIngredient } from './ingredients';
import { PRESCRIPTION_KIND } from './medicationEdits';
import { type AmountPicker, getEnteredAt, resolveRevisions } from './revisions';
import type { Course, MedicationHistory, Resolved, Revision, SlotRecord } from './types';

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

/**
 * Returns a function that resolves each course's revisions, keyed by its ID. The result is cached
 * for as long as the list is unchanged, so that recording a dose does not resolve them again.
 */
export function createCourseResolver<R extends Revision>(
  getCourseId: (revision: R) => string,
  pickAmount: AmountPicker<R>,
): (revisions: readonly R[]) => ReadonlyMap<string, readonly Resolved<R>[]> {
  return memoizeByIdentity((revisions: readonly R[]) => {
    const groups = [...groupBy(revisions, getCourseId)];
    return new Map(groups.map(([id, group]) => [id, resolveRevisions(group, pickAmount)]));
  });
}

const resolvePrescriptions = createCourseResolver<Prescription>(
  (prescription) => prescription.medicationId,
  PRESCRIPTION_KIND.pickAmount,
);

export function buildCourse<R extends Revision, D extends SlotRecord>(
  prescriptions: readonly Resolved<R>[],
  records: readonly D[],
): Course<R, D> {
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
  const prescriptionGroups = resolvePrescriptions(prescriptions);
  const doseGroups = groupBy(doses, (dose) => dose.medicationId);
  const ingredientGroups = groupBy(medications, getIngredient);
  return [...medications]
    .sort((a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase()))
    .map((medication) => ({
      ...buildCourse<Prescription, MedDose>(
        prescriptionGroups.get(medication.id) ?? [],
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
