import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEVICE_ICONS } from '@/components/trends/deviceIcons';
import { Column, IconCircle, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { DEVICE_KINDS } from '@/domain/trends/deviceTrend';

export function DevicesIntro(): ReactElement {
  const { t } = useTranslation('devices');
  return (
    <Column gap="ms" align="center" style={{ padding: SPACING.sm }}>
      <Row>
        {DEVICE_KINDS.map((kind) => (
          <IconCircle key={kind} icon={DEVICE_ICONS[kind]} tone="info" size={52} />
        ))}
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          {t('introTitle')}
        </Text>
        <Text color="muted" align="center">
          {t('intro')}
        </Text>
      </Column>
    </Column>
  );
}
