import { createContext, type ReactElement, type ReactNode, use } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import {
  type Colors,
  FONTS,
  HEADLINE_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
  type Tone,
  TYPOGRAPHY,
} from '@/constants/theme';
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

/** Caps the scale of all text in a region that must stay short, such as a pinned header. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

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
  const isHeadline = TYPOGRAPHY[variant].fontSize > TYPOGRAPHY.heading.fontSize;
  const variantMaxScale = isHeadline ? HEADLINE_MAX_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <PaperText
      maxFontSizeMultiplier={Math.min(variantMaxScale, use(MaxFontScaleContext))}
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
