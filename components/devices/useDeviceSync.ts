import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { ConnectionKind } from '@/domain/devices/connections';
import { useUserSession } from '@/hooks/useSession';
import { DeviceSync } from '@/stores/deviceSync';

export function useDeviceSync(kind: ConnectionKind): DeviceSync {
  const session = useUserSession();
  const { healthStore, getTime } = useServices();
  return useMemo(
    () => new DeviceSync(kind, session, healthStore, getTime),
    [kind, session, healthStore, getTime],
  );
}

/** Pulls of one connection run in turn, so a second one finds that it is not due. */
export function usePull(kind: ConnectionKind): UseMutationResult<boolean, Error, void> {
  const deviceSync = useDeviceSync(kind);
  return useMutation({ scope: { id: `pull/${kind}` }, mutationFn: () => deviceSync.pullIfDue() });
}
