import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { createFoodLog, editFoodLog, type EntrySlot } from '@/domain/nutrition/portions';
import { createLogUpdateEdits, createPlannedEntry, isPlanningSlot } from '@/domain/planning/plans';
import type { FoodLog, Portion, RecordEdit } from '@/types/records';
import { toInstant, toLocalDate } from '@/utils/dates';

import { useDeleteLog } from './useDeleteLog';
import { useLimitWarning } from './useLimitWarning';
import { type SavedEdits, useRecordWriter } from './useRecordWriter';
import { useToast } from './useToast';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * Each function shows a toast with Undo, and resolves to false when nothing was written.
 * `foodEdits` are changes to the food itself, which are saved and undone with the entry.
 */
export interface FoodLogger {
  /** Plans them if `isPlanningSlot`. `name`, for the toast, defaults to the food's name or a count. */
  logPortions(
    portions: readonly Portion[],
    slot: EntrySlot,
    name?: string,
    foodEdits?: readonly RecordEdit[],
  ): Promise<boolean>;
  updateLog(
    log: FoodLog,
    portion: Portion,
    slot: EntrySlot,
    foodEdits?: readonly RecordEdit[],
  ): Promise<boolean>;
  deleteLog(log: FoodLog): Promise<boolean>;
}

export function useFoodLogger(): FoodLogger {
  const { t } = useTranslation(['food', 'nutrition', 'planning']);
  const { getTime } = useServices();
  const { saveRecords } = useRecordWriter();
  const deleteLog = useDeleteLog();
  const getLimitWarning = useLimitWarning();
  const toast = useToast();
  const recentRequestKeys = useRef(new Set<string>());

  function confirmSave(saved: SavedEdits | null, message: string, warning?: string): boolean {
    if (saved) toast.showSuccess(message, { onUndo: saved.undo, warning });
    return saved !== null;
  }

  const logPortions: FoodLogger['logPortions'] = async (portions, slot, name, foodEdits = []) => {
    const requestKey = JSON.stringify([slot, portions.map(({ foodId, grams }) => [foodId, grams])]);
    if (recentRequestKeys.current.has(requestKey)) return false;
    recentRequestKeys.current.add(requestKey);

    const now = getTime();
    const isPlan = isPlanningSlot(slot, toLocalDate(now));
    // Entries sort by instant, so one millisecond apart keeps their order.
    const logs = portions.map((portion, index) =>
      createFoodLog(portion, slot, toInstant(now + index)),
    );
    const edits = logs.map((log): RecordEdit =>
      isPlan
        ? { entity: 'planned_entry', data: createPlannedEntry(log, slot, log.loggedAt) }
        : { entity: 'food_log', data: log },
    );
    const warning = isPlan ? undefined : getLimitWarning(logs);
    const saved = await saveRecords([...edits, ...foodEdits]);
    setTimeout(() => recentRequestKeys.current.delete(requestKey), DOUBLE_TAP_INTERVAL_MS);

    const defaultName =
      portions.length === 1
        ? portions[0]?.snapshot.name
        : t('foodCount', { count: portions.length });
    const message = t(isPlan ? 'planning:toast.added' : 'toast.added', {
      name: name ?? defaultName,
      meal: t(`nutrition:meals.${slot.meal}`),
    });
    return confirmSave(saved, message, warning);
  };

  return {
    logPortions,
    async updateLog(log, portion, slot, foodEdits = []) {
      const data = editFoodLog(log, portion, slot);
      const warning = getLimitWarning([data], log.id);
      const saved = await saveRecords([...createLogUpdateEdits(log, data), ...foodEdits]);
      return confirmSave(saved, t('toast.updated', { name: data.snapshot.name }), warning);
    },
    deleteLog,
  };
}
