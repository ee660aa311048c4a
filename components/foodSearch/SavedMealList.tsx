import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EmptyState, SectionHeader } from '@/components/ui';
import { matchesQuery, sortByName } from '@/domain/foodSearch/nameLists';
import type { MealSlot } from '@/domain/nutrition/portions';
import { useDayStatus } from '@/hooks/useDayStatus';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFoodLogger } from '@/hooks/useFoodLogger';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useRecords } from '@/hooks/useRecords';
import type { SavedMeal } from '@/types/records';

import { CardRow } from './CardRow';
import { QuickLogRow } from './QuickLogRow';
import { SavedMealSheet } from './SavedMealSheet';
import { SearchList } from './SearchList';

interface SavedMealListProps {
  query: string;
  slot: MealSlot;
  onSearchFoods(): void;
}

function joinFoodNames({ portions }: SavedMeal): string {
  return portions.map(({ snapshot }) => snapshot.name).join(', ');
}

export function SavedMealList({ query, slot, onSearchFoods }: SavedMealListProps): ReactElement {
  const { t } = useTranslation('search');
  const records = useRecords('saved_meal');
  const day = useDayStatus(slot);
  const { refreshPortion } = useFoodLookup(records.flatMap((meal) => meal.portions));
  const { logPortions } = useFoodLogger();
  const [openMealId, setOpenMealId] = useState<string | null>(null);

  const savedMeals = useMemo(
    () =>
      sortByName(records)
        .filter((meal) => matchesQuery(`${meal.name} ${joinFoodNames(meal)}`, query))
        .map((meal) => ({ ...meal, portions: meal.portions.map(refreshPortion) })),
    [records, query, refreshPortion],
  );
  const openMeal = savedMeals.find(({ id }) => id === openMealId);
  const hasRows = savedMeals.length > 0;
  const deleteWithUndo = useDeleteWithUndo('saved_meal', ({ name }) =>
    t('meals.deleted', { name }),
  );

  function showMeal({ id }: SavedMeal): void {
    Keyboard.dismiss();
    setOpenMealId(id);
  }

  async function logMeal({ portions, name }: SavedMeal): Promise<void> {
    if (await logPortions(portions, slot, name)) setOpenMealId(null);
  }

  async function deleteMeal(meal: SavedMeal): Promise<void> {
    if (await deleteWithUndo(meal)) setOpenMealId(null);
  }

  return (
    <>
      <SearchList
        data={savedMeals}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === savedMeals.length - 1}>
            <QuickLogRow
              hasDivider={false}
              title={item.name}
              subtitle={joinFoodNames(item)}
              portions={item.portions}
              day={day}
              logButton={{
                label: t('meals.add', { name: item.name }),
                onPress: () => logMeal(item),
              }}
              onPress={() => showMeal(item)}
            />
          </CardRow>
        )}
        scrollResetKey={query}
        ListHeaderComponent={
          hasRows ? <SectionHeader placement="list" title={t('meals.title')} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="bookmark-outline"
            title={records.length > 0 ? t('meals.noMatchTitle', { query }) : t('meals.emptyTitle')}
            message={t('meals.emptyMessage')}
            action={{ label: t('meals.emptyAction'), variant: 'tinted', onPress: onSearchFoods }}
          />
        }
      />
      {openMeal && (
        <SavedMealSheet
          savedMeal={openMeal}
          day={day}
          meal={slot.meal}
          onLog={() => logMeal(openMeal)}
          onDelete={() => deleteMeal(openMeal)}
          onClose={() => setOpenMealId(null)}
        />
      )}
    </>
  );
}
