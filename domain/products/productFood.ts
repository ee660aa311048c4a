import { v5 as deriveUuid } from 'uuid';

import { AMINO_ACIDS, mapAminoAcids } from '@/constants/nutrients';
import type { LabelEntry } from '@/domain/customFoods/labelComposition';
import { createLabelFood, type CustomFoodData } from '@/domain/customFoods/labelForm';
import { findAnomalyKey } from '@/domain/customFoods/labelAnomalies';
import { LOW_PROTEIN_GRAMS } from '@/domain/foodSearch/foodFilters';
import { splitQuery } from '@/domain/foodSearch/queryWords';
import { findSpecialtyName } from '@/domain/foodSearch/specialtyProducts';
import type { AminoAcid, Schemas } from '@/types/records';

import { formatBrand, formatProductName, formatServingLabel } from './productText';

export type Product = Schemas['ProductResult'];
export type ProductCaution =
  'trace' | 'tinyServing' | 'prepared' | 'noIngredients' | 'addedAminoAcids';

/** A label rounds protein to whole grams, which is a large share of a serving this small. */
const MAX_TINY_SERVING_GRAMS = 5;

/** Two phones that keep the same product write the same custom food. */
export function getProductFoodId(product: Product, profileId: string): string {
  return deriveUuid(`product ${product.id}`, profileId);
}

function hasTinyServing({ label, isFormula }: Product): boolean {
  return !isFormula && label.basisGrams <= MAX_TINY_SERVING_GRAMS;
}

/** Nobody is asked about a catalog's label: 0 g is a trace, and a doubtfully low value is blank. */
function createEntry({ label, isFormula, containsAspartame }: Product): LabelEntry {
  const entry: LabelEntry = {
    ...label,
    zeroProtein: label.zeroProtein ?? 'trace',
    group: null,
    isFormula,
    containsAspartame: containsAspartame === true,
  };
  const isCredible = (key: AminoAcid): boolean =>
    [null, 'high'].includes(findAnomalyKey(entry, key));
  const aminoAcids = mapAminoAcids((key) => (isCredible(key) ? label.values[key] : null));
  const values = { ...label.values, ...aminoAcids };
  const boundedNutrients = label.boundedNutrients.filter((key) => values[key] !== null);
  return { ...entry, values, boundedNutrients };
}

/** Protein says nothing about an amino acid that is, or may be, added to the product. */
function isEstimable(product: Product, aminoAcid: AminoAcid): boolean {
  const mayHaveAspartame = aminoAcid === 'phe' && product.containsAspartame === null;
  return !mayHaveAspartame && !product.addedAminoAcids.includes(aminoAcid);
}

/** The food that the app's label rules give for `product`. */
export function createProductFood(product: Product, defaultServingLabel: string): CustomFoodData {
  const { name, brand, serving } = product;
  const entry = createEntry(product);
  const food = createLabelFood(entry, {
    name: formatProductName(name, brand),
    brand: brand && formatBrand(brand),
    servings: serving
      ? [{ label: formatServingLabel(serving.label) ?? defaultServingLabel, grams: serving.grams }]
      : [],
  });
  for (const aminoAcid of AMINO_ACIDS) {
    if (entry.values[aminoAcid] !== null || isEstimable(product, aminoAcid)) continue;
    food.per100g[aminoAcid] = null;
    food.provenance[aminoAcid] = 'unknown';
  }
  if (hasTinyServing(product) || product.isPrepared) food.provenance.protein = 'estimated';
  return food;
}

/** Every word of "low protein bread" is in USDA's "low carb protein bread", which is the opposite. */
export function isMisleadingMatch(query: string, product: Product, food: CustomFoodData): boolean {
  if (product.origin !== 'usda' || food.per100g.protein <= LOW_PROTEIN_GRAMS) return false;
  const { words, isLowProtein } = splitQuery(query);
  return isLowProtein || findSpecialtyName(words, () => true) !== null;
}

/** The reasons why the food's values are less certain than they look. */
export function listCautions(product: Product, food: CustomFoodData): ProductCaution[] {
  const conditions: [ProductCaution, boolean][] = [
    ['trace', food.label?.zeroProtein === 'trace'],
    ['tinyServing', hasTinyServing(product)],
    ['prepared', product.isPrepared],
    ['noIngredients', product.containsAspartame === null && food.per100g.phe === null],
    [
      'addedAminoAcids',
      !product.isFormula && !product.containsAspartame && product.addedAminoAcids.length > 0,
    ],
  ];
  return conditions.flatMap(([caution, applies]) => (applies ? caution : []));
}

/** What is offered to the catalog: the label as typed, and nothing about a profile. */
export function createProductLabel(food: CustomFoodData): Schemas['ProductLabelInput'] | null {
  const { name, brand, label, servings, isFormula, containsAspartame } = food;
  if (!label) return null;
  // Other servings are the family's own, and their names can be personal.
  const serving = servings.find(({ grams }) => grams === label.basisGrams) ?? null;
  // A blank phenylalanine that is unknown must not be estimated by the next family.
  const isAspartameKnown = containsAspartame || isFormula || food.per100g.phe !== null;
  return {
    name,
    brand,
    label,
    serving,
    isFormula,
    containsAspartame: isAspartameKnown ? containsAspartame : null,
  };
}
