import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/navigation';
import { useEditedRecord } from '@/hooks/useEditedRecord';

import { DiagnosisEditor } from './DiagnosisEditor';

export function DiagnosisFormScreen(): ReactElement {
  const { t } = useTranslation('diagnoses');
  const { id } = useLocalSearchParams<{ id?: string }>();
  const diagnosis = useEditedRecord('diagnosis', id);

  if (!id || diagnosis) return <DiagnosisEditor diagnosis={diagnosis} />;
  return (
    <MissingRecordScreen screenTitle={t('edit')} icon="clipboard-outline" title={t('missing')} />
  );
}
