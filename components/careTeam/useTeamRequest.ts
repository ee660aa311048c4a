import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSyncState } from '@/hooks/useSyncState';
import { useToast } from '@/hooks/useToast';

/** Sends a change to the care team and pulls its result. A refusal usually means a stale team. */
export function useTeamRequest<Input = void>(
  sendRequest: (input: Input) => Promise<unknown>,
  successMessage: string,
): UseMutationResult<unknown, Error, Input> {
  const { syncNow } = useSyncState();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: async () => {
      await syncNow();
      toast.showSuccess(successMessage);
    },
    onError: (error) => {
      toast.showError(getErrorMessage(error));
      void syncNow();
    },
  });
}
