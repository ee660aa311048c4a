import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';
import { MILLISECONDS_PER_MINUTE } from '@/utils/dates';

const POLL_INTERVAL_MS = 5000;

/** The start of the current minute, in epoch milliseconds. It re-renders when the minute changes. */
export function useNow(): number {
  const { getTime, deviceEvents } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = deviceEvents.subscribeToForeground(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [deviceEvents],
  );
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(getTime() / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE,
  );
}
