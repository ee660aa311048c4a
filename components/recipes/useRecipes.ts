import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getData } from '@/api/client';
import { useServices } from '@/context/ServicesContext';
import { RECIPE_CACHE_QUERY_KEY, useRecipeCache } from '@/hooks/useRecipeCache';
import { useApi } from '@/hooks/useSession';
import { writeRecipeCache } from '@/storage/recipeCache';
import type { Recipe } from '@/types/recipes';
import { MILLISECONDS_PER_HOUR } from '@/utils/dates';

const REFRESH_INTERVAL_MS = 6 * MILLISECONDS_PER_HOUR;

interface RecipesState {
  /** The server's list, else the cached one; undefined until either has loaded. */
  recipes: readonly Recipe[] | undefined;
  isOffline: boolean;
  refreshRecipes(): Promise<unknown>;
}

export function useRecipes(): RecipesState {
  const services = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const cacheQuery = useRecipeCache(true);
  const cache = cacheQuery.data;
  // The absolute value expires a cache that was written while the clock was ahead.
  const isCacheExpired = (): boolean =>
    !cache || Math.abs(services.getTime() - cache.downloadedAt) >= REFRESH_INTERVAL_MS;
  const serverQuery = useQuery({
    queryKey: ['recipes', 'server'],
    queryFn: async () => {
      const recipes = await getData(api.GET('/recipes'));
      // On a full phone the downloaded list is still shown, and the previous cache stays.
      await writeRecipeCache(services, recipes).catch(() => undefined);
      queryClient.setQueryData(RECIPE_CACHE_QUERY_KEY, {
        recipes,
        downloadedAt: services.getTime(),
      });
      return recipes;
    },
    enabled: () => !cacheQuery.isPending && isCacheExpired(),
    staleTime: REFRESH_INTERVAL_MS,
  });

  return {
    recipes: serverQuery.data ?? cache?.recipes,
    isOffline: serverQuery.isError,
    // Joining a running request keeps two cache writes from overlapping.
    refreshRecipes: () => serverQuery.refetch({ cancelRefetch: false }),
  };
}
