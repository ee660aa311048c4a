import { NUTRIENTS } from '@/constants/nutrients';
import { API_LIMITS } from '@/types/apiLimits';
import type { Nutrient } from '@/types/records';
import { type DecimalSeparator, formatNumberInput } from '@/utils/parseNumber';
import { roundDecimal } from '@/utils/rounding';

import type { SourceFood } from './labelComposition';
import { type LabelFormInput, readBasisGrams, readLabelEntry } from './labelInput';

/** Three significant digits or more, as a label would print. */
function roundLabelValue(value: number): number {
  return value === 0 ? 0 : roundDecimal(value, Math.max(1, 2 - Math.floor(Math.log10(value))));
}

/** A corrected serving size is still the size that the saved values are for. */
function getBasisRatio(
  savedInput: LabelFormInput,
  input: LabelFormInput,
  decimalSeparator: DecimalSeparator,
  source: SourceFood | undefined,
): number {
  const savedGrams =
    readBasisGrams({ ...input, basis: savedInput.basis }, decimalSeparator, source) ??
    readBasisGrams(savedInput, decimalSeparator, source);
  const grams = readBasisGrams(input, decimalSeparator, source);
  return grams && savedGrams ? grams / savedGrams : 1;
}

/**
 * The prefilled values of `savedInput` as they read under the settings of `input`: converted to
 * its basis, and without a phenylalanine that dates from before the food had aspartame.
 */
export function convertSavedValues(
  savedInput: LabelFormInput,
  input: LabelFormInput,
  decimalSeparator: DecimalSeparator,
  source?: SourceFood,
): Record<Nutrient, string> {
  const ratio = getBasisRatio(savedInput, input, decimalSeparator, source);
  const { values, boundedNutrients, zeroProtein } = readLabelEntry(savedInput, decimalSeparator);
  const formatScaled = (value: number): string =>
    formatNumberInput(roundLabelValue(value * ratio), decimalSeparator);

  function convertValue(nutrient: Nutrient): string {
    const value = values[nutrient];
    if (nutrient === 'phe' && input.containsAspartame && !savedInput.containsAspartame) return '';
    if (ratio === 1 || value === null || savedInput[nutrient] === '') return savedInput[nutrient];
    if (nutrient === 'protein' && value === 0 && zeroProtein === 'trace') {
      return `<${formatScaled(API_LIMITS.labelRoundedProteinGrams)}`;
    }
    const isBounded = boundedNutrients.some((bounded) => bounded === nutrient);
    return isBounded ? `<${formatScaled(2 * value)}` : formatScaled(value);
  }

  const entries = NUTRIENTS.map((nutrient) => [nutrient, convertValue(nutrient)]);
  return Object.fromEntries(entries) as Record<Nutrient, string>;
}
