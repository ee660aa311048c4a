import { randomInt, randomUUID } from 'node:crypto';

import { API_LIMITS } from '@/types/apiLimits';
import type { Schemas } from '@/types/records';
import { MILLISECONDS_PER_DAY } from '@/utils/dates';

import { parseEmail } from './accountRoutes';
import { issueReceipt } from './receipts';
import { BackendError, defineRoute } from './routing';
import type { BackendState, StoredProfile } from './state';

const INVITE_LIFETIME_MS = API_LIMITS.inviteDays * MILLISECONDS_PER_DAY;
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

function createInviteCode(): string {
  return Array.from(
    { length: API_LIMITS.inviteCodeLength },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

function getExpiry(state: BackendState): string {
  return new Date(state.getTime() + INVITE_LIFETIME_MS).toISOString();
}

function listOpenInvites(state: BackendState, { invites }: StoredProfile): Schemas['Invite'][] {
  for (const invite of invites) {
    if (invite.status === 'pending' && Date.parse(invite.expiresAt) <= state.getTime())
      invite.status = 'expired';
  }
  return invites.filter(({ status }) => status === 'pending' || status === 'expired');
}

function requireOpenInvite(
  state: BackendState,
  profile: StoredProfile,
  inviteId: string,
): Schemas['Invite'] {
  const invite = listOpenInvites(state, profile).find(({ id }) => id === inviteId);
  if (invite) return invite;
  const status = profile.invites.find(({ id }) => id === inviteId)?.status;
  if (!status) throw new BackendError(404, 'invite_not_found');
  throw new BackendError(409, status === 'accepted' ? 'invite_used' : 'invite_revoked');
}

function assertVacancy({ roles }: StoredProfile): void {
  if (Object.keys(roles).length >= API_LIMITS.maxMembersPerProfile)
    throw new BackendError(409, 'member_limit_reached');
}

export const careTeamRoutes = [
  defineRoute('delete', '/profiles/{profileId}', (request) => {
    const { state, user, path } = request;
    state.deleteProfile(state.requireProfile(path.profileId, user, 'delete_profile'));
    issueReceipt(request, { kind: 'profile_deleted', ...path });
  }),

  defineRoute('get', '/profiles/{profileId}/members', ({ state, user, path }) =>
    state.listMembers(state.requireProfile(path.profileId, user)),
  ),

  defineRoute('delete', '/profiles/{profileId}/members/{userId}', (request) => {
    const { state, user, path } = request;
    const isLeaving = path.userId === user.id;
    const profile = state.requireProfile(
      path.profileId,
      user,
      isLeaving ? 'view_team' : 'manage_team',
    );
    if (profile.roles[path.userId] === 'owner') throw new BackendError(409, 'owner_cannot_leave');
    state.removeMember(profile, path.userId);
    issueReceipt(request, { kind: 'membership_ended', ...path });
  }),

  defineRoute('get', '/profiles/{profileId}/invites', ({ state, user, path }) =>
    listOpenInvites(state, state.requireProfile(path.profileId, user, 'manage_team')),
  ),

  defineRoute('post', '/profiles/{profileId}/invites', ({ state, user, path, body }) => {
    const profile = state.requireProfile(path.profileId, user, 'manage_team');
    const email = parseEmail(body.email);
    const earlierInvite = listOpenInvites(state, profile).find((invite) => invite.email === email);
    if (earlierInvite?.status === 'pending') throw new BackendError(409, 'already_invited');
    if (state.listMembers(profile).some((member) => member.email === email && member.isConfirmed)) {
      throw new BackendError(409, 'already_member');
    }
    assertVacancy(profile);
    const invite: Schemas['Invite'] = {
      id: randomUUID(),
      email,
      role: body.role ?? 'caregiver',
      accessEndsAt: body.accessEndsAt ?? null,
      code: createInviteCode(),
      status: 'pending',
      emailStatus: 'queued',
      expiresAt: getExpiry(state),
    };
    profile.invites = [...profile.invites.filter((other) => other !== earlierInvite), invite];
    return invite;
  }),

  defineRoute(
    'post',
    '/profiles/{profileId}/invites/{inviteId}/resend',
    ({ state, user, path }) => {
      const invite = requireOpenInvite(
        state,
        state.requireProfile(path.profileId, user, 'manage_team'),
        path.inviteId,
      );
      if (invite.status === 'expired') invite.code = createInviteCode();
      invite.status = 'pending';
      invite.expiresAt = getExpiry(state);
      return invite;
    },
  ),

  defineRoute('delete', '/profiles/{profileId}/invites/{inviteId}', ({ state, user, path }) => {
    requireOpenInvite(
      state,
      state.requireProfile(path.profileId, user, 'manage_team'),
      path.inviteId,
    ).status = 'revoked';
  }),

  defineRoute('post', '/invites/accept', ({ state, user, body }) => {
    const code = body.code.replace(/[\s-]/g, '').toUpperCase();
    const profile = Object.values(state.tables.profiles).find(({ invites }) =>
      invites.some((invite) => invite.code === code),
    );
    const inviteId = profile?.invites.find((invite) => invite.code === code)?.id;
    if (!profile || !inviteId) throw new BackendError(404, 'invite_not_found');
    const accepted = {
      profileId: profile.id,
      displayName: state.getProfileData(profile).displayName,
    };
    if (state.getRole(profile, user.id)) {
      if (profile.invites.find(({ id }) => id === inviteId)?.status === 'accepted') return accepted;
      throw new BackendError(409, 'already_member');
    }
    const invite = requireOpenInvite(state, profile, inviteId);
    if (invite.status === 'expired') throw new BackendError(409, 'invite_expired');
    assertVacancy(profile);
    invite.status = 'accepted';
    profile.roles[user.id] = invite.role;
    const { accessEndsAt } = invite;
    state.updateTerms(profile, user.id, {
      accessEndsAt,
      isConfirmed: true,
      joinedAt: state.getTime(),
    });
    return accepted;
  }),
];
