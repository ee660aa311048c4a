import { useState } from 'react';

import { hasSameNutrition } from '@/domain/nutrition/portionComparison';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useProfileAminoAcids } from '@/hooks/useProfileAminoAcids';
import type { Portion, Serving } from '@/types/records';

interface EntryRenewal {
  /** `savedPortion`, or the same quantity of the food as it is now once that was accepted. */
  portion: Portion;
  /** True while the food differs from the snapshot. */
  isOutdated: boolean;
  isRenewed: boolean;
  /** The units besides the measures. An outdated snapshot does not fit the present servings. */
  servings: Serving[];
  renewEntry(): void;
}

/** History keeps its snapshot, unless the user asks for the corrected food. */
export function useEntryRenewal(savedPortion: Portion): EntryRenewal {
  const { renewPortion, listServings } = useFoodLookup([savedPortion]);
  const aminoAcids = useProfileAminoAcids();
  const [isRenewed, setIsRenewed] = useState(false);
  const renewedPortion = renewPortion(savedPortion);
  const portion = isRenewed ? renewedPortion : savedPortion;
  const isOutdated = !hasSameNutrition(portion, renewedPortion, aminoAcids);
  const servings = [
    ...(isOutdated ? [] : listServings(portion.foodId)),
    ...(portion.serving ? [portion.serving] : []),
  ];
  return { portion, isOutdated, isRenewed, servings, renewEntry: () => setIsRenewed(true) };
}
