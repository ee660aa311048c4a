import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import type { ChoiceProps, ChoiceValue } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function UnderlineTabs<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              weight={isSelected ? 'bold' : 'semibold'}
              color={isSelected ? 'accent' : 'muted'}
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  tab: {
    flex: 1,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.accent.fill },
}));
