import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { getInitialAmount } from '@/domain/nutrition/portionForm';
import { createSnapshot } from '@/domain/nutrition/portions';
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
