import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Column, EmptyState, Icon, ListRow, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { type FoodFilters, hasActiveFilter } from '@/domain/foodSearch/foodFilters';
import { MAX_RESULT_COUNT } from '@/domain/foodSearch/foodRanker';
import type { FoodSearch } from '@/domain/foodSearch/foodSearch';

import { CardRow } from './CardRow';
import { FoodResultRow, type FoodResultRowProps } from './FoodResultRow';
import { NotFoundCard } from './NotFoundCard';
import { OrdinaryFoods } from './OrdinaryFoods';
import { ResultsHeader } from './ResultsHeader';
import { SearchList } from './SearchList';

/** The rows that stay above the packaged products until the rest are asked for. */
const FOLDED_ROW_COUNTS = { exact: 6, corrected: 6, closest: 3, none: 0 };

interface FoodResultsProps extends Pick<FoodResultRowProps, 'slot' | 'onSelect'> {
  /** From `useFoodSearch`, which the screen calls so that the library loads before the first letter. */
  searchFoods: FoodSearch;
  query: string;
  filters: FoodFilters;
  onClearFilters(): void;
  /** Offers to add the food from its label. */
  onCreate?(isFormula: boolean): void;
  /** Shown below the library's foods. */
  productSection?: ReactNode;
  hasProducts?: boolean;
  /** Shown when no food was found. */
  fallback?: ReactNode;
}

export function FoodResults(props: FoodResultsProps): ReactElement {
  const { searchFoods, filters, slot, onSelect, onClearFilters, onCreate, hasProducts } = props;
  const { t } = useTranslation('search');
  // The field shows each letter at once, and the next letter interrupts the rows of this one.
  const query = useDeferredValue(props.query.trim());
  const result = useMemo(() => searchFoods(query, { filters }), [searchFoods, query, filters]);
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
  const { foods, match, correctedQuery, specialty } = result;

  const isExpanded = expandedQuery === query;
  const createFood =
    onCreate && query !== '' ? () => onCreate(specialty?.kind === 'formula') : undefined;
  const isHiddenByFilters = match === 'none' && !specialty && hasActiveFilter(filters);
  const isNotFound = (match === 'none' || match === 'closest') && !hasProducts;
  const shownFoods = hasProducts && !isExpanded ? foods.slice(0, FOLDED_ROW_COUNTS[match]) : foods;
  const foldedCount = foods.length - shownFoods.length;
  const ordinaryFoods = specialty?.ordinaryFoods ?? [];
  const hasRows = foods.length > 0 || hasProducts;

  const header = (
    <>
      {isNotFound && !isHiddenByFilters && (
        <Column style={styles.section}>
          <NotFoundCard query={query} result={result} onCreate={createFood} />
        </Column>
      )}
      {correctedQuery !== undefined && (
        <Column style={styles.section}>
          <Banner icon="search" message={t('results.corrected', { correctedQuery })} />
        </Column>
      )}
      {foods.length > 0 && (
        <ResultsHeader
          title={t(match === 'closest' ? 'results.approximate' : 'results.title')}
          date={slot?.localDate}
        />
      )}
    </>
  );
  const footer = (
    <>
      {foldedCount > 0 && (
        <CardRow isFirst={false} isLast>
          <ListRow
            title={t('results.showMore', { count: foldedCount })}
            titleColor="accent"
            trailing={<Icon name="chevron-down" />}
            onPress={() => setExpandedQuery(query)}
          />
        </CardRow>
      )}
      {isHiddenByFilters && (
        <EmptyState
          icon="filter"
          tone="neutral"
          title={t('filters.emptyTitle')}
          message={t('filters.emptyMessage')}
          action={{ label: t('filters.clear'), onPress: onClearFilters }}
        />
      )}
      {props.productSection}
      {match === 'none' && isNotFound && !isHiddenByFilters && props.fallback && (
        <Column style={styles.section}>{props.fallback}</Column>
      )}
      {ordinaryFoods.length > 0 && (
        <OrdinaryFoods key={query} foods={ordinaryFoods} slot={slot} onSelect={onSelect} />
      )}
      {hasRows && (
        <Column style={styles.section}>
          <Text variant="caption" color="muted" align="center">
            {t('results.estimateLegend')}
            {shownFoods.length === MAX_RESULT_COUNT && ` ${t('results.truncated')}`}
          </Text>
          {createFood && !isNotFound && (
            <Button
              variant="tinted"
              icon="add"
              label={t('results.create', { query })}
              onPress={createFood}
            />
          )}
        </Column>
      )}
    </>
  );

  return (
    <SearchList
      data={shownFoods}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === foods.length - 1}>
          <FoodResultRow food={item} slot={slot} onSelect={onSelect} />
        </CardRow>
      )}
      scrollResetKey={`${query} ${filters.group} ${filters.isLowProtein}`}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.ms, paddingHorizontal: SPACING.md },
});
