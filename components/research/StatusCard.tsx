import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Divider, Figure, IconCircle, Row, SwitchRow, Text } from '@/components/ui';
import type { Consent } from '@/domain/research/consent';
import { useFormat } from '@/hooks/useFormat';

interface StatusCardProps {
  consent: Consent;
  isDisabled: boolean;
  onToggle(isOn: boolean): void;
}

export function StatusCard({ consent, isDisabled, onToggle }: StatusCardProps): ReactElement {
  const { t } = useTranslation('research');
  const { formatNumber, formatInstant } = useFormat();
  const { status, contributedCount, updatedAt } = consent;
  const isActive = status === 'active';
  return (
    <Card>
      <SwitchRow
        label={t('toggle')}
        leading={<IconCircle icon="library-outline" size={36} />}
        value={isActive}
        isDisabled={isDisabled}
        onChange={onToggle}
      />
      <Text variant="label" weight="medium" color="muted">
        {t(`summary.${status}`)}
      </Text>
      <Divider />
      <Row justify="space-between" canWrap>
        <Figure
          variant="figure"
          value={formatNumber(contributedCount)}
          unit={t('contributed', { count: contributedCount })}
        />
        <Badge
          label={t(`status.${status}`)}
          tone={isActive ? 'success' : 'neutral'}
          icon={isActive ? 'checkmark' : undefined}
        />
      </Row>
      {updatedAt && (
        <Text variant="caption" color="muted">
          {t('changedAt', { time: formatInstant(updatedAt) })}
        </Text>
      )}
    </Card>
  );
}
