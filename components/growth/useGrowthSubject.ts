import { useMemo } from 'react';

import type { GrowthSubject } from '@/domain/growth/growthTypes';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords } from '@/hooks/useRecords';

export function useGrowthSubject(): GrowthSubject {
  const { birthDate } = useActiveProfile();
  const sex = useRecords('growth_reference')[0]?.sex ?? null;
  return useMemo(() => ({ birthDate, sex }), [birthDate, sex]);
}
