import { randomUUID } from 'node:crypto';

import type { Write } from '@/types/sync';

import { issueReceipt } from './receipts';
import { withdrawConsent } from './researchRoutes';
import { BackendError, defineRoute } from './routing';
import type { BackendState, StoredProfile } from './state';
import { applyWrite } from './syncRoutes';

function setOffer(state: BackendState, profile: StoredProfile, recipientId: string | null): void {
  for (const userId of Object.keys(profile.roles)) {
    state.updateTerms(profile, userId, { isOfferedOwnership: userId === recipientId });
  }
}

export function assignOwner(
  state: BackendState,
  profile: StoredProfile,
  ownerId: string,
  time: number,
): void {
  for (const [userId, role] of Object.entries(profile.roles)) {
    if (role === 'owner') profile.roles[userId] = 'caregiver';
  }
  profile.roles[ownerId] = 'owner';
  profile.transferredAt = time;
  state.updateTerms(profile, ownerId, { isConfirmed: true, accessEndsAt: null });
  withdrawConsent(state, profile);
  setOffer(state, profile, null);
}

export const transferRoutes = [
  defineRoute('put', '/profiles/{profileId}/transfer', ({ state, user, path, body }) => {
    const profile = state.requireProfile(path.profileId, user, 'transfer_profile');
    if (state.getRole(profile, body.userId) !== 'caregiver') {
      throw new BackendError(422, 'invalid_input');
    }
    setOffer(state, profile, body.userId);
  }),

  defineRoute('delete', '/profiles/{profileId}/transfer', ({ state, user, path }) => {
    const profile = state.requireProfile(path.profileId, user, 'view_team');
    if (!state.getTerms(profile, user.id).isOfferedOwnership) {
      state.requireProfile(profile.id, user, 'transfer_profile');
    }
    setOffer(state, profile, null);
  }),

  defineRoute('post', '/profiles/{profileId}/transfer/accept', (request) => {
    const { state, user, path, body } = request;
    const profile = state.requireProfile(path.profileId, user, 'accept_transfer');
    if (!state.getTerms(profile, user.id).isOfferedOwnership) {
      throw new BackendError(409, 'transfer_not_offered');
    }
    const { id: profileId } = profile;
    const current = profile.records[`${profileId}/profile/${profileId}`]?.change;
    const result = applyWrite(state, user, {
      ...current,
      writeId: randomUUID(),
      baseWriteId: current?.writeId,
      updatedAt: Math.max(state.getTime(), (current?.updatedAt ?? 0) + 1),
      data: { ...state.getProfileData(profile), relationship: body.relationship },
    } as Write);
    if (result.outcome === 'refused') throw new BackendError(result.status, result.code);
    assignOwner(state, profile, user.id, state.getTime());
    issueReceipt(request, { kind: 'profile_transferred', profileId, userId: user.id });
  }),
];
