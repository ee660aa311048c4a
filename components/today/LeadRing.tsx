import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getStatusStyle } from '@/components/nutrition/bandStyles';
import { Column, Ring, Row, Text, Touchable } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';
import { isUndetermined, type TargetStatus } from '@/domain/nutrition/targetStatus';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { Portion } from '@/types/records';
import { toNonBreaking } from '@/utils/text';

import { getRingProps } from './ringProps';
import { useRingLabel } from './useRingLabel';

const RING_SIZES = { regular: 116, narrow: 104, largeText: 148 };
const RING_TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE } as const;

interface LeadRingProps {
  status: TargetStatus;
  eatenAndPlanned: readonly Portion[];
  onPress(): void;
  /** Captions below what is left. */
  children: ReactNode;
}

function RemainingFigure({ status }: { status: TargetStatus }): ReactElement {
  const { t } = useTranslation('nutrition');
  const { formatDifference, formatRemaining, getUnit } = useNutrientFormat();
  const isNarrow = useIsNarrowWindow();
  const { tone } = getStatusStyle(status);
  if (isUndetermined(status) || status.band === 'reached') {
    return (
      <Text variant="title" color={tone}>
        {formatRemaining(status)}
      </Text>
    );
  }
  const suffix = t(`remaining.${status.band}`, { amount: getUnit(status.target.nutrient) });
  return (
    <Text variant={isNarrow ? 'figure' : 'display'} color={tone}>
      {formatDifference(status, false)}{' '}
      {/* On iOS the line height of a nested Text would replace the line height of the number. */}
      <Text
        variant={isNarrow ? 'bodyStrong' : 'heading'}
        color={tone}
        style={{ lineHeight: undefined }}
      >
        {toNonBreaking(suffix)}
      </Text>
    </Text>
  );
}

/** The day's main target: its ring, and what is left as the largest figure on the screen. */
export function LeadRing({
  status,
  eatenAndPlanned,
  onPress,
  children,
}: LeadRingProps): ReactElement {
  const { t } = useTranslation(['today', 'nutrition']);
  const { formatValue, formatAmount } = useNutrientFormat();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowWindow();
  const { nutrient, dailyLimit } = status.target;
  const size = RING_SIZES[hasLargeText ? 'largeText' : isNarrow ? 'narrow' : 'regular'];
  const Layout = hasLargeText ? Column : Row;
  // The name "Calories" is its own unit.
  const target = (nutrient === 'kcal' ? formatValue : formatAmount)(nutrient, dailyLimit);

  return (
    <Layout gap={isNarrow ? 'ms' : 'md'} align="center">
      <Touchable
        aria-label={useRingLabel(status)}
        accessibilityHint={t('rings.hint')}
        onPress={onPress}
      >
        <Ring {...getRingProps(status, eatenAndPlanned)} size={size} strokeWidth={size / 9}>
          <Text
            {...RING_TEXT_PROPS}
            variant={isNarrow ? 'heading' : 'title'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatValue(nutrient, status.consumed)}
          </Text>
          <Text {...RING_TEXT_PROPS} variant="caption" color="muted">
            {t('rings.ofTarget', { target })}
          </Text>
        </Ring>
      </Touchable>
      <Column gap="none" isFlexible={!hasLargeText} style={hasLargeText && { width: '100%' }}>
        <Text role="heading" variant="overline">
          {t(`nutrition:nutrients.${nutrient}`)}
        </Text>
        <RemainingFigure status={status} />
        {children}
      </Column>
    </Layout>
  );
}
