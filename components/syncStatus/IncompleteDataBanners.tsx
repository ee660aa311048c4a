import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui';
import { useStores } from '@/context/StoresContext';
import { useFormat } from '@/hooks/useFormat';
import { useOptionalActiveProfile, useProfiles } from '@/hooks/useProfiles';
import { useUnreadableRecords } from '@/hooks/useRecords';
import { isEntityName } from '@/storage/entities';

export function UnreadableRecordsBanner(): ReactElement | null {
  const { t } = useTranslation(['sync', 'careTeam']);
  const entities = new Set(useUnreadableRecords().map(({ entity }) => entity));
  const kinds = [...entities].map((entity) =>
    isEntityName(entity) ? t(`careTeam:refusals.kinds.${entity}`) : t('update.newKind'),
  );
  if (kinds.length === 0) return null;
  const message = t('update.message', { kinds: [...new Set(kinds)].join(', ').toLowerCase() });
  return (
    <Banner tone="warning" icon="arrow-up-circle" title={t('update.title')} message={message} />
  );
}

function DownloadBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { formatDate } = useFormat();
  const profile = useOptionalActiveProfile();
  const profiles = useProfiles();
  const downloads = useStore(useStores().data, (state) => state.downloads);
  const completeFrom = profile && downloads[profile.id];
  if (completeFrom) {
    return (
      <Banner
        icon="cloud-download-outline"
        title={t('download.title', { name: profile.displayName })}
        message={t('download.message', { date: formatDate(completeFrom) })}
      />
    );
  }
  const hasHiddenProfile = Object.keys(downloads).some((id) =>
    profiles.every((other) => other.id !== id),
  );
  if (!hasHiddenProfile) return null;
  return <Banner icon="cloud-download-outline" message={t('download.otherProfile')} />;
}

/** Says what this phone cannot show yet: records of a newer release, or a history on its way. */
export function IncompleteDataBanners(): ReactElement {
  return (
    <>
      <UnreadableRecordsBanner />
      <DownloadBanner />
    </>
  );
}
