import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { isUndetermined, type TargetStatus } from '@/domain/nutrition/targetStatus';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';

import { getStatusStyle } from './bandStyles';

interface RemainingBadgeProps {
  status: TargetStatus;
  /** `status` includes a portion that is not logged yet. */
  isPreview?: boolean;
}

export function RemainingBadge({ status, isPreview = false }: RemainingBadgeProps): ReactElement {
  const { t } = useTranslation('food');
  const remaining = useNutrientFormat().formatRemaining(status);
  const { tone, icon } = getStatusStyle(status);
  return (
    <Badge
      tone={tone}
      icon={status.consumed.value === 0 && !status.consumed.hasUnknown ? undefined : icon}
      label={
        isPreview && !isUndetermined(status) ? t('preview.afterThis', { remaining }) : remaining
      }
    />
  );
}
