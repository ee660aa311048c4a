import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { goBack, SubScreen } from '@/components/navigation';
import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { Button, useDiscardGuard } from '@/components/ui';
import {
  convertQueryToChoice,
  createDiagnosisSchema,
  type DiagnosisChoice,
  type DiagnosisData,
} from '@/domain/diagnoses/diagnosisForm';
import { checkDiagnosis } from '@/domain/diagnoses/diagnosisPlausibility';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecordId } from '@/hooks/useRecordId';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { Diagnosis } from '@/types/records';

import { DiagnosisFields } from './DiagnosisFields';
import { DiagnosisSearch } from './DiagnosisSearch';

const EMPTY_DIAGNOSIS: DiagnosisData = { code: '', label: '', diagnosedOn: null };

/** Two views of one form: the search that fills it, and its fields. A new one starts searching. */
export function DiagnosisEditor({ diagnosis }: { diagnosis?: Diagnosis }): ReactElement {
  const { t } = useTranslation('diagnoses');
  const { displayName, birthDate } = useActiveProfile();
  const { saveRecord } = useRecordWriter();
  const deleteDiagnosis = useDeleteWithUndo('diagnosis', t('deleted'));
  const toast = useToast();
  const [isSearching, setIsSearching] = useState(!diagnosis);
  const [searchText, setSearchText] = useState('');
  const recordId = useRecordId(diagnosis?.id);
  const { control, formState, handleSubmit, setValue, clearErrors } = useForm<DiagnosisData>({
    defaultValues: diagnosis ?? EMPTY_DIAGNOSIS,
    resolver: zodResolver(createDiagnosisSchema(useToday())),
  });
  const { discardDialog, allowLeaving } = useDiscardGuard(formState.isDirty);
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const otherDiagnoses = useRecords('diagnosis').filter(({ id }) => id !== recordId);
  const hasValues = diagnosis !== undefined || formState.isDirty;

  function applyChoice({ code, label }: DiagnosisChoice): void {
    setValue('code', code, { shouldDirty: true });
    setValue('label', label, { shouldDirty: true });
    clearErrors();
    setIsSearching(false);
  }

  function showFields(): void {
    if (hasValues) setIsSearching(false);
    else applyChoice(convertQueryToChoice(searchText));
  }

  function leaveEditor(): void {
    allowLeaving();
    goBack();
  }

  const submitForm = handleSubmit(async (data) => {
    const checks = checkDiagnosis(data, { birthDate, otherDiagnoses, base: diagnosis });
    if (!(await confirmPlausible(checks))) return;
    if (!(await saveRecord('diagnosis', data, { id: recordId, base: diagnosis }))) return;
    toast.showSuccess(t('saved'));
    leaveEditor();
  });

  return (
    <SubScreen
      title={t(diagnosis ? 'edit' : 'add')}
      profileName={displayName}
      onBack={isSearching && hasValues ? showFields : goBack}
      footer={
        isSearching ? (
          <Button
            variant="tinted"
            icon="create-outline"
            label={t('search.typeManually')}
            onPress={showFields}
          />
        ) : (
          <Button
            label={t('form.save')}
            isLoading={formState.isSubmitting}
            onPress={() => submitForm()}
          />
        )
      }
    >
      {isSearching ? (
        <DiagnosisSearch text={searchText} onChangeText={setSearchText} onSelect={applyChoice} />
      ) : (
        <>
          <DiagnosisFields control={control} />
          <Button
            variant="secondary"
            icon="search"
            label={t('search.again')}
            onPress={() => setIsSearching(true)}
          />
          {diagnosis && (
            <Button
              variant="secondary"
              tone="danger"
              icon="trash-outline"
              label={t('form.delete')}
              onPress={async () => {
                if (await deleteDiagnosis(diagnosis)) leaveEditor();
              }}
            />
          )}
        </>
      )}
      {discardDialog}
      {plausibilityDialog}
    </SubScreen>
  );
}
