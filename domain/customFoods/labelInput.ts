import { AMINO_ACIDS, mapAminoAcids, NUTRIENT_UNITS } from '@/constants/nutrients';
import type { Nutrient, Serving } from '@/types/records';
import {
  type DecimalSeparator,
  type NumberSyntax,
  parseNumber,
  splitNumber,
} from '@/utils/parseNumber';
import { convertUnit } from '@/utils/units';

import {
  type FoodLabel,
  getLabelMeasure,
  type LabelEntry,
  type SourceFood,
} from './labelComposition';

export const LABEL_BASES = ['serving', 'per100g', 'per100mL'] as const;
const BASIS_UNITS = ['g', 'mL'] as const;

type BasisUnit = FoodLabel['basisUnit'];

export interface LabelFormInput extends Record<Nutrient, string> {
  name: string;
  brand: string;
  group: string | null;
  basis: (typeof LABEL_BASES)[number];
  /** In `servingUnit`, unless another unit is typed after it. */
  servingGrams: string;
  servingUnit: BasisUnit;
  servingLabel: string;
  savedServingLabel?: string;
  /** A serving that was saved stays with the food when the basis changes. */
  hasSavedServing: boolean;
  scoopGrams: string;
  zeroProtein: FoodLabel['zeroProtein'];
  isFormula: boolean;
  containsAspartame: boolean;
  otherServings: (Record<keyof Serving, string> & { savedLabel?: string })[];
}

export function getNutrientSyntax(nutrient: Nutrient): Omit<NumberSyntax, 'decimalSeparator'> {
  return { unit: NUTRIENT_UNITS[nutrient], allowsBound: nutrient !== 'kcal' };
}

export function getServingUnit({ servingGrams, servingUnit }: LabelFormInput): BasisUnit {
  const { unit } = splitNumber(servingGrams);
  const matchingUnits = [servingUnit, ...BASIS_UNITS];
  return matchingUnits.find((basisUnit) => convertUnit(1, unit, basisUnit) !== null) ?? servingUnit;
}

export function getBasisUnit(input: LabelFormInput): BasisUnit {
  if (input.basis === 'serving') return getServingUnit(input);
  return input.basis === 'per100mL' ? 'mL' : 'g';
}

/** The weight of the amount that the values are for. Null while the serving size is invalid. */
export function readBasisGrams(
  input: LabelFormInput,
  decimalSeparator: DecimalSeparator,
  source?: SourceFood,
): number | null {
  const unit = getBasisUnit(input);
  const amount =
    input.basis === 'serving' ? parseNumber(input.servingGrams, { decimalSeparator, unit }) : 100;
  const gramsPerUnit = (unit === 'mL' && getLabelMeasure(unit, source).density) || 1;
  return amount ? amount * gramsPerUnit : null;
}

/** Reads the form as typed so far, without validating it. Missing numbers take neutral values. */
export function readLabelEntry(
  input: LabelFormInput,
  decimalSeparator: DecimalSeparator,
  source?: SourceFood,
): LabelEntry {
  const readValue = (nutrient: Nutrient): number | null =>
    parseNumber(input[nutrient], { decimalSeparator, ...getNutrientSyntax(nutrient) });
  return {
    basisGrams: readBasisGrams(input, decimalSeparator, source) ?? 100,
    basisUnit: getBasisUnit(input),
    values: {
      kcal: readValue('kcal'),
      protein: readValue('protein') ?? 0,
      ...mapAminoAcids(readValue),
    },
    boundedNutrients: (['protein', ...AMINO_ACIDS] as const).filter(
      (nutrient) => splitNumber(input[nutrient]).isBound,
    ),
    zeroProtein: input.zeroProtein,
    group: input.group,
    isFormula: input.isFormula,
    containsAspartame: input.containsAspartame,
  };
}
