import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TargetData } from '@/domain/nutrition/targets';
import { getStandingTargets, type TargetSchedule } from '@/domain/nutrition/targetSchedule';
import { createTargetChanges, findReplacedTarget } from '@/domain/profiles/targetHistory';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';
import { useToast } from '@/hooks/useToast';
import { mergeFields, pickFields } from '@/storage/mergeFields';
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
  const schedule = useTargetSchedule();
  const [openedSchedule] = useState(schedule);

  /** A change is a record of its own, so it must not copy terms that another phone has replaced. */
  function rebaseChange(change: TargetData): TargetData {
    const findRecord = (source: TargetSchedule): TargetData | undefined =>
      getStandingTargets(source, change.effectiveFrom).find(
        ({ nutrient }) => nutrient === change.nutrient,
      );
    const [base, current] = [findRecord(openedSchedule), findRecord(schedule)];
    // The sync merge covers a record of the same date, and reports its conflicts.
    if (!base || !current || findReplacedTarget(schedule, change)) return change;
    const { effectiveFrom, isInitial } = change;
    const versions = { base, mine: change, theirs: current };
    const { data } = mergeFields('target', versions, () => true);
    return { ...change, ...pickFields(data, Object.keys(change)), effectiveFrom, isInitial };
  }

  function createEdits(change: TargetData): RecordEdit[] {
    if (isCorrection && openedTarget) {
      const data = { ...change, isInitial: openedTarget.isInitial };
      return [{ entity: 'target', data, base: openedTarget }];
    }
    return createTargetChanges(openedSchedule, rebaseChange(change)).map((data) => ({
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
