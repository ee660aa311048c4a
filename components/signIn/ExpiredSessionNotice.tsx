import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column } from '@/components/ui';
import { useProfileActions } from '@/hooks/useProfileActions';
import { useProfiles } from '@/hooks/useProfiles';
import { useSyncState } from '@/hooks/useSyncState';

/** Says what is waiting on the phone, and opens each profile's emergency card without a sign-in. */
export function ExpiredSessionNotice(): ReactElement {
  const { t } = useTranslation('account');
  const profiles = useProfiles();
  const { pendingCount } = useSyncState();
  const { setActiveProfile } = useProfileActions();

  async function openCard(profileId: string): Promise<void> {
    if (await setActiveProfile(profileId)) router.push('/emergency-card');
  }

  return (
    <Column>
      {profiles.map(({ id, displayName }) => (
        <Button
          key={id}
          variant="tinted"
          tone="danger"
          icon="warning-outline"
          label={t('signIn.emergencyCard', { name: displayName })}
          onPress={() => openCard(id)}
        />
      ))}
      <Banner
        message={
          pendingCount > 0
            ? t('signIn.expiredUnsent', { count: pendingCount })
            : t('signIn.expired')
        }
      />
    </Column>
  );
}
