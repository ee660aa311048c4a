import { useMemo } from 'react';

import { listRestrictedAminoAcids } from '@/domain/customFoods/labelChecks';
import { useDayStatus } from '@/hooks/useDayStatus';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';
import type { AminoAcid } from '@/types/records';

export function useRestrictedAminoAcids(): readonly AminoAcid[] {
  const { disorder } = useActiveProfile();
  const { targets } = useDayStatus(useToday());
  return useMemo(() => listRestrictedAminoAcids(disorder, targets), [disorder, targets]);
}
