import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { isMeal } from '@/constants/nutrients';
import { useServices } from '@/context/ServicesContext';
import { OUNCE, type PortionAmount, toPortionAmount } from '@/domain/nutrition/portionForm';
import { createSnapshot, getDefaultMeal } from '@/domain/nutrition/portions';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecord } from '@/hooks/useRecords';
import { useSelectedDate, useToday } from '@/hooks/useToday';
import type { Food } from '@/types/food';
import { isLocalDate, toLocalTime } from '@/utils/dates';

import { PortionEditor } from './PortionEditor';

type PortionParams = Partial<Record<'foodId' | 'logId' | 'meal' | 'date', string>>;

const DEFAULT_GRAMS = 100;

/** Always a weight, so that a number typed straight away is never read as servings. */
function getInitialAmount(food: Food, prefersOunces: boolean): PortionAmount {
  if (prefersOunces) return toPortionAmount(1, OUNCE);
  const labelServing = food.source === 'custom' ? food.servings[0] : undefined;
  return toPortionAmount(labelServing?.grams ?? DEFAULT_GRAMS, null);
}

export function PortionScreen(): ReactElement {
  const { t } = useTranslation('food');
  const { foodId, logId, meal, date } = useLocalSearchParams<PortionParams>();
  const { getTime } = useServices();
  const { weightUnit } = usePreferences();
  const today = useToday();
  const [selectedDate] = useSelectedDate();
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
        slot={{
          meal: isMeal(meal) ? meal : getDefaultMeal(toLocalTime(getTime())),
          localDate: isLocalDate(date) && date <= today ? date : selectedDate,
        }}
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
