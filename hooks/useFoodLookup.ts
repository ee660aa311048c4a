import { useMemo } from 'react';

import { convertCustomFood } from '@/domain/foodLibrary/customFood';
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { renewAmount } from '@/domain/nutrition/portionForm';
import { renewSnapshot } from '@/domain/nutrition/portions';
import type { Food } from '@/types/food';
import type { CustomFood, Portion } from '@/types/records';
import { memoizeByIdentity } from '@/utils/memoizeByIdentity';

import { useRecords } from './useRecords';

export interface FoodLookup {
  /** A custom or library food. The first library lookup loads the table. */
  getFood(foodId: string): Food | undefined;
  /** False for a food marked "my clinic doesn't count this". */
  isCounted(foodId: string): boolean;
  /** The same amount of the food as it is now; a deleted food keeps its earlier values. */
  refreshPortion(portion: Portion): Portion;
}

/** Shared by all callers, since every row of a list has its own lookup. */
const indexCustomFoods = memoizeByIdentity(
  (foods: readonly CustomFood[]) =>
    new Map(foods.map((food) => [food.id, convertCustomFood(food)])),
);

export function useFoodLookup(): FoodLookup {
  const customFoods = useRecords('custom_food');
  const customServings = useRecords('custom_serving');
  const uncountedFoods = useRecords('uncounted_food');

  return useMemo(() => {
    const customFoodsById = indexCustomFoods(customFoods);
    const uncountedFoodIds = new Set(uncountedFoods.map((marker) => marker.foodId));
    const lookup: FoodLookup = {
      getFood: (foodId) => customFoodsById.get(foodId) ?? getLibraryFood(foodId),
      isCounted: (foodId) => !uncountedFoodIds.has(foodId),
      refreshPortion: (portion) => {
        const { foodId, snapshot } = portion;
        const food = lookup.getFood(foodId);
        const ownServings = customServings.filter((serving) => serving.foodId === foodId);
        return {
          ...renewAmount(portion, [...ownServings, ...(food?.servings ?? [])]),
          foodId,
          snapshot: renewSnapshot(snapshot, food, lookup.isCounted(foodId)),
        };
      },
    };
    return lookup;
  }, [customFoods, customServings, uncountedFoods]);
}
