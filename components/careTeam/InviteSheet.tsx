import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { FormSheet, TextField } from '@/components/ui';
import { inviteFormSchema } from '@/domain/careTeam/forms';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToast } from '@/hooks/useToast';
import { API_LIMITS } from '@/types/apiLimits';

import { DisplayNameField } from './DisplayNameField';
import { useDisplayNamePrompt } from './useDisplayNamePrompt';
import { useInviteActions } from './useInvites';

export function InviteSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['careTeam', 'account', 'common']);
  const profile = useActiveProfile();
  const { createInvite } = useInviteActions(profile.id);
  const { defaultName, needsName, saveName } = useDisplayNamePrompt();
  const getErrorMessage = useErrorMessage();
  const toast = useToast();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { email: '', displayName: defaultName },
  });

  const sendInvite = handleSubmit(async ({ email, displayName }) => {
    try {
      // The invite email names its sender.
      await saveName(displayName);
      await createInvite(email);
      toast.showSuccess(t('invite.sent', { email }));
      onClose();
    } catch (error) {
      const isRejected = hasErrorCode(error, 'invalid_input');
      setError('email', {
        message: isRejected ? t('account:signIn.emailInvalid') : getErrorMessage(error),
      });
    }
  });

  return (
    <FormSheet
      title={t('invite.action')}
      subtitle={t('common:forProfile', { name: profile.displayName })}
      formState={formState}
      submitLabel={t('invite.submit')}
      onSubmit={sendInvite}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="email"
        label={t('invite.email')}
        hint={t('invite.emailHint', { dayCount: API_LIMITS.inviteDays })}
        placeholder={t('account:signIn.emailPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => sendInvite()}
      />
      {needsName && (
        <DisplayNameField
          control={control}
          name="displayName"

          onSubmitEditing={() => sendInvite()}
        />
      )}
    </FormSheet>
  );
}
