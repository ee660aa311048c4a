import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, RequestDialog } from '@/components/ui';
import { useProfileActions } from '@/hooks/useProfileActions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useSyncState } from '@/hooks/useSyncState';

/** The route guard closes the screen once the profile is gone. */
export function LeaveButton(): ReactElement {
  const { t } = useTranslation('careTeam');
  const { id, displayName: name } = useActiveProfile();
  const { leaveProfile } = useProfileActions();
  const { pendingCount } = useSyncState();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        tone="danger"
        icon="exit-outline"
        label={t('leave.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RequestDialog
          title={t('leave.title', { name })}
          message={t('leave.message', { name })}
          confirmLabel={t('leave.confirm')}
          sendRequest={() => leaveProfile(id)}
          onClose={() => setIsConfirming(false)}
        >
          {pendingCount > 0 && (
            <Banner tone="warning" message={t('leave.unsent', { count: pendingCount })} />
          )}
        </RequestDialog>
      )}
    </>
  );
}
