import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, TextField } from '@/components/ui';
import { listValuesToConfirm } from '@/domain/customFoods/labelChecks';
import type { CustomFoodData, LabelFormInput } from '@/domain/customFoods/labelForm';
import {
  createBlankLabelInput,
  createCopyInput,
  createLabelInput,
} from '@/domain/customFoods/labelFormDefaults';
import { useFormat } from '@/hooks/useFormat';
import type { Food } from '@/types/food';
import type { CustomFood } from '@/types/records';

import { AminoAcidsCard } from './AminoAcidsCard';
import { FoodDetailsCard } from './FoodDetailsCard';
import { FoodEditorFrame } from './FoodEditorFrame';
import { FoodTraitsCard } from './FoodTraitsCard';
import { LabelValuesCard } from './LabelValuesCard';
import { LowValuesDialog } from './LowValuesDialog';
import { useFoodEditor } from './useFoodEditor';
import { useLabelForm } from './useLabelForm';

interface LabelEditorProps {
  initialName: string;
  record?: CustomFood;
  copiedFood?: Food;
}

export function LabelEditor({ initialName, record, copiedFood }: LabelEditorProps): ReactElement {
  const { t } = useTranslation('customFoods');
  const { decimalSeparator } = useFormat();
  const [defaultValues] = useState((): LabelFormInput => {
    if (record) return createLabelInput(record, decimalSeparator);
    if (copiedFood) return createCopyInput(copiedFood, decimalSeparator);
    return createBlankLabelInput(initialName);
  });
  const labelForm = useLabelForm(defaultValues, record ?? copiedFood);
  const { form, entry, initialEntry } = labelForm;
  const editor = useFoodEditor(record, form.formState.isDirty);
  const [unconfirmedFood, setUnconfirmedFood] = useState<CustomFoodData | null>(null);
  const lowAminoAcids = listValuesToConfirm(entry, initialEntry);

  const submitForm = form.handleSubmit(async (food) => {
    if (lowAminoAcids.length > 0) setUnconfirmedFood(food);
    else await editor.saveFood(food);
  });

  return (
    <FoodEditorFrame
      editor={editor}
      newTitle={t(copiedFood ? 'titles.copy' : 'titles.new')}
      onSubmit={submitForm}
    >
      {copiedFood && <Banner icon="copy-outline" message={t('copyNote')} />}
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
      <FoodTraitsCard labelForm={labelForm} />
      <FoodDetailsCard labelForm={labelForm} />
      {unconfirmedFood && (
        <LowValuesDialog
          aminoAcids={lowAminoAcids}
          values={entry.values}
          onCancel={() => setUnconfirmedFood(null)}
          onConfirm={() => {
            setUnconfirmedFood(null);
            void editor.saveFood(unconfirmedFood);
          }}
        />
      )}
    </FoodEditorFrame>
  );
}
