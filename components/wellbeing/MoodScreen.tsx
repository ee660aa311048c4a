import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';

import { useServices } from '@/context/ServicesContext';
import {
  createMoodSchema,
  type MoodData,
  type MoodFormValues,
} from '@/domain/wellbeing/entryForms';
import { MIDDLE_RATING } from '@/domain/wellbeing/ratings';

import { EntryFormFrame } from './EntryFormFrame';
import { type EntryFormProps, EntryLoader } from './EntryLoader';
import { MoodPicker } from './MoodPicker';
import { useEntryEditor } from './useEntryEditor';

function MoodForm({ entry, defaultTime }: EntryFormProps<'mood'>): ReactElement {
  const { getTime } = useServices();
  const initialData = entry ?? { ...defaultTime, score: MIDDLE_RATING, note: '' };
  const form = useForm<MoodFormValues, unknown, MoodData>({
    defaultValues: initialData,
    resolver: zodResolver(createMoodSchema(initialData, getTime)),
  });
  const { field: score } = useController({ control: form.control, name: 'score' });
  const editor = useEntryEditor('mood', entry, form.formState.isDirty);

  const submitForm = form.handleSubmit((data) => editor.submitEntry(data));

  return (
    <FormProvider {...form}>
      <EntryFormFrame kind="mood" editor={editor} onSubmit={submitForm}>
        <MoodPicker score={score.value} onChange={score.onChange} />
      </EntryFormFrame>
    </FormProvider>
  );
}

export function MoodScreen(): ReactElement {
  return <EntryLoader kind="mood" Form={MoodForm} />;
}
