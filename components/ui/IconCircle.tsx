import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface CircleProps {
  tone?: Tone;
  size?: number;
}

interface IconCircleProps extends CircleProps {
  icon: IconName;
  /** Fills the circle with the surface color, for use on a tinted card. */
  isOnTint?: boolean;
}

export function IconCircle({
  icon,
  tone = 'accent',
  size = 44,
  isOnTint = false,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isOnTint ? colors.surface : colors[tone].tint;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

export function Avatar({
  name,
  tone = 'accent',
  size = 44,
}: CircleProps & { name: string }): ReactElement {
  const { colors } = useTheme();
  // Destructuring iterates by code point, so a surrogate pair stays whole.
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[tone].tint }]}
    >
      <Text
        variant="bodyStrong"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
});
