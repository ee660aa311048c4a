import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';

import { useCountdown } from './useCountdown';

/** Time for the email to arrive, before a new code replaces the one in it. */
const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ onResend }: { onResend(): Promise<void> }): ReactElement {
  const { t } = useTranslation('account');
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const seconds = useCountdown(RESEND_DELAY_SECONDS);
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => toast.showSuccess(t('signIn.resent')),
    onError: (error) => toast.showError(getErrorMessage(error)),
  });

  return (
    <Button
      variant="text"
      label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      isDisabled={seconds > 0}
      isLoading={resend.isPending}
      onPress={resend.mutate}
    />
  );
}
