import { useMemo } from 'react';

import { useScheduledPortions } from '@/components/formula/useScheduledPortions';
import type { Amount } from '@/domain/nutrition/amounts';
import { isCountedToward } from '@/domain/nutrition/contribution';
import { alignToExchanges } from '@/domain/nutrition/exchanges';
import { getPortionAmount } from '@/domain/nutrition/portionPreview';
import { useExchangeSize } from '@/hooks/useExchangeSize';
import type { FoodLog, Portion, TargetNutrient } from '@/types/records';

import type { ShownDay } from './useShownDay';

export interface EntryAmount {
  log: FoodLog;
  nutrient: TargetNutrient;
  amount: Amount;
  isCounted: boolean;
  /** Absent unless the entry answers a scheduled feed. */
  scheduledPortion: Portion | undefined;
}

export function getLeadNutrient({ leadStatus, primaryNutrient }: ShownDay): TargetNutrient {
  return leadStatus?.target.nutrient ?? primaryNutrient;
}

/** Each entry with its share of the large ring, rounded so that the rows add up to the ring. */
export function useEntryAmounts(day: ShownDay): EntryAmount[] {
  const { logs, leadStatus } = day;
  const nutrient = getLeadNutrient(day);
  const exchangeSize = useExchangeSize(nutrient);
  const scheduledPortions = useScheduledPortions(logs);
  const target = leadStatus?.target;

  return useMemo(() => {
    const entries = logs.map((log) => ({
      log,
      nutrient,
      amount: getPortionAmount(log, nutrient, target),
      isCounted: isCountedToward(log, nutrient, target),
      scheduledPortion: scheduledPortions.get(log.id),
    }));
    const countedEntries = entries.filter((entry) => entry.isCounted);
    const alignedAmounts = alignToExchanges(
      countedEntries.map((entry) => entry.amount),
      exchangeSize,
    );
    return entries.map((entry) => ({
      ...entry,
      amount: alignedAmounts[countedEntries.indexOf(entry)] ?? entry.amount,
    }));
  }, [logs, nutrient, target, exchangeSize, scheduledPortions]);
}
