import { randomInt, randomUUID } from 'node:crypto';

import { v5 as deriveUuid } from 'uuid';
import { z } from 'zod';

import { API_LIMITS } from '@/types/apiLimits';
import type { Schemas } from '@/types/records';
import { MILLISECONDS_PER_MINUTE } from '@/utils/dates';

import { BackendError, definePublicRoute, defineRoute } from './routing';
import type { BackendState } from './state';

const CODE_LIFETIME_MS = API_LIMITS.signInCodeMinutes * MILLISECONDS_PER_MINUTE;

export function parseEmail(text: string): string {
  const { data: email } = z.email().safeParse(text.trim().toLowerCase());
  if (!email) throw new BackendError(422, 'invalid_input');
  return email;
}

/** As on the server, an address keeps its user ID, also after a restore. */
export function createSession(state: BackendState, email: string): Schemas['SignInResponse'] {
  const id = deriveUuid(`mailto:${email}`, deriveUuid.URL);
  const isNew = !(id in state.tables.users);
  const user = (state.tables.users[id] ??= { id, email, displayName: null });
  const token = randomUUID();
  state.tables.sessions[token] = id;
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
    return createSession(state, challenge.email);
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

  defineRoute('delete', '/account', ({ state, user }) => {
    for (const profile of state.listProfiles(user.id)) {
      if (profile.roles[user.id] === 'owner') state.deleteProfile(profile);
      else state.removeMember(profile, user.id);
    }
    for (const [token, userId] of Object.entries(state.tables.sessions)) {
      if (userId === user.id) delete state.tables.sessions[token];
    }
    delete state.tables.users[user.id];
  }),
];
