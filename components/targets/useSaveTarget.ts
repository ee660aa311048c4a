import { useTranslation } from 'react-i18next';

import type { TargetData } from '@/domain/nutrition/targets';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';

import { useTargetFormat } from './useTargetFormat';

/** The function saves a target change, offers Undo, and resolves to whether it was stored. */
export function useSaveTarget(): (target: TargetData) => Promise<boolean> {
  const { t } = useTranslation('account');
  const toast = useToast();
  const { getName } = useTargetFormat();
  const targets = useRecords('target');
  const { saveRecord, restoreRecord, deleteRecord } = useRecordWriter();

  return async (target) => {
    const id = await saveRecord('target', target);
    if (id === null) return false;
    // The ID derives from the nutrient and the date, so a second change that day replaces the first.
    const replacedTarget = targets.find((other) => other.id === id);
    const messageKey = target.dailyLimit === null ? 'targets.ended' : 'targets.saved';
    toast.showSuccess(t(messageKey, { nutrient: getName(target.nutrient) }), {
      onUndo: () =>
        replacedTarget ? restoreRecord('target', replacedTarget) : deleteRecord('target', id),
    });
    return true;
  };
}
