import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'onPress' | 'role'> {
  label: string;
  onPress(): unknown;
  icon?: IconName;
  isSelected?: boolean;
  /** Defaults to `checkbox` when `isSelected` is given, otherwise to `button`. */
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      style={styles.target}
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      onPress={() => onPress()}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="captionStrong" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  label?: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipRow({ label, role = 'group', children }: ChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.ms,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent.fill, backgroundColor: colors.accent.tint },
  label: { flexShrink: 1 },
}));
