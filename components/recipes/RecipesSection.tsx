import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { DiscoverList } from '@/components/discover/DiscoverList';
import {
  EmptyState,
  LoadingState,
  OfflineBanner,
  OfflineState,
  SearchField,
  SectionHeader,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { listLimits } from '@/domain/recipes/recipeFit';
import { searchRecipes } from '@/domain/recipes/recipeSearch';
import { useFormat } from '@/hooks/useFormat';

import { RecipeCard } from './RecipeCard';
import { RecipeFilterChips, type RecipeFilters } from './RecipeFilterChips';
import { useRecipes } from './useRecipes';
import { useRecipeServings } from './useRecipeServings';

const NO_FILTERS: RecipeFilters = { meal: null, mustFit: false };
/** At the default text size. Two cards fit a 320-point window. */
const MIN_CARD_WIDTH = 140;
const CARD_GAP = SPACING.sm;

export function RecipesSection(): ReactElement {
  const { t } = useTranslation('recipes');
  const { formatNumber } = useFormat();
  const { recipes, isOffline, refreshRecipes } = useRecipes();
  const servings = useRecipeServings();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = useDeferredValue(searchText);
  const { width, fontScale } = useWindowDimensions();

  const rowWidth = width - 2 * SPACING.md;
  const columnCount = rowWidth >= 2 * MIN_CARD_WIDTH * fontScale + CARD_GAP ? 2 : 1;
  const cardWidth = (rowWidth - CARD_GAP * (columnCount - 1)) / columnCount;
  const mustFit = filters.mustFit && servings.hasLimits;
  const matches = useMemo(
    () =>
      searchRecipes(recipes ?? [], query)
        .filter((recipe) => filters.meal === null || recipe.meal === filters.meal)
        .filter((recipe) => !mustFit || servings.getFit(recipe) === 'fits'),
    [recipes, query, filters.meal, mustFit, servings],
  );

  function clearSearch(): void {
    setSearchText('');
    setFilters(NO_FILTERS);
  }

  function renderEmptyState(): ReactElement {
    if (recipes === undefined) {
      return isOffline ? (
        <OfflineState message={t('offline.notCached')} onRetry={refreshRecipes} />
      ) : (
        <LoadingState label={t('loading')} />
      );
    }
    if (recipes.length === 0) {
      return (
        <EmptyState
          icon="book-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), variant: 'tinted', onPress: refreshRecipes }}
        />
      );
    }
    const isDayUnknown = listLimits(servings.day.statuses).some(
      ({ consumed }) => consumed.hasUnknown,
    );
    const fitReason = isDayUnknown ? 'unknownDay' : 'fit';
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('noMatch.title')}
        message={t(`noMatch.${mustFit ? fitReason : 'search'}`)}
        action={{ label: t('noMatch.action'), variant: 'tinted', onPress: clearSearch }}
      />
    );
  }

  return (
    <DiscoverList
      // FlatList cannot change `numColumns` while it is mounted.
      key={columnCount}
      section="recipes"
      data={matches}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? { gap: CARD_GAP } : undefined}
      initialNumToRender={4}
      windowSize={7}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <RecipeCard recipe={item} servings={servings} width={cardWidth} />}
      ListEmptyComponent={renderEmptyState()}
      onRefresh={refreshRecipes}
    >
      {recipes !== undefined && recipes.length > 0 && (
        <>
          <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
          <RecipeFilterChips
            filters={filters}
            hasLimits={servings.hasLimits}
            onChange={setFilters}
          />
          {isOffline && <OfflineBanner message={t('offline.cached')} onRetry={refreshRecipes} />}
        </>
      )}
      {matches.length > 0 && (
        <SectionHeader
          placement="card"
          title={t('list.count', { count: matches.length, total: formatNumber(matches.length) })}
          trailing={t('list.perServing')}
        />
      )}
    </DiscoverList>
  );
}
