import type { Food } from '@/types/food';

import { type FoodFilters, LOW_PROTEIN_GRAMS, NO_FILTERS } from './foodFilters';
import { createFoodRanker, type SearchProfile, type SearchScope } from './foodRanker';
import { loadLibrarySearchData } from './librarySearchData';
import { interpretLoosely, interpretQuery, isKnownWord, type Lexicon } from './queryParser';
import { splitQuery } from './queryWords';
import { createSearchIndex } from './searchIndex';
import { findSpecialtyName, type SpecialtyKind, type SpecialtyName } from './specialtyProducts';
import { createSpellChecker } from './spelling';
import { extractTerms, splitWords, stemWord } from './terms';
import { createVocabulary } from './vocabulary';

const MAX_CORRECTION_COUNT = 6;
/** After "low protein", these ask to browse the library and name no specialty product. */
const CATEGORY_WORD = /^(food|snack|fruit|veg|veggi|vegetable|drink|sweets|candi|treat)$/;

/** Foods that are sold in substitutes, named after what they are made of. */
const STAPLE_WORD = /^(milk|cheese|yogurt|butter|cream|flour|bread|pasta|noodle|rice)$/;

export interface SearchOptions {
  filters?: FoodFilters;
  isCustomOnly?: boolean;
}

export interface SearchResult {
  foods: Food[];
  /** `closest`: the foods lack a word of the query, or stand in for a brand or a food. */
  match: 'exact' | 'corrected' | 'closest' | 'none';
  /** The words that were searched for in place of misspelled ones. */
  correctedQuery?: string;
  /** The query names a formula or a low-protein product. `foods` has only the profile's own. */
  specialty?: { kind: SpecialtyKind; ordinaryFoods: Food[] };
}

/** With an empty query, lists the plainest foods that pass the filters. */
export type FoodSearch = (query: string, options?: SearchOptions) => SearchResult;

const NO_RESULT: SearchResult = { foods: [], match: 'none' };

function startsBrandOrName({ brand, name }: Food, words: string[]): boolean {
  const query = words.map(stemWord).join(' ');
  return [name, `${brand ?? ''} ${name}`].some((text) =>
    extractTerms(text).join(' ').startsWith(query),
  );
}

/** The words are in the food's text in order, as in "gluten free", and not scattered through it. */
function isDescribedBy(food: Food, words: string[]): boolean {
  if (startsBrandOrName(food, words)) return true;
  const text = splitWords(`${food.name} ${food.description} ${food.usdaName}`).join(' ');
  return ` ${text}`.includes(` ${words.join(' ')}`);
}

/** "Oat milk" asks for a milk, and oatmeal "with whole milk" only contains some. */
function hasStapleAsIngredient({ name, usdaName }: Food, words: string[]): boolean {
  const staple = stemWord(words.at(-1) ?? '');
  if (words.length !== 2 || !STAPLE_WORD.test(staple)) return false;
  const [category = ''] = (usdaName ?? name).split(',');
  const isSubject = [name, category].some((text) => extractTerms(text).at(-1) === staple);
  return !isSubject && extractTerms(usdaName ?? '').includes(staple);
}

