import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): unknown;
  /** Decorative: large text takes its space. */
  leading?: ReactNode;
  isDisabled?: boolean;
}

/** The whole row is the switch, so its target is the row's full width. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  leading,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {!hasLargeText && leading}
      <Column gap="none" isFlexible>
        <Text weight="semibold">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.ms, paddingVertical: SPACING.xs },
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.track,
  },
  trackOn: { borderColor: colors.accent.fill, backgroundColor: colors.accent.fill },
  thumb: {
    width: 18,
    height: 18,
    marginHorizontal: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.muted,
  },
  thumbOn: {
    width: 24,
    height: 24,
    marginHorizontal: 2,
    alignSelf: 'flex-end',
    backgroundColor: colors.onFill,
    boxShadow: SHADOWS.low,
  },
}));
