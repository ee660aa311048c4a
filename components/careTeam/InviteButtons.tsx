import { useMutation } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { Button, IconButton, RequestDialog, Row } from '@/components/ui';
import { formatInviteCode } from '@/domain/careTeam/inviteCode';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToast } from '@/hooks/useToast';

import { type Invite, useInviteActions } from './useInvites';

export function InviteButtons({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation('careTeam');
  const { formatInstant } = useFormat();
  const profile = useActiveProfile();
  const { resendInvite, revokeInvite } = useInviteActions(profile.id);
  const getErrorMessage = useErrorMessage();
  const toast = useToast();
  const [isConfirmingRevoke, setIsConfirmingRevoke] = useState(false);
  const { email, code } = invite;

  const resend = useMutation({
    mutationFn: () => resendInvite(invite.id),
    onSuccess: () => toast.showSuccess(t('invite.sent')),
    onError: (error) => toast.showError(getErrorMessage(error)),
  });

  function shareCode(): void {
    const message = t('invites.shareMessage', {
      name: profile.displayName,
      code: formatInviteCode(code),
      date: formatInstant(invite.expiresAt),
      url: createURL('join', { queryParams: { code } }),
    });
    Share.share({ message }).catch(() => toast.showError(t('invites.shareFailed')));
  }

  return (
    <Row gap="none">
      <Row isFlexible canWrap>
        {invite.status === 'pending' && (
          <Button
            variant="tinted"
            size="small"
            icon="share-outline"
            label={t('invites.share')}
            aria-label={t('invites.shareLabel', { email })}
            onPress={shareCode}
          />
        )}
        <Button
          variant="secondary"
          size="small"
          icon="mail-outline"
          label={t('invites.resend')}
          aria-label={t('invites.resendLabel', { email })}
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      </Row>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('revoke.action', { email })}
        onPress={() => setIsConfirmingRevoke(true)}
      />
      {isConfirmingRevoke && (
        <RequestDialog
          title={t('revoke.title')}
          message={t('revoke.message', { email })}
          confirmLabel={t('revoke.confirm')}
          cancelLabel={t('revoke.keep')}
          sendRequest={() =>
            revokeInvite(invite.id).then(() => toast.showSuccess(t('revoke.done')))
          }
          onClose={() => setIsConfirmingRevoke(false)}
        />
      )}
    </Row>
  );
}
