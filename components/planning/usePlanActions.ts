import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { createOutcomeEdit, type PlanOutcome } from '@/domain/planning/plans';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import type { PlannedEntry, Portion, RecordEdit } from '@/types/records';
import { toInstant } from '@/utils/dates';
import { useLimitWarning } from '@/hooks/useLimitWarning';

/** Each function shows a toast with Undo, and resolves to false when nothing was written. */
interface PlanActions {
  confirmPlans(plans: readonly PlannedEntry[], outcome: PlanOutcome): Promise<boolean>;
  changePlan(plan: PlannedEntry, portion: Portion): Promise<boolean>;
  removePlan(plan: PlannedEntry): Promise<boolean>;
}

export function usePlanActions(): PlanActions {
  const { t } = useTranslation(['planning', 'food']);
  const { getTime } = useServices();
  const { saveRecords } = useRecordWriter();
  const getLimitWarning = useLimitWarning();
  const toast = useToast();

  function getName(plans: readonly PlannedEntry[]): string {
    const [plan] = plans;
    return plan && plans.length === 1
      ? plan.portion.snapshot.name
      : t('food:foodCount', { count: plans.length });
  }

  async function saveWithUndo(edits: RecordEdit[], message: string): Promise<boolean> {
    const warning = getLimitWarning(
      edits.flatMap((edit) => (edit.entity === 'food_log' && edit.data ? edit.data : [])),
    );
    const saved = await saveRecords(edits);
    if (saved) toast.showSuccess(message, { onUndo: saved.undo, warning });
    return saved !== null;
  }

  return {
    confirmPlans: (plans, outcome) =>
      saveWithUndo(
        plans.map((plan, index) => createOutcomeEdit(plan, outcome, toInstant(getTime() + index))),
        t(`toast.${outcome}`, { name: getName(plans) }),
      ),
    changePlan: (plan, portion) =>
      saveWithUndo(
        [{ entity: 'planned_entry', id: plan.id, base: plan, data: { ...plan, portion } }],
        t('toast.changed', { name: getName([plan]) }),
      ),
    removePlan: (plan) =>
      saveWithUndo(
        [{ entity: 'planned_entry', id: plan.id, data: null }],
        t('toast.removed', { name: getName([plan]) }),
      ),
  };
}
