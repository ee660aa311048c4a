import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { LocalDate } from '@/types/dates';
import { addDays } from '@/utils/dates';

import { Card } from './Card';
import { DatePickerDialog } from './DatePickerDialog';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DateBarProps {
  date: LocalDate;
  today: LocalDate;
  firstDate?: LocalDate;
  /** The latest date that can be chosen. The default is today. */
  lastDate?: LocalDate;
  onChange(date: LocalDate): void;
}

export function DateBar({
  date,
  today,
  firstDate,
  lastDate = today,
  onChange,
}: DateBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const hasPreviousDay = firstDate === undefined || date > firstDate;
  const hasNextDay = date < lastDate;
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const currentYearStyle = isNarrow || hasLargeText ? 'weekdayShort' : 'long';
  const dateText = formatDate(date, isCurrentYear ? currentYearStyle : 'medium');

  return (
    <Card isFlush contentStyle={styles.bar}>
      <IconButton
        icon="chevron-back"
        color={hasPreviousDay ? 'accent' : 'muted'}
        label={t('dateBar.previous')}
        isRepeatable
        isDisabled={!hasPreviousDay}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Touchable
        aria-label={t('dateBar.choose', { date: dateText })}
        onPress={() => setIsPicking(true)}
        style={styles.date}
      >
        <Text weight="semibold" align="center" style={styles.dateText}>
          {dateText}
        </Text>
        <Icon name="calendar-outline" size={16} />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        color={hasNextDay ? 'accent' : 'muted'}
        label={t('dateBar.next')}
        isRepeatable
        isDisabled={!hasNextDay}
        onPress={() => onChange(addDays(date, 1))}
      />
      {date !== today && (
        <IconButton
          icon="today-outline"
          iconSize={20}
          color="accent"
          label={t('dateBar.today')}
          onPress={() => onChange(today)}
        />
      )}
      {isPicking && (
        <DatePickerDialog
          title={t('dateBar.title')}
          value={date}
          minimumDate={firstDate}
          maximumDate={lastDate}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dateText: { flexShrink: 1 },
});
