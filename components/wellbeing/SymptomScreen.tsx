import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, useFormField } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import {
  createSymptomSchema,
  type SymptomData,
  type SymptomFormValues,
} from '@/domain/wellbeing/entryForms';
import { MIDDLE_RATING } from '@/domain/wellbeing/ratings';

import { EntryFormFrame } from './EntryFormFrame';
import { type EntryFormProps, EntryLoader } from './EntryLoader';
import { SeverityPicker } from './SeverityPicker';
import { SymptomPicker } from './SymptomPicker';
import { useEntryEditor } from './useEntryEditor';

const EMPTY_SYMPTOM = { symptoms: [], otherSymptom: '', severity: MIDDLE_RATING, note: '' };

function SymptomForm({ entry, defaultTime }: EntryFormProps<'symptom'>): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { getTime } = useServices();
  const initialData: SymptomData = entry ?? { ...defaultTime, ...EMPTY_SYMPTOM };
  const form = useForm<SymptomFormValues, unknown, SymptomData>({
    defaultValues: initialData,
    resolver: zodResolver(createSymptomSchema(initialData, getTime)),
  });
  const { control } = form;
  const { field: symptoms, error: symptomsError } = useFormField({ control, name: 'symptoms' });
  const { field: severity } = useController({ control, name: 'severity' });
  const editor = useEntryEditor('symptom', entry, form.formState.isDirty);
  const [codes, otherSymptom] = useWatch({ control, name: ['symptoms', 'otherSymptom'] });

  return (
    <FormProvider {...form}>
      <EntryFormFrame
        kind="symptom"
        editor={editor}
        onSubmit={form.handleSubmit((data) => editor.submitEntry(data))}
        observation={{
          symptoms: codes,
          otherSymptom: otherSymptom.trim(),
          severity: severity.value,
        }}
        error={symptomsError}
      >
        {/* First, so that its preselected value is never saved unseen below the chips. */}
        <SeverityPicker severity={severity.value} onChange={severity.onChange} />
        <SymptomPicker codes={codes} onChange={symptoms.onChange} />
        <TextField
          control={control}
          name="otherSymptom"
          label={t('symptom.otherSymptom')}
          placeholder={t('symptom.otherPlaceholder')}
          returnKeyType="done"
          onChangeText={() => form.clearErrors('symptoms')}
        />
      </EntryFormFrame>
    </FormProvider>
  );
}

export function SymptomScreen(): ReactElement {
  return <EntryLoader kind="symptom" Form={SymptomForm} />;
}
