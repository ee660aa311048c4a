import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/form/TextField';

export function DisplayNameField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation('careTeam');
  return (
    <TextField<Values, Output>
      label={t('name.label')}
      hint={t('name.hint')}
      placeholder={t('name.placeholder')}
      autoCapitalize="words"
      {...props}
    />
  );
}
