import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { createFoodLog, editFoodLog, type MealSlot } from '@/domain/nutrition/portions';
import type { FoodLog, Portion } from '@/types/records';
import { toInstant, toLocalDate } from '@/utils/dates';
import { createPlannedEntry, isPlanningSlot } from '@/domain/planning/plans';

import { type SavedEdits, useRecordWriter } from './useRecordWriter';
import { useToast } from './useToast';

const DOUBLE_TAP_INTERVAL_MS = 600;

/** Each function shows a toast with Undo, and resolves to false when nothing was written. */
export interface FoodLogger {
  /** Plans them if `isPlanningSlot`. `name`, for the toast, defaults to the food's name or a count. */
  logPortions(portions: readonly Portion[], slot: MealSlot, name?: string): Promise<boolean>;
  updateLog(log: FoodLog, portion: Portion, slot: MealSlot): Promise<boolean>;
  deleteLog(log: FoodLog): Promise<boolean>;
}

export function useFoodLogger(): FoodLogger {
  const { t } = useTranslation(['food', 'nutrition', 'planning']);
  const { getTime } = useServices();
  const writer = useRecordWriter();
  const toast = useToast();
  const recentRequestKeys = useRef(new Set<string>());

  return useMemo(() => {
    async function logPortions(
      portions: readonly Portion[],
      slot: MealSlot,
      name?: string,
    ): Promise<boolean> {
      const requestKey = JSON.stringify([
        slot,
        portions.map(({ foodId, grams }) => [foodId, grams]),
      ]);
      if (recentRequestKeys.current.has(requestKey)) return false;
      recentRequestKeys.current.add(requestKey);

      const now = getTime();
      const isPlan = isPlanningSlot(slot, toLocalDate(now));
      const saved = await writer.saveRecords(
        portions.map((portion, index) => {
          // Entries sort by instant, so one millisecond apart keeps their order.
          const instant = toInstant(now + index);
          return isPlan
            ? { entity: 'planned_entry', data: createPlannedEntry(portion, slot, instant) }
            : { entity: 'food_log', data: createFoodLog(portion, slot, instant) };
        }),
      );
      setTimeout(() => recentRequestKeys.current.delete(requestKey), DOUBLE_TAP_INTERVAL_MS);
      if (!saved) return false;

      const defaultName =
        portions.length === 1
          ? portions[0]?.snapshot.name
          : t('foodCount', { count: portions.length });
      toast.showSuccess(
        t(isPlan ? 'planning:toast.added' : 'toast.added', {
          name: name ?? defaultName,
          meal: t(`nutrition:meals.${slot.meal}`),
        }),
        {
          onUndo: saved.undo,
        },
      );
      return true;
    }

    function confirmChange(
      log: FoodLog,
      change: 'updated' | 'deleted',
      saved: SavedEdits | null,
    ): boolean {
      if (!saved) return false;
      toast.showSuccess(t(`toast.${change}`, { name: log.snapshot.name }), {
        onUndo: saved.undo,
      });
      return true;
    }

    return {
      logPortions,
      async updateLog(log, portion, slot) {
        const data = editFoodLog(log, portion, slot);
        return confirmChange(
          log,
          'updated',
          await writer.saveRecord('food_log', data, { base: log }),
        );
      },
      async deleteLog(log) {
        return confirmChange(log, 'deleted', await writer.deleteRecord('food_log', log.id));
      },
    };
  }, [t, getTime, writer, toast]);
}
