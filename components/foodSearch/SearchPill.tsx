import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Chip, ChipRow, IconButton, Row, SearchField } from '@/components/ui';
import { type FoodFilters, hasActiveFilter } from '@/domain/foodSearch/foodFilters';
import { API_LIMITS } from '@/types/apiLimits';

import { FilterSheet } from './FilterSheet';

export const PILL_BUTTON_SIZE = 48;

interface SearchPillProps {
  label: string;
  query: string;
  onChangeQuery(query: string): void;
  /** null hides the filter button. */
  filters: FoodFilters | null;
  onChangeFilters(filters: FoodFilters): void;
  /** A button before the field. */
  leading?: ReactNode;
}

/** The search field with its filters, for a screen's footer. It takes the focus when it appears. */
export function SearchPill({
  label,
  query,
  onChangeQuery,
  filters,
  onChangeFilters,
  leading,
}: SearchPillProps): ReactElement {
  const { t } = useTranslation('search');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFiltered = filters !== null && hasActiveFilter(filters);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function renderFilterChip(name: string, remainingFilters: FoodFilters): ReactElement {
    return (
      <Chip
        icon="close"
        label={name}
        aria-label={t('filters.remove', { name })}
        onPress={() => onChangeFilters(remainingFilters)}
      />
    );
  }

  return (
    <>
      {isFiltered && (
        <ChipRow label={t('filters.title')}>
          {filters.isLowProtein &&
            renderFilterChip(t('filters.lowProtein'), { ...filters, isLowProtein: false })}
          {filters.group &&
            renderFilterChip(t(`groups.${filters.group}`), { ...filters, group: null })}
        </ChipRow>
      )}
      <Row>
        {leading}
        <SearchField
          autoFocus
          label={label}
          value={query}
          onChangeText={onChangeQuery}
          maxLength={API_LIMITS.maxNameLength}
          style={styles.field}
        />
        {filters && (
          <IconButton
            icon="filter"
            variant={isFiltered ? 'outlined' : 'frosted'}
            size={PILL_BUTTON_SIZE}
            label={t(isFiltered ? 'filters.openActive' : 'filters.open')}
            onPress={openSheet}
          />
        )}
      </Row>
      {filters && isSheetOpen && (
        <FilterSheet
          filters={filters}
          onChange={onChangeFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, minWidth: 0 } });
