import { useMemo } from 'react';

import { buildMedicationHistories, getDoseSpan } from '@/domain/medications/histories';
import type { MedicationHistory } from '@/domain/medications/types';
import { useRecords, useRecordsInRange } from '@/hooks/useRecords';
import type { LocalDate } from '@/types/dates';
import type { MedDose } from '@/types/records';

const NO_DOSES: readonly MedDose[] = [];

/** The doses that calculations for `from` to `to` need, which include some of adjacent dates. */
export function useDoses(from: LocalDate, to: LocalDate): readonly MedDose[] {
  const span = getDoseSpan({ from, to });
  return useRecordsInRange('med_dose', span.from, span.to);
}

/** The active profile's medications, by name. Omit `doses` when only prescriptions are read. */
export function useMedicationHistories(doses = NO_DOSES): MedicationHistory[] {
  const medications = useRecords('medication');
  const prescriptions = useRecords('prescription');
  return useMemo(
    () => buildMedicationHistories(medications, prescriptions, doses),
    [medications, prescriptions, doses],
  );
}
