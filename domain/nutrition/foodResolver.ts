import { AMINO_ACIDS } from '@/constants/nutrients';
import { completeLabelFood, isFromRelease1 } from '@/domain/customFoods/labelComposition';
import { createMixComposition, getMixGrams } from '@/domain/customFoods/mixComposition';
import { convertCustomFood } from '@/domain/foodLibrary/customFood';
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { isRecipeFoodId, toRecipeFoodId } from '@/domain/recipes/recipeFoodId';
import { type IngredientLookup, renewRecipePortion } from '@/domain/recipes/recipePortion';
import type { Food } from '@/types/food';
import type { Recipe } from '@/types/recipes';
import type { Composition, CustomFood, EntityData, Portion, Serving } from '@/types/records';
import { groupBy } from '@/utils/groupBy';
import { memoizeByValue } from '@/utils/memoizeByValue';
import { roundDecimal } from '@/utils/rounding';

import { createSnapshot, toPortion } from './portions';
import { renewAmount } from './renewAmount';
import {
  applyTypedValues,
  getTypedValues,
  selectTypedValues,
  type TypedValueData,
  type TypedValues,
} from './typedValues';

export interface FoodRecords {
  customFoods: readonly CustomFood[];
  customServings: readonly EntityData['custom_serving'][];
  typedValues: readonly TypedValueData[];
  /** The collection, once it has loaded. Until then a recipe keeps its earlier values. */
  recipes?: readonly Recipe[];
}

/** Foods as they are now. Whatever is logged next goes through it; history keeps its snapshots. */
export interface FoodResolver {
  /** With its typed values. A mix is summed from its ingredients as they are now. */
  getFood(foodId: string): Food | undefined;
  /** Without the values that were typed for it. */
  getBaseFood(foodId: string): Food | undefined;
  /** Keeps its identity and its results, so that the sums of recipes can be cached by it. */
  getIngredient: IngredientLookup;
  /** The profile's own servings, then the food's. */
  listServings(foodId: string): Serving[];
  /** Adds the values that were typed for a food that `getFood` lacks, such as a recipe. */
  applyOwnValues(portion: Portion): Portion;
  /** The same quantity of the food as it is now. A deleted food keeps its earlier values. */
  renewPortion(portion: Portion): Portion;
}

/**
 * Release 1.0 kept a typed value only in the snapshots. Any other value that `snapshot` has and a
 * custom food lacks was deleted from the food or from an ingredient, and must not return.
 */
function getSnapshotValues(snapshot: Composition, food: Food, record?: CustomFood): TypedValues {
  const values = getTypedValues(snapshot, food);
  if (!record) return values;
  if (!isFromRelease1(record)) return {};
  const aminoAcids = AMINO_ACIDS.filter((key) => key in values && record.per100g[key] === null);
  return Object.fromEntries(aminoAcids.map((key) => [key, values[key]]));
}

export function createFoodResolver(records: FoodRecords): FoodResolver {
  const customFoodsById = new Map(records.customFoods.map((food) => [food.id, food]));
  const servingsByFoodId = groupBy(records.customServings, ({ foodId }) => foodId);
  const typedValuesByFoodId = groupBy(records.typedValues, ({ foodId }) => foodId);
  const resolvedFoods = new Map<string, Food>();

  function resolveMix(record: CustomFood): Food {
    const mix = { ...record, ingredients: record.ingredients.map(renewPortion) };
    const weightRatio = getMixGrams(mix) / getMixGrams(record);
    const servings = record.servings.map(({ label, grams }) => ({
      label,
      grams: weightRatio === 1 ? grams : roundDecimal(grams * weightRatio, 2),
    }));
    return convertCustomFood({ ...mix, ...createMixComposition(mix), servings });
  }

  function getBaseFood(foodId: string): Food | undefined {
    const record = customFoodsById.get(foodId);
    if (!record) return getLibraryFood(foodId);
    if (!resolvedFoods.has(foodId)) {
      // Stored first, so that mixes that contain each other end the recursion at the saved values.
      resolvedFoods.set(foodId, convertCustomFood(completeLabelFood(record)));
      if (record.ingredients.length > 0) resolvedFoods.set(foodId, resolveMix(record));
    }
    return resolvedFoods.get(foodId);
  }

  function getFood(foodId: string): Food | undefined {
    const food = getBaseFood(foodId);
    if (!food) return undefined;
    const valuesOfUnknowns = (typedValuesByFoodId.get(foodId) ?? []).filter(
      ({ nutrient }) => food.per100g[nutrient] === null,
    );
    return applyTypedValues(food, selectTypedValues(valuesOfUnknowns, food));
  }

  const getIngredient = memoizeByValue(getFood);

  function listServings(foodId: string): Serving[] {
    return [...(servingsByFoodId.get(foodId) ?? []), ...(getBaseFood(foodId)?.servings ?? [])];
  }

  function applyOwnValues(portion: Portion, snapshotValues?: TypedValues): Portion {
    const ownValues = selectTypedValues(
      typedValuesByFoodId.get(portion.foodId) ?? [],
      portion.snapshot,
    );
    return {
      ...portion,
      snapshot: applyTypedValues(portion.snapshot, { ...snapshotValues, ...ownValues }),
    };
  }

  /** A recipe of the collection, a quick add or a deleted food. */
  function renewUnlistedPortion(portion: Portion): Portion {
    const recipe = isRecipeFoodId(portion.foodId)
      ? records.recipes?.find(({ id }) => toRecipeFoodId(id) === portion.foodId)
      : undefined;
    const renewed =
      (recipe && renewRecipePortion(portion, recipe, getIngredient)) ?? toPortion(portion);
    const snapshotValues = getTypedValues(portion.snapshot, renewed.snapshot);
    return applyOwnValues(renewed, snapshotValues);
  }

  function renewPortion(portion: Portion): Portion {
    const { foodId, snapshot } = portion;
    const food = getFood(foodId);
    if (!food) return renewUnlistedPortion(portion);
    const record = customFoodsById.get(foodId);
    return {
      ...renewAmount(portion, food, listServings(foodId), record?.servingRenames),
      foodId,
      snapshot: applyTypedValues(
        createSnapshot(food, snapshot.isCounted),
        getSnapshotValues(snapshot, food, record),
      ),
    };
  }

  return { getFood, getBaseFood, getIngredient, listServings, applyOwnValues, renewPortion };
}
