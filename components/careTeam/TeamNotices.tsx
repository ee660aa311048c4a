import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { findTransferRecipient, getMemberName, isOwner } from '@/domain/careTeam/members';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile, useProfiles } from '@/hooks/useProfiles';
import { useSession } from '@/hooks/useSession';
import type { AccessibleProfile } from '@/types/sync';

import { AcceptTransferSheet } from './AcceptTransferSheet';
import { ConfirmationBanner } from './ConfirmationBanner';

function TransferOfferBanner({ profile }: { profile: AccessibleProfile }): ReactElement {
  const { t } = useTranslation('careTeam');
  const [isReviewing, setIsReviewing] = useState(false);
  const owner = profile.members.find(isOwner);
  return (
    <>
      <Banner
        icon="key-outline"
        message={t('transfer.offer', {
          ownerName: owner && getMemberName(owner),
          name: profile.displayName,
        })}
        action={{ label: t('transfer.review'), onPress: () => setIsReviewing(true) }}
      />
      {isReviewing && (
        <AcceptTransferSheet profile={profile} onClose={() => setIsReviewing(false)} />
      )}
    </>
  );
}

/** What the care team is waiting for this user to decide. It is usually empty. */
export function TeamNotices(): ReactElement {
  const userId = useSession().user?.id;
  const { members } = useActiveProfile();
  const canManage = usePermissions().can('manage_team');
  const offeredProfiles = useProfiles().filter(
    (profile) => userId !== undefined && findTransferRecipient(profile.members)?.userId === userId,
  );

  return (
    <>
      {offeredProfiles.map((profile) => (
        <TransferOfferBanner key={profile.id} profile={profile} />
      ))}
      {members
        .filter(({ isConfirmed }) => canManage && !isConfirmed)
        .map((member) => (
          <ConfirmationBanner key={member.userId} member={member} />
        ))}
    </>
  );
}
