import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { DateBarProps } from '@/components/ui/DateBar';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { usePendingPlans } from '@/hooks/usePendingPlans';
import type { LocalDate } from '@/types/dates';
import { addDays, DAYS_PER_WEEK, getDaysBetween, listDates } from '@/utils/dates';
import { groupBy } from '@/utils/groupBy';

import { WeekStripDay } from './WeekStripDay';

const SIDE_DAY_COUNT = 3;
const SWIPE_DISTANCE = 32;
/** Seven targets of 44 points need this much of each gutter at a width of 320. */
const NARROW_OVERHANG = 10;

/** The weeks are centered on today, so that yesterday and tomorrow are always one tap away. */
function getWeekBounds(date: LocalDate, today: LocalDate): [LocalDate, LocalDate] {
  const weekOffset = Math.round(getDaysBetween(today, date) / DAYS_PER_WEEK);
  const middleDate = addDays(today, weekOffset * DAYS_PER_WEEK);
  return [addDays(middleDate, -SIDE_DAY_COUNT), addDays(middleDate, SIDE_DAY_COUNT)];
}

export function WeekStrip({
  date,
  today,
  lastDate,
  onChange,
}: Required<Omit<DateBarProps, 'firstDate'>>): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const marginHorizontal = useIsNarrowWindow() ? -NARROW_OVERHANG : 0;
  const [weekStart, weekEnd] = getWeekBounds(date, today);
  const plans = usePendingPlans(weekStart, weekEnd);
  const plansByDate = useMemo(() => groupBy(plans, (plan) => plan.localDate), [plans]);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || translationX === 0) return;
      const nextDate = addDays(date, translationX > 0 ? -DAYS_PER_WEEK : DAYS_PER_WEEK);
      onChange(nextDate > lastDate ? lastDate : nextDate);
    });
  // On any other day the date bar has these two controls.
  const stepNames: Partial<Record<LocalDate, string>> =
    date === today
      ? {
          [addDays(today, -1)]: t('common:dateBar.previous'),
          [addDays(today, 1)]: t('common:dateBar.next'),
        }
      : {};

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        role="group"
        aria-label={t('week.label')}
        style={{ flexDirection: 'row', marginHorizontal }}
      >
        {listDates(weekStart, weekEnd).map((weekDate) => (
          <WeekStripDay
            key={weekDate}
            date={weekDate}
            today={today}
            plans={plansByDate.get(weekDate)}
            stepName={stepNames[weekDate]}
            isSelected={weekDate === date}
            isDisabled={weekDate > lastDate}
            onSelect={onChange}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
