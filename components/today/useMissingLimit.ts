import { listAminoAcids, TARGET_NUTRIENTS } from '@/constants/nutrients';
import { listMissingLimits } from '@/domain/nutrition/targets';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useHasTombstone } from '@/hooks/useRecords';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';
import { deriveRecordId } from '@/storage/entities';
import type { TargetNutrient } from '@/types/records';

import type { ShownDay } from './useShownDay';

const AMINO_ACID_TARGETS = TARGET_NUTRIENTS.filter(
  (nutrient) => listAminoAcids(nutrient).length > 0,
);

/** The disorder's main limit if `day` lacks it, unless the prescription is in protein alone. */
export function useMissingLimit({ date, targets }: ShownDay): TargetNutrient | undefined {
  const { id: profileId, disorder } = useActiveProfile();
  const { changes } = useTargetSchedule();
  const [missingLimit] = listMissingLimits(disorder, targets);
  // Release 1.0 set no `isInitial`, and its setup required the main limit.
  const setupProtein = changes.find(
    ({ nutrient, isInitial }) => nutrient === 'protein' && isInitial,
  );
  const wasSetupLimitDeleted = useHasTombstone(
    'target',
    missingLimit && setupProtein
      ? AMINO_ACID_TARGETS.map((nutrient) =>
          deriveRecordId(profileId, 'target', { ...setupProtein, nutrient }),
        )
      : [],
  );
  const hasHadAminoAcidLimit = changes.some(
    ({ nutrient, kind, effectiveFrom }) =>
      kind === 'limit' && effectiveFrom <= date && AMINO_ACID_TARGETS.includes(nutrient),
  );
  const isProteinOnly =
    setupProtein !== undefined &&
    !wasSetupLimitDeleted &&
    !hasHadAminoAcidLimit &&
    targets.some(({ nutrient, kind }) => nutrient === 'protein' && kind === 'limit');
  return isProteinOnly ? undefined : missingLimit;
}
