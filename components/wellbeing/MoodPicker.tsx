import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Card, Column, Text } from '@/components/ui';
import { applyOpacity, MOOD_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { isOwner } from '@/domain/careTeam/members';
import { getNearestRating, MIDDLE_RATING } from '@/domain/wellbeing/ratings';
import { useActiveProfile } from '@/hooks/useProfiles';

import { MoodFace } from './MoodFace';
import { RatingSlider } from './RatingSlider';
import { useWellbeingFormat } from './useWellbeingFormat';

const TILT_DEGREES_PER_STEP = 4;
const SCALE_PER_STEP = 0.04;
const SPRING = { duration: 500, dampingRatio: 0.45 };

interface MoodPickerProps {
  score: number;
  onChange(score: number): void;
}

export function MoodPicker({ score, onChange }: MoodPickerProps): ReactElement {
  const { t } = useTranslation('wellbeing');
  const styles = useStyles();
  const { formatMood } = useWellbeingFormat();
  const profile = useActiveProfile();
  const faceColor = MOOD_COLORS.faces[getNearestRating(score)];
  const stepCount = score - MIDDLE_RATING;
  const faceStyle = useAnimatedStyle(
    () => ({
      transform: [
        { rotate: withSpring(`${stepCount * TILT_DEGREES_PER_STEP}deg`, SPRING) },
        { scale: withSpring(1 + stepCount * SCALE_PER_STEP, SPRING) },
      ],
    }),
    [stepCount],
  );

  return (
    <Card contentStyle={styles.card}>
      <Column align="center">
        <Text role="heading" variant="heading" align="center">
          {profile.relationship === 'self' && isOwner(profile)
            ? t('mood.questionSelf')
            : t('mood.question', { name: profile.displayName })}
        </Text>
        <View style={[styles.halo, { backgroundColor: applyOpacity(faceColor, 0.14) }]}>
          <View style={[styles.halo, { backgroundColor: applyOpacity(faceColor, 0.24) }]}>
            <Animated.View style={faceStyle}>
              <MoodFace score={score} size={120} />
            </Animated.View>
          </View>
        </View>
        <Text variant="figure" align="center">
          {formatMood(score)}
        </Text>
      </Column>
      <RatingSlider
        label={t('mood.score')}
        value={score}
        onChange={onChange}
        formatRating={formatMood}
        renderStep={(rating, isSelected) => (
          <View style={[styles.step, isSelected && styles.selectedStep]}>
            <MoodFace score={rating} size={40} />
          </View>
        )}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingHorizontal: SPACING.sm },
  halo: { padding: SPACING.ms, borderRadius: RADIUS.full },
  step: { padding: 2, borderWidth: 2, borderRadius: RADIUS.full, borderColor: 'transparent' },
  selectedStep: { borderColor: colors.accent.fill },
}));
