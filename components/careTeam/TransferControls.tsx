import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';
import {
  findTransferRecipient,
  getMemberName,
  listTransferCandidates,
} from '@/domain/careTeam/members';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useApi } from '@/hooks/useSession';
import type { AccessibleProfile } from '@/types/sync';

import { TransferSheet } from './TransferSheet';
import { useTeamRequest } from './useTeamRequest';

interface TransferControlsProps {
  profile: AccessibleProfile;
  label: string;
}

/** The owner's side of a transfer. It is empty while nobody could accept one. */
export function TransferControls({ profile, label }: TransferControlsProps): ReactElement | null {
  const { t } = useTranslation('careTeam');
  const api = useApi();
  const isNarrow = useIsNarrowWindow();
  const [isOffering, setIsOffering] = useState(false);
  const { mutate: withdrawOffer } = useTeamRequest(
    () =>
      api.DELETE('/profiles/{profileId}/transfer', { params: { path: { profileId: profile.id } } }),
    t('transfer.withdrawn'),
  );
  const recipient = findTransferRecipient(profile.members);
  if (listTransferCandidates(profile.members).length === 0) return null;

  return (
    <>
      {recipient ? (
        <Banner
          icon="key-outline"
          title={t('transfer.waitingTitle', { name: getMemberName(recipient) })}
          message={t('transfer.waitingMessage')}
          action={{ label: t('transfer.withdraw'), onPress: () => withdrawOffer() }}
        />
      ) : (
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : 'key-outline'}
          label={label}
          onPress={() => setIsOffering(true)}
        />
      )}
      {isOffering && <TransferSheet profile={profile} onClose={() => setIsOffering(false)} />}
    </>
  );
}
