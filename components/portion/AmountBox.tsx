import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Icon, Input, Text, Touchable, useFormField } from '@/components/ui';
import { useFieldStyles } from '@/components/ui/form/Field';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import type { AmountForm } from './useAmountForm';
import { useUnitLabel } from './useUnitLabel';

const MAX_LARGE_TEXT_LENGTH = 4;

interface AmountBoxProps {
  amountForm: AmountForm;
  autoFocus: boolean;
  /** Absent when the food has only one unit. */
  onChooseUnit?(): void;
}

/** The large number with its unit picker. */
export function AmountBox({ amountForm, autoFocus, onChooseUnit }: AmountBoxProps): ReactElement {
  const { t } = useTranslation(['food', 'common']);
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { form, input, unit, typeQuantity } = amountForm;
  const { field, error } = useFormField({ control: form.control, name: 'quantity' });
  const { ref, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);
  const unitLabel = useUnitLabel()(unit);
  const unitText = (
    <Text
      weight="bold"
      color={onChooseUnit ? 'accent' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.unitText}
    >
      {unitLabel}
    </Text>
  );

  return (
    <View
      style={[
        fieldStyles.box,
        styles.box,
        isFocused && fieldStyles.focused,
        !!error && fieldStyles.invalid,
      ]}
    >
      <Input
        ref={ref}
        aria-label={t('amount.label')}
        accessibilityHint={error ?? unitLabel}
        variant={input.quantity.length > MAX_LARGE_TEXT_LENGTH ? 'title' : 'display'}
        value={input.quantity}
        onChangeText={typeQuantity}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        autoFocus={autoFocus}
        selectTextOnFocus
        autoCorrect={false}
        keyboardType="decimal-pad"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.input}
      />
      {onChooseUnit ? (
        <Touchable
          aria-label={t('common:field.labelWithValue', {
            label: t('amount.unit'),
            value: unitLabel,
          })}
          onPress={() => {
            Keyboard.dismiss();
            onChooseUnit();
          }}
          style={[styles.unit, styles.picker]}
        >
          {unitText}
          <Icon name="chevron-down" size={16} color="accent" />
        </Touchable>
      ) : (
        <View style={styles.unit}>{unitText}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { minHeight: 60, paddingLeft: SPACING.ms, paddingRight: 6 },
  input: { flex: 1, minHeight: 54 },
  unit: {
    maxWidth: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 10,
  },
  picker: { borderRadius: RADIUS.lg, backgroundColor: colors.accent.tint },
  unitText: { flexShrink: 1 },
}));
