import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Colors, RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { getForegroundColor, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'tinted' | 'secondary' | 'text';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress(): unknown;
  variant?: ButtonVariant;
  tone?: Tone;
  /** `small` is a capsule as wide as its label. */
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
}

function getFaceColors(colors: Colors, variant: ButtonVariant, tone: Tone): ViewStyle {
  // `fill` is too light to carry a label in some tones.
  const { text: solid, tint } = colors[tone];
  return {
    primary: { backgroundColor: solid, borderColor: solid },
    tinted: { backgroundColor: tint, borderColor: tint },
    secondary: { backgroundColor: colors.surface, borderColor: colors.line },
    text: { borderColor: 'transparent' },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'accent',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = variant === 'primary' ? 'onFill' : tone;
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-busy={isLoading}
      {...touchableProps}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
    >
      <View
        style={[
          styles.face,
          styles[size],
          getFaceColors(colors, variant, tone),
          variant === 'text' && styles.textOnly,
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={getForegroundColor(colors, color)} />}
        {icon && !isLoading && <Icon name={icon} size={isSmall ? 16 : 20} color={color} />}
        <Text
          variant={isSmall ? 'label' : 'body'}
          weight="bold"
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function AddChip(props: Omit<ButtonProps, 'variant' | 'size' | 'icon'>): ReactElement {
  return <Button {...props} variant="tinted" size="small" icon="add" />;
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  large: {
    minHeight: 52,
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
  small: {
    minHeight: 32,
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.ms,
    borderRadius: RADIUS.full,
  },
  textOnly: { minHeight: 32, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
