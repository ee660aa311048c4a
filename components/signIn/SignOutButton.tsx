import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { useStorageAction } from '@/hooks/useStorageAction';

/** Signs out without asking, so it is only for screens on which no entry can be unsent. */
export function SignOutButton({ onPress }: { onPress?(): void }): ReactElement {
  const { t } = useTranslation('account');
  const { signOut } = useSession();
  const runStorageAction = useStorageAction();
  return (
    <Button
      variant="text"
      size="small"
      label={t('signOut')}
      onPress={() => {
        onPress?.();
        void runStorageAction(signOut());
      }}
    />
  );
}
