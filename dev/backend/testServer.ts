import { randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient, getData } from '@/api/client';
import type { InvitedRole } from '@/domain/careTeam/forms';
import type { Credentials } from '@/storage/sessionStorage';
import type { DataServices } from '@/types/services';

import { getSignInCode, receiveEmail } from '../stack/mailInbox';
import type { StackUrls } from '../stack/testStack';
import type { MemoryBackend } from './memoryBackend';

/** What the contract tests and the simulation need of either backend. */
export interface TestServer extends Pick<DataServices, 'apiUrl' | 'fetch'> {
  /** Runs `requestCode` and resolves to the code that it emails. */
  receiveSignInCode(email: string, requestCode: () => Promise<unknown>): Promise<string>;
}

export interface TestAccount extends Credentials {
  isNew: boolean;
  api: ApiClient;
}

export function connectToMemoryBackend(backend: MemoryBackend): TestServer {
  return {
    apiUrl: backend.apiUrl,
    fetch: backend.fetch,
    receiveSignInCode: (email, requestCode) =>
      requestCode().then(() => backend.getSignInCode(email)),
  };
}

export function connectToStack({ apiUrl, inboxUrl }: StackUrls): TestServer {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    receiveSignInCode: async (email, requestCode) =>
      getSignInCode(await receiveEmail(inboxUrl, email, requestCode)),
  };
}

export function createTestEmail(): string {
  return `parent.${randomUUID().slice(0, 8)}@example.com`;
}

export async function requestChallenge(
  server: TestServer,
  email: string,
): Promise<{ challengeId: string; code: string }> {
  let challengeId = '';
  const code = await server.receiveSignInCode(email.trim().toLowerCase(), async () => {
    ({ challengeId } = await getData(
      createApiClient(server).POST('/auth/code', { body: { email } }),
    ));
  });
  return { challengeId, code };
}

export async function signInAccount(
  server: TestServer,
  email: string = createTestEmail(),
): Promise<TestAccount> {
  const body = await requestChallenge(server, email);
  const response = await getData(createApiClient(server).POST('/auth/signin', { body }));
  const api = createApiClient(server, { token: response.token, onUnauthorized: () => undefined });
  return { ...response, api };
}

export async function addCaregiver(
  owner: TestAccount,
  caregiver: TestAccount,
  profileId: string,
  role: InvitedRole = 'caregiver',
): Promise<void> {
  const { code } = await getData(
    owner.api.POST('/profiles/{profileId}/invites', {
      params: { path: { profileId } },
      body: { email: caregiver.user.email, role },
    }),
  );
  await caregiver.api.POST('/invites/accept', { body: { code } });
}
