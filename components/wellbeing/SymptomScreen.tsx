import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation';
import { Button, FieldError, TextField, useFormField } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import {
  createSymptomSchema,
  type SymptomData,
  type SymptomFormValues,
} from '@/domain/wellbeing/entryForms';
import { MIDDLE_RATING } from '@/domain/wellbeing/ratings';
import { useActiveProfile } from '@/hooks/useProfiles';
import { playSuccessHaptic } from '@/hooks/useToast';

import { EntryFormFrame } from './EntryFormFrame';
import { type EntryFormProps, EntryLoader } from './EntryLoader';
import { SeverityPicker } from './SeverityPicker';
import { SymptomPicker } from './SymptomPicker';
import { UrgentSymptomSheet } from './UrgentSymptomSheet';
import { useEntryEditor } from './useEntryEditor';
import { useWellbeingFormat } from './useWellbeingFormat';

const EMPTY_SYMPTOM = { symptoms: [], otherSymptom: '', severity: MIDDLE_RATING, note: '' };

function SymptomForm({ entry, defaultTime }: EntryFormProps<'symptom'>): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { getTime } = useServices();
  const { listUrgentNames } = useWellbeingFormat();
  const { disorder } = useActiveProfile();
  const initialData: SymptomData = entry ?? { ...defaultTime, ...EMPTY_SYMPTOM };
  const form = useForm<SymptomFormValues, unknown, SymptomData>({
    defaultValues: initialData,
    resolver: zodResolver(createSymptomSchema(initialData, getTime)),
  });
  const { control } = form;
  const { field: symptoms, error: symptomsError } = useFormField({ control, name: 'symptoms' });
  const { field: severity } = useController({ control, name: 'severity' });
  const editor = useEntryEditor('symptom', entry, form.formState.isDirty);
  const [prompt, setPrompt] = useState<'hidden' | 'beforeSave' | 'afterSave'>('hidden');
  const [codes, otherSymptom] = useWatch({ control, name: ['symptoms', 'otherSymptom'] });
  const urgentNames = listUrgentNames(
    { symptoms: codes, otherSymptom: otherSymptom.trim() },
    disorder,
  );

  const submitForm = form.handleSubmit(async (data) => {
    if (!(await editor.saveEntry(data))) return;
    // An edit prompts again only if it adds an urgent symptom.
    const initialNames = listUrgentNames(initialData, disorder);
    if (urgentNames.every((name) => initialNames.includes(name))) {
      editor.finishEditing(data.localDate);
      return;
    }
    playSuccessHaptic();
    setPrompt('afterSave');
  });

  function closePrompt(): void {
    setPrompt('hidden');
    if (prompt === 'afterSave') goBack();
  }

  function openEmergencyCard(): void {
    setPrompt('hidden');
    if (prompt === 'afterSave') router.replace('/emergency-card');
    else router.push('/emergency-card');
  }

  return (
    <FormProvider {...form}>
      <EntryFormFrame
        kind="symptom"
        editor={editor}
        onSubmit={submitForm}
        notice={
          urgentNames.length > 0 ? (
            <Button
              variant="tinted"
              tone="warning"
              size="small"
              icon="call"
              label={t('urgent.hint')}
              onPress={() => setPrompt('beforeSave')}
            />
          ) : (
            <FieldError message={symptomsError} />
          )
        }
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
      {prompt !== 'hidden' && (
        <UrgentSymptomSheet
          symptomNames={urgentNames}
          isSaved={prompt === 'afterSave'}
          onOpenCard={openEmergencyCard}
          onClose={closePrompt}
        />
      )}
    </FormProvider>
  );
}

export function SymptomScreen(): ReactElement {
  return <EntryLoader kind="symptom" Form={SymptomForm} />;
}
