import { createFoodLogEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { createFood } from './nutritionFixtures';

/** One entry of 100 g, so that `values` are the day's totals. */
export function createIntakeEdit(daysAgo, values, overrides = {}) {
  const food = { id: '09040', ...createFood(values, overrides) };
  return createFoodLogEdit(food, 100, 'lunch', getDateDaysAgo(daysAgo));
}
