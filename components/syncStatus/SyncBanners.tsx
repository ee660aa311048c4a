import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PausedAccessBanners } from '@/components/careTeam/PausedAccessBanners';
import { Banner, Sheet } from '@/components/ui';
import { useSyncState } from '@/hooks/useSyncState';

import { ConflictBanner } from './ConflictBanner';
import { useEndedProfiles } from './EndedProfilesContext';
import { IncompleteDataBanners } from './IncompleteDataBanners';
import { RefusalList } from './RefusalList';

/** The list opens in a sheet, so a user who has lost their only profile can still read it. */
function RefusalBanner({ refusalCount }: { refusalCount: number }): ReactElement {
  const { t } = useTranslation('careTeam');
  const [isListVisible, setIsListVisible] = useState(false);
  const title = t('refusals.title', { count: refusalCount });
  return (
    <>
      <Banner
        tone="warning"
        title={title}
        message={t('refusals.message')}
        action={{ label: t('refusals.review'), onPress: () => setIsListVisible(true) }}
      />
      <Sheet isVisible={isListVisible} title={title} onClose={() => setIsListVisible(false)}>
        <RefusalList />
      </Sheet>
    </>
  );
}

/** Reports what sync needs the user to know or decide. */
export function SyncBanners(): ReactElement {
  const { t } = useTranslation('careTeam');
  const { endedProfiles, dismissProfile } = useEndedProfiles();
  const { refusals, failure } = useSyncState();
  return (
    <>
      <PausedAccessBanners />
      {endedProfiles.map(({ id, displayName }) => (
        <Banner
          key={id}
          tone="warning"
          icon="lock-closed"
          title={t('accessEnded.title', { name: displayName })}
          message={t('accessEnded.message')}
          action={{ label: t('accessEnded.dismiss'), onPress: () => dismissProfile(id) }}
        />
      ))}
      {failure === 'outdated' && (
        <Banner
          tone="warning"
          icon="arrow-up-circle"
          title={t('sync.states.outdated.title')}
          message={t('sync.states.outdated.message')}
        />
      )}
      <ConflictBanner />
      {refusals.length > 0 && <RefusalBanner refusalCount={refusals.length} />}
      <IncompleteDataBanners />
    </>
  );
}
