import { createMixFood } from '@/dev/seed/foods';
import { createFoodResolver } from '@/domain/nutrition/foodResolver';

export function createMix(id, ingredients, input = {}) {
  return createMixFood(id, { name: id, ingredients, ...input });
}

export function renewPortion(portion, records) {
  const emptyRecords = { customFoods: [], customServings: [], typedValues: [] };
  return createFoodResolver({ ...emptyRecords, ...records }).renewPortion(portion);
}
