import { useMemo } from 'react';

import { groupLabResults, type LabSeries } from '@/domain/labs/labSeries';
import { usePreferences } from '@/hooks/usePreferences';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords } from '@/hooks/useRecords';

export function useLabSeries(): LabSeries[] {
  const results = useRecords('lab_result');
  const { disorder } = useActiveProfile();
  const { labUnit } = usePreferences();
  return useMemo(() => groupLabResults(results, disorder, labUnit), [results, disorder, labUnit]);
}
