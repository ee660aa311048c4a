import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlannedRows } from '@/components/planning/PlannedRows';
import { AddChip } from '@/components/ui';
import { sumAmounts } from '@/domain/nutrition/amounts';
import { getCountedTotal } from '@/domain/nutrition/contribution';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { usePermissions } from '@/hooks/usePermissions';
import type { Meal } from '@/types/records';

import { DayCard } from './DayCard';
import { EntryRow } from './EntryRow';
import { MealOptions } from './MealOptions';
import { type EntryAmount, getLeadNutrient } from './useEntryAmounts';
import type { MealCopy } from './useMealCopies';
import { useOpenFoodSearch } from './useOpenFoodSearch';
import type { ShownDay } from './useShownDay';

interface MealCardProps {
  meal: Meal;
  day: ShownDay;
  entries: readonly EntryAmount[];
  mealCopy: MealCopy;
}

export function MealCard({ meal, day, entries, mealCopy }: MealCardProps): ReactElement {
  const { t } = useTranslation(['today', 'nutrition', 'common']);
  const { formatAmount } = useNutrientFormat();
  const openFoodSearch = useOpenFoodSearch(day.date);
  const { isFuture } = day;
  const canAdd = usePermissions().canWrite(isFuture ? 'planned_entry' : 'food_log');
  const plans = day.plans.filter((plan) => plan.meal === meal);
  const plannedPortions = plans.map((plan) => plan.portion);
  const mealName = t(`nutrition:meals.${meal}`);
  const nutrient = getLeadNutrient(day);
  const target = day.leadStatus?.target;

  function getSummary(): string | undefined {
    if (entries.length > 0) {
      const amounts = entries.filter((entry) => entry.isCounted).map((entry) => entry.amount);
      return formatAmount(nutrient, sumAmounts(amounts));
    }
    if (plans.length === 0) return undefined;
    const total = getCountedTotal(plannedPortions, nutrient, target);
    return t('meal.planned', { amount: formatAmount(nutrient, total) });
  }

  return (
    <DayCard
      title={mealName}
      summary={getSummary()}
      actions={
        canAdd && (
          <>
            <MealOptions
              slot={{ meal, localDate: day.date }}
              mealCopy={mealCopy}
              portions={[...entries.map(({ log }) => log), ...plannedPortions]}
            />
            <AddChip
              label={t(isFuture ? 'meal.plan' : 'common:add')}
              aria-label={t(isFuture ? 'meal.planFor' : 'meal.add', { meal: mealName })}
              onPress={() => openFoodSearch(meal)}
            />
          </>
        )
      }
    >
      {entries.map((entry) => (
        <EntryRow key={entry.log.id} {...entry} targets={day.targets} />
      ))}
      {plans.length > 0 && <PlannedRows plans={plans} nutrient={nutrient} rule={target} />}
    </DayCard>
  );
}
