import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconCircle, Row, Text } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { EmergencyCard } from '@/domain/emergencyCard/emergencyCard';

export function IdentityCard({ card }: { card: EmergencyCard }): ReactElement {
  const { t } = useTranslation('wellbeing');
  const styles = useStyles();
  return (
    <Card isFlush>
      <Row gap="ms" style={styles.band}>
        <IconCircle icon="medical" tone="danger" size={48} isOnTint />
        <Column gap="none" isFlexible>
          <Text role="heading" variant="title" color="onFill">
            {card.name}
          </Text>
          <Text variant="label" color="onFill">
            {card.age}
          </Text>
        </Column>
      </Row>
      <Column gap="xs" style={styles.disorder}>
        <Text variant="overline">{t('card.disorder')}</Text>
        <Text variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {card.disorder}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: { padding: SPACING.md, backgroundColor: colors.danger.fill },
  disorder: { padding: SPACING.md },
}));
