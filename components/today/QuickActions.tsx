import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card, Icon, type IconName, Row, Text, Touchable } from '@/components/ui';
import { MoodFace } from '@/components/wellbeing/MoodFace';
import { openMoodForm, openSymptomForm } from '@/components/wellbeing/wellbeingRoutes';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useRecordsOnDate } from '@/hooks/useRecords';
import type { LocalDate } from '@/types/dates';

import { useOpenFoodSearch } from './foodRoutes';
import { useIsNarrowWindow } from './useIsNarrowWindow';

const ICON_SIZE = 24;

const HEALTH_ACTIONS = [
  { name: 'mood', icon: 'happy-outline', open: (date) => openMoodForm({ date }) },
  { name: 'symptom', icon: 'pulse-outline', open: (date) => openSymptomForm({ date }) },
  {
    name: 'medication',
    icon: 'medical-outline',
    open: () => router.navigate('/medications/doses'),
  },
] as const satisfies readonly { name: string; icon: IconName; open(date: LocalDate): void }[];

export function QuickActions({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const openFoodSearch = useOpenFoodSearch(date);
  const latestMood = useRecordsOnDate('mood_entry', date).at(-1);
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
  const tileStyle = hasLargeText ? styles.halfWidth : styles.quarterWidth;

  return (
    <Row gap={isNarrow ? 'xs' : 'sm'} align="stretch" canWrap>
      <Touchable
        onPress={() => openFoodSearch()}
        style={[tileStyle, styles.content, styles.primary]}
      >
        <Icon name="add" size={ICON_SIZE} color="onFill" />
        <Text variant="small" color="onFill" align="center">
          {t('actions.food')}
        </Text>
      </Touchable>
      {HEALTH_ACTIONS.map(({ name, icon, open }) => (
        <Card
          key={name}
          isFlush
          style={tileStyle}
          contentStyle={styles.content}
          onPress={() => open(date)}
        >
          {name === 'mood' && latestMood ? (
            <MoodFace score={latestMood.score} size={ICON_SIZE} />
          ) : (
            <Icon name={icon} size={ICON_SIZE} color="accent" />
          )}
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
