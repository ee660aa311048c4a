import { recordError } from '@/storage/errorLog';
import type { DataServices } from '@/types/services';

/** Records an uncaught error before React Native's own handler, which may end the app, runs. */
export function recordUncaughtErrors(services: DataServices): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void recordError(services, 'uncaught', error).then(() => handleError(error, isFatal));
  });
}
