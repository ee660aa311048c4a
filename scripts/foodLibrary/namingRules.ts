/** Vocabulary for turning USDA's "Category, kind, state" names into names as people say them. */

function createAlternation(alternatives: string): RegExp {
  return new RegExp(`^(?:${alternatives.trim().replace(/\s*\n\s*/g, '|')})$`, 'i');
}

/** Applied to the whole name, in order, for families that the general rules would misname. */
export const REWRITES: [RegExp, string][] = [
  [/\s*\((includes? |may (have been previously frozen|contain additives))[^)]*\)/gi, ''],
  [/, Product Code.*$|, analyzed .*$/i, ''],
  [/; /g, ', '],
  [/, without added ascorbic acid|, all areas/, ''],
  [/separable lean/, 'lean'],
  [
    /\bcooked, (?=boiled|roasted|baked|broiled|braised|grilled|fried|pan-|stewed|simmered|steamed|scrambled|poached|hard-boiled)/,
    '',
  ],
  [/boiled, drained/, 'boiled'],
  [/^USDA Commodity (?!Food)/, 'USDA Commodity, '],
  [/KASHI U$/, 'U cereal'],
  [/^Cheese, pasteurized process, (\w+)/, 'Cheese, $1, pasteurized process'],
  [/^Plums, dried \(prunes\)/, 'Prunes, dried plums'],
  [/^Bread, french or vienna/, 'Bread, French, Vienna'],
  [/^Cheesecake (?=commercially|prepared)/, 'Cheesecake, '],
  [/^Sweetener, syrup, agave/, 'Agave syrup, sweetener'],
  [/^Sweetener, (herbal extract powder) from Stevia leaf/, 'Stevia sweetener, $1'],
  [/^Side dishes, /, ''],
  [/^Snacks, corn-based, extruded, ([^,]+)/, 'Snacks, corn $1, extruded'],
  [
    /^Fast foods, vanilla, light, soft-serve ice cream/,
    'Fast foods, soft-serve ice cream, vanilla, light',
  ],
  [/^P ?REGO Pasta,/, 'PREGO, pasta sauce,'],
  [/^SPAGHETTIOS, (?=Spaghetti)/, ''],
  [/^Beverages, GEROLSTEINER.*/, 'Mineral water, GEROLSTEINER, sparkling, bottled'],
  [/^Fast Food, Pizza Chain, /i, 'Fast food, '],
  [/^Toaster Pastries, KELLOGG, /, ''],
  [/^Babyfood, (cereal|juice), ([a-z -]+?)(?=,|$)(?<!with.*)/, 'Babyfood, $2 $1'],
  [/^(Pork|Beef|Lamb|Veal), (.*) \((chops|roasts|ribs|steaks?)\)/, '$1, $2 $3'],
  [/^(Beef|Lamb|Veal), ([a-z, ]+), (steak|roast)\b/, '$1, $2 $3'],
  [/^Turkey from whole/, 'Turkey, from whole'],
  [/^Margarine-like,/, 'Margarine-like spread,'],
  [/^Sausage, egg and cheese/, 'Sausage egg and cheese'],
  [/^Vegetables, mixed/, 'Mixed vegetables'],
  [/^Fruit butters, (\w+)/, '$1 butter'],
  [/^Nuts, coconut meat/, 'Coconut, meat'],
  [/^Syrups, table blends, pancake/, 'Pancake syrup, table blend'],
  [/^Wheat flour, white \(industrial\)/, 'Wheat flour, industrial, white'],
  [/^Wheat flour, white/, 'Wheat flour, (white)'],
  [/^Jams( and|,) preserves/, 'Jam, preserves'],
  [/^Jellies/, 'Jelly'],
  [/^([A-Za-z ]+), meatless/, '$1 substitute, meatless'],
  [/^Pumpkin, (flowers|leaves)/, 'Pumpkin $1'],
  [/^Catsup/, 'Ketchup'],
  [/^Egg, whole/, 'Egg, (whole)'],
  [/^Egg, (white|yolk)/, 'Egg $1'],
  [/^Milk, (buttermilk)/, '$1'],
  [/^Milk, human/, 'Breast milk, human'],
  [/^Milk, canned, (condensed|evaporated)/, 'Milk, $1, canned'],
  [/^Cream, fluid, ([^,(]+)/, 'Cream, $1'],
  [/^Cream, half and half/, 'Half and half'],
  [/^Beans, snap, (green|yellow)/, 'Beans, $1, snap'],
  [/^Beans, snap,/, 'Green beans, snap,'],
  [/^Peppers, sweet, (green|red|yellow)/, 'Peppers, $1 bell, sweet'],
  [/^([^,]+) made (from|with)/, '$1, made $2'],
  [/^(Veggie burgers|Nuts, hazelnuts) or /, '$1, '],
  [
    /^Fast foods, chicken, breaded and fried, boneless pieces/,
    'Fast foods, chicken nuggets, breaded and fried',
  ],
  [/^Potatoes, hash brown/, 'Hash browns, potatoes'],
  [/^Sweet Potatoes, french fried/, 'Sweet potato fries'],
  [/^Seeds, (\w+|pumpkin and squash) seed kernels/, '$1 seeds, kernels'],
  [/^Nuts, formulated/, 'Imitation nuts'],
  [/^Chicken, ([^,]+, )+(breast|thigh|wing|drumstick|back) meat/, 'Chicken, $1$2, meat'],
  [/^Squash, (summer|winter), (?!all)([^,]+)/, 'Squash, $2, $1'],
  [/^Squash, zucchini/, 'Zucchini'],
  [/^Potatoes, french fried/, 'French fries, potatoes'],
  [/^Fast foods, potato, french fried/, 'Fast foods, french fries, potato, fried'],
  [/^Potatoes, (mashed|scalloped)/, '$1 potatoes'],
  [/^Tomato products, canned, (paste|puree|sauce)/, 'Tomato $1, canned'],
  [/^Onions, spring or scallions/, 'Spring onions, scallions'],
  [/^Lettuce, cos or romaine/, 'Romaine lettuce, cos'],
  [/^Salad dressing, mayonnaise(?=,)/i, 'Mayonnaise, salad dressing'],
  [/^Salad dressing, ([^,]+?)( dressing)?(?=,|$)/i, 'Dressing, $1, salad'],
  [/^Pork, cured, (bacon|ham)(?: --)?/, '$1, pork, cured,'],
  [/^Seeds, sesame butter, tahini/, 'Tahini, sesame butter'],
  [/^Cereals, oats, (.*(?:cooked|prepared) with.*)/, 'Oatmeal, oats, $1'],
  [/^Candies, (hard|gum drops)/, '$1 candy'],
  [/^Frozen novelties, ice type, pop/, 'Ice pop'],
  [/^Frozen novelties, (ice|juice|ice cream) type/, 'Frozen $1 treat'],
  [
    /^(?:Beverages, carbonated|Carbonated beverage), low calorie, cola or pepper-types?/,
    'Diet cola, carbonated, low calorie',
  ],
  [
    /^(?:Beverages, carbonated|Carbonated beverage), low calorie/,
    'Diet soda, carbonated, low calorie',
  ],
  [
    /^Cookies, (brownies|.*(?:macaroons?|biscuit|wafers?|bars|ladyfingers|gingersnaps|graham crackers))(?=,|$)/,
    '$1, cookies',
  ],
  [/^Beverages, carbonated, (orange|pepper-type|limeade)/, '$1 soda, carbonated'],
  [/^Alcoholic beverage, wine, table, (red|white)/i, 'Wine, $1, table'],
  [/^Alcoholic beverage, distilled, all/, 'Spirits, distilled'],
  [/^Sweeteners, tabletop/, 'Sweetener, tabletop'],
  [/^Melons?, (cantaloupe)/, '$1, melon'],
  [/^Babyfood, cereal, with/, 'Babyfood, cereal with'],
  // "Raw" beans would read as fresh ones, which have a third of the protein or less.
  [/\bmature seeds, raw$/, 'mature seeds, dry, uncooked'],
  [/^(Mung bean|Soybean|Lentil|Pea)s,( mature seeds,)? sprouted/, '$1 sprouts'],
  [/^Beans, (kidney|navy|pinto|mung),.* sprouted/, '$1 bean sprouts'],
  [/^Peas, green, split/, 'Peas, split, green'],
  // In these families a flavor, an ingredient or the maker would otherwise become the name.
  [/^(ARCHWAY Home Style Cookies, [^,]+?)( Cookies?)?(?=,|$)/, '$1 Cookies'],
  [/^SILK (.*), soymilk/, 'SILK $1 soymilk'],
  [/^Cereals, MALT-O-MEAL, (original|chocolate)/i, 'MALT-O-MEAL, $1 hot wheat cereal'],
  [/^(Cereals ready-to-eat), wheat, puffed/, '$1, puffed wheat'],
  [/^(Cookies|Crackers), gluten-free, ([^,]+)/, '$1, $2, gluten-free'],
  [/^SCHAR, Gluten-Free, (Wheat-Free, )?/i, 'SCHAR, Gluten-Free '],
  [/^Babyfood, GERBER, (\w+ Foods), (\w+), (.*)/, 'Babyfood, GERBER, $2 with $3, $1'],
  [/^Babyfood, dinner, (\w+), (\w+),? (and \w+)/, 'Babyfood, dinner, $1 with $2 $3'],
  [/^Babyfood, (vegetables|dices),? (squash|corn|peas)/, 'Babyfood, $2, $1'],
  [/^Fast foods, (biscuit|croissant|english muffin|bagel), with/i, 'Fast foods, $1 sandwich, with'],
  [/^Fast foods, (grilled|crispy) chicken, (.*) sandwich/, 'Fast foods, $1 chicken sandwich, $2'],
  [/^Fast foods, potato, mashed/, 'Fast foods, mashed potatoes'],
  [/^Beverages, COCA-COLA, (?=POWERADE)/, 'Beverages, '],
  [/^(Beverages, carbonated), reduced sugar, cola/, '$1, cola, reduced sugar'],
  [/^Beverages, AMBER, hard cider/, 'Hard cider, amber, alcoholic'],
  [/^Alcoholic beverage, rice \(sake\)/, 'Sake, alcoholic, rice'],
  [/^Vegetable oil, palm kernel/, 'Oil, palm kernel'],
  [/^Bread, chapati or roti/, 'Chapati, roti, bread'],
  [/^Snacks, peas, roasted/, 'Snacks, roasted peas'],
  [/^GARDENBURGER Original/, 'GARDENBURGER Original veggie burger'],
];

