import { useState } from 'react';

import { useIsHistoryLoaded, useRecordsInRange } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import type { FoodLog } from '@/types/records';
import { addDays } from '@/utils/dates';

const HISTORY_DAY_COUNT = 90;

/**
 * The recent food logs as they were when the screen opened, oldest first. Following them live
 * would reorder the rows under the user's thumb after each one-tap log.
 */
export function useFoodHistory(): readonly FoodLog[] {
  const today = useToday();
  const from = addDays(today, -HISTORY_DAY_COUNT);
  const logs = useRecordsInRange('food_log', from, today);
  const isHistoryLoaded = useIsHistoryLoaded(['food_log'], { from, to: today });
  const [snapshot, setSnapshot] = useState({ logs, isHistoryLoaded });
  if (isHistoryLoaded !== snapshot.isHistoryLoaded) setSnapshot({ logs, isHistoryLoaded });
  return snapshot.logs;
}
