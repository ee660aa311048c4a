import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';
import type { FormFieldProps } from '@/components/ui/form/Field';
import { useFormat } from '@/hooks/useFormat';
import { API_LIMITS } from '@/types/apiLimits';

const MIN_HEIGHT = 180;

export function InstructionsField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { formatNumber } = useFormat();
  return (
    <TextField
      {...props}
      multiline
      // It would rewrite the names of medicines.
      autoCorrect={false}
      label={t('card.instructions')}
      errorValues={{ maxLength: formatNumber(API_LIMITS.maxInstructionsLength) }}
      inputStyle={{ minHeight: MIN_HEIGHT }}
    />
  );
}
