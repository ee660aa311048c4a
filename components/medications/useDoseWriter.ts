import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { checkEarlyRecord } from '@/domain/medications/doseChecks';
import { listDoseSlots } from '@/domain/medications/doseSlots';
import { findDoseConflict } from '@/domain/medications/doubleDoses';
import { findHistory } from '@/domain/medications/histories';
import type { DoseData, MedicationHistory } from '@/domain/medications/types';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import type { MedDose, RecordEdit } from '@/types/records';

import { useMedicationFormat } from './useMedicationFormat';
import { useRecordConfirmation } from './useRecordConfirmation';

/** Each function resolves to whether the write was stored. */
export interface DoseWriter {
  /** Replaces `record` if given. A dose that conflicts, or is hours early, is asked about first. */
  saveDose(data: DoseData, record?: MedDose): Promise<boolean>;
  deleteDose(record: MedDose): Promise<boolean>;
  confirmationDialogs: ReactElement;
}

export function useDoseWriter(histories: readonly MedicationHistory[]): DoseWriter {
  const { t } = useTranslation('medications');
  const { getTime } = useServices();
  const { saveRecords } = useRecordWriter();
  const { formatDose } = useMedicationFormat();
  const { canEdit } = usePermissions();
  const { confirmRecord, runExclusively, confirmationDialogs } = useRecordConfirmation();
  const deleteDose = useDeleteWithUndo('med_dose', t('toast.doseRemoved'));
  const toast = useToast();

  function confirmDose(data: DoseData): Promise<boolean> {
    const history = findHistory(histories, data.medicationId);
    const conflict = history && findDoseConflict(history, data, getTime());
    return confirmRecord(
      conflict
        ? {
            entity: 'prescription',
            reason: conflict.reason,
            record: conflict.dose,
            name: conflict.dose.medicationName,
            amount: formatDose(conflict.dose.amount, conflict.dose.unit),
          }
        : null,
      [checkEarlyRecord(data.medicationName, data)],
    );
  }

  /** A dose that is taken after all replaces its skip. */
  function createSkipDeletions(data: DoseData, record?: MedDose): RecordEdit[] {
    const history = findHistory(histories, data.medicationId);
    const occurrence = data.scheduledOccurrence;
    if (!history || !occurrence || data.status !== 'taken') return [];
    const skip = listDoseSlots(history, occurrence.date, getTime()).find(
      (slot) => slot.time === occurrence.time,
    )?.skippedDose;
    return skip && skip.id !== record?.id && canEdit('med_dose', skip)
      ? [{ entity: 'med_dose', data: null, id: skip.id }]
      : [];
  }

  async function writeDose(data: DoseData, record?: MedDose): Promise<boolean> {
    const isCorrection = record?.status === 'taken' && data.status === 'taken';
    if (!isCorrection && !(await confirmDose(data))) return false;
    const saved = await saveRecords([
      { entity: 'med_dose', data, id: record?.id, base: record },
      ...createSkipDeletions(data, record),
    ]);
    if (!saved) return false;
    const message = t(`toast.${isCorrection ? 'corrected' : data.status}`, {
      name: data.medicationName,
    });
    toast.showSuccess(message, { onUndo: saved.undo });
    return true;
  }

  return {
    saveDose: (data, record) => runExclusively(data.medicationId, () => writeDose(data, record)),
    deleteDose,
    confirmationDialogs,
  };
}
