import { AMINO_ACIDS, mapAminoAcids, NUTRIENT_UNITS } from '@/constants/nutrients';
import { listImpossibleNutrients } from '@/domain/customFoods/labelChecks';
import { getEstimationRatio } from '@/domain/customFoods/labelComposition';
import { type FoodMeasure, type PortionAmount } from '@/domain/nutrition/portionUnits';
import { isPortionWeight, MAX_PORTION_GRAMS } from '@/domain/nutrition/portions';
import { API_LIMITS } from '@/types/apiLimits';
import type {
  AminoAcid,
  Composition,
  Nutrient,
  NutrientProvenance,
  NutrientValues,
  Provenance,
} from '@/types/records';
import { convertUnit, MILLIGRAMS_PER_GRAM, MILLILITERS_PER_FLUID_OUNCE } from '@/utils/units';

import { isBlankCell } from './numberCells';
import type { RowReader } from './rowReader';

export type RowAmount = PortionAmount & FoodMeasure;
type RowTraits = Pick<Composition, 'isFormula' | 'containsAspartame'>;

interface RowValue {
  /** Per 100 g. */
  value: number | null;
  provenance: Provenance;
}

const UNKNOWN_VALUE: RowValue = { value: null, provenance: 'unknown' };
/** Cronometer's count of a measure that has a number itself: "2.00 1/2 cup", "2.00 x 1 slice". */
const COUNTED_MEASURE = /^(\d+[.,]\d+)\s+(?:[x×]\s*)?(\d.*)$/i;
const NOMINAL_GRAMS = 100;
/** Grams to two decimals are good to 10 mg, which is over a tenth of anything smaller. */
const MIN_EXACT_AMINO_ACID_GRAMS = 0.05;

/** An amount without a weight. Its grams only scale the values. */
export function createNominalAmount(label = '1 serving', quantity = 1): RowAmount {
  return {
    grams: NOMINAL_GRAMS,
    serving: {
      label: label.slice(0, API_LIMITS.maxNameLength),
      grams: NOMINAL_GRAMS / quantity,
      quantity,
    },
    density: null,
    isWeightNominal: true,
  };
}

/** Null for a blank or zero amount. */
export function readAmount(reader: RowReader): RowAmount | null {
  const column = reader.findColumn('amount');
  const cell = reader.getCell(column);
  // Words such as "a handful" describe the amount that the row's values are for.
  if (/^[a-z]/i.test(cell) && !isBlankCell(cell)) return createNominalAmount(cell);
  const [, countText, measure] = COUNTED_MEASURE.exec(cell) ?? [];
  const quantity = reader.readQuantity(column, countText);
  if (!quantity?.value) return null;
  const { value, unit } = quantity;
  if (measure !== undefined) return createNominalAmount(measure, value);
  const grams = convertUnit(value, unit, 'g');
  const milliliters = grams === null ? convertUnit(value, unit, 'mL') : null;
  if (!isPortionWeight(grams ?? milliliters ?? NOMINAL_GRAMS)) {
    throw reader.createError('impossibleAmount', column);
  }
  if (grams !== null) return { grams, serving: null, density: null, isWeightNominal: false };
  if (milliliters === null) {
    return createNominalAmount(`1 ${unit}`, value);
  }
  const serving =
    convertUnit(value, unit, 'fl oz') === value
      ? { label: 'fl oz', grams: MILLILITERS_PER_FLUID_OUNCE, quantity: value }
      : { label: 'mL', grams: 1, quantity: milliliters };
  return { grams: milliliters, serving, density: 1, isWeightNominal: true };
}

