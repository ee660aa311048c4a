import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/navigation/ScreenFrame';
import { LoadingState, OfflineState } from '@/components/ui';
import { useSyncState } from '@/hooks/useSyncState';

import { SignOutButton } from './SignOutButton';

/** Shown until the first pull ends, so that a returning user is not sent to setup. */
export function ProfilesLoading({ onSignOut }: { onSignOut(): void }): ReactElement {
  const { t } = useTranslation('account');
  const { failure, isSyncing, pendingCount, syncNow } = useSyncState();
  return (
    <ScreenFrame contentStyle={{ justifyContent: 'center' }}>
      {failure ? (
        <OfflineState message={t('signIn.loadingFailed')} isRetrying={isSyncing} onRetry={syncNow}>
          {pendingCount === 0 && <SignOutButton onPress={onSignOut} />}
        </OfflineState>
      ) : (
        <LoadingState label={t('signIn.loading')} />
      )}
    </ScreenFrame>
  );
}
