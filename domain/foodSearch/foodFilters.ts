import type { FoodGroupCode } from '@/constants/foodGroups';

/** Grams per 100 g up to which the low-protein filter keeps a food. */
export const LOW_PROTEIN_GRAMS = 2;

export interface FoodFilters {
  /** null keeps every group. */
  group: FoodGroupCode | null;
  isLowProtein: boolean;
}

export const NO_FILTERS: FoodFilters = { group: null, isLowProtein: false };

export function hasActiveFilter({ group, isLowProtein }: FoodFilters): boolean {
  return group !== null || isLowProtein;
}

export function matchesFilters(
  filters: FoodFilters,
  group: string | null,
  protein: number,
): boolean {
  return (
    (filters.group === null || filters.group === group) &&
    (!filters.isLowProtein || protein <= LOW_PROTEIN_GRAMS)
  );
}
