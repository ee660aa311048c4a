import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCourseSaver } from '@/components/medications/useCourseSaver';
import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { useServices } from '@/context/ServicesContext';
import { FORMULA_PLAN_KIND } from '@/domain/formula/feedCourses';
import { checkLargerFeed } from '@/domain/formula/feedChecks';
import {
  createPlanSchema,
  isSameFeed,
  type PlanFormValues,
  type PlanInput,
} from '@/domain/formula/planForm';
import type { FeedCourse } from '@/domain/formula/types';
import { createReplacementEdits, toRecordEdits } from '@/domain/medications/medicationEdits';
import { toOccurrence } from '@/domain/medications/occurrences';
import { getPrescriptionStatus } from '@/domain/medications/prescriptions';
import { createRevisionEdits, type RevisionBasis } from '@/domain/medications/revisionEdits';
import { toScheduleValues } from '@/domain/medications/scheduleForm';
import { getRevisionBasis, getTimingValues, toTimingTerms } from '@/domain/medications/timingForm';
import type { MedicationHistory } from '@/domain/medications/types';
import { checkDuplicate } from '@/domain/plausibility/rules';
import { useFormat } from '@/hooks/useFormat';
import { useRecordId } from '@/hooks/useRecordId';
import { useToday } from '@/hooks/useToday';
import type { EntityData, RecordEdit } from '@/types/records';

type PlanData = EntityData['formula_plan'];
export type FormulaPlanForm = UseFormReturn<PlanFormValues, unknown, PlanInput>;

export interface PlanFormSource {
  /** Absent for a new plan. */
  course: FeedCourse | undefined;
  otherCourses: readonly FeedCourse[];
  /** Selects a planned change. */
  change: string | undefined;
  /** The medication that the plan replaces. It supplies the times, and stops on saving. */
  medication: MedicationHistory | undefined;
}

interface FormulaPlanEditor {
  form: FormulaPlanForm;
  basis: RevisionBasis<PlanData>;
  /** Keeps the values typed for the food, to be saved with the plan. */
  setFoodEdits(edits: RecordEdit[]): void;
  submitForm(): Promise<void>;
  dialogs: ReactElement;
}

export function useFormulaPlanForm(source: PlanFormSource): FormulaPlanEditor {
  const { course, otherCourses, change, medication } = source;
  const { t } = useTranslation('formula');
  const { getTime } = useServices();
  const { decimalSeparator } = useFormat();
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const today = useToday();
  const planId = useRecordId(course?.planId);
  const [foodEdits, setFoodEdits] = useState<RecordEdit[]>([]);
  const [basis] = useState(() =>
    getRevisionBasis<PlanData>(course?.prescriptions ?? [], change, toOccurrence(getTime())),
  );
  const { shown } = basis;
  const moment = toOccurrence(getTime());
  const replaced = medication && getPrescriptionStatus(medication.prescriptions, moment)?.current;
  const timing = getTimingValues(basis, change, today);
  if (replaced?.schedule.kind === 'weekly') timing.schedule = toScheduleValues(replaced.schedule);

  const form = useForm<PlanFormValues, unknown, PlanInput>({
    resolver: (values, ...rest) =>
      zodResolver(createPlanSchema(values, !shown, decimalSeparator))(values, ...rest),
    defaultValues: { portion: shown?.portion ?? null, timing },
  });
  const { saveCourse, reportInvalidForm, discardDialog } = useCourseSaver(
    form.formState.isDirty,
    (message) => form.setError('timing.changeDate', { message }, { shouldFocus: true }),
  );

  /** A second plan for one food is usual, for another amount, but not at the same time. */
  function hasOverlap({ portion, timing: { schedule } }: PlanInput): boolean {
    const times = schedule.kind === 'as_needed' ? [] : schedule.times;
    return otherCourses.some(({ prescriptions }) => {
      const other = getPrescriptionStatus(prescriptions, moment)?.current;
      if (!other?.isActive || other.portion.foodId !== portion.foodId) return false;
      return 'times' in other.schedule && other.schedule.times.some((time) => times.includes(time));
    });
  }

  async function savePlan(input: PlanInput): Promise<void> {
    const { name } = input.portion.snapshot;
    const checks = [
      checkLargerFeed(t('form.amount'), input.portion, shown?.portion),
      checkDuplicate(!shown && hasOverlap(input) ? t('form.duplicate', { name }) : null),
    ];
    if (!(await confirmPlausible(checks))) return;
    const now = getTime();
    const portion =
      shown && isSameFeed(shown.portion, input.portion) ? shown.portion : input.portion;
    const terms = { planId, portion, ...toTimingTerms(basis, input.timing) };
    const edits = createRevisionEdits(FORMULA_PLAN_KIND, basis, terms, input.timing, now);
    const stopEdits = medication
      ? createReplacementEdits(medication, input.timing.startDate, now)
      : [];
    await saveCourse({
      name,
      timing: input.timing,
      revisionEdits: toRecordEdits('formula_plan', edits),
      otherEdits: [...foodEdits, ...stopEdits],
    });
  }

  return {
    form,
    basis,
    setFoodEdits,
    submitForm: form.handleSubmit(savePlan, reportInvalidForm),
    dialogs: (
      <>
        {discardDialog}
        {plausibilityDialog}
      </>
    ),
  };
}
