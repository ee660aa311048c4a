import type { ReactElement } from 'react';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import type { ChoiceProps, ChoiceValue } from './choice';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A single choice among options that need a description. */
export function OptionList<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            {option.icon && <IconCircle icon={option.icon} size={40} isOnTint={isSelected} />}
            <Column gap="none" isFlexible>
              <Text variant="bodyStrong">{option.label}</Text>
              {option.description !== undefined && (
                <Text variant="caption" color="muted">
                  {option.description}
                </Text>
              )}
            </Column>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'accent' : 'muted'}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.ms,
    paddingVertical: SPACING.ms,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent.fill, backgroundColor: colors.accent.tint },
}));
