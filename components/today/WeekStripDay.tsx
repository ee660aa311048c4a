import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getStatusStyle } from '@/components/nutrition/bandStyles';
import { Icon, Ring, Text, Touchable } from '@/components/ui';
import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { listDayPeriods } from '@/domain/nutrition/targetSchedule';
import { useLoggedDay } from '@/hooks/useDayStatus';
import { useEarlierParts } from '@/hooks/useEarlierParts';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useFormat } from '@/hooks/useFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useSickPeriods } from '@/hooks/useSickPeriods';
import type { LocalDate } from '@/types/dates';
import type { PlannedEntry } from '@/types/records';

import { getRingProps } from './ringProps';

/** The cell's width is fixed, and the day's number must fit inside its ring. */
const MAX_FONT_SCALE = 1.15;

interface WeekStripDayProps {
  date: LocalDate;
  today: LocalDate;
  /** The unconfirmed plans of `date`. */
  plans?: readonly PlannedEntry[];
  /** "Previous day" or "Next day", for screen readers. */
  stepName?: string;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(date: LocalDate): void;
}

export const WeekStripDay = memo(function WeekStripDay({
  date,
  today,
  plans = [],
  stepName,
  isSelected,
  isDisabled,
  onSelect,
}: WeekStripDayProps): ReactElement {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const { formatDate } = useFormat();
  const formatDateWithYear = useDateFormat();
  const { formatRemaining } = useNutrientFormat();
  const { logs, primaryStatus, statuses } = useLoggedDay(date);
  const isToday = date === today;
  const earlierStatuses = useEarlierParts(date).flatMap((part) => part.statuses);
  const status =
    [...statuses, ...earlierStatuses].find(({ band }) => band === 'over') ?? primaryStatus;
  const isSickDay = listDayPeriods({ periods: useSickPeriods() }, date).length > 0 && date <= today;
  const weekdayColor = isSickDay ? 'sick' : isSelected ? 'text' : isToday ? 'accent' : 'muted';
  const bandStyle = status && getStatusStyle(status);
  const description = [
    formatDateWithYear(date, 'long'),
    isSickDay && t('week.sickDay'),
    logs.length > 0 && status && formatRemaining(status),
    plans.length > 0 && t('week.planned', { count: plans.length }),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      aria-label={stepName ?? description}
      accessibilityHint={stepName && description}
      aria-current={isSelected ? 'date' : undefined}
      accessibilityState={{ selected: isSelected }}
      isDisabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && styles.selected]}
    >
      <Text
        variant="small"
        weight={isSelected || isToday ? 'bold' : 'semibold'}
        color={weekdayColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'weekday')}
      </Text>
      <Ring
        {...getRingProps(status, [...logs, ...plans.map((plan) => plan.portion)])}
        isAnimated={false}
        size={32}
        strokeWidth={3.5}
      >
        <Text variant="small" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {Number(date.slice(8))}
        </Text>
      </Ring>
      {bandStyle?.icon && (bandStyle.tone === 'warning' || bandStyle.tone === 'danger') && (
        <View style={styles.mark}>
          <Icon name={bandStyle.icon} size={14} color={bandStyle.tone} />
        </View>
      )}
      {isSickDay && (
        <View style={[styles.mark, styles.leftMark]}>
          <Icon name="thermometer" size={14} color="sick" />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  mark: {
    position: 'absolute',
    bottom: 1,
    left: '50%',
    marginLeft: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.page,
  },
  leftMark: { marginLeft: -20 },
  selected: { backgroundColor: colors.surface, boxShadow: SHADOWS.medium },
}));
