import type { AminoAcid } from '@/types/records';

import { getNameTokens, type SourceFood } from './sourceFood';
import { mayContainAspartame } from './sweeteners';

/** Running over a limit harms more than staying under it, so estimates lean high. */
export const UPPER_QUARTILE = 0.75;
const MIN_SAMPLE_COUNT = 2;
/** Below this, rounding dominates a food's ratio. */
const MIN_TRAINING_PROTEIN = 0.1;
const LEADING_WORD_COUNTS = [3, 2, 1, 0];
const LIBRARY_KEY = '';
const DAIRY_GROUP = '0100';
/** Most of their protein is milk's, which has twice the phenylalanine and leucine of coffee's. */
const MILK_COFFEE = /^Beverages, coffee.*(milk based|whitener|mocha)/;

type FoodIdentity = Pick<SourceFood, 'group' | 'usdaName'>;

/** Returns milligrams of one amino acid per gram of protein for a food. */
export type RatioEstimator = (food: FoodIdentity) => number;

/** Linear interpolation between the closest ranks; `fraction` is between 0 and 1. */
export function getQuantile(samples: readonly number[], fraction: number): number {
  const sortedSamples = [...samples].sort((left, right) => left - right);
  const position = fraction * (samples.length - 1);
  const lower = sortedSamples[Math.floor(position)];
  const upper = sortedSamples[Math.ceil(position)];
  if (lower === undefined || upper === undefined) {
    throw new Error('getQuantile requires at least one sample.');
  }
  return lower + (upper - lower) * (position % 1);
}

/** From the most specific (group and three leading words) to the whole library. */
function getSimilarityKeys({ group, usdaName }: FoodIdentity): string[] {
  if (MILK_COFFEE.test(usdaName)) return [DAIRY_GROUP, LIBRARY_KEY];
  const tokens = getNameTokens(usdaName);
  const keys = LEADING_WORD_COUNTS.map((count) => [group, ...tokens.slice(0, count)].join(' '));
  return [...new Set([...keys, LIBRARY_KEY])];
}

export function selectTrainingFoods(foods: SourceFood[], aminoAcid: AminoAcid): SourceFood[] {
  return foods.filter(
    (food) =>
      aminoAcid in food.aminoAcids &&
      food.protein >= MIN_TRAINING_PROTEIN &&
      !mayContainAspartame(food),
  );
}

export function getReportedRatio(food: SourceFood, aminoAcid: AminoAcid): number {
  return (food.aminoAcids[aminoAcid] ?? NaN) / food.protein;
}

/** Estimates a ratio as the `fraction` quantile among the most similar foods that report one. */
export function fitEstimator(
  foods: SourceFood[],
  aminoAcid: AminoAcid,
  fraction: number = UPPER_QUARTILE,
): RatioEstimator {
  const samplesByKey = new Map<string, number[]>();
  for (const food of selectTrainingFoods(foods, aminoAcid)) {
    for (const key of getSimilarityKeys(food)) {
      const samples = samplesByKey.get(key) ?? [];
      samples.push(getReportedRatio(food, aminoAcid));
      samplesByKey.set(key, samples);
    }
  }
  return (food) => {
    const samples = getSimilarityKeys(food)
      .map((key) => samplesByKey.get(key) ?? [])
      .find(({ length }) => length >= MIN_SAMPLE_COUNT);
    return getQuantile(samples ?? [], fraction);
  };
}
