import { useMemo } from 'react';

import { useDoses, useMedicationHistories } from '@/components/medications/useMedicationHistories';
import { useFeedCourses } from '@/components/formula/useFeedCourses';
import {
  createMedicationItem,
  listFormulaItems,
  type SupplyItem,
} from '@/domain/supplies/supplyItems';
import { getSupplyStatus, type SupplyStatus } from '@/domain/supplies/supplyStatus';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useIsHistoryLoaded, useRecords } from '@/hooks/useRecords';
import type { Supply } from '@/types/records';
import { toLocalDate } from '@/utils/dates';

export interface SupplyEntry {
  item: SupplyItem;
  /** Null until the item has been counted. */
  stock: { supply: Supply; status: SupplyStatus } | null;
}

/**
 * Every formula product and medication of the active profile, with its stock at `now`. It is null
 * until the doses since the earliest count have loaded.
 */
export function useSupplies(now: number): SupplyEntry[] | null {
  const today = toLocalDate(now);
  const supplies = useRecords('supply');
  const firstDate = supplies.map((supply) => supply.countedOn).sort()[0] ?? today;
  const histories = useMedicationHistories(useDoses(firstDate, today));
  const isLoaded = useIsHistoryLoaded(['med_dose'], { from: firstDate, to: today });
  const courses = useFeedCourses(today, today);
  const customFoods = useRecords('custom_food');
  const { renewPortion } = useFoodLookup();

  const entries = useMemo(
    () =>
      [
        ...listFormulaItems(courses, { customFoods, renewPortion }, now),
        ...histories.map((history) => createMedicationItem(history, now)),
      ].map((item) => {
        const supply = supplies.find(({ itemId }) => itemId === item.id);
        return {
          item,
          stock: supply ? { supply, status: getSupplyStatus(supply, item, now) } : null,
        };
      }),
    [supplies, histories, courses, customFoods, renewPortion, now],
  );
  return isLoaded ? entries : null;
}
