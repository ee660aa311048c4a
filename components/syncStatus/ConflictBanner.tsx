import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner, Sheet } from '@/components/ui';
import { useStores } from '@/context/StoresContext';
import { useProfiles } from '@/hooks/useProfiles';
import { useSession } from '@/hooks/useSession';
import type { ConflictNotice } from '@/types/sync';

import { ConflictCard } from './ConflictCard';

/** The next ones appear as these are answered. */
const MAX_CARD_COUNT = 20;

function ConflictReview({ notices }: { notices: readonly ConflictNotice[] }): ReactElement {
  const { t } = useTranslation('sync');
  const userId = useSession().user?.id;
  const [isReviewing, setIsReviewing] = useState(false);
  const hasLost = notices.some(({ conflict }) => conflict.lostBy === userId);
  return (
    <>
      <Banner
        tone="warning"
        icon="people"
        title={t('conflicts.title', { count: notices.length })}
        message={t(hasLost ? 'conflicts.lostMessage' : 'conflicts.keptMessage')}
        action={{ label: t('conflicts.review'), onPress: () => setIsReviewing(true) }}
      />
      <Sheet
        isVisible={isReviewing}
        title={t('conflicts.sheetTitle')}
        onClose={() => setIsReviewing(false)}
      >
        {notices.slice(0, MAX_CARD_COUNT).map((notice) => (
          <ConflictCard key={notice.conflict.id} notice={notice} />
        ))}
      </Sheet>
    </>
  );
}

/** Covers every profile, since a wrong dose matters whichever child is on screen. */
export function ConflictBanner(): ReactElement | null {
  const profiles = useProfiles();
  const notices = useStore(useStores().data, (state) => state.conflictNotices).filter(
    ({ address }) => profiles.some(({ id }) => id === address.profileId),
  );
  return notices.length > 0 ? <ConflictReview notices={notices} /> : null;
}
