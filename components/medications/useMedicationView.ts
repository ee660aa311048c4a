import { createDeletionEdits, PRESCRIPTION_KIND } from '@/domain/medications/medicationEdits';
import type { MedicationHistory } from '@/domain/medications/types';

import type { CourseView } from './courseView';
import { openMedicationForm } from './medicationRoutes';
import { useMedicationFormat } from './useMedicationFormat';

export function useMedicationView(): (history: MedicationHistory) => CourseView<'prescription'> {
  const { formatDose } = useMedicationFormat();
  return (history) => ({
    entity: 'prescription',
    kind: PRESCRIPTION_KIND,
    name: history.medication.name,
    prescriptions: history.prescriptions,
    formatAmount: ({ dose, unit }) => formatDose(dose, unit),
    openForm: (change) => openMedicationForm({ id: history.medication.id, change }),
    createDeletionEdits: () => createDeletionEdits(history),
  });
}
