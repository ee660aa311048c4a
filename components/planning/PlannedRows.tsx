import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { CountingRule } from '@/domain/nutrition/contribution';
import { usePermissions } from '@/hooks/usePermissions';
import { useToday } from '@/hooks/useToday';
import type { PlannedEntry, TargetNutrient } from '@/types/records';

import { PlannedRow } from './PlannedRow';
import { PlanSheet } from './PlanSheet';
import { usePlanActions } from './usePlanActions';

interface PlannedRowsProps {
  /** All of one date. */
  plans: readonly PlannedEntry[];
  nutrient: TargetNutrient;
  rule?: CountingRule;
}

export function PlannedRows({ plans, ...amountProps }: PlannedRowsProps): ReactElement {
  const { t } = useTranslation('planning');
  const styles = useStyles();
  const today = useToday();
  const { canWrite } = usePermissions();
  const { confirmPlans } = usePlanActions();
  const [editedPlan, setEditedPlan] = useState<PlannedEntry | null>(null);
  const canConfirm = canWrite('food_log') && plans.every((plan) => plan.localDate <= today);

  return (
    <>
      {plans.map((plan) => (
        <PlannedRow
          {...amountProps}
          key={plan.id}
          plan={plan}
          onConfirm={canConfirm ? (outcome) => confirmPlans([plan], outcome) : undefined}
          onEdit={canWrite('planned_entry') ? () => setEditedPlan(plan) : undefined}
        />
      ))}
      {canConfirm && plans.length > 1 && (
        <View style={styles.footer}>
          <Button
            variant="text"
            size="small"
            icon="checkmark-done"
            label={t('confirmAll')}
            onPress={() => confirmPlans(plans, 'all')}
          />
        </View>
      )}
      {editedPlan && <PlanSheet plan={editedPlan} onClose={() => setEditedPlan(null)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
