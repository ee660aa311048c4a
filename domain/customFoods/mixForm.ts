import type { TFunction } from 'i18next';
import { z } from 'zod';

import { nameSchema } from '@/domain/nutrition/foodForms';
import { MAX_PORTION_GRAMS, MIN_PORTION_GRAMS } from '@/domain/nutrition/portions';
import { API_LIMITS } from '@/types/apiLimits';
import type { Portion, Serving } from '@/types/records';
import {
  createOptionalNumberSchema,
  type DecimalSeparator,
  formatNumberInput,
} from '@/utils/parseNumber';
import { roundDecimal } from '@/utils/rounding';

import { listImpossibleNutrients } from './labelChecks';
import type { CustomFoodData } from './labelForm';
import { createMixComposition, getMixGrams } from './mixComposition';

export const MAX_INGREDIENT_COUNT: number = API_LIMITS.maxPortionsPerRecord;
/** Within these two bounds, the count can be recovered from a serving's rounded weight. */
export const MAX_SERVING_COUNT = 100;
const MIN_SERVING_GRAMS = 1;

export interface MixFormInput {
  name: string;
  ingredients: Portion[];
  finishedGrams: string;
  finishedMilliliters: string;
  servingCount: string;
}

/** One of `servingCount` equal shares, then the whole batch if one entry can hold it. */
function listMixServings(
  totalGrams: number,
  servingCount: number,
  t: TFunction<'customFoods'>,
): Serving[] {
  const share = {
    label: t('mix.shareLabel', { servingCount }),
    grams: roundDecimal(totalGrams / servingCount, 2),
  };
  const batch = { label: t('mix.batchLabel'), grams: totalGrams };
  return [
    ...(servingCount > 1 ? [share] : []),
    ...(totalGrams <= MAX_PORTION_GRAMS ? [batch] : []),
  ];
}

function createFinishedAmountSchema(
  decimalSeparator: DecimalSeparator,
  unit: 'g' | 'mL',
): z.ZodType<number | null, string> {
  const max = MAX_INGREDIENT_COUNT * MAX_PORTION_GRAMS;
  return createOptionalNumberSchema({ decimalSeparator, unit, min: MIN_PORTION_GRAMS, max });
}

export function createMixFormSchema(
  decimalSeparator: DecimalSeparator,
  t: TFunction<'customFoods'>,
): z.ZodType<CustomFoodData, MixFormInput> {
  return z
    .object({
      name: nameSchema,
      ingredients: z
        .array(z.custom<Portion>())
        .min(1, 'customFoods:errors.noIngredients')
        .max(MAX_INGREDIENT_COUNT, 'customFoods:errors.tooManyIngredients'),
      finishedGrams: createFinishedAmountSchema(decimalSeparator, 'g'),
      finishedMilliliters: createFinishedAmountSchema(decimalSeparator, 'mL'),
      servingCount: createOptionalNumberSchema({
        decimalSeparator,
        isInteger: true,
        min: 1,
        max: MAX_SERVING_COUNT,
        rangeMessage: 'customFoods:errors.servingCountRange',
      }),
    })
    .transform(({ name, servingCount, ...mix }, context) => {
      const composition = createMixComposition(mix);
      const totalGrams = getMixGrams(mix);
      const finishedField = (['finishedGrams', 'finishedMilliliters'] as const).find(
        (field) => mix[field] !== null,
      );
      if (finishedField && listImpossibleNutrients(composition.per100g, 100).length > 0) {
        const message = `customFoods:errors.tooSmall.${finishedField}`;
        context.addIssue({ code: 'custom', path: [finishedField], message });
      } else if (servingCount !== null) {
        const servingGrams = totalGrams / servingCount;
        if (servingGrams < MIN_SERVING_GRAMS || servingGrams > MAX_PORTION_GRAMS) {
          const message = 'customFoods:errors.servingWeightRange';
          context.addIssue({ code: 'custom', path: ['servingCount'], message });
        }
      }
      return {
        ...composition,
        name,
        brand: null,
        group: null,
        servings: listMixServings(totalGrams, servingCount ?? 1, t),
        servingRenames: [],
        label: null,
        ...mix,
      };
    });
}

export function createBlankMixInput(name: string): MixFormInput {
  return { name, ingredients: [], finishedGrams: '', finishedMilliliters: '', servingCount: '' };
}

export function createMixInput(
  mix: CustomFoodData,
  decimalSeparator: DecimalSeparator,
): MixFormInput {
  const [firstServing] = mix.servings;
  const servingCount = firstServing ? Math.round(getMixGrams(mix) / firstServing.grams) : 1;
  return {
    name: mix.name,
    ingredients: mix.ingredients,
    finishedGrams: formatNumberInput(mix.finishedGrams, decimalSeparator),
    finishedMilliliters: formatNumberInput(mix.finishedMilliliters, decimalSeparator),
    servingCount: servingCount > 1 ? String(servingCount) : '',
  };
}
