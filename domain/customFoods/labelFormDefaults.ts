import { mapAminoAcids } from '@/constants/nutrients';
import { joinFoodName } from '@/domain/documents/foodName';
import { API_LIMITS } from '@/types/apiLimits';
import type { Food } from '@/types/food';
import type { Composition } from '@/types/records';
import { type DecimalSeparator, formatNumberInput } from '@/utils/parseNumber';

import type { FoodLabel, SourceFood } from './labelComposition';
import { type CustomFoodData, type LabelFormInput, MAX_OTHER_SERVING_COUNT } from './labelForm';

type PrefilledFood = SourceFood & Pick<CustomFoodData, 'name' | 'brand' | 'servings' | 'label'>;

export function createBlankLabelInput(name: string): LabelFormInput {
  return {
    name,
    brand: '',
    group: null,
    basis: 'serving',
    servingGrams: '',
    servingLabel: '',
    protein: '',
    kcal: '',
    ...mapAminoAcids(() => ''),
    zeroProtein: null,
    isFormula: false,
    containsAspartame: false,
    otherServings: [],
  };
}

/** Estimates are left blank, since a prefilled number would be saved as reported. */
function createLabel({ per100g, provenance }: Composition): FoodLabel {
  const aminoAcids = mapAminoAcids((key) => (provenance[key] === 'reported' ? per100g[key] : null));
  return { basisGrams: 100, values: { ...per100g, ...aminoAcids }, zeroProtein: null };
}

/** Reopens a food as it was typed. */
export function createLabelInput(
  food: PrefilledFood,
  decimalSeparator: DecimalSeparator,
): LabelFormInput {
  const formatInput = (value: number | null): string => formatNumberInput(value, decimalSeparator);
  const { basisGrams, values, zeroProtein } = food.label ?? createLabel(food);
  const labelServing =
    food.label && food.servings[0]?.grams === basisGrams ? food.servings[0] : null;
  const isPerServing = labelServing !== null || basisGrams !== 100;

  return {
    name: food.name,
    brand: food.brand ?? '',
    group: food.group,
    basis: isPerServing ? 'serving' : 'per100g',
    servingGrams: isPerServing ? formatInput(basisGrams) : '',
    servingLabel: labelServing?.label ?? '',
    protein: formatInput(values.protein),
    kcal: formatInput(values.kcal),
    ...mapAminoAcids((aminoAcid) => formatInput(values[aminoAcid])),
    zeroProtein,
    isFormula: food.isFormula,
    containsAspartame: food.containsAspartame,
    otherServings: food.servings
      .filter((serving) => serving !== labelServing)
      .slice(0, MAX_OTHER_SERVING_COUNT)
      .map(({ label, grams }) => ({ label, grams: formatInput(grams) })),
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
