import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getRecipeFit, listLimits, type RecipeFit } from '@/domain/recipes/recipeFit';
import { createRecipePortion } from '@/domain/recipes/recipePortion';
import { type LoggedDay, useLoggedDay } from '@/hooks/useDayStatus';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useToday } from '@/hooks/useToday';
import type { Recipe } from '@/types/recipes';
import type { Portion } from '@/types/records';

export interface RecipeServings {
  day: LoggedDay;
  hasLimits: boolean;
  /** One serving, or null when the food library lacks an ingredient. */
  getPortion(recipe: Recipe): Portion | null;
  getFit(recipe: Recipe): RecipeFit;
}

/** Servings of recipes, evaluated against the active profile's intake today. */
export function useRecipeServings(): RecipeServings {
  const { t } = useTranslation('recipes');
  const day = useLoggedDay(useToday());
  const { getIngredient, isCounted, applyOwnValues } = useFoodLookup();

  // It does not depend on the day, so it keeps its identity when a food is logged.
  const getPortion = useMemo(() => {
    const options = {
      servingLabel: t('entry.serving'),
      description: t('entry.description'),
      getIngredient,
      isCounted,
    };
    return (recipe: Recipe): Portion | null => {
      const portion = createRecipePortion(recipe, options);
      return portion && applyOwnValues(portion);
    };
  }, [t, getIngredient, isCounted, applyOwnValues]);

  return useMemo(() => {
    const limits = listLimits(day.statuses);
    return {
      day,
      hasLimits: limits.length > 0,
      getPortion,
      getFit: (recipe) => getRecipeFit(getPortion(recipe), limits),
    };
  }, [day, getPortion]);
}
