import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { Button, SectionHeader, TextField } from '@/components/ui';
import { findHistory } from '@/domain/medications/histories';
import type { MedicationHistory } from '@/domain/medications/types';
import { useActiveProfile } from '@/hooks/useProfiles';

import { AmountFields } from './AmountFields';
import { CourseFormNotices } from './CourseFormNotices';
import { MedicationNameField } from './MedicationNameField';
import { MissingMedicationScreen } from './MedicationStates';
import { ScheduleFields } from './ScheduleFields';
import { TimingFields } from './TimingFields';
import { useMedicationForm } from './useMedicationForm';
import { useMedicationHistories } from './useMedicationHistories';
import { useMedicationView } from './useMedicationView';

interface MedicationEditorProps {
  history: MedicationHistory | undefined;
  change: string | undefined;
}

function MedicationEditor({ history, change }: MedicationEditorProps): ReactElement {
  const { t } = useTranslation('medications');
  const { displayName } = useActiveProfile();
  const getView = useMedicationView();
  const { form, medicationId, basis, submitForm, dialogs } = useMedicationForm(history, change);
  const { shown } = basis;
  const isPlanning = history !== undefined && change !== undefined;
  const title = isPlanning ? 'form.planTitle' : 'form.editTitle';

  return (
    <SubScreen
      title={t(history ? title : 'form.addTitle')}
      profileName={displayName}
      footer={
        <Button
          label={t(isPlanning ? 'form.saveChange' : 'form.save')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        {history && <CourseFormNotices view={getView(history)} basis={basis} />}
        {isPlanning ? (
          <SectionHeader title={history.medication.name} />
        ) : (
          <MedicationNameField form={form} medicationId={medicationId} />
        )}
        <AmountFields
          amountLabel={t('form.dose')}
          saved={shown && { amount: shown.dose, unit: shown.unit }}
          hasUnitChips
        />
        <SectionHeader title={t('form.schedule')} />
        <ScheduleFields />
        <TimingFields entity="prescription" basis={basis} isPlanning={isPlanning} />
      </FormProvider>
      {!isPlanning && (
        <TextField
          control={form.control}
          name="note"
          label={t('form.note')}
          placeholder={t('form.notePlaceholder')}
          multiline
        />
      )}
      {dialogs}
    </SubScreen>
  );
}

/** Edits the medication of the `id` parameter, or adds one without it. */
export function MedicationFormScreen(): ReactElement {
  const { id, change } = useLocalSearchParams<{ id?: string; change?: string }>();
  const history = findHistory(useMedicationHistories(), id);
  return id !== undefined && !history ? (
    <MissingMedicationScreen />
  ) : (
    <MedicationEditor history={history} change={change} />
  );
}
