import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/hooks/useSession';

import { DisplayNameSheet } from './DisplayNameSheet';
import { SettingsGroup, SettingsRow } from './SettingsRow';
import { SignOutDialog } from './SignOutDialog';

export function AccountSection(): ReactElement {
  const { t } = useTranslation(['settings', 'account', 'careTeam']);
  const { user } = useSession();
  const [overlay, setOverlay] = useState<'name' | 'signOut' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  return (
    <>
      <SettingsGroup title={t('menu.account')}>
        <SettingsRow
          isFirst
          icon="person-outline"
          title={t('careTeam:name.label')}
          subtitle={user?.displayName ?? t('menu.noName')}
          onPress={() => setOverlay('name')}
        />
        <SettingsRow
          icon="phone-portrait-outline"
          title={t('account:phones.title')}
          subtitle={t('account:phones.hint')}
          onPress={() => router.push('/settings/phones')}
        />
        <SettingsRow
          icon="log-out-outline"
          tone="neutral"
          title={t('account:signOut')}
          subtitle={user?.email}
          onPress={() => setOverlay('signOut')}
        />
      </SettingsGroup>
      {overlay === 'name' && <DisplayNameSheet onClose={closeOverlay} />}
      {overlay === 'signOut' && <SignOutDialog onClose={closeOverlay} />}
    </>
  );
}
