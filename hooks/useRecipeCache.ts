import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { readRecipeCache, type RecipeCache } from '@/storage/recipeCache';

export const RECIPE_CACHE_QUERY_KEY = ['recipes', 'cache'];

/** The stored recipe collection. It can be large, so it is read only once a caller `needsRecipes`. */
export function useRecipeCache(needsRecipes: boolean): UseQueryResult<RecipeCache | null> {
  const services = useServices();
  return useQuery({
    queryKey: RECIPE_CACHE_QUERY_KEY,
    queryFn: () => readRecipeCache(services),
    staleTime: Infinity,
    enabled: needsRecipes,
  });
}
