import type { SourceFood } from './sourceFood';

const DRINK_GROUP = '1400';
/** Dairy, fruit, drinks, baked goods and sweets. */
const SWEETENED_GROUPS = new Set(['0100', '0900', DRINK_GROUP, '1800', '1900']);

const ASPARTAME = /(?<!without )aspartame/i;
const OTHER_SWEETENER = /saccharin|sucralose|splenda|sorbitol|stevia/i;
const SUGAR_FREE =
  /sugar.?free|sugarless|no sugar|sugar substitute|artificial(ly)? sweet|dietetic/i;
const REDUCED_CALORIE = /(low|reduced).calorie|\bdiet\b/i;
const LIGHT_DRINK = /\b(zero|light|lite|low carb|reduced sugar|calorie.free)\b/i;

/** USDA's phenylalanine value for Equal packets is the only one that includes the sweetener. */
export function isSweetenerIncluded(foodId: string): boolean {
  return foodId === '19337';
}

/** True for a food that names aspartame, and for a diet drink or sweet that names no sweetener. */
export function mayContainAspartame({
  usdaName,
  group,
}: Pick<SourceFood, 'usdaName' | 'group'>): boolean {
  if (ASPARTAME.test(usdaName)) return true;
  if (!SWEETENED_GROUPS.has(group) || OTHER_SWEETENER.test(usdaName)) return false;
  if (SUGAR_FREE.test(usdaName)) return true;
  // Reduced-calorie bread replaces flour with fiber and has no sweetener.
  if (REDUCED_CALORIE.test(usdaName)) return !/^(Bread|Rolls|Bagels)/.test(usdaName);
  return group === DRINK_GROUP && LIGHT_DRINK.test(usdaName) && !/^Alcoholic/.test(usdaName);
}
