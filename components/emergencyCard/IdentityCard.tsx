import type { ReactElement } from 'react';

import { Card, Column, IconCircle, ListRow, Row, Text } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { EmergencyCard } from '@/domain/emergencyCard/emergencyCard';

/** A longer name is set smaller, so that fewer surnames break across lines. */
const MAX_LARGE_NAME_LENGTH = 24;

export function IdentityCard({ card }: { card: EmergencyCard }): ReactElement {
  const styles = useStyles();
  return (
    <Card isFlush>
      <Row gap="ms" style={styles.band}>
        <IconCircle icon="medical" tone="danger" isOnTint />
        <Column gap="none" isFlexible>
          <Text
            role="heading"
            variant={card.name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
            color="onFill"
          >
            {card.name}
          </Text>
          <Text variant="caption" weight="semibold" color="onFill">
            {card.age}
          </Text>
        </Column>
      </Row>
      <Column gap="xs" style={styles.disorder}>
        <Text variant="overline">{card.diseaseGroup}</Text>
        <Text variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {card.disease}
        </Text>
      </Column>
      {card.facts.map(({ title, detail }) => (
        <ListRow
          key={title}
          hasDivider
          title={title}
          titleVariant="label"
          titleColor="muted"
          subtitle={<Text weight="bold">{detail}</Text>}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: { padding: SPACING.md, backgroundColor: colors.danger.fill },
  disorder: { padding: SPACING.md },
}));
