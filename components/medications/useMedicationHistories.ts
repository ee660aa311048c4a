import { useMemo } from 'react';

import { buildMedicationHistories } from '@/domain/medications/histories';
import type { MedicationHistory } from '@/domain/medications/types';
import { useRecords } from '@/hooks/useRecords';

/** The active profile's medications, by name. */
export function useMedicationHistories(): MedicationHistory[] {
  const medications = useRecords('medication');
  const prescriptions = useRecords('prescription');
  const doses = useRecords('med_dose');
  return useMemo(
    () => buildMedicationHistories(medications, prescriptions, doses),
    [medications, prescriptions, doses],
  );
}

export function findHistory(
  histories: readonly MedicationHistory[],
  medicationId: string | undefined,
): MedicationHistory | undefined {
  return histories.find((history) => history.medication.id === medicationId);
}
