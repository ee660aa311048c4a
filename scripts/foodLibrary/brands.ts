/** Brands as they are written on the package. USDA writes them in capitals, with varying punctuation. */
const BRANDS =
  `Abbott|Applebee's|Archway|Austin|Banquet|Barbara's|Bear Naked|Betty Crocker|Bolthouse Farms
Breyers|Burger King|Campbell's|Carl Buddig|Carrabba's|Cascadian Farm|Chef Boyardee|Chef-Mate
Chick-fil-A|Chobani|Continental Mills|Cracker Barrel|Custom Foods|Dannon|Denny's|DiGiorno|Domino's
Famous Amos|Franco-American|Gardenburger|General Mills|Gerber|Girl Scouts|Glutino|Green Giant
Health Valley|Healthy Choice|Heinz|Hershey's|Hormel|House Foods|Jimmy Dean|Kashi|Keebler|Kellogg's
KFC|Kraft|La Victoria|Lifeway|Lipton|Little Caesars|LJ Minor|Loma Linda|Louis Rich|Malt-O-Meal
Marie Callender's|Mars|Martha White|McDonald's|Mead Johnson|Mom's Best|Mori-Nu|MorningStar Farms
Mother's|Murray|Nabisco|Naked Juice|Nature's Path|Nestle|Ocean Spray|Odwalla|Old El Paso|Olive Garden
On The Border|Ortega|Oscar Mayer|Pace|Papa John's|PBM Products|Pepperidge Farm|Pillsbury|Pizza Hut
Popeyes|Post|Prego|Quaker|Ralston|Schar|Silk|Smart Balance|Smart Soup|Snapple|Stouffer's|Subway
Sunny Fresh|Sunshine|Swanson|T.G.I. Friday's|Taco Bell|Tyson|Udi's|Unilever|Van's|Vitasoy|Wendy's
Weight Watchers|Progresso|Stagg|Red Baron|FritoLay|Mission|Tostitos|Worthington|Wyeth-Ayerst`.split(
    /[|\n]/,
  );

const COMPANY_SUFFIX = '(?: (?:Soup Company|SNACKFOOD US|NUTRITION|ITALIAN GRILL|FOODS|USA))?';
/** Parent companies that precede the brand that shoppers know. */
const PARENT_COMPANY =
  /the coca-cola company|\bPEPSICO QUAKER|QUAKER OATS(?=, GATORADE)|\bM&M(?= MARS)|GEROLSTEINER BRUNNEN GmbH & Co\. KG/gi;
const ACRONYMS = new Set(
  'ARA BBQ BLT CPC DHA EAS FOS II III KC KFC LS NFSMI NFS NLEA NOS PB RTE RTF TLC TV US USA USDA UHT VPP'.split(
    ' ',
  ),
);
const MINOR_WORDS = new Set(['AND', 'FOR', 'IN', 'OF', 'THE', 'TO', 'WITH']);
const CAPITALIZED_WORD = /(?<![A-Za-z'])(Mc)?([A-Z][A-Z']*[A-Z])(?![a-z])/g;

const BRAND_PATTERNS = BRANDS.map((brand) => {
  const spellings = [brand.toUpperCase().replace(/^MC/, 'M[Cc]'), brand].map((spelling) =>
    spelling.replaceAll('.', '\\.?').replace(/'s$/i, "(?:'?[Ss])?"),
  );
  // In mixed case only a leading brand or a whole segment counts, since "Post" and "Sunshine" are also words.
  const source = `(?:\\b${spellings[0]}|^${spellings[1]}|(?<=, )${spellings[1]}(?=,))${COMPANY_SUFFIX}(?![\\w'-])`;
  return { brand, pattern: new RegExp(source, 'g') };
});

/** Rewrites USDA's capitals in title case, keeping acronyms. */
export function convertCapitals(text: string): string {
  return text.replace(CAPITALIZED_WORD, (match, prefix = '', word: string, offset: number) => {
    if (ACRONYMS.has(word)) return match;
    if (MINOR_WORDS.has(word) && offset > 0) return word.toLowerCase();
    return `${prefix}${word.charAt(0)}${word.slice(1).toLowerCase()}`;
  });
}

/** The first run of capitalized words, which is how USDA marks a trademark such as KIT KAT. */
function findTrademark(text: string): string | null {
  const runs = text.match(
    /\b[A-Z][A-Z\d'&.-]+(?: (?:[A-Z][A-Z\d'&.-]+|&(?= [A-Z]{2})))*(?![a-z'])/g,
  );
  const trademark = runs?.find(
    (run) => !ACRONYMS.has(run) && !/^([A-D]\d+|[A-Z]-|U\.S\.)$/.test(run),
  );
  return trademark ? convertCapitals(trademark) : null;
}

/** Separates the brand from a USDA name. A trademark that is the product's own name stays in `text`. */
export function extractBrand(usdaName: string): { brand: string | null; text: string } {
  const text = usdaName
    .replace(PARENT_COMPANY, '')
    .replace('McDOANLD', 'McDONALD')
    .replace("WEND'YS", "WENDY'S")
    .replace('KENTUCKY FRIED CHICKEN', 'KFC');
  const [firstMatch] = BRAND_PATTERNS.map((entry) => ({
    ...entry,
    offset: text.search(entry.pattern),
  }))
    .filter(({ offset }) => offset >= 0)
    .sort((left, right) => left.offset - right.offset);
  return firstMatch
    ? { brand: firstMatch.brand, text: text.replace(firstMatch.pattern, '') }
    : { brand: findTrademark(text), text };
}
