import type { Serving } from '@/types/records';
import { parseNumber } from '@/utils/parseNumber';
import { roundDecimal } from '@/utils/rounding';
import { MILLILITERS_PER_FLUID_OUNCE } from '@/utils/units';

const BEVERAGE_GROUP = '1400';
/** Milk-based foods and frozen desserts have fluid-ounce measures too, and are weighed. */
const LIQUID_NAME =
  /^(milk|soymilk|rice (drink|milk)|buttermilk|goat milk|kefir|eggnog|water|cream, (fluid|half and half)|whey, \w+, fluid|(infant|child|toddler) formula|lemonade|limeade|tea|babyfood, water|fluid replacement|silk .* creamer|lemon juice)\b|\b(juices?|soymilk|nectar|beverage|drink|smoothie|shakes?|broth|bouillon|coconut (milk|water))(,|$| \(| (drink|blend|cocktail|beverage|with low fat yogurt))/i;
const SOLID_NAME =
  /\b(powder|dry|dried|dehydrated|cubes?|granules|bars?|undiluted|condensed|ice|pops?|ham|jams|in (\w+ )*(juice|broth)|with (\w+ )*broth|juice pack|chocolate (bar|candy))\b/i;
const PREPARED_NAME = /\b(prepared|(?<!not )reconstituted|diluted|ready.to.(drink|feed))\b/i;
/** Without a volume measure, nothing else shows that these are not poured as they are. */
const UNMIXED_NAME = /\b(mix|instant|frozen|syrup|dessert|treats|breakfast type)/i;
const SHAKE_NAME = /\bshakes?\b/i;
/** USDA's volume measures, the most exact first, with their sizes in mL. */
const MEASURES: [quantity: RegExp, milliliters: number][] = [
  [/([\d.]+) (?:fl|fluid) oz/, MILLILITERS_PER_FLUID_OUNCE],
  [/^([\d.]+) ml\b/i, 1],
  [/^([\d./]+) cup\b/i, 8 * MILLILITERS_PER_FLUID_OUNCE],
  [/^([\d./]+) tbsp\b/, MILLILITERS_PER_FLUID_OUNCE / 2],
];
/** From spirits to liquid concentrates, in g per mL. Any other figure describes a powder or foam. */
const DENSITY_RANGE = { min: 0.9, minOfShake: 0.65, max: 1.25 };
/** The median of the measured liquids, and water's. */
const ASSUMED_DENSITIES = { drink: 1.03, water: 1 };
const WATER_NAME = /^(babyfood, water|tea)\b|\b(spring|mineral bottled) water|tea, \w+, brewed/i;

function isLiquid(usdaName: string, group: string | null): boolean {
  if (group !== BEVERAGE_GROUP && !LIQUID_NAME.test(usdaName)) return false;
  return !SOLID_NAME.test(usdaName) || PREPARED_NAME.test(usdaName);
}

function listDensities(
  servings: readonly Serving[],
  measure: RegExp,
  milliliters: number,
): number[] {
  return servings.flatMap(({ label, grams }) => {
    const text = measure.exec(label)?.[1] ?? '';
    const quantity = parseNumber(text, { decimalSeparator: '.', allowsFraction: true });
    return quantity ? grams / (quantity * milliliters) : [];
  });
}

/** Grams per mL of a library liquid, from USDA's volume measures if it has any. Null for a solid. */
export function getLibraryDensity(
  usdaName: string,
  group: string | null,
  servings: readonly Serving[],
): number | null {
  if (!isLiquid(usdaName, group)) return null;
  const densities = MEASURES.flatMap((measure) => listDensities(servings, ...measure));
  if (densities.length === 0) {
    if (UNMIXED_NAME.test(usdaName) && !PREPARED_NAME.test(usdaName)) return null;
    return ASSUMED_DENSITIES[WATER_NAME.test(usdaName) ? 'water' : 'drink'];
  }
  const min = SHAKE_NAME.test(usdaName) ? DENSITY_RANGE.minOfShake : DENSITY_RANGE.min;
  const density = densities.find((value) => value >= min && value <= DENSITY_RANGE.max);
  return density === undefined ? null : roundDecimal(density, 4);
}
