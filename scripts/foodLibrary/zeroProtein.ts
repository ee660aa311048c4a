/** Grams per 100 g assumed where a label rounded the protein to 0. */
export const TRACE_PROTEIN_GRAMS = 0.25;

const PROTEIN_FREE_NAMES = [
  /^(USDA Commodity Food, )?(oil|shortening)\b/i,
  /^(Fat|Lard|Fish oil|Animal fat|Meat drippings|Vegetable oil,|Margarine-like shortening)/,
  /^(Sugars?,|Syrups, corn|Sweeteners?,|Salt,|Vinegar, distilled)/,
  /^Leavening agents, (baking soda|cream of tartar)/,
  /^(Beverages, |Babyfood, )?water\b|(spring|mineral|bottled) water|water, bottled/i,
  /^Alcoholic beverage, distilled/,
  /(?<!non-)carbonated(?!.*(chocolate|fruit))|soft drink|\bcola\b(?! company)|(energy|sports) drink(?!.*juice)/i,
];

/** Tells a true 0 g of protein (oil, sugar, salt, water, spirits, soft drinks) from label rounding. */
export function isProteinFree(usdaName: string): boolean {
  return PROTEIN_FREE_NAMES.some((pattern) => pattern.test(usdaName));
}
