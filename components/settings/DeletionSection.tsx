import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMemberName } from '@/domain/careTeam/members';
import { useActiveProfile } from '@/hooks/useProfiles';

import { DeleteAccountDialog } from './DeleteAccountDialog';
import { DeleteProfileDialog } from './DeleteProfileDialog';
import { Footnote } from './SettingsPage';
import { SettingsGroup, SettingsRow } from './SettingsRow';

export function DeletionSection(): ReactElement {
  const { t } = useTranslation('settings');
  const profile = useActiveProfile();
  const isOwner = profile.role === 'owner';
  const owner = profile.members.find(({ role }) => role === 'owner');
  // An ID, so that the dialog never moves on to the profile that becomes active next.
  const [deletedProfileId, setDeletedProfileId] = useState<string | null>(null);
  const [isDeletingAccount, setIsDeletingAccount] = useState(false);

  return (
    <>
      <SettingsGroup title={t('menu.deletion')}>
        <SettingsRow
          isFirst
          icon={isOwner ? 'trash-outline' : 'lock-closed-outline'}
          tone={isOwner ? 'danger' : 'neutral'}
          title={t('deleteProfile.action')}
          subtitle={profile.displayName}
          isDisabled={!isOwner}
          onPress={() => setDeletedProfileId(profile.id)}
        />
        <SettingsRow
          icon="person-remove-outline"
          tone="danger"
          title={t('deleteAccount.action')}
          onPress={() => setIsDeletingAccount(true)}
        />
      </SettingsGroup>
      {!isOwner && owner && (
        <Footnote>{t('deleteProfile.ownerOnly', { name: getMemberName(owner) })}</Footnote>
      )}
      {deletedProfileId === profile.id && (
        <DeleteProfileDialog profile={profile} onClose={() => setDeletedProfileId(null)} />
      )}
      {isDeletingAccount && <DeleteAccountDialog onClose={() => setIsDeletingAccount(false)} />}
    </>
  );
}
