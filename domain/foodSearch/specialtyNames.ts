/** Names of products that the library lacks. Names only, with no values. Model-labelled. */

export const FORMULA_NAMES = `
  phenex, periflex, anamix, lophlex, glytactin, tylactin, homactin, vilactin, promactin, isovactin,
  hominex, ketonex, tyrex, tyros, propimex, i valex, glutarex, cyclinex, pro phree, phenyl free,
  phenylade, glutarade, phlexy, maxamum, maxamaid, xphe, xmet, xleu, xlys, xmtvi, xptm, xphen,
  complex junior, complex essential, complex msd, acerflex, camino pro, bettermilk, easiphen,
  add ins, lanaflex, neophe, prekunil, golike, afenil, aminogran, lofenalac, minaphlex,
  dialamine, wnd, bcad, hcy, lmd, pfd, duocal, polycal, polycose, maxijul, solcarb, calogen,
  energivit, basecal, pro cal, essential amino acid, eaa supplement, amino acid formula,
  amino acid supplement, amino acid mix, protein substitute, medical formula, metabolic formula,
  medical food, phe free, phenylalanine free, gmpro, gmp`;

export const LOW_PROTEIN_BRANDS = `
  loprofin, promin, aproten, mevalia, flavis, taranis, juvela, fate, harifen, sanavi, balviten,
  bezgluten, aglutella, hammermuhle, prozero, sno pro, lattis, dalia, milupa lp, lp drink, vitabite,
  wel plan, firstplay, country sunrise, taste connections, pku perspectives, lils dietary,
  maddys homestyle, mixquick, camburger, tweekz, brookelyn dog, protein free`;

/** These make both kinds, so a product's own name decides first. */
export const MANUFACTURERS = 'nutricia, vitaflo, cambrooke, metax, galen, nexus pku, piam';

/** Product lines such as "PKU cooler" and "MSUD express" start with the disorder. */
export const DISORDER_CODES = 'pku, msud, hcu, tyr, mma, iva, ucd, ga 1, oa 1, oa 2';

/** After a manufacturer or a disorder, these name a formula although the library has them too. */
export const FORMULA_WORD =
  /^(formula|cooler|express|gel|sphere|air|explore|start|trio|easy|go|plus|shake|drink|powder|liquid|tablets?|squeezie|infant|junior)$/;
