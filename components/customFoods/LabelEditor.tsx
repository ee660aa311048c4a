import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { Banner, Card, SwitchField, TextField } from '@/components/ui';
import {
  createBlankLabelInput,
  createCopyInput,
  createLabelInput,
} from '@/domain/customFoods/labelFormDefaults';
import type { LabelFormInput } from '@/domain/customFoods/labelInput';
import { listLabelAnomalies } from '@/domain/customFoods/labelAnomalies';
import { useFormat } from '@/hooks/useFormat';
import type { Food } from '@/types/food';
import type { CustomFood } from '@/types/records';

import { AminoAcidsCard } from './AminoAcidsCard';
import { AspartameCard } from './AspartameCard';
import { FoodDetailsCard } from './FoodDetailsCard';
import { FoodEditorFrame } from './FoodEditorFrame';
import { LabelValuesCard } from './LabelValuesCard';
import { useFoodEditor } from './useFoodEditor';
import { useLabelForm } from './useLabelForm';

interface LabelEditorProps {
  initialName: string;
  isFormula: boolean;
  record?: CustomFood;
  copiedFood?: Food;
}

export function LabelEditor({
  initialName,
  isFormula,
  record,
  copiedFood,
}: LabelEditorProps): ReactElement {
  const { t } = useTranslation('customFoods');
  const { t: tNutrition } = useTranslation('nutrition');
  const { decimalSeparator } = useFormat();
  const [defaultValues] = useState((): LabelFormInput => {
    if (record) return createLabelInput(record, decimalSeparator);
    if (copiedFood) return createCopyInput(copiedFood, decimalSeparator);
    return createBlankLabelInput(initialName, isFormula);
  });
  const labelForm = useLabelForm(defaultValues, record ?? copiedFood);
  const { form, entry, initialEntry } = labelForm;
  const editor = useFoodEditor(record, form.formState.isDirty);
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();

  const submitForm = form.handleSubmit(async (food) => {
    const anomalies = listLabelAnomalies(entry, initialEntry, tNutrition);
    if (await confirmPlausible(anomalies)) await editor.saveFood(food);
  });

  return (
    <FoodEditorFrame
      editor={editor}
      newTitle={t(copiedFood ? 'titles.copy' : 'titles.new')}
      onSubmit={submitForm}
    >
      {copiedFood && <Banner icon="copy-outline" message={t('copyNote')} />}
      <Card>
        <SwitchField
          control={form.control}
          name="isFormula"
          label={t('traits.formula')}
          description={t('traits.formulaHint')}
        />
      </Card>
      <TextField
        control={form.control}
        name="name"
        label={t('name')}
        placeholder={t('label.namePlaceholder')}
        autoFocus={defaultValues.name === ''}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() =>
          form.setFocus(labelForm.input.basis === 'serving' ? 'servingGrams' : 'protein')
        }
      />
      <LabelValuesCard labelForm={labelForm} />
      <AminoAcidsCard labelForm={labelForm} />
      <AspartameCard labelForm={labelForm} />
      <FoodDetailsCard labelForm={labelForm} />
      {plausibilityDialog}
    </FoodEditorFrame>
  );
}
