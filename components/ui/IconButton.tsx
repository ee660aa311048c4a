import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import type { ForegroundColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): unknown;
  variant?: 'plain' | 'tinted' | 'outlined' | 'frosted';
  color?: ForegroundColor;
  /** The diameter of the visible circle; the target is never under 44. */
  size?: number;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'tinted' || variant === 'outlined' ? 'accent' : 'muted',
  size = 36,
  iconSize = 22,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.circle, styles[variant], { width: size, height: size }]}>
        <Icon name={icon} size={iconSize} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { alignItems: 'center' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  plain: {},
  tinted: { backgroundColor: colors.accent.tint },
  outlined: {
    backgroundColor: colors.accent.tint,
    borderWidth: 1,
    borderColor: colors.accent.fill,
  },
  frosted: { backgroundColor: colors.frosted, borderWidth: 1, borderColor: colors.line },
}));
