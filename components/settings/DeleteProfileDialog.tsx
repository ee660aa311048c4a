import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfileActions } from '@/hooks/useProfileActions';
import { useToast } from '@/hooks/useToast';
import type { AccessibleProfile } from '@/types/sync';

import { DeletionDialog } from './DeletionDialog';

interface DeleteProfileDialogProps {
  profile: AccessibleProfile;
  onClose(): void;
}

/** The route guard closes the screen once the profile is gone. */
export function DeleteProfileDialog({ profile, onClose }: DeleteProfileDialogProps): ReactElement {
  const { t } = useTranslation('settings');
  const { deleteProfile } = useProfileActions();
  const toast = useToast();
  const name = profile.displayName;

  async function sendRequest(): Promise<void> {
    await deleteProfile(profile.id);
    toast.showSuccess(t('deleteProfile.done', { name }));
  }

  return (
    <DeletionDialog
      title={t('deleteProfile.title', { name })}
      message={t('deleteProfile.message')}
      confirmLabel={t('deleteProfile.confirm')}
      deletedProfiles={[profile]}
      sendRequest={sendRequest}
      onClose={onClose}
    />
  );
}
