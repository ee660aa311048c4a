import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

import { SubScreen } from './SubScreen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SubScreen title={t('appName')} contentStyle={{ justifyContent: 'center' }}>
      <EmptyState
        icon="trail-sign-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </SubScreen>
  );
}
