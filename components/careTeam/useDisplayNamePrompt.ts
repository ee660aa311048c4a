import { useState } from 'react';

import { useSession } from '@/hooks/useSession';

interface DisplayNamePrompt {
  defaultName: string;
  needsName: boolean;
  /** Rejects with `ApiError`. */
  saveName(displayName: string): Promise<void>;
}

/** Asks a user without a display name for one, in a form that shares a profile. */
export function useDisplayNamePrompt(): DisplayNamePrompt {
  const { user, updateDisplayName } = useSession();
  // Read once, so the field stays when the name is saved and the rest of the form is refused.
  const [defaultName] = useState(user?.displayName ?? '');

  return {
    defaultName,
    needsName: defaultName === '',
    async saveName(displayName) {
      if (displayName !== user?.displayName) await updateDisplayName(displayName);
    },
  };
}
