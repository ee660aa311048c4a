import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, RequestDialog, SwitchRow } from '@/components/ui';
import { useSyncState } from '@/hooks/useSyncState';
import type { AccessibleProfile } from '@/types/sync';

import { DeletedProfileCard } from './DeletedProfileCard';

interface DeletionDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  deletedProfiles: readonly AccessibleProfile[];
  sendRequest(): Promise<void>;
  onClose(): void;
  children?: ReactNode;
}

export function DeletionDialog({
  deletedProfiles,
  children,
  ...dialogProps
}: DeletionDialogProps): ReactElement {
  const { t } = useTranslation('settings');
  const { status, syncNow } = useSyncState();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const isOffline = status === 'offline';

  // The listed profiles and caregivers, and the export, must be the server's current ones.
  useEffect(() => void syncNow(), [syncNow]);

  return (
    <RequestDialog {...dialogProps} isConfirmDisabled={!isAcknowledged || isOffline}>
      {deletedProfiles.map((profile) => (
        <DeletedProfileCard key={profile.id} profile={profile} />
      ))}
      {children}
      {isOffline ? (
        <Banner tone="warning" icon="cloud-offline" message={t('deletion.offline')} />
      ) : (
        <SwitchRow
          label={t('deletion.acknowledge')}
          value={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      )}
    </RequestDialog>
  );
}
