import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation';
import { useReminderPermission } from '@/components/reminders/useReminderPermission';
import { useDiscardGuard } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { createSaveEdits } from '@/domain/medications/medicationEdits';
import {
  createMedicationSchema,
  getMedicationFormValues,
  type MedicationFormValues,
  type MedicationInput,
} from '@/domain/medications/medicationForm';
import type { MedicationHistory } from '@/domain/medications/types';
import { useFormat } from '@/hooks/useFormat';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecordId } from '@/hooks/useRecordId';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';

export type MedicationForm = UseFormReturn<MedicationFormValues, unknown, MedicationInput>;

interface MedicationEditor {
  form: MedicationForm;
  medicationId: string;
  submitForm(): Promise<void>;
  discardDialog: ReactElement;
}

/** Adds a medication when `history` is absent. */
export function useMedicationForm(history: MedicationHistory | undefined): MedicationEditor {
  const { t } = useTranslation('medications');
  const { getTime } = useServices();
  const { saveRecords } = useRecordWriter();
  const { medicationRemindersEnabled } = usePreferences();
  const { requestPermission } = useReminderPermission();
  const format = useFormat();
  const today = useToday();
  const toast = useToast();
  const medicationId = useRecordId(history?.medication.id);
  const [basis] = useState(history?.prescriptions.at(-1));
  const form = useForm({
    resolver: zodResolver(createMedicationSchema(format.decimalSeparator)),
    defaultValues: getMedicationFormValues(history?.medication, basis, today, format),
  });
  const { discardDialog, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  async function saveMedication(input: MedicationInput): Promise<void> {
    const edits = createSaveEdits(
      medicationId,
      history?.prescriptions ?? [],
      basis,
      input,
      getTime(),
    );
    if ((await saveRecords(edits)) === null) return;
    toast.showSuccess(t('toast.saved', { name: input.name }));
    allowLeaving();
    goBack();
    if (medicationRemindersEnabled && input.schedule.kind !== 'as_needed') void requestPermission();
  }

  return {
    form,
    medicationId,
    // The invalid field can be scrolled out of view.
    submitForm: form.handleSubmit(saveMedication, () => toast.showError(t('errors.review'))),
    discardDialog,
  };
}
