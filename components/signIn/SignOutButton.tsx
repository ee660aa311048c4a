import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { useStorageAction } from '@/hooks/useStorageAction';

/** Signs out without asking. Unsent entries stay on the phone for the user's next sign-in. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation('account');
  const { signOut } = useSession();
  const runStorageAction = useStorageAction();
  return (
    <Button
      variant="text"
      size="small"
      label={t('signOut')}
      onPress={() => runStorageAction(signOut())}
    />
  );
}
