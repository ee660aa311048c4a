import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodResults } from '@/components/foodSearch/FoodResults';
import { SearchPill } from '@/components/foodSearch/SearchPill';
import { useFoodSearch } from '@/components/foodSearch/useFoodSearch';
import { SubScreen } from '@/components/navigation';
import { useHardwareBack } from '@/components/ui/useHardwareBack';
import { NO_FILTERS } from '@/domain/foodSearch/foodFilters';
import type { FoodSearch } from '@/domain/foodSearch/foodSearch';
import { getInitialAmount } from '@/domain/nutrition/portionForm';
import { createSnapshot } from '@/domain/nutrition/portions';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { usePreferences } from '@/hooks/usePreferences';
import type { Food } from '@/types/food';
import type { Portion, RecordEdit } from '@/types/records';

import { IngredientSheet } from './IngredientSheet';

interface IngredientPickerProps {
  /** The mix being edited, which cannot be its own ingredient. */
  excludedFoodId: string | undefined;
  /** Both default to the wording of a mix. */
  title?: string;
  submitLabel?: string;
  onAdd(ingredient: Portion, foodEdits: RecordEdit[]): void;
  onClose(): void;
}

export function IngredientPicker({
  excludedFoodId,
  title,
  submitLabel,
  onAdd,
  onClose,
}: IngredientPickerProps): ReactElement {
  const { t } = useTranslation('customFoods');
  const { weightUnit } = usePreferences();
  const searchAllFoods = useFoodSearch();
  const { getFood } = useFoodLookup();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [food, setFood] = useState<Food | null>(null);
  useHardwareBack(onClose);

  const searchFoods = useCallback<FoodSearch>(
    (text, options) => {
      const results = searchAllFoods(text, options);
      return { ...results, foods: results.foods.filter(({ id }) => id !== excludedFoodId) };
    },
    [searchAllFoods, excludedFoodId],
  );

  return (
    <SubScreen
      title={title ?? t('ingredients.add')}
      isScrollable={false}
      onBack={onClose}
      footer={
        <SearchPill
          label={t('ingredients.search')}
          query={query}
          onChangeQuery={setQuery}
          filters={filters}
          onChangeFilters={setFilters}
        />
      }
    >
      <FoodResults
        searchFoods={searchFoods}
        query={query}
        filters={filters}
        onSelect={(result) => setFood(getFood(result.id) ?? result)}
        onClearFilters={() => setFilters(NO_FILTERS)}
      />
      {food && (
        <IngredientSheet
          ingredient={{
            ...getInitialAmount(food, weightUnit === 'oz'),
            foodId: food.id,
            snapshot: createSnapshot(food, true),
          }}
          isNew
          submitLabel={submitLabel ?? t('ingredients.confirmAdd')}
          onSubmit={onAdd}
          onClose={() => setFood(null)}
        />
      )}
    </SubScreen>
  );
}
