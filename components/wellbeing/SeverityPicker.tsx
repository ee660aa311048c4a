import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, SectionHeader, Text } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { RatingSlider } from './RatingSlider';
import { useWellbeingFormat } from './useWellbeingFormat';

interface SeverityPickerProps {
  severity: number;
  onChange(severity: number): void;
}

export function SeverityPicker({ severity, onChange }: SeverityPickerProps): ReactElement {
  const { t } = useTranslation('wellbeing');
  const styles = useStyles();
  const { formatSeverity } = useWellbeingFormat();

  return (
    <Card contentStyle={styles.card}>
      <SectionHeader
        placement="card"
        title={t('symptom.severity')}
        trailing={<Text variant="heading">{formatSeverity(severity)}</Text>}
      />
      <RatingSlider
        label={t('symptom.severity')}
        value={severity}
        onChange={onChange}
        formatRating={formatSeverity}
        renderStep={(rating, isSelected) => (
          <View style={[styles.step, isSelected && styles.selectedStep]}>
            <Text
              variant="bodyStrong"
              color={isSelected ? 'onFill' : 'neutral'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {rating}
            </Text>
          </View>
        )}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0 },
  step: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.neutral.tint,
  },
  selectedStep: { backgroundColor: colors.accent.fill },
}));
