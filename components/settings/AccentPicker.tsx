import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Touchable } from '@/components/ui';
import { ACCENT_NAMES, getColors, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';

const SWATCH_SIZE = 36;

export function AccentPicker(): ReactElement {
  const { t } = useTranslation('settings');
  const { isDark } = useTheme();
  const { accentName } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <Row role="radiogroup" aria-label={t('appearance.accent')} gap="none" style={styles.row}>
      {ACCENT_NAMES.map((option) => {
        const backgroundColor = getColors(isDark ? 'dark' : 'light', option).accent.fill;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={t(`appearance.accents.${option}`)}
            aria-checked={option === accentName}
            onPress={() => updatePreferences({ accentName: option })}
            style={styles.option}
          >
            <View style={[styles.swatch, { backgroundColor }]}>
              {option === accentName && <Icon name="checkmark" size={24} color="onFill" />}
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Six 44-point targets need part of the card's padding at a width of 320.
  row: { marginHorizontal: -SPACING.sm },
  option: { flex: 1, alignItems: 'center' },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
