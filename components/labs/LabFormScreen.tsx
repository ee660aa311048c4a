import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, SubScreen } from '@/components/navigation';
import { Button, DateField, TextField, useDiscardGuard } from '@/components/ui';
import { DISORDER_ANALYTES } from '@/constants/analytes';
import type { LabResultData } from '@/domain/labs/labForm';
import { getNextAnalyte } from '@/domain/labs/labSuggestions';
import { useEditedRecord } from '@/hooks/useEditedRecord';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecordId } from '@/hooks/useRecordId';
import { useIsHistoryLoaded } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';

import { LabMeasurementFields } from './LabMeasurementFields';
import { LabRangeFields } from './LabRangeFields';
import { MissingLabScreen } from './MissingLabScreen';
import { type LabFormStart, useLabForm } from './useLabForm';

interface LabFormProps {
  start: LabFormStart;
  onAddAnother(saved: LabResultData): void;
}

function LabForm({ start, onAddAnother }: LabFormProps): ReactElement {
  const { t } = useTranslation('labs');
  const { displayName } = useActiveProfile();
  const today = useToday();
  const { saveRecord } = useRecordWriter();
  const toast = useToast();
  const labForm = useLabForm(start);
  const { control, formState, handleSubmit } = labForm.form;
  const { discardDialog, allowLeaving } = useDiscardGuard(formState.isDirty);
  const base = 'result' in start ? start.result : undefined;
  const recordId = useRecordId(base?.id);

  function submitForm(onSaved: (data: LabResultData) => void): Promise<void> {
    return handleSubmit(async (data) => {
      if (!(await saveRecord('lab_result', data, { id: recordId, base }))) return;
      toast.showSuccess(t('result.saved'));
      onSaved(data);
    })();
  }

  function leaveForm(): void {
    allowLeaving();
    goBack();
  }

  return (
    <SubScreen
      title={t(base ? 'result.edit' : 'add')}
      profileName={displayName}
      footer={
        <Button
          label={t('form.save')}
          isLoading={formState.isSubmitting}
          onPress={() => submitForm(leaveForm)}
        />
      }
    >
      <LabMeasurementFields labForm={labForm} />
      <DateField
        control={control}
        name="collectedAt"
        label={t('form.collectedAt')}
        maximumDate={today}
      />
      <LabRangeFields labForm={labForm} />
      <TextField
        control={control}
        name="note"
        multiline
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
      />
      {!base && (
        <Button
          variant="text"
          label={t('form.saveAndAdd')}
          isDisabled={formState.isSubmitting}
          onPress={() => submitForm(onAddAnother)}
        />
      )}
      {discardDialog}
    </SubScreen>
  );
}

function LabFormSequence(): ReactElement {
  const { id, analyte } = useLocalSearchParams<{ id?: string; analyte?: string }>();
  const { disorder } = useActiveProfile();
  const result = useEditedRecord('lab_result', id);
  const [savedResults, setSavedResults] = useState<LabResultData[]>([]);
  if (id && !result) return <MissingLabScreen subject="result" />;

  const previous = savedResults.at(-1);
  const newStart = previous
    ? { analyte: getNextAnalyte(disorder, savedResults), collectedAt: previous.collectedAt }
    : { analyte: analyte ?? DISORDER_ANALYTES[disorder][0] };

  return (
    <LabForm
      key={savedResults.length}
      start={result ? { result } : newStart}
      onAddAnother={(saved) => setSavedResults([...savedResults, saved])}
    />
  );
}

/** Waits for the history, which holds the edited result and the remembered unit and range. */
export function LabFormScreen(): ReactElement {
  return useIsHistoryLoaded() ? <LabFormSequence /> : <MissingLabScreen subject="result" />;
}
