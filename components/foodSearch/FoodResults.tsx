import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Divider, EmptyState, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { type FoodFilters, hasActiveFilter } from '@/domain/foodSearch/foodFilters';
import { type FoodSearch, MAX_RESULT_COUNT } from '@/domain/foodSearch/foodSearch';

import { FoodResultRow, type FoodResultRowProps } from './FoodResultRow';
import { ResultsHeader } from './ResultsHeader';
import { SearchList } from './SearchList';

interface FoodResultsProps extends Pick<FoodResultRowProps, 'date' | 'onSelect'> {
  /** From `useFoodSearch`, which the screen calls so that the library loads before the first letter. */
  searchFoods: FoodSearch;
  query: string;
  filters: FoodFilters;
  onClearFilters(): void;
  /** Offers to create the food that was not found. */
  onCreate?(): void;
}

export function FoodResults(props: FoodResultsProps): ReactElement {
  const { searchFoods, filters, date, onSelect, onClearFilters, onCreate } = props;
  const { t } = useTranslation('search');
  // The field shows each letter at once, and the next letter interrupts the rows of this one.
  const query = useDeferredValue(props.query.trim());
  const { foods, isApproximate } = useMemo(
    () => searchFoods(query, { filters }),
    [searchFoods, query, filters],
  );
  const createAction =
    onCreate && query !== ''
      ? { label: t('results.create', { query }), onPress: onCreate }
      : undefined;

  const emptyState = hasActiveFilter(filters) ? (
    <EmptyState
      icon="filter"
      tone="neutral"
      title={t('filters.emptyTitle')}
      message={t('filters.emptyMessage')}
      action={{ label: t('filters.clear'), onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon="search"
      title={t('results.emptyTitle', { query })}
      message={t('results.emptyMessage')}
      action={createAction}
    />
  );
  const footer = (
    <>
      <Divider />
      <Column style={styles.footer}>
        <Text variant="caption" color="muted" align="center">
          {t(foods.length < MAX_RESULT_COUNT ? 'results.notListed' : 'results.truncated')}
        </Text>
        {createAction && <Button variant="tinted" icon="add" {...createAction} />}
      </Column>
    </>
  );
  const title = t(isApproximate ? 'results.approximate' : 'results.title');

  return (
    <SearchList
      data={foods}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <FoodResultRow food={item} date={date} onSelect={onSelect} />}
      scrollResetKey={`${query} ${filters.group} ${filters.isLowProtein}`}
      ListHeaderComponent={foods.length > 0 ? <ResultsHeader title={title} date={date} /> : null}
      ListFooterComponent={foods.length > 0 ? footer : null}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({ footer: { padding: SPACING.md } });
