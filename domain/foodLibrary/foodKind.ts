import { extractTerms } from '@/domain/foodSearch/terms';

/** The words that name each kind of food, and the USDA number prefixes that default to it. */
const KINDS = {
  fruit: ['apple pear peach plum apricot mango melon watermelon pineapple fruit', '09'],
  banana: ['banana plantain', ''],
  berry: ['cherry strawberry blueberry raspberry blackberry cranberry berry', ''],
  citrus: ['orange lemon lime grapefruit tangerine clementine satsuma', ''],
  grape: ['grape raisin', ''],
  vegetable: ['carrot potato tomato onion pepper squash cucumber vegetable mushroom', '11 31'],
  leaf: ['lettuce spinach cabbage kale greens', '02'],
  broccoli: ['broccoli cauliflower', ''],
  salad: ['salad coleslaw', ''],
  legume: ['bean pea lentil chickpea hummus tofu', '16'],
  nut: ['nut peanut almond cashew walnut', '12'],
  grain: ['rice pasta spaghetti macaroni noodle penne fusilli flour', '20'],
  bowl: ['soup cereal porridge oatmeal stew applesauce sauce puree pouch', '06 08 27'],
  bread: ['bread toast roll bun bagel croissant tortilla loaf', '18 28'],
  sandwich: ['sandwich wrap', ''],
  burger: ['burger hamburger cheeseburger', '21'],
  pizza: ['pizza', ''],
  cake: ['cake pie muffin cupcake brownie doughnut pancake waffle', ''],
  cookie: ['cookie biscuit cracker bar wafer', ''],
  snack: ['chip crisp popcorn pretzel fries', '25'],
  candy: ['candy chocolate sweets lollipop sugar jam jelly honey gummy', '19'],
  frozenDessert: ['sorbet sherbet popsicle pudding', ''],
  drink: ['juice soda cola lemonade drink smoothie nectar shake', '14'],
  water: ['water', ''],
  hotDrink: ['coffee tea latte', ''],
  milk: ['milk yogurt cream', '01'],
  cheese: ['cheese', ''],
  egg: ['egg omelet', ''],
  fat: ['oil butter margarine dressing mayonnaise', '04'],
  meat: ['beef pork lamb ham bacon sausage steak', '07 10 13 17 23'],
  poultry: ['chicken turkey', '05'],
  fish: ['fish salmon tuna shrimp', '15'],
  babyFood: ['formula', '03 33'],
} as const;

export type FoodKind = keyof typeof KINDS | 'formula' | 'other';

const LIBRARY_ID = /^(\d{2})\d{3}$/;
/** A cut's name, such as "Beef eye of round roll", says less than its USDA group. */
const GROUP_FIRST_KINDS: readonly (FoodKind | undefined)[] = ['meat', 'poultry', 'fish'];

const kindsByKey = new Map(
  Object.entries(KINDS).flatMap(([kind, keyLists]) =>
    extractTerms(keyLists.join(' ')).map((key) => [key, kind as FoodKind]),
  ),
);

/** Needs only what a logged entry stores, so that Today does not load the library. */
export function getFoodKind(foodId: string, name: string, isFormula: boolean): FoodKind {
  if (isFormula) return 'formula';
  const groupKind = kindsByKey.get(LIBRARY_ID.exec(foodId)?.[1] ?? '');
  if (groupKind && GROUP_FIRST_KINDS.includes(groupKind)) return groupKind;
  if (/\bice cream/i.test(name)) return 'frozenDessert';
  if (/nut butter/i.test(name)) return 'nut';

  // The last known word names the food: apple juice is a drink.
  const wordKinds = extractTerms(name.replace(/\d|\b(with|in)\b.*/g, ' ')).flatMap(
    (term) => kindsByKey.get(term) ?? [],
  );
  return wordKinds[wordKinds.length - 1] ?? groupKind ?? 'other';
}
