import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { SubScreen } from '@/components/navigation';
import { ProductSection } from '@/components/products/ProductSection';
import { useProductResults } from '@/components/products/useProductResults';
import { QuickAddCard } from '@/components/quickAdd/QuickAddCard';
import { Banner, Column, IconButton, SegmentedControl } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { hasActiveFilter, NO_FILTERS } from '@/domain/foodSearch/foodFilters';
import { useDayStatus } from '@/hooks/useDayStatus';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useMealSlotParams } from '@/hooks/useMealSlotParams';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';
import type { Food } from '@/types/food';

import { CreateFoodSheet } from './CreateFoodSheet';
import { FoodResults } from './FoodResults';
import { type NewFoodKind, openNewFood, openPortion } from './foodRoutes';
import { HeaderStatus } from './HeaderStatus';
import { MyFoodList } from './MyFoodList';
import { SavedMealList } from './SavedMealList';
import { PILL_BUTTON_SIZE, SearchPill } from './SearchPill';
import { ShortcutList } from './ShortcutList';
import { useFoodSearch } from './useFoodSearch';

const TABS = ['foods', 'myFoods', 'meals'] as const;

export function FoodSearchScreen(): ReactElement {
  const { t } = useTranslation(['search', 'nutrition']);
  const formatDate = useDateFormat();
  const { displayName } = useActiveProfile();
  const today = useToday();
  const slot = useMealSlotParams();
  const { primaryStatus } = useDayStatus(slot);
  const canCreate = usePermissions().canWrite('custom_food');
  const searchFoods = useFoodSearch();
  const [tab, setTab] = useState<(typeof TABS)[number]>('foods');
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isCreating, setIsCreating] = useState(false);
  // A product is used by keeping it as a custom food.
  const products = useProductResults(canCreate && tab === 'foods' ? query : '', filters);
  const selectFood = useCallback(({ id }: Food) => openPortion(id, slot), [slot]);

  function openCreateSheet(): void {
    Keyboard.dismiss();
    setIsCreating(true);
  }

  function createFood(kind: NewFoodKind, isFormula = false): void {
    setIsCreating(false);
    openNewFood(kind, query, slot, isFormula);
  }

  function renderList(): ReactElement {
    const showFoods = (): void => setTab('foods');
    const searchProps = { searchFoods, query, filters };
    if (tab === 'meals')
      return <SavedMealList query={query} slot={slot} onSearchFoods={showFoods} />;
    if (tab === 'myFoods') {
      return (
        <MyFoodList
          {...searchProps}
          slot={slot}
          onCreate={canCreate ? openCreateSheet : undefined}
          onSearchAll={showFoods}
        />
      );
    }
    if (query.trim() === '' && !hasActiveFilter(filters)) {
      return (
        <ShortcutList
          slot={slot}
          onBrowseLowProtein={() => setFilters({ ...NO_FILTERS, isLowProtein: true })}
        />
      );
    }
    return (
      <FoodResults
        {...searchProps}
        slot={slot}
        onSelect={selectFood}
        hasProducts={products.results.length > 0}
        productSection={
          <ProductSection
            search={products}
            slot={slot}
            onSelect={(foodId) => openPortion(foodId, slot)}
          />
        }
        fallback={<QuickAddCard name={query} slot={slot} />}
        onClearFilters={() => setFilters(NO_FILTERS)}
        onCreate={canCreate ? (isFormula) => createFood('custom', isFormula) : undefined}
      />
    );
  }

  const date = formatDate(slot.localDate, 'long');
  return (
    <SubScreen
      title={t('title', { meal: t(`nutrition:meals.${slot.meal}`) })}
      profileName={displayName}
      headerRight={primaryStatus && <HeaderStatus status={primaryStatus} />}
      isScrollable={false}
      footer={
        <SearchPill
          label={t(`field.${tab}`)}
          query={query}
          onChangeQuery={setQuery}
          filters={tab === 'meals' ? null : filters}
          onChangeFilters={setFilters}
          leading={
            canCreate && (
              <IconButton
                icon="add"
                variant="outlined"
                size={PILL_BUTTON_SIZE}
                label={t('create.open')}
                onPress={openCreateSheet}
              />
            )
          }
        />
      }
    >
      <Column style={styles.top}>
        <SegmentedControl
          role="tab"
          label={t('tabs.label')}
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={(value) => setTab(value)}
        />
        {slot.localDate !== today && (
          <Banner icon="calendar-outline" message={t('pastDay', { date })} />
        )}
      </Column>
      {renderList()}
      {isCreating && <CreateFoodSheet onSelect={createFood} onClose={() => setIsCreating(false)} />}
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.md },
});
