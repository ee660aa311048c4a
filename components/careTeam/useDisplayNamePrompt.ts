import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/hooks/useSession';

interface DisplayNamePrompt {
  defaultName: string;
  /** The props of the form's name field; null when the user already has a name. */
  nameFieldProps: { label: string; hint: string; placeholder: string } | null;
  /** Rejects with `ApiError`. */
  saveName(displayName: string): Promise<void>;
}

/** Asks a user without a display name for one, in a form that shares a profile. */
export function useDisplayNamePrompt(): DisplayNamePrompt {
  const { t } = useTranslation('careTeam');
  const { user, updateDisplayName } = useSession();
  // Read once, so the field stays when the name is saved and the rest of the form is refused.
  const [defaultName] = useState(user?.displayName ?? '');
  const fieldProps = {
    label: t('name.label'),
    hint: t('name.hint'),
    placeholder: t('name.placeholder'),
  };

  return {
    defaultName,
    nameFieldProps: defaultName === '' ? fieldProps : null,
    async saveName(displayName) {
      if (displayName !== user?.displayName) await updateDisplayName(displayName);
    },
  };
}
