import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, TextField } from '@/components/ui';
import type { DiagnosisData } from '@/domain/diagnoses/diagnosisForm';
import { useToday } from '@/hooks/useToday';

export function DiagnosisFields({ control }: { control: Control<DiagnosisData> }): ReactElement {
  const { t } = useTranslation('diagnoses');
  const today = useToday();
  return (
    <>
      {/* Official labels run to several lines, but they hold no line breaks. */}
      <TextField
        control={control}
        name="label"
        label={t('form.label')}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
      <TextField
        control={control}
        name="code"
        label={t('form.code')}
        hint={t('form.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField
        control={control}
        name="diagnosedOn"
        label={t('form.diagnosedOn')}
        maximumDate={today}
        isClearable
      />
    </>
  );
}
