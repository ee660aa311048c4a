import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Figure, Icon, Row, Text } from '@/components/ui';
import type { TargetData } from '@/domain/nutrition/targets';
import { useExchangeSize } from '@/hooks/useExchangeSize';
import { useFormat } from '@/hooks/useFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useToday } from '@/hooks/useToday';
import { joinDetails, toNonBreaking } from '@/utils/text';

import { useTargetFormat } from './useTargetFormat';

interface TargetCardProps {
  /** From your clinic, or starting later. */
  target: TargetData;
  laterChanges: readonly TargetData[];
  onPress?(): void;
}

export function TargetCard({ target, laterChanges, onPress }: TargetCardProps): ReactElement {
  const { t } = useTranslation(['account', 'targets']);
  const { formatDate } = useFormat();
  const { getName, getUnit, formatRange, formatAmount } = useTargetFormat();
  const nutrientFormat = useNutrientFormat();
  const hasLargeText = useHasLargeText();
  const { nutrient, dailyLimit, kind, includesFormula, effectiveFrom } = target;
  const hasExchanges = useExchangeSize(nutrient) !== null;
  const isUpcoming = effectiveFrom > useToday();
  const details = [
    hasExchanges && nutrientFormat.formatAmount(nutrient, dailyLimit ?? 0),
    includesFormula && t('targets:includesFormula'),
    t(isUpcoming ? 'targets:starts' : 'targets.since', {
      date: toNonBreaking(formatDate(effectiveFrom)),
    }),
  ];

  function describeChange(change: TargetData): string {
    const date = formatDate(change.effectiveFrom);
    if (change.dailyLimit === null) return t('targets.ending', { date });
    return t('targets.upcoming', { date, amount: formatAmount(nutrient, change.dailyLimit) });
  }

  return (
    <Card onPress={onPress}>
      <Row canWrap={hasLargeText}>
        <Column gap="none" isFlexible={!hasLargeText} style={hasLargeText && { width: '100%' }}>
          <Text variant="overline">{getName(nutrient)}</Text>
          <Figure
            variant="figure"
            color={isUpcoming ? 'muted' : 'text'}
            value={formatRange(target)}
            unit={toNonBreaking(t('setup.perDay', { unit: getUnit(nutrient) }))}
          />
          <Text variant="caption" color="muted">
            {joinDetails(details)}
          </Text>
          {laterChanges.map((change) => (
            <Text key={change.effectiveFrom} variant="captionStrong" color="info">
              {describeChange(change)}
            </Text>
          ))}
        </Column>
        <Badge label={t(`targets.kinds.${kind}`)} tone={kind === 'goal' ? 'info' : 'success'} />
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Row>
    </Card>
  );
}
