import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, NumberField, SectionHeader } from '@/components/ui';
import { MAX_SERVING_COUNT } from '@/domain/customFoods/mixForm';
import { sumGrams } from '@/domain/nutrition/combinePortions';
import { useFormat } from '@/hooks/useFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { Portion } from '@/types/records';

import { FieldGrid } from './FieldGrid';
import type { MixForm } from './useIngredientActions';

interface MixYieldCardProps {
  control: MixForm['control'];
  ingredients: readonly Portion[];
}

/** How much the ingredients make: a volume topped up with water, a cooked weight, and servings. */
export function MixYieldCard({ control, ingredients }: MixYieldCardProps): ReactElement {
  const { t } = useTranslation(['customFoods', 'nutrition']);
  const { formatNumber } = useFormat();
  const { formatGrams } = useNutrientFormat();

  return (
    <Card>
      <SectionHeader placement="card" title={t('mix.yield')} />
      <NumberField
        control={control}
        name="finishedMilliliters"
        label={t('mix.finishedMilliliters')}
        unit={t('nutrition:portionUnits.mL')}
        hint={t('mix.finishedMillilitersHint')}
      />
      <FieldGrid>
        <NumberField
          control={control}
          name="finishedGrams"
          label={t('mix.finishedGrams')}
          unit={t('nutrition:units.g')}
          hint={t('mix.finishedGramsHint', { amount: formatGrams(sumGrams(ingredients)) })}
        />
        <NumberField
          control={control}
          name="servingCount"
          label={t('mix.servingCount')}
          keyboardType="number-pad"
          placeholder={formatNumber(1)}
          errorValues={{ max: MAX_SERVING_COUNT }}
        />
      </FieldGrid>
    </Card>
  );
}
