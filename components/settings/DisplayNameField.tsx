import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';

/** The user's name as the care team sees it. */
export function DisplayNameField<Values extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof TextField<Values, Output>>, 'label'>,
): ReactElement {
  const { t } = useTranslation('careTeam');
  return (
    <TextField
      label={t('name.label')}
      hint={t('name.hint')}
      placeholder={t('name.placeholder')}
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
