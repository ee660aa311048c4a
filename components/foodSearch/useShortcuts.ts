import { useMemo } from 'react';

import { getLastPortions } from '@/domain/foodSearch/foodHistory';
import { sortByName } from '@/domain/foodSearch/nameLists';
import { isQuickAddFoodId } from '@/domain/quickAdd/quickAddFoodId';
import { isRecipeFoodId } from '@/domain/recipes/recipeFoodId';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useRecords } from '@/hooks/useRecords';
import type { Food } from '@/types/food';
import type { Portion } from '@/types/records';

import { useFoodHistory } from './useFoodHistory';

const MAX_RECENT_COUNT = 30;

type ShortcutFood = Pick<Food, 'id' | 'name' | 'description' | 'isFormula'>;

export interface Shortcut {
  section: 'favorites' | 'recent';
  food: ShortcutFood;
  /** The last amount logged, with the food's present values. A favorite may have none. */
  portion: Portion | undefined;
}

/** Favorites by name, then the other recent foods, newest first. Deleted foods are left out. */
export function useShortcuts(): Shortcut[] {
  const favorites = useRecords('favorite_food');
  const logs = useFoodHistory();
  const lookup = useFoodLookup(logs);

  return useMemo(() => {
    const lastPortions = getLastPortions(logs);
    const favoriteIds = new Set(favorites.map(({ foodId }) => foodId));
    const recentIds = [...lastPortions.keys()].filter((foodId) => !favoriteIds.has(foodId));
    // A recipe comes from its last entry, so it is listed on a phone that has never loaded recipes.
    const findFood = (id: string): ShortcutFood | undefined => {
      const hasOnlyEntries = isRecipeFoodId(id) || isQuickAddFoodId(id);
      const food = hasOnlyEntries ? lastPortions.get(id)?.snapshot : lookup.getFood(id);
      return (
        food && { id, name: food.name, description: food.description, isFormula: food.isFormula }
      );
    };
    const findFoods = (foodIds: string[]): ShortcutFood[] =>
      foodIds.flatMap((foodId) => findFood(foodId) ?? []);
    const createShortcuts = (section: Shortcut['section'], foods: ShortcutFood[]): Shortcut[] =>
      foods.map((food) => {
        const portion = lastPortions.get(food.id);
        return { section, food, portion: portion && lookup.refreshPortion(portion) };
      });

    return [
      ...createShortcuts('favorites', sortByName(findFoods([...favoriteIds]))),
      ...createShortcuts('recent', findFoods(recentIds.slice(0, MAX_RECENT_COUNT))),
    ];
  }, [favorites, logs, lookup]);
}
