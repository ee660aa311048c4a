import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Text } from '@/components/ui';
import { isOwner } from '@/domain/careTeam/members';
import { useProfiles } from '@/hooks/useProfiles';
import { useSession } from '@/hooks/useSession';
import { useSyncState } from '@/hooks/useSyncState';
import { useToast } from '@/hooks/useToast';

import { DeletionDialog } from './DeletionDialog';

/** Works without an active profile, so that setup can show it too. */
export function DeleteAccountDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('settings');
  const { deleteAccount } = useSession();
  const { pendingCount } = useSyncState();
  const profiles = useProfiles();
  const toast = useToast();
  const ownedProfiles = profiles.filter(isOwner);
  const sharedNames = profiles
    .filter((profile) => !isOwner(profile))
    .map(({ displayName }) => displayName);

  async function sendRequest(): Promise<void> {
    await deleteAccount();
    toast.showSuccess(t('deleteAccount.done'));
  }

  return (
    <DeletionDialog
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message', { count: ownedProfiles.length })}
      confirmLabel={t('deleteAccount.confirm')}
      deletedProfiles={ownedProfiles}
      sendRequest={sendRequest}
      onClose={onClose}
    >
      {sharedNames.length > 0 && (
        <>
          <Text color="muted">{t('deleteAccount.shared', { names: sharedNames.join(', ') })}</Text>
          {pendingCount > 0 && (
            <Banner tone="warning" message={t('deleteAccount.unsent', { count: pendingCount })} />
          )}
        </>
      )}
    </DeletionDialog>
  );
}
