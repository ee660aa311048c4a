import type { ReactElement, Ref } from 'react';
import {
  type KeyboardTypeOptions,
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';

import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import type { TextVariant } from './Text';

export interface InputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/**
 * The decimal pad has no slash or space for "1 1/2". Only iOS has a number keyboard with both:
 * for that type Android opens the letter keyboard.
 */
export function getNumberKeyboardType(allowsFraction: boolean): KeyboardTypeOptions {
  return allowsFraction && Platform.OS !== 'android' ? 'numbers-and-punctuation' : 'decimal-pad';
}

/** A themed text input without a frame. */
export function Input({ variant = 'body', style, ...inputProps }: InputProps): ReactElement {
  const { colors, isDark } = useTheme();
  // A line height misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent.fill}
      selectionHandleColor={colors.accent.fill}
      // iOS colors the caret with it; Android would paint an opaque highlight.
      selectionColor={Platform.select({ ios: colors.accent.fill })}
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
