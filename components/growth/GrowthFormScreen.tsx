import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, MissingRecordScreen, SubScreen } from '@/components/navigation';
import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { Button, DateField, SegmentedControl, useDiscardGuard } from '@/components/ui';
import { BODY_UNITS } from '@/constants/preferences';
import { createGrowthEdits } from '@/domain/growth/growthForm';
import { checkMeasurement } from '@/domain/growth/growthPlausibility';
import { checkBeforeBirth } from '@/domain/plausibility/rules';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useEditedRecord } from '@/hooks/useEditedRecord';
import { useGrowthFormat } from '@/hooks/useGrowthFormat';
import { usePreferences } from '@/hooks/usePreferences';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { GrowthMeasurement } from '@/types/records';

import { MeasurementField } from './MeasurementField';
import { useGrowthForm } from './useGrowthForm';
import { useGrowthSubject } from './useGrowthSubject';

function GrowthForm({ base }: { base?: GrowthMeasurement }): ReactElement {
  const { t } = useTranslation('growth');
  const { displayName } = useActiveProfile();
  const today = useToday();
  const subject = useGrowthSubject();
  const { bodyUnits } = usePreferences();
  const growth = useGrowthFormat();
  const formatDate = useDateFormat();
  const toast = useToast();
  const { saveRecords } = useRecordWriter();
  const deleteMeasurement = useDeleteWithUndo('growth_measurement', t('deleted'));
  const current = useRecord('growth_measurement', base?.id);
  const otherMeasurements = useRecords('growth_measurement').filter(({ id }) => id !== base?.id);
  const { form, kinds, changeUnits, restoreSavedValue } = useGrowthForm(base);
  const { control, formState } = form;
  const { discardDialog, allowLeaving } = useDiscardGuard(formState.isDirty);
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();

  function leaveForm(): void {
    allowLeaving();
    goBack();
  }

  const submitForm = form.handleSubmit(async (parsedMeasurements) => {
    const measurements = parsedMeasurements.map(restoreSavedValue);
    const measuredOn = form.getValues('measuredOn');
    const context = { subject, otherMeasurements, bodyUnits, growth, t };
    const dateAnomaly = checkBeforeBirth(measuredOn, subject.birthDate);
    // With a wrong date, every value would look wrong for the age as well.
    const checks = dateAnomaly
      ? [dateAnomaly]
      : measurements.flatMap((item) => checkMeasurement(item, context));
    const saved =
      (await confirmPlausible(checks)) &&
      (await saveRecords(createGrowthEdits(measurements, base, current)));
    if (!saved) return;
    toast.showSuccess(t('saved', { date: formatDate(measuredOn) }), { onUndo: saved.undo });
    leaveForm();
  });

  return (
    <SubScreen
      title={t(base ? 'edit' : 'add')}
      profileName={displayName}
      footer={
        <Button label={t('form.save')} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <SegmentedControl
        label={t('bodyUnits.label')}
        options={BODY_UNITS.map((value) => ({ value, label: t(`bodyUnits.${value}`) }))}
        value={bodyUnits}
        onChange={(value) => void changeUnits(value)}
      />
      {kinds.map((kind) => (
        <MeasurementField key={kind} control={control} kind={kind} />
      ))}
      <DateField
        control={control}
        name="measuredOn"
        label={t('form.measuredOn')}
        maximumDate={today}
      />
      {base && (
        <Button
          variant="secondary"
          tone="danger"
          icon="trash-outline"
          label={t('delete')}
          onPress={async () => (await deleteMeasurement(base)) && leaveForm()}
        />
      )}
      {discardDialog}
      {plausibilityDialog}
    </SubScreen>
  );
}

export function GrowthFormScreen(): ReactElement {
  const { t } = useTranslation('growth');
  const { id } = useLocalSearchParams<{ id?: string }>();
  const base = useEditedRecord('growth_measurement', id);
  if (id && !base) {
    return (
      <MissingRecordScreen screenTitle={t('edit')} icon="scale-outline" title={t('missing')} />
    );
  }
  return <GrowthForm base={base} />;
}
