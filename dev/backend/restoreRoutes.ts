import { decodeReceipt, type Receipt } from './receipts';
import { definePublicRoute, defineRoute } from './routing';
import type { BackendState } from './state';
import { assignOwner } from './transferRoutes';

/** What `rotate-epoch` does to access. */
export function endRestoredAccess(state: BackendState): void {
  state.expireSessions();
  state.tables.challenges = {};
  for (const profile of Object.values(state.tables.profiles)) {
    profile.invites = [];
    for (const [userId, role] of Object.entries(profile.roles)) {
      const terms = { isConfirmed: role === 'owner', isOfferedOwnership: false };
      profile.terms = {
        ...profile.terms,
        [userId]: { ...state.getTerms(profile, userId), ...terms },
      };
    }
  }
}

function deleteProfile(state: BackendState, profileId: string): void {
  const profile = state.tables.profiles[profileId];
  if (profile) state.deleteProfile(profile);
  else state.tables.deletedProfileIds.push(profileId);
}

function replayReceipt(state: BackendState, receipt: Receipt): void {
  if (receipt.kind === 'profile_deleted') return deleteProfile(state, receipt.profileId);
  const { userId, issuedAt } = receipt;
  if (receipt.kind === 'account_deleted') {
    if ((state.tables.userCreationTimes[userId] ?? Infinity) < issuedAt) state.deleteUser(userId);
    return receipt.profileIds.forEach((profileId) => deleteProfile(state, profileId));
  }

  const profile = state.tables.profiles[receipt.profileId];
  if (!profile || !(userId in state.tables.users)) return;
  if (receipt.kind === 'membership_ended') {
    const isUndone = userId in profile.roles && state.getTerms(profile, userId).joinedAt < issuedAt;
    if (isUndone && profile.roles[userId] !== 'owner') state.removeMember(profile, userId);
  } else if ((profile.transferredAt ?? 0) < issuedAt) {
    for (const id of Object.keys(profile.roles))
      state.updateTerms(profile, id, { isConfirmed: false });
    assignOwner(state, profile, userId, issuedAt);
  }
}

export const restoreRoutes = [
  definePublicRoute('post', '/receipts/replay', ({ state, body }) => {
    for (const text of body.receipts) replayReceipt(state, decodeReceipt(text));
  }),

  defineRoute('post', '/profiles/{profileId}/members/confirm', ({ state, user, path, body }) => {
    const profile = state.requireProfile(path.profileId, user, 'manage_team');
    for (const { userId, role } of body.members) {
      if (profile.roles[userId] === role) state.updateTerms(profile, userId, { isConfirmed: true });
    }
  }),
];
