import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { OUNCE, type PortionAmount, toPortionAmount } from '@/domain/nutrition/portionForm';
import { createSnapshot } from '@/domain/nutrition/portions';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useMealSlotParams } from '@/hooks/useMealSlotParams';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecord } from '@/hooks/useRecords';
import type { Food } from '@/types/food';

import { PortionEditor } from './PortionEditor';

const DEFAULT_GRAMS = 100;

/** Always a weight, so that a number typed straight away is never read as servings. */
function getInitialAmount(food: Food, prefersOunces: boolean): PortionAmount {
  if (prefersOunces) return toPortionAmount(1, OUNCE);
  const labelServing = food.source === 'custom' ? food.servings[0] : undefined;
  return toPortionAmount(labelServing?.grams ?? DEFAULT_GRAMS, null);
}

export function PortionScreen(): ReactElement {
  const { t } = useTranslation('food');
  const { foodId, logId } = useLocalSearchParams<{ foodId?: string; logId?: string }>();
  const { weightUnit } = usePreferences();
  const slot = useMealSlotParams();
  const lookup = useFoodLookup();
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
