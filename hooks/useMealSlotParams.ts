import { useLocalSearchParams } from 'expo-router';

import { isMeal } from '@/constants/nutrients';
import { useServices } from '@/context/ServicesContext';
import { getDefaultMeal, type MealSlot } from '@/domain/nutrition/portions';
import { isLocalDate, toLocalTime } from '@/utils/dates';

import { useSelectedDate, useToday } from './useToday';

/** The route's `meal` and `date`. A missing or invalid one falls back to the hour and the selected date. */
export function useMealSlotParams(): MealSlot {
  const { meal, date } = useLocalSearchParams<{ meal?: string; date?: string }>();
  const { getTime } = useServices();
  const today = useToday();
  const [selectedDate] = useSelectedDate();
  return {
    meal: isMeal(meal) ? meal : getDefaultMeal(toLocalTime(getTime())),
    localDate: isLocalDate(date) && date <= today ? date : selectedDate,
  };
}
