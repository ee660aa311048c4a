import type { EntityData, RecordEdit } from '@/types/records';

import type { RevisionEdit, RevisionKind } from './revisionEdits';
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
