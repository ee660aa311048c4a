import { useMemo } from 'react';

import {
  getSampleIntake,
  getSampleIntakeSpan,
  type SampleIntake,
} from '@/domain/labs/sampleIntake';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecordsInRange } from '@/hooks/useRecords';
import type { LabResult } from '@/types/records';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';

export function useSampleIntake(result: LabResult): SampleIntake {
  const { from, to } = getSampleIntakeSpan(result.collectedAt);
  const logs = useRecordsInRange('food_log', from, to);
  const targetSchedule = useTargetSchedule();
  const { disorder } = useActiveProfile();
  return useMemo(
    () => getSampleIntake(result, { logs, targetSchedule }, disorder),
    [result, logs, targetSchedule, disorder],
  );
}
