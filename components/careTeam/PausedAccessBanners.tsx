import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui';
import { useStores } from '@/context/StoresContext';

export function PausedAccessBanners(): ReactElement[] {
  const { t } = useTranslation('careTeam');
  const profiles = useStore(useStores().data, (state) => state.pausedProfiles);
  return profiles.map(({ id, displayName }) => (
    <Banner
      key={id}
      tone="warning"
      icon="pause-circle"
      title={t('confirmation.pausedTitle', { name: displayName })}
      message={t('confirmation.pausedMessage')}
    />
  ));
}
