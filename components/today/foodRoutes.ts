import { router } from 'expo-router';

import { useServices } from '@/context/ServicesContext';
import { getDefaultMeal } from '@/domain/nutrition/portions';
import type { LocalDate } from '@/types/dates';
import type { FoodLog, Meal } from '@/types/records';
import { toLocalTime } from '@/utils/dates';

// `navigate`, unlike `push`, opens one screen for a double tap.

export function openEntry(log: FoodLog): void {
  router.navigate({ pathname: '/food/portion', params: { logId: log.id } });
}

/** Without a meal, the time of day chooses it. */
export function useOpenFoodSearch(date: LocalDate): (meal?: Meal) => void {
  const { getTime } = useServices();
  return (meal = getDefaultMeal(toLocalTime(getTime()))) =>
    router.navigate({ pathname: '/food/search', params: { meal, date } });
}
