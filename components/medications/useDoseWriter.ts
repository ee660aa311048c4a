import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { type DoseConflict, findDoseConflict } from '@/domain/medications/doubleDoses';
import { findHistory } from '@/domain/medications/histories';
import type { DoseData, MedicationHistory } from '@/domain/medications/types';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import type { MedDose } from '@/types/records';

export interface PendingConfirmation {
  conflict: DoseConflict;
  respond(isConfirmed: boolean): void;
}

/** Each function resolves to whether the write was stored. */
export interface DoseWriter {
  /** Replaces `record` if given. A dose that conflicts waits for `pendingConfirmation`. */
  saveDose(data: DoseData, record?: MedDose): Promise<boolean>;
  deleteDose(record: MedDose): Promise<boolean>;
  pendingConfirmation: PendingConfirmation | null;
}

export function useDoseWriter(histories: readonly MedicationHistory[]): DoseWriter {
  const { t } = useTranslation('medications');
  const { getTime } = useServices();
  const { saveRecord } = useRecordWriter();
  const deleteDose = useDeleteWithUndo('med_dose', t('toast.doseRemoved'));
  const toast = useToast();
  const [pendingConfirmation, setPendingConfirmation] = useState<PendingConfirmation | null>(null);
  // The second tap of a double tap arrives before the first dose is in `histories`.
  const savingMedicationIds = useRef(new Set<string>());

  async function confirmDose(data: DoseData): Promise<boolean> {
    const history = findHistory(histories, data.medicationId);
    const conflict = history && findDoseConflict(history, data, getTime());
    if (!conflict) return true;
    const isConfirmed = await new Promise<boolean>((respond) =>
      setPendingConfirmation({ conflict, respond }),
    );
    setPendingConfirmation(null);
    return isConfirmed;
  }

  async function writeDose(data: DoseData, record?: MedDose): Promise<boolean> {
    const isCorrection = record?.status === 'taken' && data.status === 'taken';
    if (!isCorrection && !(await confirmDose(data))) return false;
    const saved = await saveRecord('med_dose', data, { base: record });
    if (!saved) return false;
    toast.showSuccess(
      t(`toast.${isCorrection ? 'corrected' : data.status}`, { name: data.medicationName }),
      {
        onUndo: saved.undo,
      },
    );
    return true;
  }

  return {
    pendingConfirmation,
    async saveDose(data, record) {
      if (savingMedicationIds.current.has(data.medicationId)) return false;
      savingMedicationIds.current.add(data.medicationId);
      return writeDose(data, record).finally(() =>
        savingMedicationIds.current.delete(data.medicationId),
      );
    },
    deleteDose,
  };
}
