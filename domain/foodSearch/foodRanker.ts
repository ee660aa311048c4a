import { findLibraryIndex, loadLibraryRows } from '@/domain/foodLibrary/foodLibrary';
import { decodeFood, type LibraryRow, ROW_COLUMNS } from '@/domain/foodLibrary/libraryRow';
import type { Food } from '@/types/food';
import { memoizeByIdentity } from '@/utils/memoizeByIdentity';

import { type FoodFilters, hasActiveFilter, matchesFilters } from './foodFilters';
import { loadLibrarySearchData } from './librarySearchData';
import type { Reading } from './queryParser';
import { createScorer, type MatchVisitor } from './scoring';
import type { SearchIndex } from './searchIndex';
import { createTopScores } from './topScores';

export const MAX_RESULT_COUNT = 60;
/** Exceeds every other score, the penalty for a retired food included. */
const PERSONAL_POINTS = 2000;
const POINTS_PER_USE = 4;
const MAX_USE_POINTS = 40;
const FREQUENT_USE_COUNT = 2;

export interface SearchProfile {
  /** The profile's own foods, and the catalog products that it keeps. */
  customFoods: readonly Food[];
  /** How often each food was logged lately, by food ID. */
  useCounts: ReadonlyMap<string, number>;
}

export interface SearchScope {
  customFilters: FoodFilters;
  /** null leaves the library out. */
  libraryFilters: FoodFilters | null;
}

export interface RankedFoods {
  foods: Food[];
  /** The best food only resembles what was typed. If false, no food in `foods` is of that kind. */
  isApproximate: boolean;
  /** The query says what the best food is, and does not just share words with it. */
  isNamed: boolean;
}

export type FoodRanker = (readings: Reading[], scope: SearchScope) => RankedFoods;

/** A food keeps its identity between queries, so that its row is not rendered again. */
const decodeSharedFood = memoizeByIdentity(decodeFood);

function matchesRow(filters: FoodFilters, row: LibraryRow | undefined): boolean {
  return (
    row !== undefined && matchesFilters(filters, row[ROW_COLUMNS.group], row[ROW_COLUMNS.protein])
  );
}

function getUsePoints(useCount: number, isCustom: boolean): number {
  const isPersonal = isCustom || useCount >= FREQUENT_USE_COUNT;
  return (isPersonal ? PERSONAL_POINTS : 0) + Math.min(useCount * POINTS_PER_USE, MAX_USE_POINTS);
}

/** `customIndex` has one document for each of `customFoods`. */
export function createFoodRanker(
  { customFoods, useCounts }: SearchProfile,
  customIndex: SearchIndex,
): FoodRanker {
  const rows = loadLibraryRows();
  const { scoreLibrary } = loadLibrarySearchData();
  const scoreCustomFoods = createScorer(customIndex);
  const libraryUsePoints = new Uint16Array(rows.length);
  useCounts.forEach((useCount, foodId) => {
    const rowIndex = findLibraryIndex(foodId);
    if (rowIndex >= 0) libraryUsePoints[rowIndex] = getUsePoints(useCount, false);
  });

  // A result's key is its row index, and custom foods are numbered after the last row.
  function getFood(key: number): Food | undefined {
    const row = rows[key];
    return row ? decodeSharedFood(row) : customFoods[key - rows.length];
  }

  return (readings, { customFilters, libraryFilters }) => {
    const isFiltered = libraryFilters !== null && hasActiveFilter(libraryFilters);
    const topScores = createTopScores(MAX_RESULT_COUNT);
    const isExactByKey = new Uint8Array(rows.length + customFoods.length);
    const isNamedByKey = new Uint8Array(isExactByKey.length).fill(1, rows.length);

    for (const { interpretation, isApproximate, isSynonym } of readings) {
      const visitLibraryFood: MatchVisitor = (rowIndex, score, isNameMatch, isNamed) => {
        if (isFiltered && !matchesRow(libraryFilters, rows[rowIndex])) return;
        if (!isApproximate) isExactByKey[rowIndex] = 1;
        if (isNamed || isSynonym) isNamedByKey[rowIndex] = 1;
        // "milk" should not lead with the mashed potatoes "with milk" that the profile often eats.
        topScores.add(rowIndex, isNameMatch ? score + (libraryUsePoints[rowIndex] ?? 0) : score);
      };
      const visitCustomFood: MatchVisitor = (foodIndex, score) => {
        const food = customFoods[foodIndex];
        if (!food || !matchesFilters(customFilters, food.group, food.per100g.protein)) return;
        const key = rows.length + foodIndex;
        if (!isApproximate) isExactByKey[key] = 1;
        topScores.add(key, score + getUsePoints(useCounts.get(food.id) ?? 0, true));
      };
      if (libraryFilters) scoreLibrary(interpretation, visitLibraryFood);
      scoreCustomFoods(interpretation, visitCustomFood);
    }

    const keys = topScores.listKeys();
    const [bestKey = -1] = keys;
    const isApproximate = !isExactByKey[bestKey];
    const shownKeys = isApproximate ? keys : keys.filter((key) => isExactByKey[key]);
    return {
      foods: shownKeys.flatMap((key) => getFood(key) ?? []),
      isApproximate,
      isNamed: isNamedByKey[bestKey] === 1,
    };
  };
}
