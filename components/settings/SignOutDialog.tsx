import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmDialog } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { useStorageAction } from '@/hooks/useStorageAction';
import { useSyncState } from '@/hooks/useSyncState';

export function SignOutDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['settings', 'account']);
  const { signOut } = useSession();
  const { pendingCount } = useSyncState();
  const runStorageAction = useStorageAction();
  const { mutate, isPending } = useMutation({ mutationFn: () => runStorageAction(signOut()) });

  return (
    <ConfirmDialog
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('account:signOut')}
      isLoading={isPending}
      onConfirm={mutate}
      onCancel={onClose}
    >
      {pendingCount > 0 && (
        <Banner
          tone="warning"
          title={t('signOut.unsentTitle', { count: pendingCount })}
          message={t('signOut.unsent')}
        />
      )}
    </ConfirmDialog>
  );
}
