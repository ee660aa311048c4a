import { useMemo } from 'react';

import {
  createFoodResolver,
  type FoodRecords,
  type FoodResolver,
} from '@/domain/nutrition/foodResolver';
import { isRecipeFoodId } from '@/domain/recipes/recipeFoodId';
import type { Recipe } from '@/types/recipes';
import type { Portion } from '@/types/records';
import { memoizeByIdentity } from '@/utils/memoizeByIdentity';

import { type FoodCounting, useFoodCounting } from './useFoodCounting';
import { useRecipeCache } from './useRecipeCache';
import { useRecords } from './useRecords';

/** The first lookup of a library food loads the table. */
export interface FoodLookup extends FoodResolver, FoodCounting {
  /** `renewPortion`, with whether the food counts now. Everything that is logged again uses it. */
  refreshPortion(portion: Portion): Portion;
}

/** Shared by all callers, since every row of a list has its own lookup. */
const getResolver = memoizeByIdentity((customFoods: FoodRecords['customFoods']) =>
  memoizeByIdentity((customServings: FoodRecords['customServings']) =>
    memoizeByIdentity((typedValues: FoodRecords['typedValues']) =>
      memoizeByIdentity((recipes: readonly Recipe[]) =>
        createFoodResolver({ customFoods, customServings, typedValues, recipes }),
      ),
    ),
  ),
);

const NO_RECIPES: readonly Recipe[] = [];

/** Pass the `portions` that will be logged again: a recipe among them loads the collection. */
export function useFoodLookup(portions: readonly Pick<Portion, 'foodId'>[] = []): FoodLookup {
  const customFoods = useRecords('custom_food');
  const customServings = useRecords('custom_serving');
  const typedValues = useRecords('typed_value');
  const { data: cache } = useRecipeCache(portions.some(({ foodId }) => isRecipeFoodId(foodId)));
  const resolver = getResolver(customFoods)(customServings)(typedValues)(
    cache?.recipes ?? NO_RECIPES,
  );
  const counting = useFoodCounting(resolver);

  return useMemo(() => {
    function refreshPortion(earlierPortion: Portion): Portion {
      const portion = resolver.renewPortion(earlierPortion);
      return {
        ...portion,
        snapshot: { ...portion.snapshot, isCounted: counting.isCounted(portion.foodId) },
      };
    }

    return { ...resolver, ...counting, refreshPortion };
  }, [resolver, counting]);
}
