import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/navigation';

/** For a plan that another caregiver deleted, or an old link. */
export function MissingPlanScreen(): ReactElement {
  const { t } = useTranslation('formula');
  return (
    <MissingRecordScreen
      screenTitle={t('plan.title')}
      icon="water-outline"
      title={t('missing.title')}
      message={t('missing.message')}
      action={{ label: t('missing.action'), onPress: () => router.dismissTo('/health') }}
    />
  );
}
