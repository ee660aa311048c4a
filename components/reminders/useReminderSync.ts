import { useEffect, useState } from 'react';

import { useUserSession } from '@/hooks/useSession';

/** A dose must not wait long for a bad connection. */
const SYNC_TIMEOUT_MS = 5000;

/** Syncs before a tapped reminder shows a dose as due: another caregiver may have given it. */
export function useReminderSync(isFromReminder: boolean): 'checking' | 'current' | 'unchecked' {
  const session = useUserSession();
  const [state, setState] = useState<'checking' | 'current' | 'unchecked'>(
    isFromReminder ? 'checking' : 'current',
  );

  useEffect(() => {
    if (!isFromReminder) return undefined;
    const timer = setTimeout(() => setState('unchecked'), SYNC_TIMEOUT_MS);
    void session.syncNow().then((isSynced) => {
      clearTimeout(timer);
      setState(isSynced ? 'current' : 'unchecked');
    });
    return () => clearTimeout(timer);
  }, [session, isFromReminder]);

  return state;
}
