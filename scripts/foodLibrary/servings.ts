import type { Serving } from '@/types/records';

const MAX_SERVING_COUNT = 6;
const MAX_SERVING_GRAMS = 1000;
const FRACTIONS: Record<string, string> = {
  '0.12': '1/8',
  '0.125': '1/8',
  '0.13': '1/8',
  '0.167': '1/6',
  '0.17': '1/6',
  '0.2': '1/5',
  '0.25': '1/4',
  '0.33': '1/3',
  '0.333': '1/3',
  '0.5': '1/2',
  '0.66': '2/3',
  '0.667': '2/3',
  '0.67': '2/3',
  '0.75': '3/4',
};
/** The portion screen offers plain weights itself, and nobody serves a purchasing yield. */
const UNUSABLE_LABEL = /^[\d.]+ (oz|ounces?|lb|g|grams?)$|yield from 1 lb|yields$|recipe yield/i;
const LONG_LABEL_LENGTH = 24;
/** The least and the most that one measure of any food weighs. Ounces allow for bone and cooking loss. */
const MEASURE_GRAMS: Record<string, [minimum: number, maximum: number]> = {
  tsp: [0, 9],
  tbsp: [0, 25],
  'fl oz': [15, 42],
  oz: [15, 33],
};

/** False when the weight contradicts the label's measure, as in "5 fl oz" of 30 g. */
function matchesMeasure(label: string, grams: number): boolean {
  const [, numerator, denominator = '1', measure = ''] =
    /^([\d.]+)(?:\/(\d+))? (tsp|tbsp|fl oz|oz)\b/.exec(label) ?? [];
  const range = MEASURE_GRAMS[measure];
  if (!range) return true;
  const measureGrams = (grams * Number(denominator)) / Number(numerator);
  return measureGrams >= range[0] && measureGrams <= range[1];
}

function formatLabel(usdaLabel: string): string {
  const label = usdaLabel
    .replace(/,?\s*\(?(1 )?NLEA serving[^)]*\)|,?\s*\(yield from[^)]*\)?/gi, '')
    .replace(/NLEA serving/i, 'serving')
    .replace(/,? (without|excluding) refuse/, '')
    .replace(/^[\d.]+/, (quantity) => FRACTIONS[Number(quantity)] ?? String(Number(quantity)))
    .replace(/^1 serving,? (?=\d)/, '')
    .replace(/\b([a-z]+),? \1\b/, '$1')
    .replace(/,? \(?1 serving\)?$/, '')
    .replace(/\btablespoons?\b/i, 'tbsp')
    .replace(/\bteaspoons?\b/i, 'tsp')
    .replace(/,\s*\(/g, ' (');
  // The dimensions in parentheses do not fit on a chip.
  const shortLabel = label.length > LONG_LABEL_LENGTH ? label.replace(/\s*\(.*$/, '') : label;
  return shortLabel.replace(/\s+/g, ' ').replace(/[, ]+$/, '');
}

/** Returns short household measures without repeated labels or weights. Earlier entries win. */
export function cleanServings(usdaServings: Serving[]): Serving[] {
  const servings: Serving[] = [];
  for (const { label: usdaLabel, grams } of usdaServings) {
    const trimmedLabel = usdaLabel.replace(/\s+/g, ' ').trim();
    const label = formatLabel(trimmedLabel);
    const isUsable =
      grams >= 0.1 &&
      grams <= MAX_SERVING_GRAMS &&
      matchesMeasure(label, grams) &&
      /^[1-9].*[a-z]|^0\.\d.*[a-z]/i.test(label) &&
      ![trimmedLabel, label].some((text) => UNUSABLE_LABEL.test(text));
    const isRepeated = servings.some(
      (serving) => serving.label === label || Math.abs(serving.grams - grams) < 0.1,
    );
    if (isUsable && !isRepeated) servings.push({ label, grams: Math.round(grams * 10) / 10 });
  }
  return servings.slice(0, MAX_SERVING_COUNT);
}
