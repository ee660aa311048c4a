import type { ReactElement, ReactNode } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { type Colors, FONTS, type Tone, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

export type TextVariant = keyof typeof TYPOGRAPHY;
export type ForegroundColor = 'text' | 'muted' | 'onFill' | Tone;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: keyof typeof FONTS;
  align?: TextStyle['textAlign'];
  children: ReactNode;
}

export function getForegroundColor(colors: Colors, name: ForegroundColor): string {
  const color = colors[name];
  return typeof color === 'string' ? color : color.text;
}

export function Text({
  variant = 'body',
  color = variant === 'overline' ? 'muted' : 'text',
  weight,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: getForegroundColor(colors, color) },
        weight && { fontFamily: FONTS[weight] },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}
