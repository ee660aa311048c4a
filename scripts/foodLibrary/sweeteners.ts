import type { SourceFood } from './sourceFood';

const DRINK_GROUP = '1400';
/** Dairy, fruit, drinks, baked goods and sweets. */
const SWEETENED_GROUPS = new Set(['0100', '0900', DRINK_GROUP, '1800', '1900']);

const ASPARTAME = /(?<!without )aspartame/i;
/** Commonly made with aspartame, although the name does not suggest a sweetener. */
const UNDECLARED_ASPARTAME =
  /^Chewing gum|FIBER ONE Bran Cereal|SLIM.?FAST Shake Mix|artificial sweetener/i;
const OTHER_SWEETENER = /saccharin|sucralose|splenda|sorbitol|stevia/i;
const SUGAR_FREE =
  /sugar.?free|sugarless|no sugar|sugar substitute|artificial(ly)? sweet|dietetic/i;
const REDUCED_CALORIE = /(low|reduced).calorie|\bdiet\b|low carb/i;
const LIGHT_DRINK = /\b(zero|light|lite|reduced sugar|calorie.free)\b/i;
const SWEET_DRINK = /punch|juice drink/i;
/** Per 100 g. A drink that is sweet from sugar alone has 25 kcal or more. */
const MAX_DIET_DRINK_KCAL = 15;

/** USDA's phenylalanine value for Equal packets is the only one that includes the sweetener. */
export function isSweetenerIncluded(foodId: string): boolean {
  return foodId === '19337';
}

/** True for a food that names aspartame, and for a diet drink or sweet that names no sweetener. */
export function mayContainAspartame({ usdaName, group, kcal }: SourceFood): boolean {
  if (ASPARTAME.test(usdaName) || UNDECLARED_ASPARTAME.test(usdaName)) return true;
  if (!SWEETENED_GROUPS.has(group) || OTHER_SWEETENER.test(usdaName)) return false;
  if (usdaName.startsWith('Alcoholic')) return false;
  if (SUGAR_FREE.test(usdaName)) return true;
  // Reduced-calorie bread replaces flour with fiber and has no sweetener.
  if (REDUCED_CALORIE.test(usdaName)) return !/^(Bread|Rolls|Bagels)/.test(usdaName);
  if (group !== DRINK_GROUP) return false;
  return LIGHT_DRINK.test(usdaName) || (SWEET_DRINK.test(usdaName) && kcal <= MAX_DIET_DRINK_KCAL);
}
