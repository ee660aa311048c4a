import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components/ui';

import { QuantityStepper } from './QuantityStepper';
import type { PortionForm } from './usePortionForm';

/** The amount of a recipe. Its cooked weight is unknown, so a weighed amount would be wrong. */
export function RecipeAmountCard({ form }: { form: PortionForm }): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <Card>
      <QuantityStepper form={form} autoFocus={false} isRecipe />
      <Text variant="caption" color="muted" align="center">
        {t('entry.servingsOnly')}
      </Text>
    </Card>
  );
}