/** Leading segments that classify a food without naming it, each with the note kept in its place. */
export const CATEGORIES: [RegExp, string][] = [
  [
    createAlternation(
      'beverages?|snacks?|fish|crustaceans|mollusks|nuts|seeds|spices|game meat|leavening agents|desserts',
    ),
    '',
  ],
  [createAlternation('cereals,? ready-to-eat|cereals'), 'cereal'],
  [createAlternation('alcoholic beverages?'), 'alcoholic'],
  [createAlternation('carbonated beverage'), 'carbonated'],
  [createAlternation('candies'), 'candy'],
  [createAlternation('babyfood'), 'baby food'],
  [createAlternation('fast foods?'), 'fast food'],
  [createAlternation('restaurant'), 'restaurant'],
  [createAlternation('school lunch'), 'school lunch'],
  [createAlternation('frozen novelties'), 'frozen treat'],
  [createAlternation('formulated bar'), 'bar'],
  [createAlternation('USDA commodity( food)?'), 'USDA commodity'],
];

/** After a category or a brand, these qualify the food and are never its name. */
export const QUALIFIER = createAlternation(`
  carbonated|distilled|fruits?|vegetables?|meat|dinner|dessert|snack|beverage|ready-to-eat|tabletop
  family style|chinese|latino|italian|mexican|sugar free|gluten free|no sugar added|TLC|reduced fat
  red and white.*|(chunky|select|healthy request|low sodium|soup on the go|soup at hand)( gold label)?( soups?)?( microwav\\w+ bowls?)?
  home style cookies|organic|frozen|canned|fruit and vegetable`);

