import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Card, NumberField, Text, TextField, useFormField } from '@/components/ui';
import {
  createBlankMixInput,
  createMixFormSchema,
  createMixInput,
  MAX_SERVING_COUNT,
} from '@/domain/customFoods/mixForm';
import { sumGrams } from '@/domain/nutrition/combinePortions';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useFormat } from '@/hooks/useFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { CustomFood } from '@/types/records';

import { FieldGrid } from './FieldGrid';
import { FoodEditorFrame } from './FoodEditorFrame';
import { IngredientList } from './IngredientList';
import { IngredientPicker } from './IngredientPicker';
import { MixPreview } from './MixPreview';
import { useFoodEditor } from './useFoodEditor';
import { useIngredientActions } from './useIngredientActions';
import { useWatchedValues } from './useWatchedValues';

interface MixEditorProps {
  initialName: string;
  record?: CustomFood;
}

export function MixEditor({ initialName, record }: MixEditorProps): ReactElement {
  const { t } = useTranslation('customFoods');
  const { t: tNutrition } = useTranslation('nutrition');
  const { decimalSeparator, formatNumber } = useFormat();
  const { formatGrams } = useNutrientFormat();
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

  if (isPicking) {
    return (
      <>
        <IngredientPicker
          excludedFoodId={record?.id}
          onClose={() => setIsPicking(false)}
          onAdd={(ingredient) => {
            actions.addIngredient(ingredient);
            setIsPicking(false);
          }}
        />
        {editor.discardDialog}
      </>
    );
  }

  const ingredientGrams = sumGrams(input.ingredients);
  // The preview does not wait for a name.
  const { data: mix } = schema.safeParse({ ...input, name: t('titles.newMix') });

  return (
    <FoodEditorFrame
      editor={editor}
      newTitle={t('titles.newMix')}
      onSubmit={form.handleSubmit(editor.saveFood)}
    >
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
        <Card>
          <FieldGrid>
            <NumberField
              control={control}
              name="finishedGrams"
              label={t('mix.finishedGrams')}
              unit={tNutrition('units.g')}
              placeholder={formatNumber(ingredientGrams, 2)}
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
          <Text variant="caption" color="muted">
            {t('mix.finishedGramsHint', { amount: formatGrams(ingredientGrams) })}
          </Text>
        </Card>
      )}
      {mix && <MixPreview mix={mix} />}
      {!mix && input.ingredients.length > 0 && <Banner message={t('preview.needsValidAmounts')} />}
    </FoodEditorFrame>
  );
}
