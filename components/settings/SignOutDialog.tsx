import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ConfirmDialog } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { useStorageAction } from '@/hooks/useStorageAction';
import { useSyncState } from '@/hooks/useSyncState';

export function SignOutDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['settings', 'account', 'careTeam']);
  const { signOut } = useSession();
  const { pendingCount, status, isSyncing, syncNow } = useSyncState();
  const runStorageAction = useStorageAction();
  const hasUnsentChanges = pendingCount > 0;

  return (
    <ConfirmDialog
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t(hasUnsentChanges ? 'signOut.discard' : 'account:signOut')}
      isDestructive={hasUnsentChanges}
      onConfirm={() => runStorageAction(signOut())}
      onCancel={onClose}
    >
      {hasUnsentChanges && (
        <>
          <Banner
            tone="warning"
            title={t('signOut.unsentTitle', { count: pendingCount })}
            message={t(status === 'offline' ? 'signOut.unsentOffline' : 'signOut.unsent')}
          />
          <Button
            variant="tinted"
            icon="sync-outline"
            label={t('careTeam:sync.syncNow')}
            isLoading={isSyncing}
            onPress={syncNow}
          />
        </>
      )}
    </ConfirmDialog>
  );
}
