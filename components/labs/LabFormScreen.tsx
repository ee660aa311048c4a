import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, SubScreen } from '@/components/navigation';
import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { Button, Card, SectionHeader, useDiscardGuard } from '@/components/ui';
import { DISORDER_ANALYTES } from '@/constants/analytes';
import { useEditedRecord } from '@/hooks/useEditedRecord';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useIsHistoryLoaded } from '@/hooks/useRecords';

import { LabMeasurementFields } from './LabMeasurementFields';
import { LabRangeFields } from './LabRangeFields';
import { MissingLabScreen } from './MissingLabScreen';
import { OtherResults } from './OtherResults';
import { SampleFields } from './SampleFields';
import { type LabFormStart, useLabForm } from './useLabForm';
import { useResultRow } from './useResultRow';
import { useSaveLabResults } from './useSaveLabResults';

function LabForm({ start }: { start: LabFormStart }): ReactElement {
  const { t } = useTranslation('labs');
  const { displayName } = useActiveProfile();
  const labForm = useLabForm(start);
  const firstRow = useResultRow(labForm, 0, start.result);
  const { control, formState, handleSubmit } = labForm.form;
  const { discardDialog, allowLeaving } = useDiscardGuard(formState.isDirty);
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const saveResults = useSaveLabResults(start, confirmPlausible);

  const submitForm = handleSubmit(async (results) => {
    if (!(await saveResults(results))) return;
    allowLeaving();
    goBack();
  });

  return (
    <SubScreen
      title={t(start.result ? 'result.edit' : 'add')}
      profileName={displayName}
      footer={
        <Button label={t('form.save')} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <LabMeasurementFields row={firstRow} />
      <Card>
        <LabRangeFields row={firstRow} />
      </Card>
      {!start.result && <OtherResults labForm={labForm} />}
      <SectionHeader title={t('form.sample')} />
      <SampleFields control={control} />
      {discardDialog}
      {plausibilityDialog}
    </SubScreen>
  );
}

function LoadedLabForm(): ReactElement {
  const params = useLocalSearchParams<{ id?: string; analyte?: string; sampleId?: string }>();
  const { disorder } = useActiveProfile();
  const result = useEditedRecord('lab_result', params.id);
  const pendingSample = useEditedRecord('pending_sample', params.sampleId);
  if (params.id && !result) return <MissingLabScreen subject="result" />;

  const analyte = params.analyte ?? DISORDER_ANALYTES[disorder][0];
  return <LabForm start={result ? { result } : { analyte, pendingSample }} />;
}

/** Waits for the history, which holds the edited result and the remembered unit and range. */
export function LabFormScreen(): ReactElement {
  const isHistoryLoaded = useIsHistoryLoaded(['lab_result']);
  return isHistoryLoaded ? <LoadedLabForm /> : <MissingLabScreen subject="result" />;
}
