import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openFoodEditor } from '@/components/foodSearch/foodRoutes';
import { Banner } from '@/components/ui';
import type { ActiveTarget } from '@/domain/nutrition/targets';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecord } from '@/hooks/useRecords';
import type { Portion } from '@/types/records';

interface UnknownCaloriesNoticeProps {
  portion: Portion;
  targets: readonly ActiveTarget[];
}

/** Leads from an entry that leaves a calorie total incomplete to the label that lacks them. */
export function UnknownCaloriesNotice({
  portion,
  targets,
}: UnknownCaloriesNoticeProps): ReactElement | null {
  const { t } = useTranslation('food');
  const { canWrite } = usePermissions();
  const food = useRecord('custom_food', portion.foodId);
  const hasTarget = targets.some(({ nutrient }) => nutrient === 'kcal');
  if (portion.snapshot.per100g.kcal !== null || !hasTarget) return null;

  const isEditable = food?.label && canWrite('custom_food');
  return (
    <Banner
      icon="help-circle"
      message={t('missingCalories.message')}
      action={
        isEditable
          ? { label: t('missingCalories.action'), onPress: () => openFoodEditor(food) }
          : undefined
      }
    />
  );
}
