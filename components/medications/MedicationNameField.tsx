import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner, TextField } from '@/components/ui';
import { getIngredient } from '@/domain/medications/ingredients';
import { useRecords } from '@/hooks/useRecords';

import { DrugSuggestions } from './DrugSuggestions';
import { LabelLink } from './LabelLink';
import type { MedicationForm } from './useMedicationForm';

interface MedicationNameFieldProps {
  form: MedicationForm;
  medicationId: string;
}

export function MedicationNameField({
  form,
  medicationId,
}: MedicationNameFieldProps): ReactElement {
  const { t } = useTranslation('medications');
  const { control, setValue } = form;
  const [name, genericName, labelSetId] = useWatch({
    control,
    name: ['name', 'genericName', 'labelSetId'],
  });
  const [isSearching, setIsSearching] = useState(false);
  const ingredient = getIngredient({ name, genericName });
  const duplicate = useRecords('medication').find(
    (other) => other.id !== medicationId && getIngredient(other) === ingredient,
  );

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => setIsSearching(false)}
        onChangeText={() => {
          // The label of one product must not stay attached to another name.
          setValue('labelSetId', null);
          setValue('genericName', null);
          setIsSearching(true);
        }}
      />
      {duplicate && (
        <Banner tone="warning" message={t('form.duplicate', { name: duplicate.name })} />
      )}
      {isSearching && (
        <DrugSuggestions
          text={name}
          onSelect={(drug) => {
            setValue('name', drug.name, { shouldDirty: true, shouldValidate: true });
            setValue('labelSetId', drug.labelSetId, { shouldDirty: true });
            setValue('genericName', drug.genericName, { shouldDirty: true });
            setIsSearching(false);
            Keyboard.dismiss();
          }}
        />
      )}
      {labelSetId !== null && <LabelLink labelSetId={labelSetId} />}
    </>
  );
}
