import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Icon, Row, Text, Touchable } from '@/components/ui';
import { MoodFace } from '@/components/wellbeing/MoodFace';
import { openMoodForm, openSymptomForm } from '@/components/wellbeing/wellbeingRoutes';
import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useRecordsOnDate } from '@/hooks/useRecords';
import type { LocalDate } from '@/types/dates';

import { useDueDoses } from './useDueDoses';
import { useOpenFoodSearch } from './useOpenFoodSearch';

const ICON_SIZE = 24;

export function QuickActions({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const openFoodSearch = useOpenFoodSearch(date);
  const latestMood = useRecordsOnDate('mood_entry', date).at(-1);
  const dueDoses = useDueDoses(date);
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const tileStyle = hasLargeText ? styles.halfWidth : styles.quarterWidth;

  const healthActions = [
    {
      name: 'mood',
      icon: latestMood ? (
        <MoodFace score={latestMood.score} size={ICON_SIZE} />
      ) : (
        <Icon name="happy-outline" size={ICON_SIZE} color="accent" />
      ),
      onPress: () => openMoodForm({ date }),
    },
    {
      name: 'symptom',
      icon: <Icon name="pulse-outline" size={ICON_SIZE} color="accent" />,
      onPress: () => openSymptomForm({ date }),
    },
    {
      // While a dose is due, "Med taken" would read as if it had been given.
      name: dueDoses.length > 0 ? 'dueMedication' : 'medication',
      icon:
        dueDoses.length > 0 ? (
          <Badge
            tone={dueDoses.some(({ state }) => state === 'overdue') ? 'warning' : 'accent'}
            label={t('actions.dueDoses', { count: dueDoses.length })}
            style={{ minHeight: ICON_SIZE }}
          />
        ) : (
          <Icon name="medical-outline" size={ICON_SIZE} color="accent" />
        ),
      onPress: () => router.navigate('/medications/doses'),
    },
  ] as const;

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
      {healthActions.map(({ name, icon, onPress }) => (
        <Card key={name} isFlush style={tileStyle} contentStyle={styles.content} onPress={onPress}>
          {icon}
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
