import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { EmptyState, LoadingState, OfflineState } from '@/components/ui';
import type { Recipe } from '@/types/recipes';

import { useRecipes } from './useRecipes';

interface RecipeLoaderProps {
  children(recipe: Recipe): ReactElement;
}

/** Renders the screen of the recipe that the route's `id` names, or why there is none. */
export function RecipeLoader({ children }: RecipeLoaderProps): ReactElement {
  const { t } = useTranslation('recipes');
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { recipes, isOffline, refreshRecipes } = useRecipes();
  const recipe = recipes?.find((item) => item.id === id);
  if (recipe) return children(recipe);

  function renderState(): ReactElement {
    if (isOffline)
      return <OfflineState message={t('offline.notCached')} onRetry={refreshRecipes} />;
    if (recipes === undefined) return <LoadingState />;
    return (
      <EmptyState
        icon="book-outline"
        tone="neutral"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('missing.action'), onPress: () => router.dismissTo('/discover') }}
      />
    );
  }

  return <SubScreen title={t('detail.title')}>{renderState()}</SubScreen>;
}
