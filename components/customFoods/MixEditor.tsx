import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { Banner, TextField, useFormField } from '@/components/ui';
import {
  createBlankMixInput,
  createMixFormSchema,
  createMixInput,
} from '@/domain/customFoods/mixForm';
import { checkFinishedAmounts } from '@/domain/customFoods/mixAnomalies';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useFormat } from '@/hooks/useFormat';
import type { CustomFood } from '@/types/records';

import { FoodEditorFrame } from './FoodEditorFrame';
import { IngredientList } from './IngredientList';
import { IngredientPicker } from './IngredientPicker';
import { MixPreview } from './MixPreview';
import { MixYieldCard } from './MixYieldCard';
import { useFoodEditor } from './useFoodEditor';
import { useIngredientActions } from './useIngredientActions';
import { useWatchedValues } from './useWatchedValues';

interface MixEditorProps {
  initialName: string;
  record?: CustomFood;
}

export function MixEditor({ initialName, record }: MixEditorProps): ReactElement {
  const { t } = useTranslation('customFoods');
  const { decimalSeparator } = useFormat();
  const { renewPortion } = useFoodLookup();
  const schema = useMemo(() => createMixFormSchema(decimalSeparator, t), [decimalSeparator, t]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: record
      ? {
          ...createMixInput(record, decimalSeparator),
          ingredients: record.ingredients.map(renewPortion),
        }
      : createBlankMixInput(initialName),
  });
  const { control } = form;
  const input = useWatchedValues(form);
  const { error: ingredientsError } = useFormField({ control, name: 'ingredients' });
  const actions = useIngredientActions(form);
  const editor = useFoodEditor(record, form.formState.isDirty);
  const [isPicking, setIsPicking] = useState(false);
  const [hasPicked, setHasPicked] = useState(false);

  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();

  const submitForm = form.handleSubmit(async (food) => {
    if (await confirmPlausible(checkFinishedAmounts(food, record))) {
      await editor.saveFood(food, actions.foodEdits);
    }
  });

  if (isPicking) {
    return (
      <>
        <IngredientPicker
          excludedFoodId={record?.id}
          onClose={() => setIsPicking(false)}
          onAdd={(ingredient, foodEdits) => {
            actions.addIngredient(ingredient, foodEdits);
            setIsPicking(false);
          }}
        />
        {editor.discardDialog}
      </>
    );
  }

  // The preview does not wait for a name.
  const { data: mix } = schema.safeParse({ ...input, name: t('titles.newMix') });

  return (
    <FoodEditorFrame editor={editor} newTitle={t('titles.newMix')} onSubmit={submitForm}>
      <TextField
        control={control}
        name="name"
        label={t('name')}
        placeholder={t('mix.namePlaceholder')}
      />
      <IngredientList
        ingredients={input.ingredients}
        actions={actions}
        error={ingredientsError}
        scrollsToEnd={hasPicked}
        onAdd={() => {
          setIsPicking(true);
          setHasPicked(true);
        }}
      />
      {input.ingredients.length > 0 && (
        <MixYieldCard control={control} ingredients={input.ingredients} />
      )}
      {mix && <MixPreview mix={mix} />}
      {!mix && input.ingredients.length > 0 && <Banner message={t('preview.needsValidAmounts')} />}
      {plausibilityDialog}
    </FoodEditorFrame>
  );
}
