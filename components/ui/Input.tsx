import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import type { TextVariant } from './Text';

export interface InputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame. */
export function Input({ variant = 'body', style, ...inputProps }: InputProps): ReactElement {
  const { colors, isDark } = useTheme();
  // A line height misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent.fill}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // The surrounding frame shows the focus.
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
