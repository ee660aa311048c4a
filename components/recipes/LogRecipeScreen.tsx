import type { ReactElement } from 'react';

import { PortionEditor } from '@/components/portion/PortionEditor';
import { useMealSlotParams } from '@/hooks/useMealSlotParams';

import { RecipeLoader } from './RecipeLoader';
import { RecipeDetail } from './RecipeScreen';
import { useRecipeServings } from './useRecipeServings';

export function LogRecipeScreen(): ReactElement {
  const slot = useMealSlotParams();
  const { getPortion } = useRecipeServings();

  return (
    <RecipeLoader>
      {(recipe) => {
        const portion = getPortion(recipe);
        // The detail explains why a recipe without values cannot be logged.
        if (portion === null) return <RecipeDetail recipe={recipe} />;
        // The form holds the serving's weight, which a refresh of the recipe can change.
        return <PortionEditor key={portion.grams} portion={portion} slot={slot} food={undefined} />;
      }}
    </RecipeLoader>
  );
}
