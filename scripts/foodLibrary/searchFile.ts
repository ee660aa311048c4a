import type { LibrarySearchFile } from '@/domain/foodSearch/librarySearchData';
import type { Synonym } from '@/domain/foodSearch/queryParser';
import { createSearchIndex } from '@/domain/foodSearch/searchIndex';
import { extractTerms } from '@/domain/foodSearch/terms';
import type { Food } from '@/types/food';

import { createDisplayName } from './displayName';
import { getPlainnessPoints, selectCommonFoods } from './searchPriors';
import type { SourceFood } from './sourceFood';
import { createSpellings } from './spellings';
import { readTableLines } from './tableFile';

/** USDA also stores purchasing codes in the common name. */
const PURCHASING_CODE = /commodity|URMIS|IMPS|NDB|recipe no/i;

const SEARCHABLE_CATEGORY = /^(Cereals(?= ready)|(Fish|Nuts|Seeds|Candies|Melons)(?=,))/;
/** A literal match wins a tie with a synonym, and more than a tie when USDA uses the phrase too. */
const SYNONYM_QUALITY = 0.97;
const AMBIGUOUS_SYNONYM_QUALITY = 0.88;

function readSynonyms(foods: Food[]): LibrarySearchFile['synonyms'] {
  const nameTermLists = foods.filter(({ brand }) => !brand).map(({ name }) => extractTerms(name));
  const synonymsByFirstTerm = new Map<string, Synonym[]>();
  for (const line of readTableLines('synonyms.txt')) {
    const isApproximate = line.includes('~');
    const [phrases = [], replacements = []] = line
      .split(/[=~]/)
      .map((side) => side.split(',').map(extractTerms));
    for (const phrase of phrases) {
      const [firstTerm = ''] = phrase;
      const synonyms = synonymsByFirstTerm.get(firstTerm) ?? [];
      const isAmbiguous = nameTermLists.some((terms) =>
        phrase.every((term) => terms.includes(term)),
      );
      const quality = isAmbiguous ? AMBIGUOUS_SYNONYM_QUALITY : SYNONYM_QUALITY;
      synonyms.push(
        ...replacements.map((replacement) => ({ phrase, replacement, quality, isApproximate })),
      );
      synonymsByFirstTerm.set(firstTerm, synonyms);
    }
  }
  return [...synonymsByFirstTerm];
}

/** `foods` and `sourceFoods` are parallel arrays. */
export function createSearchFile(foods: Food[], sourceFoods: SourceFood[]): LibrarySearchFile {
  const commonFoodPoints = selectCommonFoods(foods);
  const documents = foods.map((food, foodIndex) => {
    const {
      usdaName = '',
      commonName = '',
      isInDietarySurvey = false,
    } = sourceFoods[foodIndex] ?? {};
    const points =
      getPlainnessPoints(food, isInDietarySurvey) + (commonFoodPoints.get(food.id) ?? 0);
    return {
      name: food.name,
      subject: createDisplayName(usdaName).subject,
      category: usdaName.match(SEARCHABLE_CATEGORY)?.[0] ?? '',
      keywords: [
        food.description,
        usdaName,
        PURCHASING_CODE.test(commonName) ? '' : commonName,
      ].join(),
      prior: Math.round(points * 10) / 10,
    };
  });
  return {
    index: createSearchIndex(documents),
    synonyms: readSynonyms(foods),
    spellings: createSpellings(foods, documents),
  };
}
