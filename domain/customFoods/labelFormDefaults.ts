import { mapAminoAcids } from '@/constants/nutrients';
import { joinFoodName } from '@/domain/documents/foodName';
import { SCOOP_LABEL } from '@/domain/nutrition/portionUnits';
import { API_LIMITS } from '@/types/apiLimits';
import type { Food } from '@/types/food';
import type { Composition, Nutrient } from '@/types/records';
import { type DecimalSeparator, formatNumberInput } from '@/utils/parseNumber';
import { roundDecimal } from '@/utils/rounding';

import type { FoodLabel, SourceFood } from './labelComposition';
import { type CustomFoodData, MAX_OTHER_SERVING_COUNT } from './labelForm';
import type { LabelFormInput } from './labelInput';

type PrefilledFood = SourceFood & Pick<CustomFoodData, 'name' | 'brand' | 'servings' | 'label'>;

export function createBlankLabelInput(name: string, isFormula = false): LabelFormInput {
  return {
    name,
    brand: '',
    group: null,
    basis: 'serving',
    servingGrams: '',
    servingUnit: 'g',
    servingLabel: '',
    hasSavedServing: false,
    scoopGrams: '',
    protein: '',
    kcal: '',
    ...mapAminoAcids(() => ''),
    zeroProtein: null,
    isFormula,
    containsAspartame: false,
    otherServings: [],
  };
}

/** Estimates are left blank, since a prefilled number would be saved as reported. */
function createLabel({ per100g, provenance }: Composition): FoodLabel {
  const aminoAcids = mapAminoAcids((key) => (provenance[key] === 'reported' ? per100g[key] : null));
  const values = { ...per100g, ...aminoAcids };
  return { basisGrams: 100, basisUnit: 'g', values, boundedNutrients: [], zeroProtein: null };
}

/** Reopens a food as it was typed. */
export function createLabelInput(
  food: PrefilledFood,
  decimalSeparator: DecimalSeparator,
): LabelFormInput {
  const formatInput = (value: number | null): string => formatNumberInput(value, decimalSeparator);
  const label = food.label ?? createLabel(food);
  const { basisGrams, basisUnit, values, boundedNutrients, zeroProtein } = label;
  const formatValue = (nutrient: Nutrient): string =>
    boundedNutrients.some((bounded) => bounded === nutrient)
      ? `<${formatInput(2 * (values[nutrient] ?? 0))}`
      : formatInput(values[nutrient]);
  const basisAmount = roundDecimal(basisGrams / ((basisUnit === 'mL' && food.density) || 1), 6);
  const labelServing =
    food.label && food.servings[0]?.grams === basisGrams ? food.servings[0] : null;
  const scoop = food.servings.find(
    (serving) => basisUnit === 'g' && serving !== labelServing && serving.label === SCOOP_LABEL,
  );
  const isPerServing = labelServing !== null || basisAmount !== 100;

  return {
    name: food.name,
    brand: food.brand ?? '',
    group: food.group,
    basis: isPerServing ? 'serving' : `per100${basisUnit}`,
    servingGrams: isPerServing ? formatInput(basisAmount) : '',
    servingUnit: basisUnit,
    servingLabel: labelServing?.label ?? '',
    savedServingLabel: labelServing?.label,
    hasSavedServing: isPerServing,
    scoopGrams: formatInput(scoop?.grams ?? null),
    protein: formatValue('protein'),
    kcal: formatValue('kcal'),
    ...mapAminoAcids(formatValue),
    zeroProtein,
    isFormula: food.isFormula,
    containsAspartame: food.containsAspartame,
    otherServings: food.servings
      .filter((serving) => serving !== labelServing && serving !== scoop)
      .slice(0, MAX_OTHER_SERVING_COUNT)
      .map(({ label, grams }) => ({ label, grams: formatInput(grams), savedLabel: label })),
  };
}

/** Starts a corrected copy of a library food. */
export function createCopyInput(food: Food, decimalSeparator: DecimalSeparator): LabelFormInput {
  const name = joinFoodName(food.name, food.description);
  return createLabelInput(
    { ...food, name: name.slice(0, API_LIMITS.maxNameLength), label: null },
    decimalSeparator,
  );
}
