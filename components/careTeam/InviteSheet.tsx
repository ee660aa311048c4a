import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { ChoiceField, DateField, FormSheet, TextField } from '@/components/ui';
import { canHaveEndDate, createInviteFormSchema, INVITED_ROLES } from '@/domain/careTeam/forms';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { API_LIMITS } from '@/types/apiLimits';

import { DisplayNameField } from './DisplayNameField';
import { useDisplayNamePrompt } from './useDisplayNamePrompt';
import { useInviteActions } from './useInvites';

const ROLE_ICONS = { caregiver: 'heart-outline', sitter: 'school-outline' } as const;

export function InviteSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['careTeam', 'account', 'common']);
  const profile = useActiveProfile();
  const { createInvite } = useInviteActions(profile.id);
  const { defaultName, needsName, saveName } = useDisplayNamePrompt();
  const getErrorMessage = useErrorMessage();
  const toast = useToast();
  const today = useToday();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createInviteFormSchema(today)),
    defaultValues: { email: '', displayName: defaultName, role: 'caregiver', lastDate: null },
  });
  const role = useWatch({ control, name: 'role' });

  const sendInvite = handleSubmit(async ({ request, displayName }) => {
    try {
      // The invite email names its sender.
      await saveName(displayName);
      await createInvite(request);
      toast.showSuccess(t('invite.sent'));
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
      <ChoiceField
        control={control}
        name="role"
        label={t('invite.role')}
        variant="list"
        options={INVITED_ROLES.map((value) => ({
          value,
          icon: ROLE_ICONS[value],
          label: t(`roles.${value}`),
          description: t(`invite.roleHints.${value}`),
        }))}
      />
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
        onSubmitEditing={() => sendInvite()}
      />
      {canHaveEndDate(role) && (
        <DateField
          control={control}
          name="lastDate"
          label={t('invite.lastDate')}
          hint={t('invite.lastDateHint')}
          minimumDate={today}
          isClearable
        />
      )}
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
