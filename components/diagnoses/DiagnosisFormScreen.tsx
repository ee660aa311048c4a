import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, SubScreen } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { useRecord } from '@/hooks/useRecords';

import { DiagnosisEditor } from './DiagnosisEditor';

export function DiagnosisFormScreen(): ReactElement {
  const { t } = useTranslation('diagnoses');
  const { id } = useLocalSearchParams<{ id?: string }>();
  // Read once: the form survives a deletion by another caregiver, and saving restores the record.
  const [diagnosis] = useState(useRecord('diagnosis', id));

  if (!id || diagnosis) return <DiagnosisEditor diagnosis={diagnosis} />;
  return (
    <SubScreen title={t('edit')}>
      <EmptyState
        icon="clipboard-outline"
        tone="neutral"
        title={t('missing')}
        action={{ label: t('goBack'), variant: 'tinted', onPress: goBack }}
      />
    </SubScreen>
  );
}
