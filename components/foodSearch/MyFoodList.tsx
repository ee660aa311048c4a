import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton } from '@/components/ui';
import { convertCustomFood } from '@/domain/foodLibrary/customFood';
import { type FoodFilters, matchesFilters } from '@/domain/foodSearch/foodFilters';
import type { FoodSearch } from '@/domain/foodSearch/foodSearch';
import { sortByName } from '@/domain/foodSearch/nameLists';
import type { MealSlot } from '@/domain/nutrition/portions';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecords } from '@/hooks/useRecords';

import { CardRow } from './CardRow';
import { FoodResultRow } from './FoodResultRow';
import { openFoodEditor, openPortion } from './foodRoutes';
import { ResultsHeader } from './ResultsHeader';
import { SearchList } from './SearchList';

interface MyFoodListProps {
  searchFoods: FoodSearch;
  query: string;
  filters: FoodFilters;
  slot: MealSlot;
  onCreate?(): void;
  onSearchAll(): void;
}

export function MyFoodList({
  searchFoods,
  query,
  filters,
  slot,
  onCreate,
  onSearchAll,
}: MyFoodListProps): ReactElement {
  const { t } = useTranslation('search');
  const { canEdit } = usePermissions();
  const records = useRecords('custom_food');

  const matchingRecords = useMemo(() => {
    if (query.trim() === '') {
      return sortByName(records).filter(({ group, per100g }) =>
        matchesFilters(filters, group, per100g.protein),
      );
    }
    const { foods } = searchFoods(query, { filters, isCustomOnly: true });
    return foods.flatMap((food) => records.find(({ id }) => id === food.id) ?? []);
  }, [records, searchFoods, query, filters]);
  const hasRows = matchingRecords.length > 0;

  const emptyState =
    records.length === 0 ? (
      <EmptyState
        icon="create-outline"
        title={t('myFoods.emptyTitle')}
        message={t('myFoods.emptyMessage')}
        action={onCreate && { label: t('create.open'), onPress: onCreate }}
      />
    ) : (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('myFoods.noMatchTitle')}
        action={{ label: t('myFoods.searchAll'), onPress: onSearchAll }}
      />
    );

  return (
    <SearchList
      data={matchingRecords}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === matchingRecords.length - 1}>
          <FoodResultRow
            food={convertCustomFood(item)}
            slot={slot}
            showsSource={false}
            onSelect={({ id }) => openPortion(id, slot)}
            action={
              canEdit('custom_food', item) && (
                <IconButton
                  icon="create-outline"
                  label={t('myFoods.edit', { name: item.name })}
                  onPress={() => openFoodEditor(item)}
                />
              )
            }
          />
        </CardRow>
      )}
      scrollResetKey={query}
      ListHeaderComponent={
        hasRows ? <ResultsHeader title={t('myFoods.title')} date={slot.localDate} /> : null
      }
      ListEmptyComponent={emptyState}
    />
  );
}
