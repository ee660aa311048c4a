import { useTranslation } from 'react-i18next';

import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import type { LabResult } from '@/types/records';

/** Returns a function that deletes a result, offers Undo, and resolves to whether it succeeded. */
export function useDeleteLabResult(): (result: LabResult) => Promise<boolean> {
  const { t } = useTranslation('labs');
  const { deleteRecord, restoreRecord } = useRecordWriter();
  const toast = useToast();

  return async (result) => {
    if (!(await deleteRecord('lab_result', result.id))) return false;
    toast.showInfo(t('result.deleted'), { onUndo: () => restoreRecord('lab_result', result) });
    return true;
  };
}
