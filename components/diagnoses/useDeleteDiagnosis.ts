import { useTranslation } from 'react-i18next';

import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import type { SyncedRecord } from '@/types/records';

/** Returns a function that deletes a diagnosis, offers Undo, and resolves to whether it did. */
export function useDeleteDiagnosis(): (diagnosis: SyncedRecord<'diagnosis'>) => Promise<boolean> {
  const { t } = useTranslation('diagnoses');
  const { deleteRecord, restoreRecord } = useRecordWriter();
  const toast = useToast();

  return async (diagnosis) => {
    if (!(await deleteRecord('diagnosis', diagnosis.id))) return false;
    toast.showInfo(t('deleted'), { onUndo: () => restoreRecord('diagnosis', diagnosis) });
    return true;
  };
}
