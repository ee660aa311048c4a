import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { getStatusStyle } from '@/components/nutrition/bandStyles';
import { Column, Ring, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { TargetStatus } from '@/domain/nutrition/targetStatus';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { toNonBreaking } from '@/utils/text';

import { useRingLabel } from './useRingLabel';

interface SmallRingProps {
  status: TargetStatus;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function SmallRing({ status, onPress, style }: SmallRingProps): ReactElement {
  const { t } = useTranslation(['today', 'nutrition']);
  const { formatValue, formatAmount, formatRemaining } = useNutrientFormat();
  const { nutrient, dailyLimit } = status.target;
  const isNarrow = useIsNarrowWindow();
  const { tone } = getStatusStyle(status);
  // The name "Calories" is its own unit.
  const showsUnit = nutrient !== 'kcal';
  const target = (showsUnit ? formatAmount : formatValue)(nutrient, dailyLimit);
  // An untouched goal would only repeat its target.
  const showsRemaining = tone !== 'success' && !(tone === 'info' && status.fraction === 0);

  return (
    <Touchable
      aria-label={useRingLabel(status)}
      accessibilityHint={t('rings.hint')}
      onPress={onPress}
      style={[styles.item, style]}
    >
      <Ring
        size={isNarrow ? 28 : 40}
        strokeWidth={isNarrow ? 5 : 6}
        fraction={status.fraction}
        tone={tone}
      />
      <Column gap="none" isFlexible>
        <Text variant="caption" color="muted">
          {t(`nutrition:nutrients.${nutrient}`)}
        </Text>
        <Text variant="label" weight="bold">
          {formatValue(nutrient, status.consumed)}
          <Text variant="caption" weight="semibold" color="muted">
            {` / ${toNonBreaking(target)}`}
          </Text>
        </Text>
        {showsRemaining && (
          <Text variant="small" weight="semibold" color={tone}>
            {formatRemaining(status, { showsUnit })}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