/** Loads the library if needed, and indexes the profile's own foods beside it. */
export function createFoodSearch(profile: SearchProfile): FoodSearch {
  const { vocabulary, synonyms, suggestWords } = loadLibrarySearchData();
  const customIndex = createSearchIndex(
    profile.customFoods.map(({ name, description }) => ({
      name,
      subject: name,
      category: '',
      keywords: description,
      prior: 0,
    })),
  );
  const rankFoods = createFoodRanker(profile, customIndex);
  const lexicon: Lexicon = {
    vocabularies: [vocabulary, createVocabulary(customIndex.terms)],
    synonyms,
  };
  const suggestCustomWords = createSpellChecker(() =>
    profile.customFoods
      .flatMap(({ name, description }) => splitWords(`${name} ${description}`))
      .map((word) => ({ term: stemWord(word), word, isCommon: true })),
  );

  /** The likeliest spellings of the query. A word is corrected only when no term begins with it. */
  function listCorrections(words: string[]): string[][] {
    if (words.every((word) => isKnownWord(word, lexicon))) return [];
    return words.reduce<string[][]>(
      (corrections, word) => {
        const spellings = isKnownWord(word, lexicon)
          ? [word]
          : [...suggestCustomWords(word), ...suggestWords(word)];
        return corrections
          .flatMap((start) => spellings.map((spelling) => [...start, spelling]))
          .slice(0, MAX_CORRECTION_COUNT);
      },
      [[]],
    );
  }

  function findEveryWord(words: string[], scope: SearchScope): SearchResult | null {
    const { foods, isApproximate, isNamed } = rankFoods(interpretQuery(words, lexicon), scope);
    if (foods[0]) {
      const isSameFood = isNamed && !hasStapleAsIngredient(foods[0], words);
      const isExact = !isApproximate && (isSameFood || isDescribedBy(foods[0], words));
      return { foods, match: isExact ? 'exact' : 'closest' };
    }

    for (const correction of listCorrections(words)) {
      const ranked = rankFoods(interpretQuery(correction, lexicon), scope);
      const [food] = ranked.foods;
      if (!food || !(ranked.isNamed || startsBrandOrName(food, correction))) continue;
      const match = ranked.isApproximate ? 'closest' : 'corrected';
      return { foods: ranked.foods, match, correctedQuery: correction.join(' ') };
    }
    return null;
  }

  function findFoods(words: string[], scope: SearchScope): SearchResult {
    const result = findEveryWord(words, scope);
    if (result) return result;
    const readings = [words, ...listCorrections(words).slice(0, 1)].flatMap((spelling) =>
      interpretLoosely(spelling, lexicon),
    );
    const { foods } = rankFoods(readings, scope);
    return foods.length > 0 ? { foods, match: 'closest' } : NO_RESULT;
  }

  /** "Low protein bread" is a product of its own, but "low protein apple" is an apple. */
  function findLowProteinName(words: string[], scope: SearchScope): SpecialtyName | null {
    if (words.every((word) => CATEGORY_WORD.test(stemWord(word)))) return null;
    const [food] = findFoods(words, scope).foods.filter(({ source }) => source === 'library');
    const isNaturallyLow = food !== undefined && food.per100g.protein <= LOW_PROTEIN_GRAMS;
    return isNaturallyLow ? null : { kind: 'lowProtein', otherWords: words };
  }

  return (query, { filters = NO_FILTERS, isCustomOnly = false } = {}) => {
    const { words, isLowProtein } = splitQuery(query);
    if (words.length === 0 && !isLowProtein && query.trim() !== '') return NO_RESULT;

    const customScope = { customFilters: filters, libraryFilters: null };
    if (isCustomOnly) return findFoods(words, customScope);

    const scope = { customFilters: filters, libraryFilters: filters };
    const specialtyName =
      findSpecialtyName(words, (word) => isKnownWord(word, { vocabularies: [vocabulary] })) ??
      (isLowProtein ? findLowProteinName(words, scope) : null);
    if (!specialtyName) {
      const libraryFilters = { ...filters, isLowProtein: filters.isLowProtein || isLowProtein };
      return findFoods(words, { ...scope, libraryFilters });
    }

    const { kind, otherWords } = specialtyName;
    const hasOrdinaryForm = kind === 'lowProtein' && otherWords.length > 0;
    const ordinaryFoods = hasOrdinaryForm
      ? findFoods(otherWords, scope).foods.filter(({ source }) => source === 'library')
      : [];
    const ownResult = findEveryWord(words, customScope) ?? NO_RESULT;
    return { ...ownResult, specialty: { kind, ordinaryFoods } };
  };
}
