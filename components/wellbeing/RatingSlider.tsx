import Slider from '@react-native-community/slider';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Touchable } from '@/components/ui';
import { applyOpacity, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { MAX_RATING, MIN_RATING, type Rating, RATINGS } from '@/domain/wellbeing/ratings';

const THUMB_SIZE = 24;

interface RatingSliderProps {
  label: string;
  value: number;
  onChange(value: number): void;
  formatRating(rating: number): string;
  /** Draws the button under each step of the slider. */
  renderStep(rating: Rating, isSelected: boolean): ReactNode;
}

export function RatingSlider({
  label,
  value,
  onChange,
  formatRating,
  renderStep,
}: RatingSliderProps): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { colors } = useTheme();
  const valueText = t('ratingValue', { word: formatRating(value), rating: value, max: MAX_RATING });

  function selectRating(rating: number): void {
    if (rating === value) return;
    void selectionAsync();
    onChange(rating);
  }

  return (
    <View>
      <View style={styles.track}>
        {/* The native slider reads only the accessibility* props; View alone maps aria-* to them. */}
        <Slider
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          aria-valuenow={value}
          minimumValue={MIN_RATING}
          maximumValue={MAX_RATING}
          step={1}
          tapToSeek
          value={value}
          onValueChange={selectRating}
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.accent.fill}
          minimumTrackTintColor={colors.accent.fill}
          maximumTrackTintColor={applyOpacity(colors.muted, 0.35)}
          style={styles.slider}
        />
      </View>
      <Row gap="none" role="radiogroup" aria-label={label}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={formatRating(rating)}
            aria-checked={rating === value}
            onPress={() => selectRating(rating)}
            style={styles.step}
          >
            {renderStep(rating, rating === value)}
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Each step is 20% wide, so the thumb stops above the center of its button.
  track: { width: '80%', alignSelf: 'center' },
  slider: { height: MIN_TOUCH_SIZE, marginHorizontal: -THUMB_SIZE / 2 },
  step: { flex: 1, alignItems: 'center' },
});
