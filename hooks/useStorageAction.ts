import { useCallback } from 'react';

import { useErrorMessage } from './useErrorMessage';
import { useToast } from './useToast';

/** Awaits a write to the phone's storage. On failure it shows the error and resolves to null. */
export function useStorageAction(): <T>(write: Promise<T>) => Promise<T | null> {
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (write) =>
      write.catch((error: unknown) => {
        toast.showError(getErrorMessage(error));
        return null;
      }),
    [toast, getErrorMessage],
  );
}
