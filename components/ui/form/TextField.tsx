import { type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Input, type InputProps } from '../Input';
import { Row } from '../Stack';
import { Text } from '../Text';
import {
  Field,
  type FieldFocusProps,
  type FieldFrameProps,
  type FormFieldProps,
  useFieldStyles,
  useFormField,
} from './Field';

export interface TextBoxProps extends FieldFrameProps, FieldFocusProps, Omit<InputProps, 'style'> {
  unit?: string;
  error?: string;
  inputStyle?: InputProps['style'];
  /** Shown between the input and its error or hint. */
  accessory?: ReactNode;
  /** Shown beside the input, such as a choice of units. It wraps below if there is no room. */
  sideControl?: ReactNode;
}

/** A labelled text input that is not bound to a form. */
export function TextBox({
  label,
  hint,
  error,
  unit,
  style,
  inputStyle,
  accessory,
  sideControl,
  focusRef,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  const box = (
    <View
      style={[
        fieldStyles.box,
        isFocused && fieldStyles.focused,
        !!error && fieldStyles.invalid,
        !!sideControl && styles.besideControl,
      ]}
    >
      <Input
        aria-label={label}
        accessibilityHint={error ?? unit}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[fieldStyles.content, inputProps.multiline && styles.multiline, inputStyle]}
      />
      {unit ? (
        <Text variant="label" color="muted" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
    </View>
  );

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      isErrorAbove={inputProps.multiline}
      style={style}
      focusRef={focusRef}
    >
      {sideControl ? (
        <Row canWrap>
          {box}
          {sideControl}
        </Row>
      ) : (
        box
      )}
      {accessory}
    </Field>
  );
}

export type TextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<TextBoxProps, 'value' | 'error' | 'onBlur' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  onChangeText,
  ...boxProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, error } = useFormField({ control, name, errorValues });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextBox
      {...boxProps}
      // Focusing a long text would scroll to its end, away from the error.
      {...(boxProps.multiline ? { focusRef: ref } : { ref })}
      value={value ?? ''}
      error={error}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

const styles = StyleSheet.create({
  besideControl: { flexGrow: 1, flexBasis: 96 },
  multiline: { minHeight: 96, paddingVertical: SPACING.ms, verticalAlign: 'top' },
  unit: { paddingRight: SPACING.ms },
});
