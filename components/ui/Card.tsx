import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SHADOWS, SPACING, type Tone } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';

import { Touchable } from './Touchable';

interface CardProps {
  /** A flat card in the tone's tint, in place of the raised gradient. */
  tone?: Tone;
  /** No padding or gap, for rows that reach the card's edges. */
  isFlush?: boolean;
  onPress?(): void;
  'aria-label'?: string;
  testID?: string;
  /** Positions the card in its parent. */
  style?: StyleProp<ViewStyle>;
  /** Lays out the card's children. */
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  tone,
  isFlush = false,
  onPress,
  style,
  contentStyle,
  children,
  ...labelProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const frameStyle = [styles.frame, !tone && styles.raised, style];
  const content = (
    <LinearGradient
      colors={tone ? [colors[tone].tint, colors[tone].tint] : colors.cardGradient}
      style={[styles.content, !tone && styles.bordered, !isFlush && styles.padded, contentStyle]}
    >
      {children}
    </LinearGradient>
  );

  return onPress ? (
    <Touchable {...labelProps} onPress={onPress} style={frameStyle}>
      {content}
    </Touchable>
  ) : (
    <View {...labelProps} role={labelProps['aria-label'] ? 'group' : undefined} style={frameStyle}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: RADIUS.lg },
  raised: { boxShadow: SHADOWS.medium },
  content: { flexGrow: 1, borderRadius: RADIUS.lg, overflow: 'hidden' },
  bordered: { borderWidth: 1, borderColor: colors.line },
  padded: { padding: SPACING.md, gap: SPACING.sm },
}));
