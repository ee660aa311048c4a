import { useMemo } from 'react';

import {
  createFoodResolver,
  type FoodRecords,
  type FoodResolver,
} from '@/domain/nutrition/foodResolver';
import type { Portion } from '@/types/records';
import { memoizeByIdentity } from '@/utils/memoizeByIdentity';

import { type FoodCounting, useFoodCounting } from './useFoodCounting';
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
      createFoodResolver({ customFoods, customServings, typedValues }),
    ),
  ),
);

export function useFoodLookup(): FoodLookup {
  const customFoods = useRecords('custom_food');
  const customServings = useRecords('custom_serving');
  const typedValues = useRecords('typed_value');
  const resolver = getResolver(customFoods)(customServings)(typedValues);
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
