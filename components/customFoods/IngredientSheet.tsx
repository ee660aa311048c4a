import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NutrientGrid } from '@/components/nutrition/NutrientGrid';
import { FoodNotices } from '@/components/portion/FoodNotices';
import { QuantityStepper } from '@/components/portion/QuantityStepper';
import { UnitChips } from '@/components/portion/UnitChips';
import { useAmountSetter } from '@/components/portion/useAmountSetter';
import { useCustomServings } from '@/components/portion/useCustomServings';
import { usePortionForm } from '@/components/portion/usePortionForm';
import { useSnapshotDraft } from '@/components/portion/useSnapshotDraft';
import { Banner, Button, Card, Sheet } from '@/components/ui';
import { convertQuantity } from '@/domain/nutrition/portionForm';
import { type PortionUnit } from '@/domain/nutrition/portionUnits';
import { getValueBasis } from '@/domain/nutrition/valueBasis';
import { useDayStatus } from '@/hooks/useDayStatus';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useMealSlotParams } from '@/hooks/useMealSlotParams';
import type { Portion } from '@/types/records';

interface IngredientSheetProps {
  ingredient: Portion;
  submitLabel: string;
  onSubmit(ingredient: Portion): void;
  onClose(): void;
  children?: ReactNode;
}

export function IngredientSheet({
  ingredient,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: IngredientSheetProps): ReactElement {
  const { t } = useTranslation('customFoods');
  const { foodId } = ingredient;
  const lookup = useFoodLookup();
  const ownServings = useCustomServings(foodId);
  const { form, localDate, eatenAmount: amount } = usePortionForm(ingredient, useMealSlotParams());
  const setAmount = useAmountSetter(form);
  const { targets } = useDayStatus(localDate);
  const unit = useWatch({ control: form.control, name: 'unit' });
  const draft = useSnapshotDraft(ingredient.snapshot, lookup.getFood(foodId));
  const { snapshot } = draft;

  function selectUnit(nextUnit: PortionUnit): void {
    setAmount(convertQuantity(amount?.grams ?? null, nextUnit), nextUnit);
  }

  const submitForm = form.handleSubmit(({ grams, serving }) =>
    onSubmit({ foodId, grams, serving, snapshot }),
  );

  return (
    <Sheet
      title={snapshot.name}
      subtitle={snapshot.description}
      hasUnsavedChanges={form.formState.isDirty || draft.hasChanges}
      onClose={onClose}
      footer={
        <Button label={submitLabel} isDisabled={form.formState.isSubmitting} onPress={submitForm} />
      }
    >
      <Card>
        <QuantityStepper form={form} autoFocus />
        <UnitChips
          servings={[...ownServings, ...(lookup.getFood(foodId)?.servings ?? [])]}
          selectedUnit={unit}
          onSelect={selectUnit}
        />
      </Card>
      <FoodNotices basis={getValueBasis(ingredient)} draft={draft} targets={targets} />
      {!lookup.isCounted(foodId) && <Banner message={t('ingredients.uncounted')} />}
      <NutrientGrid food={snapshot} grams={amount?.grams ?? 0} />
      {children}
    </Sheet>
  );
}
