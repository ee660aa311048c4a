import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconCircle, Row, SectionHeader, Text } from '@/components/ui';

const TERMS = [
  { name: 'shared', icon: 'barcode-outline' },
  { name: 'excluded', icon: 'eye-off-outline' },
  { name: 'recipients', icon: 'people-outline' },
  { name: 'link', icon: 'link-outline' },
  { name: 'control', icon: 'hand-left-outline' },
] as const;

export function ConsentTerms(): ReactElement {
  const { t } = useTranslation('research');
  return (
    <Column>
      <SectionHeader title={t('termsTitle')} />
      <Card>
        <Column gap="md">
          {TERMS.map(({ name, icon }) => (
            <Row key={name} accessible gap="ms" align="flex-start">
              <IconCircle icon={icon} tone="info" size={36} />
              <Column gap="none" isFlexible>
                <Text variant="bodyStrong">{t(`terms.${name}.title`)}</Text>
                <Text variant="label" weight="medium" color="muted">
                  {t(`terms.${name}.text`)}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </Column>
  );
}
