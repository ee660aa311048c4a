import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { isAmbiguousNumber, parseNumber } from '@/utils/parseNumber';

import { TextField, type TextFieldProps } from './TextField';

/** States how `text` was parsed when it has two readings, as `1,200` has, or is a fraction. */
export function useNumberReading(
  text: string,
  { unit = '', allowsFraction = false }: { unit?: string; allowsFraction?: boolean },
): string | undefined {
  const { t } = useTranslation();
  const { decimalSeparator, formatInput } = useFormat();
  const value = parseNumber(text, { decimalSeparator, allowsFraction });
  if (value === null || !(isAmbiguousNumber(text) || text.includes('/'))) return undefined;
  return t('field.understoodAs', { value: `${formatInput(value)} ${unit}`.trim() });
}

/** The form holds the typed text; `createNumberSchema` parses it. */
export function NumberField<Values extends FieldValues, Output>({
  hint,
  ...fieldProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { control, name, unit } = fieldProps;
  const text: string = useWatch({ control, name }) ?? '';
  const reading = useNumberReading(text, { unit });

  return (
    <TextField
      keyboardType="decimal-pad"
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
      hint={reading ?? hint}
    />
  );
}
