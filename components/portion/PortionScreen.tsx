import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFoodHistory } from '@/components/foodSearch/useFoodHistory';
import { MissingRecordScreen } from '@/components/navigation';
import { QuickAddEditor } from '@/components/quickAdd/QuickAddEditor';
import { getLastPortions } from '@/domain/foodSearch/foodHistory';
import { getInitialAmount } from '@/domain/nutrition/portionForm';
import { createSnapshot } from '@/domain/nutrition/portions';
import { isQuickAddFoodId } from '@/domain/quickAdd/quickAddFoodId';
import { isRecipeFoodId } from '@/domain/recipes/recipeFoodId';
import { useEditedRecord } from '@/hooks/useEditedRecord';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useMealSlotParams } from '@/hooks/useMealSlotParams';
import { usePreferences } from '@/hooks/usePreferences';
import { useIsHistoryLoaded } from '@/hooks/useRecords';

import { PortionEditor } from './PortionEditor';

export function PortionScreen(): ReactElement {
  const { t } = useTranslation('food');
  const { foodId = '', logId } = useLocalSearchParams<{ foodId?: string; logId?: string }>();
  const { weightUnit } = usePreferences();
  const slot = useMealSlotParams();
  const lookup = useFoodLookup([{ foodId }]);
  const history = useFoodHistory();
  const log = useEditedRecord('food_log', logId);
  const isLogLoaded = useIsHistoryLoaded(logId && !log ? ['food_log'] : []);
  const food = lookup.getFood(log?.foodId ?? foodId);

  if (log && isQuickAddFoodId(log.foodId)) {
    return <QuickAddEditor key={log.id} name={log.snapshot.name} slot={log} log={log} />;
  }
  if (log) return <PortionEditor key={log.id} portion={log} slot={log} food={food} log={log} />;

  const lastPortion = getLastPortions(history).get(foodId);
  const renewedPortion = lastPortion && lookup.refreshPortion(lastPortion);

  if (food) {
    const newPortion = lookup.refreshPortion({
      ...getInitialAmount(food, weightUnit === 'oz', renewedPortion?.serving),
      foodId: food.id,
      snapshot: renewedPortion?.snapshot ?? createSnapshot(food, true),
    });
    // The form holds its unit, which a food that became a liquid no longer has.
    const key = `${food.id} ${food.density === null}`;
    return <PortionEditor key={key} food={food} portion={newPortion} slot={slot} />;
  }

  if (renewedPortion && (isRecipeFoodId(foodId) || isQuickAddFoodId(foodId))) {
    // The form holds the serving's weight, which can change when the collection loads.
    const key = `${foodId} ${renewedPortion.serving?.grams}`;
    return <PortionEditor key={key} food={undefined} portion={renewedPortion} slot={slot} />;
  }

  return (
    <MissingRecordScreen
      screenTitle={t(logId ? 'editTitle' : 'title')}
      isLoading={!isLogLoaded}
      icon="restaurant-outline"
      title={t(logId ? 'missing.entry' : 'missing.food')}
      message={t('missing.message')}
      action={{ label: t('missing.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}
