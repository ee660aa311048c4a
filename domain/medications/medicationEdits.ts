import type { LocalDate } from '@/types/dates';
import type { EntityData, RecordEdit } from '@/types/records';
import { addDays } from '@/utils/dates';

import { toOccurrence } from './occurrences';
import { getPrescriptionStatus } from './prescriptions';
import {
  createActivationEdits,
  createTermEdits,
  type RevisionEdit,
  type RevisionKind,
} from './revisionEdits';
import type { Course, MedicationHistory } from './types';

type PrescriptionData = EntityData['prescription'];

export const PRESCRIPTION_KIND: RevisionKind<PrescriptionData> = {
  pickAmount: ({ dose, unit }) => ({ dose, unit }),
  pickTerms: ({ medicationId, dose, unit, schedule, isActive, endDate }) => ({
    medicationId,
    dose,
    unit,
    schedule,
    isActive,
    endDate,
  }),
};

export function toRecordEdits<E extends 'prescription' | 'formula_plan'>(
  entity: E,
  edits: readonly RevisionEdit<EntityData[E]>[],
): RecordEdit[] {
  return edits.map(({ data, base }) => ({ entity, data, base, id: base?.id }) as RecordEdit);
}

export function createRevisionDeletions(
  entity: 'prescription' | 'formula_plan',
  { prescriptions }: Course,
): RecordEdit[] {
  return prescriptions.flatMap(({ stored }) =>
    stored ? [{ entity, data: null, id: stored.id }] : [],
  );
}

/** Recorded doses stay: each carries its own name and amount. */
export function createDeletionEdits(history: MedicationHistory): RecordEdit[] {
  return [
    ...createRevisionDeletions('prescription', history),
    { entity: 'medication', data: null, id: history.medication.id },
  ];
}

/** Ends a medication when its replacement starts: now, or with the day before a later `startDate`. */
export function createReplacementEdits(
  { prescriptions }: MedicationHistory,
  startDate: LocalDate,
  now: number,
): RecordEdit[] {
  const moment = toOccurrence(now);
  const current = getPrescriptionStatus(prescriptions, moment)?.current;
  if (!current?.isActive) return [];
  const source = { ...current, endDate: addDays(startDate, -1) };
  return toRecordEdits(
    'prescription',
    startDate > moment.date
      ? createTermEdits(
          PRESCRIPTION_KIND,
          prescriptions,
          { source, changedTerms: ['endDate'], date: null },
          now,
        )
      : createActivationEdits(PRESCRIPTION_KIND, prescriptions, false, now),
  );
}
