import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useSyncState } from '@/hooks/useSyncState';

/** For a screen that makes a file from this phone's records while the last sync has failed. */
export function StaleDataBanner(): ReactElement | null {
  const { t } = useTranslation(['careTeam', 'common']);
  const { failure, syncNow } = useSyncState();
  if (failure === null) return null;

  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('sync.stale.title')}
      message={t('sync.stale.message')}
      action={{ label: t('common:retry'), onPress: syncNow }}
    />
  );
}
