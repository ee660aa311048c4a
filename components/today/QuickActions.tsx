import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card, Icon, type IconName, Row, Text, Touchable } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { LocalDate } from '@/types/dates';

import { useOpenFoodSearch } from './foodRoutes';
import { useIsNarrowWindow } from './useIsNarrowWindow';

const HEALTH_ACTIONS = [
  { name: 'mood', icon: 'happy-outline', route: '/mood' },
  { name: 'symptom', icon: 'pulse-outline', route: '/symptom' },
  { name: 'medication', icon: 'medical-outline', route: '/medications/doses' },
] as const satisfies readonly { name: string; icon: IconName; route: string }[];

export function QuickActions({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const openFoodSearch = useOpenFoodSearch(date);
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
  const tileStyle = hasLargeText ? styles.halfWidth : styles.quarterWidth;

  return (
    <Row gap={isNarrow ? 'xs' : 'sm'} align="stretch" canWrap>
      <Touchable
        onPress={() => openFoodSearch()}
        style={[tileStyle, styles.content, styles.primary]}
      >
        <Icon name="add" size={24} color="onFill" />
        <Text variant="small" color="onFill" align="center">
          {t('actions.food')}
        </Text>
      </Touchable>
      {HEALTH_ACTIONS.map(({ name, icon, route }) => (
        <Card
          key={name}
          isFlush
          style={tileStyle}
          contentStyle={styles.content}
          onPress={() => router.navigate(route)}
        >
          <Icon name={icon} size={24} color="accent" />
          <Text variant="small" align="center">
            {t(`actions.${name}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quarterWidth: { flexGrow: 1, flexBasis: '20%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  content: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
  primary: {
    borderRadius: RADIUS.lg,
    backgroundColor: colors.accent.fill,
    boxShadow: SHADOWS.medium,
  },
}));
