import { useMemo } from 'react';

import { getLastPortions } from '@/domain/foodSearch/foodHistory';
import { sortByName } from '@/domain/foodSearch/nameLists';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useRecords } from '@/hooks/useRecords';
import type { Food } from '@/types/food';
import type { Portion } from '@/types/records';

import { useFoodHistory } from './useFoodHistory';

const MAXIMUM_RECENT_COUNT = 30;

export interface Shortcut {
  section: 'favorites' | 'recent';
  food: Food;
  /** The last amount logged, with the food's present values. A favorite may have none. */
  portion: Portion | undefined;
}

/** Favorites by name, then the other recent foods, newest first. Deleted foods are left out. */
export function useShortcuts(): Shortcut[] {
  const favorites = useRecords('favorite_food');
  const logs = useFoodHistory();
  const lookup = useFoodLookup();

  return useMemo(() => {
    const lastPortions = getLastPortions(logs);
    const favoriteIds = new Set(favorites.map(({ foodId }) => foodId));
    const recentIds = [...lastPortions.keys()].filter((foodId) => !favoriteIds.has(foodId));
    const findFoods = (foodIds: string[]): Food[] =>
      foodIds.flatMap((foodId) => lookup.getFood(foodId) ?? []);
    const createShortcuts = (section: Shortcut['section'], foods: Food[]): Shortcut[] =>
      foods.map((food) => {
        const portion = lastPortions.get(food.id);
        return { section, food, portion: portion && lookup.refreshPortion(portion) };
      });

    return [
      ...createShortcuts('favorites', sortByName(findFoods([...favoriteIds]))),
      ...createShortcuts('recent', findFoods(recentIds.slice(0, MAXIMUM_RECENT_COUNT))),
    ];
  }, [favorites, logs, lookup]);
}
