import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountDialog } from '@/components/settings/DeleteAccountDialog';
import { Button, Column, Text } from '@/components/ui';
import { useSession } from '@/hooks/useSession';

/** Settings needs a profile, so a user without one deletes the account here. */
export function AccountFooter(): ReactElement {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Column gap="none" align="center">
      <Text variant="caption" color="muted" align="center">
        {t('signedInAs', { email: user?.email })}
      </Text>
      <Button
        variant="text"
        size="small"
        tone="neutral"
        label={t('deleteAccount.action')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeleteAccountDialog onClose={() => setIsDeleting(false)} />}
    </Column>
  );
}
