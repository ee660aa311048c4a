import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/navigation/ScreenFrame';
import { LoadingState } from '@/components/ui';
import { useSyncState } from '@/hooks/useSyncState';

import { SignOutButton } from './SignOutButton';
import { SyncFailureState } from './SyncFailureState';

/** Shown until the first pull ends, so that a returning user is not sent to setup. */
export function ProfilesLoading(): ReactElement {
  const { t } = useTranslation('account');
  const { failure } = useSyncState();
  return (
    <ScreenFrame contentStyle={{ justifyContent: 'center' }}>
      {failure ? (
        <SyncFailureState offlineMessage={t('signIn.loadingFailed')}>
          <SignOutButton />
        </SyncFailureState>
      ) : (
        <LoadingState label={t('signIn.loading')} />
      )}
    </ScreenFrame>
  );
}
