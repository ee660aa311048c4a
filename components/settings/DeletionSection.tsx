import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMemberName, isOwner } from '@/domain/careTeam/members';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';

import { DeleteAccountDialog } from './DeleteAccountDialog';
import { DeleteProfileDialog } from './DeleteProfileDialog';
import { Footnote } from './SettingsPage';
import { SettingsGroup, SettingsRow } from './SettingsRow';

export function DeletionSection(): ReactElement {
  const { t } = useTranslation('settings');
  const profile = useActiveProfile();
  const canDelete = usePermissions().can('delete_profile');
  const owner = profile.members.find(isOwner);
  // An ID, so that the dialog never moves on to the profile that becomes active next.
  const [deletedProfileId, setDeletedProfileId] = useState<string | null>(null);
  const [isDeletingAccount, setIsDeletingAccount] = useState(false);

  return (
    <>
      <SettingsGroup title={t('menu.deletion')}>
        <SettingsRow
          isFirst
          icon={canDelete ? 'trash-outline' : 'lock-closed-outline'}
          tone={canDelete ? 'danger' : 'neutral'}
          title={t('deleteProfile.action')}
          subtitle={profile.displayName}
          isDisabled={!canDelete}
          onPress={() => setDeletedProfileId(profile.id)}
        />
        <SettingsRow
          icon="person-remove-outline"
          tone="danger"
          title={t('deleteAccount.action')}
          onPress={() => setIsDeletingAccount(true)}
        />
      </SettingsGroup>
      {!canDelete && owner && (
        <Footnote>{t('deleteProfile.ownerOnly', { name: getMemberName(owner) })}</Footnote>
      )}
      {deletedProfileId === profile.id && (
        <DeleteProfileDialog profile={profile} onClose={() => setDeletedProfileId(null)} />
      )}
      {isDeletingAccount && <DeleteAccountDialog onClose={() => setIsDeletingAccount(false)} />}
    </>
  );
}
