import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ConnectionKind, ConnectionState } from '@/domain/devices/connections';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLocalState } from '@/hooks/useLocalState';
import { useActiveProfile, useProfiles } from '@/hooks/useProfiles';
import { useToast } from '@/hooks/useToast';
import { CONNECTION_STATES } from '@/stores/deviceSync';
import type { Tracker } from '@/types/deviceSource';

import { useDeviceSync } from './useDeviceSync';

export interface ConnectionControls extends ConnectionState {
  /** The name of the profile that holds the connection, unless it is the active one. */
  otherProfileName: string | undefined;
  isConnecting: boolean;
  findTrackers(onFound: (trackers: Tracker[]) => void): void;
  connect(tracker: Tracker | null): void;
  disconnect(): void;
}

/** `connection` is null unless it is bound to the active profile. */
export function useConnection(kind: ConnectionKind): ConnectionControls {
  const { t } = useTranslation('devices');
  const { id: profileId } = useActiveProfile();
  const [{ connection, problem }] = useLocalState(CONNECTION_STATES[kind]);
  const boundProfile = useProfiles().find(({ id }) => id === connection?.profileId);
  const isBoundHere = boundProfile?.id === profileId;
  const deviceSync = useDeviceSync(kind);
  const toast = useToast();
  const getErrorMessage = useErrorMessage();

  function showError(error: unknown): void {
    toast.showError(getErrorMessage(error));
  }

  const search = useMutation({ mutationFn: () => deviceSync.findTrackers(), onError: showError });
  const activation = useMutation({
    mutationFn: (tracker: Tracker | null) => deviceSync.connect({ profileId, tracker }),
    onSuccess: (isConnected) => {
      if (isConnected) toast.showSuccess(t('connected'));
    },
    onError: showError,
  });

  return {
    connection: isBoundHere ? connection : null,
    problem,
    otherProfileName: isBoundHere ? undefined : boundProfile?.displayName,
    isConnecting: search.isPending || activation.isPending,
    findTrackers: (onFound) => search.mutate(undefined, { onSuccess: onFound }),
    connect: activation.mutate,
    disconnect: () =>
      void deviceSync.disconnect().then(() => toast.showInfo(t('disconnected')), showError),
  };
}
