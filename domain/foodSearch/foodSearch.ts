import { findLibraryIndex, loadLibraryRows } from '@/domain/foodLibrary/foodLibrary';
import { decodeFood, type LibraryRow, ROW_COLUMNS } from '@/domain/foodLibrary/libraryRow';
import type { Food } from '@/types/food';
import { memoizeByIdentity } from '@/utils/memoizeByIdentity';

import { type FoodFilters, hasActiveFilter, matchesFilters, NO_FILTERS } from './foodFilters';
import { loadLibrarySearchData } from './librarySearchData';
import { type Interpretation, interpretLoosely, interpretQuery, type Lexicon } from './queryParser';
import { splitQuery } from './queryWords';
import { createScorer, type MatchVisitor } from './scoring';
import { createSearchIndex } from './searchIndex';
import { createTopScores } from './topScores';
import { createVocabulary } from './vocabulary';

export const MAX_RESULT_COUNT = 60;
/** Exceeds every other score, the penalty for a retired food included. */
const PERSONAL_POINTS = 2000;
const POINTS_PER_USE = 4;
const MAX_USE_POINTS = 40;
const FREQUENT_USE_COUNT = 2;

export interface SearchProfile {
  customFoods: readonly Food[];
  /** How often each food was logged lately, by food ID. */
  useCounts: ReadonlyMap<string, number>;
}

export interface SearchOptions {
  filters?: FoodFilters;
  isCustomOnly?: boolean;
}

export interface SearchResult {
  foods: Food[];
  /** No food matched every word, so `foods` match all words but one. */
  isApproximate: boolean;
}

/** A food keeps its identity between queries, so that its row is not rendered again. */
const decodeSharedFood = memoizeByIdentity(decodeFood);

/** With an empty query, lists the plainest foods that pass the filters. */
export type FoodSearch = (query: string, options?: SearchOptions) => SearchResult;

interface SearchScope {
  customFilters: FoodFilters;
  /** null leaves the library out. */
  libraryFilters: FoodFilters | null;
}

function matchesRow(filters: FoodFilters, row: LibraryRow | undefined): boolean {
  return (
    row !== undefined && matchesFilters(filters, row[ROW_COLUMNS.group], row[ROW_COLUMNS.protein])
  );
}

function getUsePoints(useCount: number, isCustom: boolean): number {
  const isPersonal = isCustom || useCount >= FREQUENT_USE_COUNT;
  return (isPersonal ? PERSONAL_POINTS : 0) + Math.min(useCount * POINTS_PER_USE, MAX_USE_POINTS);
}

/** Loads the library if needed, and indexes the profile's own foods beside it. */
export function createFoodSearch({ customFoods, useCounts }: SearchProfile): FoodSearch {
  const rows = loadLibraryRows();
  const { scoreLibrary, vocabulary, synonyms } = loadLibrarySearchData();
  const customIndex = createSearchIndex(
    customFoods.map(({ name, description }) => ({
      name,
      subject: name,
      category: '',
      keywords: description,
      prior: 0,
    })),
  );
  const scoreCustomFoods = createScorer(customIndex);
  const lexicon: Lexicon = {
    vocabularies: [vocabulary, createVocabulary(customIndex.terms)],
    synonyms,
  };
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

  function findFoods(interpretations: Interpretation[], scope: SearchScope): Food[] {
    const { customFilters, libraryFilters } = scope;
    const isFiltered = libraryFilters !== null && hasActiveFilter(libraryFilters);
    const topScores = createTopScores(MAX_RESULT_COUNT);

    const visitLibraryFood: MatchVisitor = (rowIndex, score, isNameMatch) => {
      if (isFiltered && !matchesRow(libraryFilters, rows[rowIndex])) return;
      // "milk" should not lead with the mashed potatoes "with milk" that the profile often eats.
      topScores.add(rowIndex, isNameMatch ? score + (libraryUsePoints[rowIndex] ?? 0) : score);
    };
    const visitCustomFood: MatchVisitor = (foodIndex, score) => {
      const food = customFoods[foodIndex];
      if (!food || !matchesFilters(customFilters, food.group, food.per100g.protein)) return;
      topScores.add(
        rows.length + foodIndex,
        score + getUsePoints(useCounts.get(food.id) ?? 0, true),
      );
    };

    for (const interpretation of interpretations) {
      if (libraryFilters) scoreLibrary(interpretation, visitLibraryFood);
      scoreCustomFoods(interpretation, visitCustomFood);
    }
    return topScores.listKeys().flatMap((key) => getFood(key) ?? []);
  }

  return (query, { filters = NO_FILTERS, isCustomOnly = false } = {}) => {
    const { words, isLowProtein } = splitQuery(query);
    const hasOnlySymbols = words.length === 0 && !isLowProtein && query.trim() !== '';
    if (hasOnlySymbols) return { foods: [], isApproximate: false };

    // A specialty "low protein" bread of the profile's own may exceed the filter's threshold.
    const libraryFilters = { ...filters, isLowProtein: filters.isLowProtein || isLowProtein };
    const scope = { customFilters: filters, libraryFilters: isCustomOnly ? null : libraryFilters };
    const foods = findFoods(interpretQuery(words, lexicon), scope);
    if (foods.length > 0) return { foods, isApproximate: false };

    return { foods: findFoods(interpretLoosely(words, lexicon), scope), isApproximate: true };
  };
}
