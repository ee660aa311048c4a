import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FatalErrorScreen } from '@/components/ui/FatalErrorScreen';
import { useServices } from '@/context/ServicesContext';
import { recordError } from '@/storage/errorLog';

/** Replaces the root layout, its providers included, after an error during rendering. */
export function CrashScreen({ error }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  useEffect(() => void recordError(services, 'render', error), [services, error]);
  return (
    <FatalErrorScreen
      icon="bandage-outline"
      title={t('crash.title')}
      message={t('crash.message')}
      restartLabel={t('crash.restart')}
    />
  );
}
