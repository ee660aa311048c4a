import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { Banner, Button, SectionHeader, TextField } from '@/components/ui';
import { findHistory } from '@/domain/medications/histories';
import type { MedicationHistory } from '@/domain/medications/types';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';

import { DoseFields } from './DoseFields';
import { MedicationNameField } from './MedicationNameField';
import { MissingMedicationScreen } from './MedicationStates';
import { ScheduleFields } from './ScheduleFields';
import { StartFields } from './StartFields';
import { useMedicationForm } from './useMedicationForm';
import { useMedicationFormat } from './useMedicationFormat';
import { useMedicationHistories } from './useMedicationHistories';

function MedicationEditor({ history }: { history: MedicationHistory | undefined }): ReactElement {
  const { t } = useTranslation('medications');
  const { displayName } = useActiveProfile();
  const { formatDay } = useMedicationFormat();
  const today = useToday();
  const { form, medicationId, submitForm, discardDialog } = useMedicationForm(history);
  const prescriptions = history?.prescriptions ?? [];
  const latest = prescriptions.at(-1);

  return (
    <SubScreen
      title={t(history ? 'form.editTitle' : 'form.addTitle')}
      profileName={displayName}
      footer={
        <Button
          label={t('form.save')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {latest?.isActive === false && <Banner message={t('form.stoppedNotice')} />}
      {latest && prescriptions.length > 1 && latest.effectiveFrom > today && (
        <Banner
          message={t('form.upcomingNotice', { day: formatDay(latest.effectiveFrom, today) })}
        />
      )}
      <MedicationNameField form={form} medicationId={medicationId} />
      <DoseFields form={form} />
      <SectionHeader title={t('form.schedule')} />
      <ScheduleFields form={form} />
      <StartFields form={form} prescriptions={prescriptions} />
      <TextField
        control={form.control}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        multiline
      />
      {discardDialog}
    </SubScreen>
  );
}

/** Edits the medication of the `id` parameter, or adds one without it. */
export function MedicationFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const history = findHistory(useMedicationHistories(), id);
  return id !== undefined && !history ? (
    <MissingMedicationScreen />
  ) : (
    <MedicationEditor history={history} />
  );
}
