import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PausedAccessBanners } from '@/components/careTeam/PausedAccessBanners';
import { Banner, Sheet } from '@/components/ui';
import { useSyncState } from '@/hooks/useSyncState';
import type { Refusal } from '@/types/sync';

import { ConflictBanner } from './ConflictBanner';
import { useEndedProfiles } from './EndedProfilesContext';
import { IncompleteDataBanners } from './IncompleteDataBanners';
import { RefusalList } from './RefusalList';

/** The list opens in a sheet, so a user who has lost their only profile can still read it. */
function RefusalBanner({ refusals }: { refusals: readonly Refusal[] }): ReactElement {
  const { t } = useTranslation('careTeam');
  const [isListVisible, setIsListVisible] = useState(false);
  const title = t('refusals.title', { count: refusals.length });
  const hasUnseenDose = refusals.some(
    ({ code, edit }) =>
      code === 'not_a_member' && edit?.entity === 'med_dose' && edit.data?.status === 'taken',
  );
  return (
    <>
      <Banner
        tone={hasUnseenDose ? 'danger' : 'warning'}
        title={hasUnseenDose ? t('refusals.doseTitle') : title}
        message={t(hasUnseenDose ? 'refusals.doseMessage' : 'refusals.message')}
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
      {refusals.length > 0 && <RefusalBanner refusals={refusals} />}
      <IncompleteDataBanners />
    </>
  );
}
