import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { isPlainNumber, type NumberSyntax, parseNumber, splitNumber } from '@/utils/parseNumber';
import { roundDecimal } from '@/utils/rounding';

import { NumberKeys } from './NumberKeys';
import { TextField, type TextFieldProps } from './TextField';

type FieldSyntax = Omit<NumberSyntax, 'decimalSeparator'>;

const READING_DECIMAL_COUNT = 4;

/** States how `text` was parsed, unless it is a plain number. */
export function useNumberReading(text: string, syntax: FieldSyntax): string | undefined {
  const { t } = useTranslation();
  const { decimalSeparator, formatInput } = useFormat();
  const value = parseNumber(text, { ...syntax, decimalSeparator });
  if (value === null || isPlainNumber(text)) return undefined;
  const mark = splitNumber(text).isBound ? '≈' : '';
  const number = formatInput(roundDecimal(value, READING_DECIMAL_COUNT));
  return t('field.understoodAs', { value: `${mark}${number} ${syntax.unit ?? ''}`.trim() });
}

type NumberFieldProps<Values extends FieldValues, Output> = TextFieldProps<Values, Output> & {
  /** The same options as the field's `createNumberSchema`. Its `unit` defaults to the shown one. */
  syntax?: FieldSyntax;
};

/** The form holds the typed text; `createNumberSchema` parses it. */
export function NumberField<Values extends FieldValues, Output>({
  hint,
  syntax,
  onFocus,
  ...fieldProps
}: NumberFieldProps<Values, Output>): ReactElement {
  const { control, name, unit, onChangeText } = fieldProps;
  const { field } = useController({ control, name });
  const text: string = field.value ?? '';
  const reading = useNumberReading(text, { unit, ...syntax });
  // The keys stay after a blur, so that the form does not move under the next tap.
  const [hasHadFocus, setHasHadFocus] = useState(false);

  function replaceText(nextText: string): void {
    field.onChange(nextText);
    onChangeText?.(nextText);
  }

  return (
    <TextField
      keyboardType="decimal-pad"
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
      hint={reading ?? hint}
      accessory={
        hasHadFocus && syntax && <NumberKeys text={text} syntax={syntax} onChange={replaceText} />
      }
      onFocus={(event) => {
        setHasHadFocus(true);
        onFocus?.(event);
      }}
    />
  );
}
