import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/portion/AmountField';
import { FoodNotices } from '@/components/portion/FoodNotices';
import { NutrientSummary } from '@/components/portion/NutrientSummary';
import { useAmountForm } from '@/components/portion/useAmountForm';
import { usePortionUnits } from '@/components/portion/usePortionUnits';
import { useSnapshotDraft } from '@/components/portion/useSnapshotDraft';
import { Banner, Card, FormSheet } from '@/components/ui';
import { getValueBasis } from '@/domain/nutrition/valueBasis';
import { useLoggedDay } from '@/hooks/useDayStatus';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useToday } from '@/hooks/useToday';
import type { Portion, RecordEdit } from '@/types/records';

interface IngredientSheetProps {
  ingredient: Portion;
  /** True when the amount is only a prefilled suggestion. */
  isNew?: boolean;
  submitLabel: string;
  /** `foodEdits` are the values typed for the food. Save them with the record that holds it. */
  onSubmit(ingredient: Portion, foodEdits: RecordEdit[]): void;
  onClose(): void;
  children?: ReactNode;
}

/** Chooses the amount of a food that goes into another record, such as a mix or a formula plan. */
export function IngredientSheet({
  ingredient,
  isNew = false,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: IngredientSheetProps): ReactElement {
  const { t } = useTranslation('customFoods');
  const { foodId, serving } = ingredient;
  const lookup = useFoodLookup();
  const day = useLoggedDay(useToday());
  const draft = useSnapshotDraft(ingredient);
  const { snapshot } = draft;
  const food = { foodId, snapshot };
  const units = usePortionUnits(food, [...lookup.listServings(foodId), serving], day);
  const amountForm = useAmountForm(ingredient, units, !isNew);
  const { formState, handleSubmit } = amountForm.form;

  return (
    <FormSheet
      title={snapshot.name}
      subtitle={snapshot.description}
      formState={{
        isSubmitting: formState.isSubmitting,
        isDirty: formState.isDirty || draft.hasChanges,
      }}
      submitLabel={submitLabel}
      onSubmit={handleSubmit((amount) => onSubmit({ ...food, ...amount }, draft.foodEdits))}
      onClose={onClose}
    >
      <Card>
        <AmountField amountForm={amountForm} food={food} day={day} autoFocus />
      </Card>
      <FoodNotices basis={getValueBasis(ingredient)} draft={draft} targets={day.targets} />
      {snapshot.isCounted && !lookup.isCounted(foodId) && (
        <Banner message={t('ingredients.uncounted')} />
      )}
      <Card isFlush>
        <NutrientSummary
          food={snapshot}
          grams={amountForm.eatenAmount?.grams ?? 0}
          primaryNutrient={day.primaryNutrient}
        />
      </Card>
      {children}
    </FormSheet>
  );
}
