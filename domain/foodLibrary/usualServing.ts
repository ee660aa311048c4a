import type { Food } from '@/types/food';
import type { Serving } from '@/types/records';

/** In order of preference. */
const USUAL_LABELS = [
  /\bmedium\b/,
  /^1 (slice|piece|bar|item|serving|fruit|can|container|bottle|jar|large|small)\b/,
  /^1 (?!cup|tbsp|tsp|fl oz|cubic|oz|quart|pint)/,
  /^(1|1\/2|3\/4|1\/4) cup/,
  /^1 tbsp/,
];
/** Above either bound, a measure such as a cup of butter or a whole melon is no serving. */
const MAX_SERVING_KCAL = 450;
const MAX_SERVING_GRAMS = 380;
/** Below this, a cup is the better measure: nobody eats one grape or one floret. */
const MIN_PIECE_GRAMS = 15;
/** An allowance of more servings than this is more than anyone eats of one food. */
const MAX_REALISTIC_SERVING_COUNT = 2;
const DEFAULT_SERVING_GRAMS = 100;

/** The serving that one person usually has: a custom food's first, or the likeliest of USDA's. */
export function getUsualServing({ source, servings, per100g }: Food): Serving | undefined {
  if (source === 'custom') return servings[0];
  const candidates = servings.filter(
    ({ grams }) =>
      grams <= MAX_SERVING_GRAMS && ((per100g.kcal ?? 0) * grams) / 100 <= MAX_SERVING_KCAL,
  );
  const findUsual = (options: Serving[]): Serving | undefined =>
    USUAL_LABELS.flatMap((pattern) => options.filter(({ label }) => pattern.test(label)))[0];
  const largeCandidates = candidates.filter(({ grams }) => grams >= MIN_PIECE_GRAMS);
  return findUsual(largeCandidates) ?? findUsual(candidates) ?? candidates[0];
}

/** False for an allowance such as "up to 3 kg of apples", which tells a reader nothing. */
export function isRealisticAmount(grams: number, serving: Serving | undefined): boolean {
  const servingGrams = Math.max(serving?.grams ?? 0, DEFAULT_SERVING_GRAMS);
  return grams <= MAX_REALISTIC_SERVING_COUNT * servingGrams;
}
