import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';

import { openMedicationForm } from './medicationRoutes';

export function NoMedications(): ReactElement {
  const { t } = useTranslation('medications');
  const canAdd = usePermissions().canWrite('medication');
  const action = {
    label: t('list.addLabel'),
    icon: 'add',
    onPress: () => openMedicationForm(),
  } as const;
  return (
    <EmptyState
      icon="medical"
      title={t('empty.title')}
      message={t(canAdd ? 'empty.message' : 'empty.readOnly')}
      action={canAdd ? action : undefined}
    />
  );
}

/** For a medication that another caregiver deleted, or an old link. */
export function MissingMedicationScreen(): ReactElement {
  const { t } = useTranslation('medications');
  return (
    <MissingRecordScreen
      screenTitle={t('detail.title')}
      icon="medical-outline"
      title={t('missing.title')}
      message={t('missing.message')}
      action={{ label: t('missing.action'), onPress: () => router.dismissTo('/health') }}
    />
  );
}
