import { useMemo } from 'react';

import {
  getSampleIntake,
  getSampleIntakeSpan,
  type SampleIntake,
} from '@/domain/labs/sampleIntake';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords, useRecordsInRange } from '@/hooks/useRecords';
import type { LabResult } from '@/types/records';

export function useSampleIntake(result: LabResult): SampleIntake {
  const { from, to } = getSampleIntakeSpan(result.collectedAt);
  const logs = useRecordsInRange('food_log', from, to);
  const targets = useRecords('target');
  const { disorder } = useActiveProfile();
  return useMemo(
    () => getSampleIntake(result, { logs, targets }, disorder),
    [result, logs, targets, disorder],
  );
}
