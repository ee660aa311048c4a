import { openFoodSearch } from '@/components/foodSearch/foodRoutes';
import { useServices } from '@/context/ServicesContext';
import { getDefaultMeal } from '@/domain/nutrition/portions';
import type { LocalDate } from '@/types/dates';
import type { Meal } from '@/types/records';
import { toLocalTime } from '@/utils/dates';

/** Without a meal, the time of day chooses it. */
export function useOpenFoodSearch(date: LocalDate): (meal?: Meal) => void {
  const { getTime } = useServices();
  return (meal = getDefaultMeal(toLocalTime(getTime()))) =>
    openFoodSearch({ meal, localDate: date });
}
