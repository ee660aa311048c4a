import { useMemo } from 'react';

import { listProfileAminoAcids } from '@/domain/nutrition/targets';
import { getDayTargets } from '@/domain/nutrition/targetSchedule';
import type { AminoAcid } from '@/types/records';

import { useActiveProfile } from './useProfiles';
import { useTargetSchedule } from './useTargetSchedule';
import { useToday } from './useToday';

/** The amino acids that concern the active profile. Screens show the others only on request. */
export function useProfileAminoAcids(): AminoAcid[] {
  const { disorder } = useActiveProfile();
  const schedule = useTargetSchedule();
  const today = useToday();
  return useMemo(
    () => listProfileAminoAcids(disorder, getDayTargets(schedule, today)),
    [disorder, schedule, today],
  );
}
