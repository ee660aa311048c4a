import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, Sheet } from '@/components/ui';
import { isRestrictedNutrient } from '@/domain/nutrition/contribution';
import { listOfferedLimits } from '@/domain/profiles/setupNutrients';
import { useActiveProfile } from '@/hooks/useProfiles';
import type { TargetNutrient } from '@/types/records';

import { useTargetFormat } from './useTargetFormat';

interface NutrientSheetProps {
  nutrients: readonly TargetNutrient[];
  onSelect(nutrient: TargetNutrient): void;
  onClose(): void;
}

/** Lists the nutrients that concern the profile, and the other amino acids on request. */
export function NutrientSheet({ nutrients, onSelect, onClose }: NutrientSheetProps): ReactElement {
  const { t } = useTranslation(['account', 'targets']);
  const { getName } = useTargetFormat();
  const offeredLimits: TargetNutrient[] = listOfferedLimits(useActiveProfile());
  const [showsAll, setShowsAll] = useState(false);
  const ownNutrients = nutrients.filter(
    (nutrient) => offeredLimits.includes(nutrient) || !isRestrictedNutrient(nutrient),
  );
  const otherNutrients = nutrients.filter((nutrient) => !ownNutrients.includes(nutrient));
  const isExpanded = showsAll || ownNutrients.length === 0;

  return (
    <Sheet title={t('targets.choose')} onClose={onClose}>
      <Card isFlush>
        {[...ownNutrients, ...(isExpanded ? otherNutrients : [])].map((nutrient, index) => (
          <ListRow
            key={nutrient}
            title={getName(nutrient)}
            hasDivider={index > 0}
            hasChevron
            onPress={() => onSelect(nutrient)}
          />
        ))}
      </Card>
      {!isExpanded && otherNutrients.length > 0 && (
        <Button
          variant="text"
          label={t('targets:otherAminoAcids')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Sheet>
  );
}