/** "Cheese, cheddar" is said "Cheddar cheese". */
export const INVERTED_HEAD = createAlternation(`
  cheese|milk|cream|yogurt|oil|vinegar|soup|sauce|gravy|dressing|dip|bread|rolls|bagels|muffins|cake
  cookies?|crackers|pie|pie fillings|puddings|frostings|toppings|syrups?|sugars?|ice creams?|beans|rice
  frozen yogurts|noodles|flour|wheat flour|rice flour|squash|peppers?|lettuce|cabbage|mushrooms?|peas
  melons?|tea|juice|sausage|pickles|pancakes|waffles?|fat|fish oil|pasta|cherries|mustard|stew|seaweed
  corn|wine|chocolate`);
/** Kinds that need no head: "Salsa", not "Salsa sauce". */
export const STANDALONE_KIND =
  /(salsa|pesto|saltines|chowder|broth|bisque|kimchi|bread|toast|matzo|naan|paratha|crackers|biscuits|cake|pie|half)$/i;
/** Of those, the heads that USDA writes in the plural and people say in the singular. */
export const UNCOUNTED_HEAD =
  /^(pudding|frosting|topping|syrup|sugar|ice cream|frozen yogurt|melon|pie filling)s$/i;

/** A food that is eaten one at a time is named in the singular. The first group is that form. */
export const COUNTED_NOUN = new RegExp(
  `^(?!.*(?:,| and | with ))(.*\\b(?:${`apple apricot artichoke avocado bagel banana biscuit brownie bun
  carrot clementine cookie croissant doughnut eclair fig guava leek lemon lime mango muffin nectarine
  onion orange pancake papaya parsnip peach pear pepper persimmon plantain plum pomegranate potato
  quince roll rutabaga tangerine tomato tortilla turnip waffle`.replace(/\s+/g, '|')}))e?s$`,
  'i',
);

