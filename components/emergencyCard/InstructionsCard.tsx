import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, SectionHeader, Text } from '@/components/ui';

export function InstructionsCard({ instructions }: { instructions: string }): ReactElement {
  const { t } = useTranslation('wellbeing');
  return (
    <Card>
      <SectionHeader placement="card" title={t('card.instructions')} />
      <Text selectable weight="semibold">
        {instructions}
      </Text>
      <Text variant="caption" color="muted">
        {t('card.instructionsSource')}
      </Text>
    </Card>
  );
}
