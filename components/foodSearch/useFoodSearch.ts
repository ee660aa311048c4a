import { useMemo } from 'react';

import { convertCustomFood } from '@/domain/foodLibrary/customFood';
import { countUses } from '@/domain/foodSearch/foodHistory';
import { createFoodSearch, type FoodSearch } from '@/domain/foodSearch/foodSearch';
import { useRecords } from '@/hooks/useRecords';

import { useFoodHistory } from './useFoodHistory';

/** Searches the library and the active profile's foods. The first use loads the library. */
export function useFoodSearch(): FoodSearch {
  const records = useRecords('custom_food');
  const logs = useFoodHistory();
  return useMemo(
    () =>
      createFoodSearch({ customFoods: records.map(convertCustomFood), useCounts: countUses(logs) }),
    [records, logs],
  );
}
