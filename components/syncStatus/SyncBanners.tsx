import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Sheet } from '@/components/ui';
import { useSyncState } from '@/hooks/useSyncState';

import { useEndedProfiles } from './EndedProfilesContext';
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

/** Reports lost access and refused writes until the user dismisses them. */
export function SyncBanners(): ReactElement {
  const { t } = useTranslation('careTeam');
  const { endedProfiles, dismissProfile } = useEndedProfiles();
  const { refusals } = useSyncState();
  return (
    <>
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
      {refusals.length > 0 && <RefusalBanner refusalCount={refusals.length} />}
    </>
  );
}
