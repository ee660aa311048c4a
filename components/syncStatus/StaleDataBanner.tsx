import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useSyncState } from '@/hooks/useSyncState';

import { IncompleteDataBanners } from './IncompleteDataBanners';

/** For a screen without the tabs' sync state, on which a missing record would mislead. */
export function StaleDataBanner(): ReactElement {
  const { t } = useTranslation(['careTeam', 'common']);
  const { failure, isStalled, syncNow } = useSyncState();
  return (
    <>
      {(failure !== null || isStalled) && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('sync.stale.title')}
          message={t('sync.stale.message')}
          action={{ label: t('common:retry'), onPress: () => void syncNow() }}
        />
      )}
      <IncompleteDataBanners />
    </>
  );
}
