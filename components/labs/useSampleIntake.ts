import { useMemo } from 'react';

import {
  getSampleIntake,
  getSampleIntakeSpan,
  type SampleIntake,
} from '@/domain/labs/sampleIntake';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useIsHistoryLoaded, useRecordsInRange } from '@/hooks/useRecords';
import type { LabResult } from '@/types/records';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';

/** Null while the entries are loading, which must not read as nothing logged. */
export function useSampleIntake(result: LabResult): SampleIntake | null {
  const { from, to } = getSampleIntakeSpan(result.collectedAt);
  const logs = useRecordsInRange('food_log', from, to);
  const isLoaded = useIsHistoryLoaded(['food_log'], { from, to });
  const targetSchedule = useTargetSchedule();
  const { disorder } = useActiveProfile();
  return useMemo(
    () => (isLoaded ? getSampleIntake(result, { logs, targetSchedule }, disorder) : null),
    [isLoaded, result, logs, targetSchedule, disorder],
  );
}
