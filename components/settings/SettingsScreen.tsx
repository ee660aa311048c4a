import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from './AccountSection';
import { DeletionSection } from './DeletionSection';
import { PhoneSection } from './PhoneSection';
import { ProfileSection } from './ProfileSection';
import { SettingsPage } from './SettingsPage';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <SettingsPage title={t('title')}>
      <ProfileSection />
      <PhoneSection />
      <AccountSection />
      <DeletionSection />
    </SettingsPage>
  );
}
