import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFoodHistory } from '@/components/foodSearch/useFoodHistory';
import { SubScreen } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { getLastPortions } from '@/domain/foodSearch/foodHistory';
import { getInitialAmount } from '@/domain/nutrition/portionForm';
import { createSnapshot } from '@/domain/nutrition/portions';
import { isRecipeFoodId } from '@/domain/recipes/recipeFoodId';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useMealSlotParams } from '@/hooks/useMealSlotParams';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecord } from '@/hooks/useRecords';

import { PortionEditor } from './PortionEditor';

export function PortionScreen(): ReactElement {
  const { t } = useTranslation('food');
  const { foodId, logId } = useLocalSearchParams<{ foodId?: string; logId?: string }>();
  const { weightUnit } = usePreferences();
  const slot = useMealSlotParams();
  const lookup = useFoodLookup();
  const history = useFoodHistory();
  const log = useRecord('food_log', logId);
  const food = lookup.getFood(log?.foodId ?? foodId ?? '');

  if (log) return <PortionEditor key={log.id} portion={log} slot={log} food={food} log={log} />;

  if (food) {
    return (
      <PortionEditor
        key={food.id}
        food={food}
        portion={{
          ...getInitialAmount(food, weightUnit === 'oz'),
          foodId: food.id,
          snapshot: createSnapshot(food, lookup.isCounted(food.id)),
        }}
        slot={slot}
      />
    );
  }

  const lastRecipePortion =
    foodId && isRecipeFoodId(foodId) && getLastPortions(history).get(foodId);
  if (lastRecipePortion) {
    const portion = lookup.refreshPortion(lastRecipePortion);
    return <PortionEditor key={foodId} food={undefined} portion={portion} slot={slot} />;
  }

  return (
    <SubScreen title={t(logId ? 'editTitle' : 'title')}>
      <EmptyState
        icon="restaurant-outline"
        tone="neutral"
        title={t(logId ? 'missing.entry' : 'missing.food')}
        message={t('missing.message')}
        action={{ label: t('missing.action'), onPress: () => router.dismissTo('/') }}
      />
    </SubScreen>
  );
}
