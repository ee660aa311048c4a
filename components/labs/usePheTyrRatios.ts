import { useMemo } from 'react';

import { listPheTyrRatios, type PheTyrRatio } from '@/domain/labs/pheTyrRatio';
import { useRecords } from '@/hooks/useRecords';

/** Oldest first. */
export function usePheTyrRatios(): PheTyrRatio[] {
  const results = useRecords('lab_result');
  return useMemo(() => listPheTyrRatios(results), [results]);
}
