import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TargetData } from '@/domain/nutrition/targets';
import { createTargetChanges, findReplacedTarget } from '@/domain/profiles/targetHistory';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';
import { useToast } from '@/hooks/useToast';
import type { RecordEdit } from '@/types/records';

import { useTargetFormat } from './useTargetFormat';

/**
 * The function saves a new change, or with `isCorrection` rewrites `openedTarget` itself. It offers
 * Undo, and resolves to whether the change was stored.
 */
export function useSaveTarget(
  openedTarget: TargetData | undefined,
  isCorrection: boolean,
): (change: TargetData) => Promise<boolean> {
  const { t } = useTranslation('account');
  const toast = useToast();
  const { getName } = useTargetFormat();
  const { saveRecords } = useRecordWriter();
  const [openedSchedule] = useState(useTargetSchedule());

  function createEdits(change: TargetData): RecordEdit[] {
    if (isCorrection && openedTarget) {
      const data = { ...change, isInitial: openedTarget.isInitial };
      return [{ entity: 'target', data, base: openedTarget }];
    }
    return createTargetChanges(openedSchedule, change).map((data) => ({
      entity: 'target',
      data,
      base: data.isInitial
        ? null
        : (findReplacedTarget(openedSchedule, data) ?? openedTarget ?? null),
    }));
  }

  return async (change) => {
    const saved = await saveRecords(createEdits(change));
    if (!saved) return false;
    const messageKey = change.dailyLimit === null ? 'targets.ended' : 'targets.saved';
    toast.showSuccess(t(messageKey, { nutrient: getName(change.nutrient) }), {
      onUndo: saved.undo,
    });
    return true;
  };
}
