import { API_LIMITS } from '@/types/apiLimits';

const QUICK_ADD_PREFIX = 'quick:';

/** Derived from the name, so that Recent lists a repeated quick add once. */
export function toQuickAddFoodId(name: string): string {
  const characters = Array.from(QUICK_ADD_PREFIX + name.toLowerCase());
  return characters
    .slice(0, API_LIMITS.maxNameLength / 2)
    .join('')
    .trim();
}

export function isQuickAddFoodId(foodId: string): boolean {
  return foodId.startsWith(QUICK_ADD_PREFIX);
}