/** "Chicken, breast" is said "Chicken breast". */
export const MEAT_HEAD = createAlternation(
  'beef|pork|lamb|veal|chicken|turkey|duck|goose|bison|deer|emu|ostrich',
);
export const MEAT_CUT =
  /\b(steaks?|roasts?|chops?|ribs|spareribs|backribs|brisket|tenderloin|breast|thigh|drumstick|wing|liver|heart|kidneys?|tongue|brain|giblets|gizzard|tripe|patty|patties|belly)\b/i;
export const MEAT_PRIMAL =
  /^(chuck|rib|round|loin|short loin|sirloin|top sirloin|flank|plate|shoulder|leg|shank|foreshank|back|neck|dark meat|light meat|skin|feet)\b/i;

/** Segments that give a state or a grade, so that they cannot precede the head. */
export const STATE_SEGMENT =
  /^(raw|cooked|boiled|roasted|broiled|grilled|stewed|steamed|dry|dried|fresh|frozen|canned|fluid|prepared|unprepared|ready|regular|all |with|without|made|from|for|not?\b|in |low |industrial|commercial|home|restaurant|pasteurized|dehydrated|mature|immature|liquid|solids|bottled|instant|edible|enriched|unenriched|NFS|original|plain|mixed|imitation|stock|broth|\(|\d)|\b(type|flavors?|than|or)\b/i;

/** Segments that tell a reader nothing. */
export const FILLER_SEGMENT = createAlternation(
  'broilers? or fryers|variety meats and by-products|all (classes|grades|types|(commercial )?varieties)|year round average|mixed species|fluid|NFS|mature seeds',
);
