import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { useServices } from '@/context/ServicesContext';
import { PRESCRIPTION_KIND, toRecordEdits } from '@/domain/medications/medicationEdits';
import {
  createMedicationSchema,
  getMedicationFormValues,
  type MedicationFormValues,
  type MedicationInput,
} from '@/domain/medications/medicationForm';
import { toOccurrence } from '@/domain/medications/occurrences';
import { createRevisionEdits, type RevisionBasis } from '@/domain/medications/revisionEdits';
import { getRevisionBasis, getTimingValues, toTimingTerms } from '@/domain/medications/timingForm';
import type { MedicationHistory } from '@/domain/medications/types';
import { checkBeforeBirth, checkJump } from '@/domain/plausibility/rules';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecordId } from '@/hooks/useRecordId';
import { useToday } from '@/hooks/useToday';
import type { EntityData } from '@/types/records';
import { convertUnit } from '@/utils/units';

import { useCourseSaver } from './useCourseSaver';

export type MedicationForm = UseFormReturn<MedicationFormValues, unknown, MedicationInput>;

interface MedicationEditor {
  form: MedicationForm;
  medicationId: string;
  basis: RevisionBasis<EntityData['prescription']>;
  submitForm(): Promise<void>;
  dialogs: ReactElement;
}

/** Adds a medication when `history` is absent. `change` selects a planned change. */
export function useMedicationForm(
  history: MedicationHistory | undefined,
  change: string | undefined,
): MedicationEditor {
  const { t } = useTranslation('medications');
  const { getTime } = useServices();
  const { birthDate } = useActiveProfile();
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const format = useFormat();
  const today = useToday();
  const medicationId = useRecordId(history?.medication.id);
  const [base] = useState(history?.medication);
  const [basis] = useState(() =>
    getRevisionBasis<EntityData['prescription']>(
      history?.prescriptions ?? [],
      change,
      toOccurrence(getTime()),
    ),
  );
  const { shown } = basis;
  const form = useForm<MedicationFormValues, unknown, MedicationInput>({
    resolver: (values, ...rest) =>
      zodResolver(createMedicationSchema(values, !shown, format.decimalSeparator))(values, ...rest),
    defaultValues: getMedicationFormValues(
      base,
      shown,
      getTimingValues(basis, change, today),
      format,
    ),
  });
  const { saveCourse, reportInvalidForm, discardDialog } = useCourseSaver(
    form.formState.isDirty,
    (message) => form.setError('timing.changeDate', { message }, { shouldFocus: true }),
  );

  async function saveMedication({ amount, unit, timing, ...data }: MedicationInput): Promise<void> {
    const previous = shown && convertUnit(shown.dose, shown.unit, unit);
    const isNewStart = timing.startDate !== basis.prescriptions[0]?.effectiveFrom;
    const checks = [
      checkJump({ subject: t('form.dose'), value: amount, unit, previous }),
      checkBeforeBirth(isNewStart ? timing.startDate : null, birthDate),
    ];
    if (!(await confirmPlausible(checks))) return;
    const terms = { medicationId, dose: amount, unit, ...toTimingTerms(basis, timing) };
    const edits = createRevisionEdits(PRESCRIPTION_KIND, basis, terms, timing, getTime());
    await saveCourse({
      name: data.name,
      timing,
      revisionEdits: toRecordEdits('prescription', edits),
      otherEdits: [{ entity: 'medication', id: medicationId, data, base }],
    });
  }

  return {
    form,
    medicationId,
    basis,
    submitForm: form.handleSubmit(saveMedication, reportInvalidForm),
    dialogs: (
      <>
        {discardDialog}
        {plausibilityDialog}
      </>
    ),
  };
}
