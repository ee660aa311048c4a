import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import {
  type Appearance,
  APPEARANCES,
  type Colors,
  type ColorScheme,
  COMPACT_MAX_FONT_SCALE,
  getColors,
  RADIUS,
  SPACING,
} from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';

const THUMBNAIL_SCHEMES: Record<Appearance, ColorScheme[]> = {
  system: ['light', 'dark'],
  light: ['light'],
  dark: ['dark'],
};

function ThumbnailPage({ colors }: { colors: Colors }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      <View style={[styles.title, { backgroundColor: colors.text }]} />
      <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.line }]} />
      <View style={[styles.button, { backgroundColor: colors.accent.fill }]} />
    </View>
  );
}

export function ThemePicker(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { appearance, accentName } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <Row role="radiogroup" aria-label={t('appearance.mode')} align="flex-start">
      {APPEARANCES.map((option) => {
        const isSelected = option === appearance;
        const label = t(`appearance.modes.${option}`);
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => updatePreferences({ appearance: option })}
            style={styles.option}
          >
            <View style={[styles.thumbnail, isSelected && styles.selected]}>
              {THUMBNAIL_SCHEMES[option].map((scheme) => (
                <ThumbnailPage key={scheme} colors={getColors(scheme, accentName)} />
              ))}
            </View>
            <Row gap="xs" justify="center" canWrap>
              {isSelected && <Icon name="checkmark-circle" size={16} color="accent" />}
              <Text
                variant="label"
                weight="bold"
                color={isSelected ? 'accent' : 'muted'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { flex: 1, gap: SPACING.sm },
  thumbnail: {
    height: 96,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.line,
  },
  selected: { borderColor: colors.accent.fill },
  page: { flex: 1, gap: 6, padding: SPACING.sm },
  title: { width: '55%', height: 6, borderRadius: RADIUS.full },
  card: { flex: 1, borderRadius: 6, borderWidth: 1 },
  button: { height: 12, borderRadius: RADIUS.full },
}));
