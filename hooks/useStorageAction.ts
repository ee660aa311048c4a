import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import { recordError } from '@/storage/errorLog';

import { useErrorMessage } from './useErrorMessage';
import { useToast } from './useToast';

/** Awaits a write to the phone's storage. On failure it shows the error and resolves to null. */
export function useStorageAction(): <T>(write: Promise<T>) => Promise<T | null> {
  const services = useServices();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (write) =>
      write.catch((error: unknown) => {
        toast.showError(getErrorMessage(error));
        void recordError(services, 'save', error);
        return null;
      }),
    [services, toast, getErrorMessage],
  );
}
