import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName, NumberField, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { Allowance } from '@/domain/nutrition/allowance';
import { getMeasureUnit, getUnitName } from '@/domain/nutrition/portionForm';
import { getFittingQuantity, getMeasureSymbol } from '@/domain/nutrition/portionUnits';
import { useFormat } from '@/hooks/useFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { FoodSnapshot } from '@/types/records';

import type { AmountForm } from './useAmountForm';

interface ShortcutProps {
  icon: IconName;
  label: string;
  /** Makes it a toggle. */
  isSelected?: boolean;
  onPress(): void;
}

function Shortcut({ icon, label, isSelected, onPress }: ShortcutProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.shortcut, isSelected && styles.selected]}
    >
      <Icon name={icon} size={18} color="accent" />
      <Text variant="label" weight="bold" color="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface AmountShortcutsProps {
  amountForm: AmountForm;
  snapshot: FoodSnapshot;
  allowance: Allowance;
}

/** "All that fits" and the leftovers, both in the unit that the amount is measured in. */
export function AmountShortcuts({
  amountForm: { form, input, unit, units, eatenAmount, setAmount },
  snapshot,
  allowance,
}: AmountShortcutsProps): ReactElement | null {
  const { t } = useTranslation(['food', 'nutrition']);
  const { formatNumber } = useFormat();
  const { formatPortion } = useNutrientFormat();
  const [hasLeftovers, setHasLeftovers] = useState(false);
  const measureUnit = getMeasureUnit(unit, units);
  const symbol = getMeasureSymbol(measureUnit);
  if (symbol === undefined) return null;

  const unitText = t(`nutrition:portionUnits.${symbol}`);
  const quantity =
    allowance.kind === 'grams' ? getFittingQuantity(allowance.grams, measureUnit) : 0;
  const mark = allowance.kind === 'grams' && allowance.isEstimated ? '≈' : '';

  function toggleLeftovers(): void {
    setHasLeftovers(!hasLeftovers);
    form.setValue('leftovers', '', {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }

  return (
    <>
      <Row canWrap>
        {quantity > 0 && (
          <Shortcut
            icon="speedometer-outline"
            label={t('amount.allThatFits', {
              amount: `${mark}${formatNumber(quantity)} ${unitText}`,
            })}
            onPress={() => setAmount(quantity, measureUnit)}
          />
        )}
        <Shortcut
          icon="remove-circle-outline"
          label={t('leftovers.label')}
          isSelected={hasLeftovers}
          onPress={toggleLeftovers}
        />
      </Row>
      {hasLeftovers && (
        <NumberField
          control={form.control}
          name="leftovers"
          label={t('leftovers.field')}
          unit={unitText}
          syntax={{ unit: getUnitName(measureUnit) }}
          hint={
            input.leftovers !== '' && eatenAmount
              ? t('leftovers.eaten', { amount: formatPortion({ ...eatenAmount, snapshot }) })
              : undefined
          }
          autoFocus
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shortcut: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent.fill, backgroundColor: colors.accent.tint },
  label: { flexShrink: 1 },
}));
