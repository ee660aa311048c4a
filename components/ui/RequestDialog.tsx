import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useErrorMessage } from '@/hooks/useErrorMessage';

import { Banner } from './Banner';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

interface RequestDialogProps extends Pick<
  ConfirmDialogProps,
  'title' | 'message' | 'confirmLabel' | 'cancelLabel' | 'isConfirmDisabled' | 'children'
> {
  sendRequest(): Promise<void>;
  onClose(): void;
}

/** Confirms a destructive request. If the request fails, the dialog stays open and says why. */
export function RequestDialog({
  sendRequest,
  onClose,
  children,
  ...dialogProps
}: RequestDialogProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error } = useMutation({ mutationFn: sendRequest, onSuccess: onClose });
  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      isLoading={isPending}
      onConfirm={mutate}
      onCancel={onClose}
    >
      {children}
      {error && <Banner tone="warning" message={getErrorMessage(error)} />}
    </ConfirmDialog>
  );
}
