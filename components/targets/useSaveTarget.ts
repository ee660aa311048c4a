import { useTranslation } from 'react-i18next';

import type { TargetData } from '@/domain/nutrition/targets';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';

import { useTargetFormat } from './useTargetFormat';

/** The function saves a target change, offers Undo, and resolves to whether it was stored. */
export function useSaveTarget(): (
  target: TargetData,
  base?: TargetData | null,
) => Promise<boolean> {
  const { t } = useTranslation('account');
  const toast = useToast();
  const { getName } = useTargetFormat();
  const { saveRecord } = useRecordWriter();

  return async (target, base) => {
    const saved = await saveRecord('target', target, { base });
    if (!saved) return false;
    const messageKey = target.dailyLimit === null ? 'targets.ended' : 'targets.saved';
    toast.showSuccess(t(messageKey, { nutrient: getName(target.nutrient) }), {
      onUndo: saved.undo,
    });
    return true;
  };
}
