import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { isMeal } from '@/constants/nutrients';
import { useServices } from '@/context/ServicesContext';
import { getDefaultMeal, type MealSlot } from '@/domain/nutrition/portions';
import { isLocalDate, toLocalTime } from '@/utils/dates';
import { getLastPlanningDate } from '@/domain/planning/plans';

import { useSelectedDate, useToday } from './useToday';

/** The route's `meal` and `date`. A missing or invalid one falls back to the hour and the selected date. */
export function useMealSlotParams(): MealSlot {
  const params = useLocalSearchParams<{ meal?: string; date?: string; isPlanned?: string }>();
  const { getTime } = useServices();
  const today = useToday();
  const [selectedDate] = useSelectedDate();
  const meal = isMeal(params.meal) ? params.meal : getDefaultMeal(toLocalTime(getTime()));
  const localDate =
    isLocalDate(params.date) && params.date <= getLastPlanningDate(today)
      ? params.date
      : selectedDate;
  const isPlanned = params.isPlanned === '1';
  return useMemo(() => ({ meal, localDate, isPlanned }), [meal, localDate, isPlanned]);
}
