import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import type { ChoiceProps, ChoiceValue } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Below this share of the window, segments are sized by their labels so that no word breaks. */
const MIN_EQUAL_SEGMENT_WIDTH = 112;

interface SegmentedControlProps<Value extends ChoiceValue> extends ChoiceProps<Value> {
  /** `tab` when the segments switch the screen's content, `radio` when they set a value. */
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasEqualWidths = width / fontScale / options.length >= MIN_EQUAL_SEGMENT_WIDTH;
  const hasLargeText = useHasLargeText();
  const isTabList = role === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, hasLargeText && styles.wrapping]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            {...(isTabList ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasEqualWidths && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                weight="bold"
                color={isSelected ? 'onFill' : 'muted'}
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  wrapping: { flexWrap: 'wrap' },
  equalWidth: { flexBasis: 0 },
  target: { flexGrow: 1, flexShrink: 1, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.md - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.accent.fill },
}));
