import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IngredientSheet } from '@/components/customFoods/IngredientSheet';
import { Button } from '@/components/ui';
import type { PlannedEntry } from '@/types/records';

import { usePlanActions } from './usePlanActions';

interface PlanSheetProps {
  plan: PlannedEntry;
  onClose(): void;
}

export function PlanSheet({ plan, onClose }: PlanSheetProps): ReactElement {
  const { t } = useTranslation(['planning', 'food']);
  const { changePlan, removePlan } = usePlanActions();

  async function closeIfSaved(saving: Promise<boolean>): Promise<void> {
    if (await saving) onClose();
  }

  return (
    <IngredientSheet
      ingredient={plan.portion}
      submitLabel={t('food:saveChanges')}
      onSubmit={(portion) => void closeIfSaved(changePlan(plan, portion))}
      onClose={onClose}
    >
      <Button
        variant="text"
        tone="danger"
        icon="trash-outline"
        label={t('remove')}
        onPress={() => closeIfSaved(removePlan(plan))}
      />
    </IngredientSheet>
  );
}
