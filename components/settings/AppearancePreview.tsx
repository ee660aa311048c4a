import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BAND_STYLES } from '@/components/nutrition/bandStyles';
import { Avatar, Badge, Card, Column, Icon, IconCircle, Ring, Row, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useActiveProfile } from '@/hooks/useProfiles';

const RING_FRACTION = 0.65;
const BANDS = ['within', 'near', 'over'] as const;

/** Shows no amounts, so that it cannot be mistaken for today's totals. */
export function AppearancePreview({ label }: { label: string }): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { displayName } = useActiveProfile();

  return (
    <Card>
      <Column accessible role="img" aria-label={label} gap="ms">
        <Row gap="ms">
          <Ring fraction={RING_FRACTION} tone="success" size={76}>
            <Avatar name={displayName} size={46} />
          </Ring>
          <Column gap="xs" isFlexible>
            <Text variant="heading">{t('appearance.preview')}</Text>
            <Row gap="xs" canWrap>
              {BANDS.map((band) => (
                <Badge
                  key={band}
                  tone={BAND_STYLES[band].tone}
                  label={t(`appearance.previewBands.${band}`)}
                />
              ))}
            </Row>
          </Column>
        </Row>
        <Row>
          <View style={styles.action}>
            <Icon name="add" color="onFill" />
            <Text weight="bold" color="onFill" style={styles.actionLabel}>
              {t('appearance.previewAction')}
            </Text>
          </View>
          <IconCircle icon="happy-outline" />
          <IconCircle icon="medical" />
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: {
    flex: 1,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.accent.fill,
  },
  actionLabel: { flexShrink: 1 },
}));
