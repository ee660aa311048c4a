import {
  type Adherence,
  calculateAdherence,
  listSlotDays,
  type SlotDay,
} from '@/domain/medications/adherence';
import { isSlotCounted } from '@/domain/medications/doseSlots';
import { isPossibleDoubleDose } from '@/domain/medications/doubleDoses';
import { buildMedicationHistories, getDoseDate, sortDoses } from '@/domain/medications/histories';
import { compareOccurrences, toOccurrence } from '@/domain/medications/occurrences';
import {
  findPrescriptionAt,
  getPrescriptionEvent,
  getStart,
  type PrescriptionEvent,
} from '@/domain/medications/prescriptions';
import type { MedicationHistory, Slot } from '@/domain/medications/types';
import type { MedDose, Prescription } from '@/types/records';
import { isInSpan } from '@/utils/dates';

import type { ReportOptions, ReportRecords } from './reportTypes';

/** Why a record is not simply a dose taken as prescribed. `deleted`: its medication is. */
export type DoseRemark = 'skipped' | 'double' | 'extra' | 'otherAmount' | 'deleted';

/** Doses that can still be taken are left out of `slots`. */
export type DoseDay = SlotDay<Prescription, MedDose>;

export interface MedicationCourse {
  history: MedicationHistory;
  /** In force at the end of the span; null if the medication was stopped by then. */
  prescription: Prescription | null;
  adherence: Adherence;
  days: DoseDay[];
}

export interface MedicationReport {
  /** The medications that were prescribed, changed or taken in the span. */
  courses: MedicationCourse[];
  /** Oldest first. */
  changes: { name: string; prescription: Prescription; event: PrescriptionEvent }[];
  /** Oldest first. */
  doses: { dose: MedDose; remark: DoseRemark | null }[];
}

function createCourse(history: MedicationHistory, { span, now }: ReportOptions): MedicationCourse {
  const present = toOccurrence(now);
  const end = span.to < present.date ? { date: span.to, time: '23:59' } : present;
  const prescription = findPrescriptionAt(history.prescriptions, end);
  const days = listSlotDays(history, span.from, span.to, now);
  return {
    history,
    prescription: prescription?.isActive ? prescription : null,
    adherence: calculateAdherence(history, span.from, span.to, now, days),
    days: days.map(({ date, slots, extraDoses }) => ({
      date,
      extraDoses,
      slots: slots.filter(isSlotCounted),
    })),
  };
}

function getSlotRemark(dose: MedDose, { prescription }: Slot<Prescription>): DoseRemark | null {
  return dose.amount === prescription.dose && dose.unit === prescription.unit
    ? null
    : 'otherAmount';
}

/** Keyed by the IDs of the taken doses of `courses`. */
function getRemarks(
  courses: readonly MedicationCourse[],
  now: number,
): Map<string, DoseRemark | null> {
  const remarks = new Map<string, DoseRemark | null>();
  for (const { history, days, adherence } of courses) {
    // Checking each dose is slow, and most courses have no double.
    const isDouble = (dose: MedDose): boolean =>
      adherence.doubleDoseCount > 0 && isPossibleDoubleDose(history, dose, now);
    for (const { slots, extraDoses } of days) {
      for (const slot of slots) {
        for (const dose of slot.takenDoses) {
          remarks.set(dose.id, isDouble(dose) ? 'double' : getSlotRemark(dose, slot));
        }
      }
      for (const dose of extraDoses) {
        remarks.set(dose.id, isDouble(dose) ? 'double' : 'extra');
      }
    }
  }
  return remarks;
}

function listChanges({
  medication,
  prescriptions,
}: MedicationHistory): MedicationReport['changes'] {
  return prescriptions.map((prescription, index) => ({
    name: medication.name,
    prescription,
    event: getPrescriptionEvent(prescription, prescriptions[index - 1]),
  }));
}

/** Null when nothing was prescribed or recorded in the span. */
export function createMedicationReport(
  { medication: medications, prescription: prescriptions, med_dose: allDoses }: ReportRecords,
  options: ReportOptions,
): MedicationReport | null {
  const { span, now } = options;
  const doses = sortDoses(allDoses.filter((dose) => isInSpan(getDoseDate(dose), span)));
  const isChangeInSpan = (item: Prescription): boolean => isInSpan(item.effectiveFrom, span);
  const courses = buildMedicationHistories(medications, prescriptions, doses)
    .map((history) => createCourse(history, options))
    .filter(
      ({ history, prescription }) =>
        prescription || history.doses.length > 0 || history.prescriptions.some(isChangeInSpan),
    );
  if (courses.length === 0 && doses.length === 0) return null;

  const remarks = getRemarks(courses, now);
  function getRemark(dose: MedDose): DoseRemark | null {
    if (dose.status === 'skipped') return 'skipped';
    return remarks.has(dose.id) ? (remarks.get(dose.id) ?? null) : 'deleted';
  }

  return {
    courses,
    changes: courses
      .flatMap(({ history }) => listChanges(history))
      .filter(({ prescription }) => isChangeInSpan(prescription))
      .sort((a, b) => compareOccurrences(getStart(a.prescription), getStart(b.prescription))),
    doses: doses.map((dose) => ({ dose, remark: getRemark(dose) })),
  };
}
