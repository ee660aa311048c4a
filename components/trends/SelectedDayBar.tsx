import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT } from '@/components/navigation/tabBarMetrics';
import { Column, IconButton, Row, Text, Touchable } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useFormat } from '@/hooks/useFormat';
import { useOpenDay } from '@/hooks/useOpenDay';
import { useToday } from '@/hooks/useToday';
import type { DateSpan, LocalDate } from '@/types/dates';
import { addDays, isSameYear } from '@/utils/dates';

export const SELECTED_DAY_BAR_HEIGHT = 54;

interface SelectedDayBarProps {
  date: LocalDate;
  span: DateSpan;
  onChange(date: LocalDate | null): void;
}

/** Floats above the tabs. Its arrows reach the days whose bars are too narrow to touch exactly. */
export function SelectedDayBar({ date, span, onChange }: SelectedDayBarProps): ReactElement {
  const { t } = useTranslation('trends');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const formatDate = useDateFormat();
  // The bar has room for the weekday or the year, not both.
  const dateStyle = isSameYear(date, useToday()) ? 'weekdayShort' : 'medium';
  const format = useFormat();
  const openDay = useOpenDay();
  const textProps = { maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE, numberOfLines: 1 };

  return (
    <Row gap="none" style={[styles.bar, { bottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.sm }]}>
      <IconButton
        icon="chevron-back"
        color="accent"
        label={t('day.previous')}
        isRepeatable
        isDisabled={date <= span.from}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Touchable
        aria-label={t('day.openDate', { date: formatDate(date, 'long') })}
        onPress={() => openDay(date)}
        style={styles.date}
      >
        <Column gap="none" align="center">
          <Text {...textProps} variant="bodyStrong">
            {format.formatDate(date, dateStyle)}
          </Text>
          <Text {...textProps} variant="small" color="accent">
            {t('day.open')}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        color="accent"
        label={t('day.next')}
        isRepeatable
        isDisabled={date >= span.to}
        onPress={() => onChange(addDays(date, 1))}
      />
      <IconButton
        icon="close"
        variant="frosted"
        size={30}
        iconSize={18}
        label={t('day.clear')}
        onPress={() => onChange(null)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    height: SELECTED_DAY_BAR_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.accent.fill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.high,
  },
  date: { flex: 1 },
}));
