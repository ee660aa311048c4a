import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Column,
  FieldError,
  getNumberKeyboardType,
  IconButton,
  Input,
  Row,
  Text,
  useFormField,
  useNumberReading,
} from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, TYPOGRAPHY } from '@/constants/theme';
import { stepQuantity } from '@/domain/nutrition/portionForm';
import { isSameUnit, OUNCE, toPortionAmount } from '@/domain/nutrition/portionUnits';
import { useFormat } from '@/hooks/useFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { parseNumber } from '@/utils/parseNumber';

import type { PortionForm } from './usePortionForm';

/** The width of the font's widest digit, as a share of the font size. */
const DIGIT_WIDTH_RATIO = 0.64;
const MAX_LARGE_TEXT_LENGTH = 4;

interface QuantityStepperProps {
  form: PortionForm;
  autoFocus: boolean;
  /** A recipe has one unit and no known weight, so the caption only names the unit. */
  isRecipe?: boolean;
}

export function QuantityStepper({
  form,
  autoFocus,
  isRecipe = false,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation(['food', 'nutrition']);
  const { decimalSeparator, formatInput } = useFormat();
  const { formatPortion } = useNutrientFormat();
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_MAX_FONT_SCALE);
  const { field, error } = useFormField({ control: form.control, name: 'quantity' });
  const { ref, onChange, onBlur } = field;
  const [text, unit] = useWatch({ control: form.control, name: ['quantity', 'unit'] });
  const reading = useNumberReading(text, { allowsFraction: true });

  const quantity = parseNumber(text, { decimalSeparator, allowsFraction: true });
  const isServing = unit !== null && !isSameUnit(unit, OUNCE);
  const unitSymbol = isServing ? '×' : t(unit ? 'nutrition:units.oz' : 'nutrition:units.g');
  const portionCaption =
    unit && quantity !== null ? formatPortion(toPortionAmount(quantity, unit)) : reading;
  const caption = isRecipe ? t('amount.serving', { count: quantity ?? 0 }) : portionCaption;
  const variant = text.length > MAX_LARGE_TEXT_LENGTH ? 'figure' : 'hero';
  const textWidth = text.length * TYPOGRAPHY[variant].fontSize * fontScale * DIGIT_WIDTH_RATIO;

  function renderStepButton(direction: 1 | -1): ReactElement {
    return (
      <IconButton
        variant="tinted"
        size={MIN_TOUCH_SIZE}
        isRepeatable
        icon={direction === 1 ? 'add' : 'remove'}
        label={t(direction === 1 ? 'amount.increase' : 'amount.decrease')}
        onPress={() => onChange(formatInput(stepQuantity(quantity ?? 0, unit, direction)))}
      />
    );
  }

  return (
    <Column gap="xs">
      <Row>
        {renderStepButton(-1)}
        <Row isFlexible gap="xs" justify="center" align="baseline">
          <Input
            ref={ref}
            aria-label={t('amount.label')}
            accessibilityHint={error ?? unit?.label ?? t('amount.grams')}
            variant={variant}
            value={text}
            onChangeText={onChange}
            onBlur={onBlur}
            autoFocus={autoFocus}
            selectTextOnFocus
            autoCorrect={false}
            keyboardType={getNumberKeyboardType(isServing)}
            returnKeyType="done"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={[styles.input, { width: Math.max(MIN_TOUCH_SIZE, textWidth) }]}
          />
          {!isRecipe && (
            <Text
              aria-hidden
              variant="heading"
              color="muted"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {unitSymbol}
            </Text>
          )}
        </Row>
        {renderStepButton(1)}
      </Row>
      <FieldError message={error} />
      {caption !== undefined && !error && (
        <Text variant="label" color="muted" align="center">
          {caption}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { flexShrink: 1, minHeight: TYPOGRAPHY.hero.lineHeight, textAlign: 'center' },
});
