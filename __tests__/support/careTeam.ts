import { randomUUID } from 'node:crypto';

import { act } from 'expo-router/testing-library';

import { seedProfile, seedUser } from '@/dev/backend/seeding';
import { SAMPLE_PROFILE, SAMPLE_TARGET_EDITS } from '@/dev/seed/sampleRecords';
import { MILLISECONDS_PER_DAY } from '@/utils/dates';

export const INVITE_CODE = 'K7MPQ2XW';

/** Seeds Leo, a profile that Ana owns, and returns its stored form. */
export function seedOtherProfile(backend) {
  const owner = seedUser(backend, 'ana@example.com', 'Ana');
  const data = { ...SAMPLE_PROFILE, displayName: 'Leo' };
  return backend.state.tables.profiles[seedProfile(backend, owner, data, SAMPLE_TARGET_EDITS)];
}

export function seedInvite(profile, overrides = {}) {
  const invite = {
    id: randomUUID(),
    email: 'dad@example.com',
    role: 'caregiver',
    accessEndsAt: null,
    code: INVITE_CODE,
    status: 'pending',
    emailStatus: 'sent',
    expiresAt: new Date(Date.now() + MILLISECONDS_PER_DAY).toISOString(),
    ...overrides,
  };
  profile.invites.push(invite);
  return invite;
}

export async function setOnline({ phone }, isOnline) {
  await act(async () => phone.setOnline(isOnline));
}

export async function saveEdit({ stores }, profileId, edit) {
  await act(() => stores.session.getSession().saveEdits(profileId, [edit]));
}
