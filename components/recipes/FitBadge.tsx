import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { RecipeFit } from '@/domain/recipes/recipeFit';

export function FitBadge({ fit }: { fit: RecipeFit }): ReactElement | null {
  const { t } = useTranslation('recipes');
  if (fit === 'unknown') return null;
  return fit === 'fits' ? (
    <Badge tone="success" icon="checkmark-circle" label={t('fit.fits')} />
  ) : (
    <Badge label={t('fit.over')} />
  );
}
