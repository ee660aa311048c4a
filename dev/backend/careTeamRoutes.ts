import { randomInt, randomUUID } from 'node:crypto';

import type { Schemas } from '@/types/records';

import { parseEmail } from './accountRoutes';
import { BackendError, defineRoute } from './routing';
import type { BackendState, StoredProfile } from './state';

const INVITE_LIFETIME_MS = 7 * 86_400_000;
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const MAX_MEMBER_COUNT = 10;

function createInviteCode(): string {
  return Array.from(
    { length: 8 },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

function getExpiry(state: BackendState): string {
  return new Date(state.getTime() + INVITE_LIFETIME_MS).toISOString();
}

function requireInvite(profile: StoredProfile, inviteId: string): Schemas['Invite'] {
  const invite = profile.invites.find(({ id }) => id === inviteId);
  if (!invite) throw new BackendError(404, 'invite_not_found');
  return invite;
}

function assertVacancy({ roles }: StoredProfile): void {
  if (Object.keys(roles).length >= MAX_MEMBER_COUNT)
    throw new BackendError(409, 'member_limit_reached');
}

export const careTeamRoutes = [
  defineRoute('delete', '/profiles/{profileId}', ({ state, user, path }) => {
    state.deleteProfile(state.requireProfile(path.profileId, user, 'owner'));
  }),

  defineRoute('get', '/profiles/{profileId}/members', ({ state, user, path }) =>
    state.listMembers(state.requireProfile(path.profileId, user)),
  ),

  defineRoute('delete', '/profiles/{profileId}/members/{userId}', ({ state, user, path }) => {
    const isLeaving = path.userId === user.id;
    const profile = state.requireProfile(path.profileId, user, isLeaving ? undefined : 'owner');
    if (profile.roles[path.userId] === 'owner') throw new BackendError(409, 'owner_cannot_leave');
    state.removeMember(profile, path.userId);
  }),

  defineRoute('get', '/profiles/{profileId}/invites', ({ state, user, path }) =>
    state
      .requireProfile(path.profileId, user, 'owner')
      .invites.filter(({ status }) => status === 'pending'),
  ),

  defineRoute('post', '/profiles/{profileId}/invites', ({ state, user, path, body }) => {
    const profile = state.requireProfile(path.profileId, user, 'owner');
    const email = parseEmail(body.email);
    if (state.listMembers(profile).some((member) => member.email === email)) {
      throw new BackendError(409, 'already_a_member');
    }
    assertVacancy(profile);
    const invite: Schemas['Invite'] = {
      id: randomUUID(),
      email,
      code: createInviteCode(),
      status: 'pending',
      emailStatus: 'queued',
      expiresAt: getExpiry(state),
    };
    profile.invites.push(invite);
    return invite;
  }),

  defineRoute(
    'post',
    '/profiles/{profileId}/invites/{inviteId}/resend',
    ({ state, user, path }) => {
      const invite = requireInvite(
        state.requireProfile(path.profileId, user, 'owner'),
        path.inviteId,
      );
      invite.expiresAt = getExpiry(state);
      return invite;
    },
  ),

  defineRoute('delete', '/profiles/{profileId}/invites/{inviteId}', ({ state, user, path }) => {
    requireInvite(state.requireProfile(path.profileId, user, 'owner'), path.inviteId).status =
      'revoked';
  }),

  defineRoute('post', '/invites/accept', ({ state, user, body }) => {
    const code = body.code.trim().toUpperCase();
    const profile = Object.values(state.tables.profiles).find(({ invites }) =>
      invites.some((invite) => invite.code === code),
    );
    const invite = profile?.invites.find((candidate) => candidate.code === code);
    if (!profile || invite?.status !== 'pending') throw new BackendError(404, 'invite_not_found');
    if (Date.parse(invite.expiresAt) <= state.getTime())
      throw new BackendError(409, 'invite_expired');
    if (user.id in profile.roles) throw new BackendError(409, 'already_a_member');
    assertVacancy(profile);
    invite.status = 'accepted';
    profile.roles[user.id] = 'caregiver';
    state.notifyMembers(profile);
    return { profileId: profile.id, displayName: state.getProfileData(profile).displayName };
  }),
];
