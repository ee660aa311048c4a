import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Chip, ChipRow, Column, NumberField } from '@/components/ui';
import type { Allowance } from '@/domain/nutrition/allowance';
import { convertQuantity } from '@/domain/nutrition/portionForm';
import { type PortionUnit } from '@/domain/nutrition/portionUnits';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { Serving } from '@/types/records';

import { QuantityStepper } from './QuantityStepper';
import { ServingSheet } from './ServingSheet';
import { UnitChips } from './UnitChips';
import { useAmountSetter } from './useAmountSetter';
import { useCustomServings } from './useCustomServings';
import type { PortionForm } from './usePortionForm';

interface AmountCardProps {
  form: PortionForm;
  foodId: string;
  foodServings: readonly Serving[];
  eatenGrams: number | null;
  allowance: Allowance;
  autoFocus: boolean;
}

export function AmountCard({
  form,
  foodId,
  foodServings,
  eatenGrams,
  allowance,
  autoFocus,
}: AmountCardProps): ReactElement {
  const { t } = useTranslation(['food', 'nutrition']);
  const { formatGrams } = useNutrientFormat();
  const ownServings = useCustomServings(foodId);
  const [unit, leftoverText] = useWatch({ control: form.control, name: ['unit', 'leftoverGrams'] });
  const [hasLeftovers, setHasLeftovers] = useState(false);
  const [isAddingServing, setIsAddingServing] = useState(false);
  const setAmount = useAmountSetter(form);

  function showLeftovers(isShown: boolean): void {
    setHasLeftovers(isShown);
    form.setValue('leftoverGrams', '', {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }

  /** A new amount replaces what was eaten, so leftovers no longer apply. */
  function replaceAmount(quantity: number | null, nextUnit: PortionUnit): void {
    showLeftovers(false);
    setAmount(quantity, nextUnit);
  }

  return (
    <Card>
      <QuantityStepper form={form} autoFocus={autoFocus} />
      <Column gap="none">
        <UnitChips
          servings={[...ownServings, ...foodServings]}
          selectedUnit={unit}
          onSelect={(nextUnit) => replaceAmount(convertQuantity(eatenGrams, nextUnit), nextUnit)}
          onAddServing={() => setIsAddingServing(true)}
        />
        <ChipRow>
          {allowance.kind === 'grams' && allowance.grams > 0 && (
            <Chip
              icon="speedometer-outline"
              label={t(
                allowance.isEstimated ? 'amount.allThatFitsEstimated' : 'amount.allThatFits',
                { amount: formatGrams(allowance.grams) },
              )}
              onPress={() => replaceAmount(allowance.grams, null)}
            />
          )}
          <Chip
            icon="remove-circle-outline"
            label={t('leftovers.subtract')}
            isSelected={hasLeftovers}
            onPress={() => showLeftovers(!hasLeftovers)}
          />
        </ChipRow>
      </Column>
      {hasLeftovers && (
        <NumberField
          control={form.control}
          name="leftoverGrams"
          label={t('leftovers.label')}
          unit={t('nutrition:units.g')}
          hint={
            leftoverText !== '' && eatenGrams !== null
              ? t('leftovers.eaten', { amount: formatGrams(eatenGrams) })
              : t('leftovers.hint')
          }
          autoFocus
        />
      )}
      {isAddingServing && (
        <ServingSheet
          foodId={foodId}
          initialGrams={eatenGrams}
          ownServings={ownServings}
          onSaved={(serving) => replaceAmount(1, serving)}
          onClose={() => setIsAddingServing(false)}
        />
      )}
    </Card>
  );
}
