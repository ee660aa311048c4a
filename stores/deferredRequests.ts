import { createApiClient } from '@/api/client';
import { isSessionEndedError } from '@/api/errors';
import type { SessionStorage } from '@/storage/sessionStorage';
import type { DataServices } from '@/types/services';

/** Runs `task` while no sign-in or sign-out is changing the stored session. */
export type RunTransition = <T>(task: (sessionStorage: SessionStorage) => Promise<T>) => Promise<T>;

async function revokeToken(services: DataServices, runTransition: RunTransition): Promise<void> {
  const token = await runTransition((sessionStorage) => sessionStorage.readTokenToRevoke());
  if (token === null) return;
  try {
    await createApiClient(services, { token, onUnauthorized: () => {} }).POST('/auth/signout');
  } catch (error) {
    if (!isSessionEndedError(error)) throw error;
  }
  await runTransition(async (sessionStorage) => {
    // A sign-in may have replaced the token meanwhile.
    if ((await sessionStorage.readTokenToRevoke()) === token) {
      await services.tokenStore.deleteToken();
    }
  });
}

async function replayReceipts(services: DataServices, runTransition: RunTransition): Promise<void> {
  const receipts = await runTransition((sessionStorage) => sessionStorage.readReceipts());
  if (receipts.length === 0) return;
  await createApiClient(services).POST('/receipts/replay', { body: { receipts } });
}

/**
 * Completes an offline sign-out, and repeats this phone's deletions in case the server was restored
 * from a backup. It never rejects: both are idempotent, and the next call tries again.
 */
export async function sendDeferredRequests(
  services: DataServices,
  runTransition: RunTransition,
): Promise<void> {
  await Promise.allSettled([
    revokeToken(services, runTransition),
    replayReceipts(services, runTransition),
  ]);
}
