import { randomInt, randomUUID } from 'node:crypto';

import { v5 as deriveUuid } from 'uuid';
import { z } from 'zod';

import { API_LIMITS } from '@/types/apiLimits';
import type { Schemas } from '@/types/records';
import { MILLISECONDS_PER_MINUTE } from '@/utils/dates';

import { issueReceipt } from './receipts';
import { BackendError, definePublicRoute, defineRoute } from './routing';
import type { BackendState } from './state';

const CODE_LIFETIME_MS = API_LIMITS.signInCodeMinutes * MILLISECONDS_PER_MINUTE;

export function parseEmail(text: string): string {
  const { data: email } = z.email().safeParse(text.trim().toLowerCase());
  if (!email) throw new BackendError(422, 'invalid_input');
  return email;
}

/** As on the server, an address keeps its user ID, also after a restore. */
export function createSession(
  state: BackendState,
  email: string,
  deviceName: string | null = null,
): Schemas['SignInResponse'] {
  const id = deriveUuid(`mailto:${email}`, deriveUuid.URL);
  const isNew = !(id in state.tables.users);
  const user = (state.tables.users[id] ??= { id, email, displayName: null });
  const token = randomUUID();
  state.tables.sessions[token] = {
    id: randomUUID(),
    userId: id,
    deviceName,
    lastUsedAt: state.getTime(),
  };
  if (isNew) state.tables.userCreationTimes[id] = state.getTime();
  return { token, isNew, user: { ...user } };
}

export const accountRoutes = [
  definePublicRoute('post', '/auth/code', ({ state, body }) => {
    const challengeId = randomUUID();
    state.tables.challenges[challengeId] = {
      email: parseEmail(body.email),
      code: String(randomInt(10_000_000, 100_000_000)),
      expiresAt: state.getTime() + CODE_LIFETIME_MS,
    };
    return { challengeId };
  }),

  definePublicRoute('post', '/auth/signin', ({ state, body }) => {
    const challenge = state.tables.challenges[body.challengeId];
    if (!challenge || challenge.expiresAt <= state.getTime())
      throw new BackendError(400, 'code_expired');
    if (challenge.code !== body.code) throw new BackendError(400, 'code_incorrect');
    delete state.tables.challenges[body.challengeId];
    return createSession(state, challenge.email, body.deviceName);
  }),

  defineRoute('post', '/auth/signout', ({ state, token }) => {
    delete state.tables.sessions[token ?? ''];
  }),

  defineRoute('get', '/account', ({ user }) => user),

  defineRoute('patch', '/account', ({ state, user, body }) => {
    user.displayName = body.displayName;
    for (const profile of state.listProfiles(user.id)) state.notifyMembers(profile);
    return user;
  }),

  defineRoute('delete', '/account', (request) => {
    const { state, user } = request;
    const profiles = state.listProfiles(user.id).filter(({ roles }) => roles[user.id] === 'owner');
    for (const profile of profiles) state.deleteProfile(profile);
    state.deleteUser(user.id);
    const profileIds = profiles.map(({ id }) => id);
    issueReceipt(request, { kind: 'account_deleted', userId: user.id, profileIds });
  }),

  defineRoute('get', '/account/sessions', ({ state, user, token }) =>
    Object.entries(state.tables.sessions)
      .filter(([, { userId }]) => userId === user.id)
      .map(([sessionToken, { id, deviceName, lastUsedAt }]) => ({
        id,
        deviceName,
        lastUsedAt: new Date(lastUsedAt).toISOString(),
        isCurrent: sessionToken === token,
      })),
  ),

  defineRoute('delete', '/account/sessions/{sessionId}', ({ state, user, path }) => {
    const session = Object.values(state.tables.sessions).find(({ id }) => id === path.sessionId);
    if (session?.userId !== user.id) throw new BackendError(404, 'not_found');
    state.revokeSessions((other) => other === session);
  }),
];
