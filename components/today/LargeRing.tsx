import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStatusStyle } from '@/components/nutrition/bandStyles';
import { Ring, Text, Touchable } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';
import type { TargetStatus } from '@/domain/nutrition/targetStatus';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';

import { useRingLabel } from './useRingLabel';

/** The ring diameter that one character of the display text needs. */
const DIAMETER_PER_CHARACTER = 30;

interface LargeRingProps {
  status: TargetStatus;
  size: number;
  onPress(): void;
}

export function LargeRing({ status, size, onPress }: LargeRingProps): ReactElement {
  const { t } = useTranslation('today');
  const { formatValue, formatAmount } = useNutrientFormat();
  const { nutrient, dailyLimit } = status.target;
  const consumed = formatValue(nutrient, status.consumed);

  return (
    <Touchable
      aria-label={useRingLabel(status)}
      accessibilityHint={t('rings.hint')}
      onPress={onPress}
    >
      <Ring size={size} fraction={status.fraction} tone={getStatusStyle(status).tone}>
        <Text
          variant={consumed.length * DIAMETER_PER_CHARACTER > size ? 'title' : 'display'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {consumed}
        </Text>
        <Text
          variant="caption"
          color="muted"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {t('rings.ofTarget', { target: formatAmount(nutrient, dailyLimit) })}
        </Text>
      </Ring>
    </Touchable>
  );
}
