import type { SourceFood } from './sourceFood';

const PROTEIN_FREE_NAMES = [
  /^(USDA Commodity Food, )?(oil|shortening)\b/i,
  /^(Fat|Lard|Fish oil|Animal fat|Meat drippings|Vegetable oil,|Margarine-like shortening)/,
  /^(Sugars?,|Syrups, corn|Sweeteners?,|Salt,|Vinegar,|Salad dressing, .*vinegar and oil)/,
  /^Leavening agents, (baking soda|cream of tartar)/,
  /^(Beverages, |Babyfood, )?water\b|(spring|mineral|bottled) water|water, bottled/i,
  /^Alcoholic beverage, (distilled|creme de menthe)/,
  /(?<!non-)carbonated(?!.*(chocolate|fruit))|soft drink|\bcola\b(?! company)|(energy|sports) drink(?!.*juice)/i,
  /gatorade|powerade|propel|vitamin water|electrolyte solution|flavor(ed)? drink(?!.*(juice|milk))/i,
  /\btea\b.*(brewed|ready.to.drink)/i,
];

const PROTEIN_INGREDIENT =
  /bread|\bbuns?\b|bagel|hoagie|muffin|whole grain|chocolate|yogurt|taco seasoning/i;
/** Per 100 g. A food with less energy is mostly water, where a trace of protein is plausible. */
const MIN_DENSE_FOOD_KCAL = 150;
const MAX_MISSING_PROTEIN_GRAMS = 0.05;

/** Tells a true 0 g of protein (oil, sugar, salt, water, spirits, soft drinks, tea) from label rounding. */
export function isProteinFree(usdaName: string): boolean {
  return PROTEIN_FREE_NAMES.some((pattern) => pattern.test(usdaName));
}

/**
 * True for a food made of grain, cocoa or milk that lists no protein: a data entry error, or a
 * serving so small that its label rounds several grams per 100 g to 0.
 */
export function isProteinMissing({ usdaName, kcal, protein }: SourceFood): boolean {
  return (
    protein <= MAX_MISSING_PROTEIN_GRAMS &&
    kcal >= MIN_DENSE_FOOD_KCAL &&
    PROTEIN_INGREDIENT.test(usdaName) &&
    !isProteinFree(usdaName)
  );
}
