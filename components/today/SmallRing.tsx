import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStatusStyle } from '@/components/nutrition/bandStyles';
import { Column, Ring, Text, Touchable } from '@/components/ui';
import { isAminoAcid } from '@/constants/nutrients';
import type { TargetStatus } from '@/domain/nutrition/targetStatus';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { toNonBreaking } from '@/utils/text';
import { SPACING } from '@/constants/theme';

import { getRingProps } from './ringProps';
import { useRingLabel } from './useRingLabel';
import { useShortfallText } from './useShortfallText';
import type { ShownDay } from './useShownDay';

interface SmallRingProps {
  status: TargetStatus;
  day: ShownDay;
  minWidth: `${number}%`;
  onPress(): void;
}

export function SmallRing({ status, day, minWidth, onPress }: SmallRingProps): ReactElement {
  const { t } = useTranslation(['today', 'nutrition']);
  const { formatValue, formatAmount, formatRemaining } = useNutrientFormat();
  const shortfallText = useShortfallText(status, day);
  const label = useRingLabel(status);
  const { nutrient, dailyLimit } = status.target;
  const { tone } = getStatusStyle(status);
  // These two names state their unit.
  const showsUnit = nutrient !== 'kcal' && nutrient !== 'fluid';
  const target = (showsUnit ? formatAmount : formatValue)(nutrient, dailyLimit);
  const nameStyle = isAminoAcid(nutrient) ? 'nutrients' : 'nutrientsShort';
  const needsWords = tone === 'warning' || tone === 'danger' || status.band === 'reached';

  return (
    <Touchable
      aria-label={shortfallText ? `${label}, ${shortfallText}` : label}
      accessibilityHint={t('rings.hint')}
      onPress={onPress}
      style={[styles.item, { minWidth }]}
    >
      <View style={styles.ring}>
        <Ring
          {...getRingProps(status, [...day.logs, ...day.plannedPortions])}
          isAnimated={false}
          size={30}
          strokeWidth={5}
        />
      </View>
      <Column gap="none" style={styles.texts}>
        <Text variant="caption" color="muted">
          {nutrient === 'fluid' ? t('rings.fluid') : t(`nutrition:${nameStyle}.${nutrient}`)}
        </Text>
        <Text variant="captionStrong">
          {formatValue(nutrient, status.consumed)}
          <Text variant="caption" color="muted">
            {toNonBreaking(` / ${target}`)}
          </Text>
        </Text>
        {needsWords && (
          <Text variant="small" weight="semibold" color={tone}>
            {formatRemaining(status, { showsUnit })}
          </Text>
        )}
        {shortfallText && (
          <Text variant="small" weight="medium" color="muted">
            {shortfallText}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    paddingTop: SPACING.xs,
    paddingRight: SPACING.xs,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-start',
    gap: 6,
  },
  ring: { paddingTop: 3 },
  texts: { flexShrink: 1 },
});
