import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Figure, Icon, Row, Text } from '@/components/ui';
import type { ActiveTarget, TargetData } from '@/domain/nutrition/targets';
import { useFormat } from '@/hooks/useFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { useTargetFormat } from './useTargetFormat';

interface TargetCardProps {
  target: ActiveTarget;
  nextChange: TargetData | undefined;
  onPress(): void;
}

export function TargetCard({ target, nextChange, onPress }: TargetCardProps): ReactElement {
  const { t } = useTranslation('account');
  const { formatDate } = useFormat();
  const { getName, getUnit, formatValue, formatAmount } = useTargetFormat();
  const hasLargeText = useHasLargeText();
  const { nutrient, dailyLimit, kind, includesFormula, effectiveFrom } = target;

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
            value={formatValue(dailyLimit)}
            unit={t('setup.perDay', { unit: getUnit(nutrient) })}
          />
          <Text variant="caption" color="muted">
            {t(includesFormula ? 'targets.sinceWithFormula' : 'targets.since', {
              date: formatDate(effectiveFrom),
            })}
          </Text>
          {nextChange && (
            <Text variant="captionStrong" color="info">
              {describeChange(nextChange)}
            </Text>
          )}
        </Column>
        <Badge label={t(`targets.kinds.${kind}`)} tone={kind === 'goal' ? 'info' : 'success'} />
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}
