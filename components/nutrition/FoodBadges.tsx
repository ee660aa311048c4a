import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { FoodSnapshot } from '@/types/records';

interface FoodBadgesProps {
  snapshot: FoodSnapshot;
  /** The displayed amount is an estimate. */
  isEstimated: boolean;
}

/** The labels that change how an amount is read. The parent lays them out. */
export function FoodBadges({ snapshot, isEstimated }: FoodBadgesProps): ReactElement {
  const { t } = useTranslation('nutrition');
  return (
    <>
      {isEstimated && <Badge label={t('labels.estimated')} />}
      {snapshot.isFormula && <Badge tone="info" label={t('labels.formula')} />}
      {!snapshot.isCounted && <Badge label={t('labels.uncounted')} />}
    </>
  );
}
