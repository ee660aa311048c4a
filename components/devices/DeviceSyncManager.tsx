import { type ReactElement, useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { CONNECTION_KINDS, type ConnectionKind } from '@/domain/devices/connections';
import { useSession } from '@/hooks/useSession';

import { usePull } from './useDeviceSync';

/** A pull that fails stays due, so the next event tries again. */
function AutomaticPull({ kind }: { kind: ConnectionKind }): null {
  const { deviceEvents } = useServices();
  const { mutate: pullIfDue } = usePull(kind);
  useEffect(() => {
    pullIfDue();
    const unsubscribers = [
      deviceEvents.subscribeToForeground(() => pullIfDue()),
      deviceEvents.subscribeToConnectivity((isConnected) => isConnected && pullIfDue()),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [deviceEvents, pullIfDue]);
  return null;
}

/** Pulls each connection that is due at launch, on foreground and on reconnect. It renders no view. */
export function DeviceSyncManager(): ReactElement[] | null {
  if (useSession().status !== 'ready') return null;
  return CONNECTION_KINDS.map((kind) => <AutomaticPull key={kind} kind={kind} />);
}
