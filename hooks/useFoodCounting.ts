import { useMemo } from 'react';

import type { FoodResolver } from '@/domain/nutrition/foodResolver';
import { canBeFree, isFreeByRule } from '@/domain/nutrition/freeFoods';
import type { RecordEdit } from '@/types/records';
import { isRecipeFoodId } from '@/domain/recipes/recipeFoodId';

import { useDietSettings } from './useDietSettings';
import { useProfileAminoAcids } from './useProfileAminoAcids';
import { useRecords } from './useRecords';

export interface FoodCounting {
  /** A food's own mark beats the clinic's rule. Aspartame or an unknown value beats both. */
  isCounted(foodId: string): boolean;
  /** The marks to save and delete so that the food counts, or does not. */
  createCountingEdits(foodId: string, isCounted: boolean): RecordEdit[];
}

export function useFoodCounting({ getFood }: FoodResolver): FoodCounting {
  const countedMarks = useRecords('counted_food');
  const uncountedMarks = useRecords('uncounted_food');
  const customFoods = useRecords('custom_food');
  const { freeFoodRule } = useDietSettings();
  const aminoAcids = useProfileAminoAcids();

  return useMemo(() => {
    const marks = { counted_food: countedMarks, uncounted_food: uncountedMarks };
    const findMark = (entity: keyof typeof marks, foodId: string): { id: string } | undefined =>
      marks[entity].find((mark) => mark.foodId === foodId);

    function isExempt(foodId: string): boolean {
      if (!freeFoodRule || isRecipeFoodId(foodId)) return false;
      // Water could dilute any mix to below a threshold.
      const isMix = customFoods.some(
        ({ id, ingredients }) => id === foodId && ingredients.length > 0,
      );
      const food = getFood(foodId);
      return food !== undefined && !isMix && isFreeByRule(food, freeFoodRule);
    }

    function isCounted(foodId: string): boolean {
      if (findMark('counted_food', foodId)) return true;
      if (!findMark('uncounted_food', foodId) && !isExempt(foodId)) return true;
      const food = getFood(foodId);
      return food !== undefined && !canBeFree(food, aminoAcids);
    }

    function createCountingEdits(foodId: string, shouldCount: boolean): RecordEdit[] {
      const [entity, oppositeEntity] = shouldCount
        ? (['counted_food', 'uncounted_food'] as const)
        : (['uncounted_food', 'counted_food'] as const);
      const oppositeMark = findMark(oppositeEntity, foodId);
      const edits: RecordEdit[] = [];
      if (oppositeMark) edits.push({ entity: oppositeEntity, id: oppositeMark.id, data: null });
      if (shouldCount === isExempt(foodId)) edits.push({ entity, data: { foodId } });
      return edits;
    }

    return { isCounted, createCountingEdits };
  }, [countedMarks, uncountedMarks, customFoods, freeFoodRule, aminoAcids, getFood]);
}