/** `amount` is what the row's values are for, unless their header says "per 100 g". */
function readValue(reader: RowReader, nutrient: Nutrient, amount: RowAmount): RowValue {
  const column = reader.findColumn(nutrient);
  const quantity = reader.readQuantity(column);
  if (quantity === null) return UNKNOWN_VALUE;
  const isPer100g = reader.headers[column]?.isPer100g;
  if (isPer100g && amount.isWeightNominal && amount.density === null) {
    throw reader.createError('needsWeight', column);
  }
  const value = reader.convertQuantity(column, quantity, NUTRIENT_UNITS[nutrient]);
  const isCoarse =
    NUTRIENT_UNITS[nutrient] === 'mg' &&
    quantity.unit.toLowerCase() === 'g' &&
    quantity.value < MIN_EXACT_AMINO_ACID_GRAMS &&
    Number.isInteger(value / 10);
  if (isCoarse && value === 0) return UNKNOWN_VALUE;
  return {
    value: isPer100g ? value : (value * 100) / amount.grams,
    provenance: quantity.isEstimated || isCoarse ? 'estimated' : 'reported',
  };
}

/** Where the row has only amino acids, protein is estimated from the first of them. */
function estimateProtein(values: Record<AminoAcid, RowValue>): RowValue {
  const aminoAcid = AMINO_ACIDS.find((key) => values[key].value !== null);
  if (aminoAcid === undefined) return UNKNOWN_VALUE;
  const value = (values[aminoAcid].value ?? 0) / getEstimationRatio(aminoAcid, null);
  return { value: Math.min(value, 100), provenance: 'estimated' };
}

function checkValues(reader: RowReader, composition: Composition): void {
  const { per100g, provenance, containsAspartame, isWeightNominal } = composition;
  // Without a weight, the values are those of a whole portion, which may be the largest possible.
  const [nutrient] = listImpossibleNutrients(per100g, isWeightNominal ? MAX_PORTION_GRAMS : 100);
  if (nutrient) throw reader.createError('heavierThanFood', reader.findColumn(nutrient));

  const maxMilligrams =
    Math.max(per100g.protein, API_LIMITS.labelRoundedProteinGrams) * MILLIGRAMS_PER_GRAM;
  const aminoAcid = AMINO_ACIDS.find(
    (key) => (per100g[key] ?? 0) > maxMilligrams && !(containsAspartame && key === 'phe'),
  );
  if (aminoAcid && provenance.protein === 'reported') {
    throw reader.createError('exceedsProtein', reader.findColumn(aminoAcid));
  }
}

/** An amino acid that is blank, or 0 beside protein, is estimated from the protein or unknown. */
export function readComposition(
  reader: RowReader,
  amount: RowAmount,
  { isFormula, containsAspartame }: RowTraits,
): Composition {
  const rowValues = mapAminoAcids((key) => readValue(reader, key, amount));
  const rowProtein = readValue(reader, 'protein', amount);
  const protein = rowProtein.value === null && !isFormula ? estimateProtein(rowValues) : rowProtein;
  const per100g = {
    kcal: readValue(reader, 'kcal', amount).value,
    protein: protein.value ?? 0,
  } as NutrientValues;
  const provenance = { protein: protein.provenance } as NutrientProvenance;
  for (const key of AMINO_ACIDS) {
    let rowValue = rowValues[key];
    if (!rowValue.value && rowProtein.value && !isFormula) {
      rowValue =
        containsAspartame && key === 'phe'
          ? UNKNOWN_VALUE
          : { value: rowProtein.value * getEstimationRatio(key, null), provenance: 'estimated' };
    }
    per100g[key] = rowValue.value;
    provenance[key] = rowValue.provenance;
  }
  const { density, isWeightNominal } = amount;
  const formulaProtein = isFormula ? per100g.protein : 0;
  const composition = {
    per100g,
    provenance,
    formulaProtein,
    isFormula,
    containsAspartame,
    density,
    isWeightNominal,
  };
  checkValues(reader, composition);
  return composition;
}

export const UNKNOWN_COMPOSITION: Composition = {
  per100g: { kcal: null, protein: 0, ...mapAminoAcids(() => null) },
  provenance: { protein: 'unknown', ...mapAminoAcids((): Provenance => 'unknown') },
  formulaProtein: 0,
  isFormula: false,
  containsAspartame: false,
  density: null,
  isWeightNominal: true,
};
