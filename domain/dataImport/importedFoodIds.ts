import { API_LIMITS } from '@/types/apiLimits';

export const DAILY_TOTAL_FOOD_ID = 'imported-daily-total';
export const NOT_LOGGED_FOOD_ID = 'imported-not-logged';

/** No food has this ID, so logging the entry again uses its snapshot. */
export function getImportedFoodId(name: string): string {
  return `imported:${name.toLowerCase()}`.slice(0, API_LIMITS.maxNameLength).trim();
}

/** True for an entry that stands for a day, or part of one, and cannot be eaten again. */
export function isDayPlaceholder(foodId: string): boolean {
  return foodId === DAILY_TOTAL_FOOD_ID || foodId === NOT_LOGGED_FOOD_ID;
}
