/** Arranges the in-memory backend and a phone for a test, without going through the screens. */
import { randomUUID } from 'node:crypto';

import { deriveRecordId } from '@/storage/entities';
import { mergeEdit } from '@/storage/mergeEdit';
import { listRevisions } from '@/storage/recordHistory';
import { createStores } from '@/stores/createStores';
import { toWrite } from '@/sync/batches';
import type { EntityData, RecordEdit, Schemas } from '@/types/records';
import type { DataServices } from '@/types/services';
import type { Edit, Fields, User } from '@/types/sync';

import { createSession } from './accountRoutes';
import type { MemoryBackend } from './memoryBackend';
import { applyWrite } from './syncRoutes';

export function seedUser(
  { state }: MemoryBackend,
  email: string,
  displayName: string | null = null,
): User {
  const user = { ...createSession(state, email).user, displayName };
  state.tables.users[user.id] = user;
  return user;
}

/** Writes as `user` would from another phone, live update included. Returns the records' IDs. */
export function seedRecords(
  { state }: MemoryBackend,
  user: User,
  profileId: string,
  edits: readonly RecordEdit[],
): string[] {
  return edits.map(({ entity, data, id: editedId }) => {
    const id = (data && deriveRecordId(profileId, entity, data)) ?? editedId ?? randomUUID();
    const previous =
      state.tables.profiles[profileId]?.records[`${profileId}/${entity}/${id}`]?.change;
    const base = (previous?.data ?? null) as Fields | null;
    const edit: Edit = {
      ...{ entity, profileId, id, base, data: data as Fields | null, isUpdate: base !== null },
      ...{ editId: randomUUID(), userId: user.id, madeAt: state.getTime() },
      seenEditId: previous && listRevisions(previous).at(-1)?.editId,
    };
    const change = mergeEdit(previous, edit, edit.madeAt);
    const result = applyWrite(
      state,
      user,
      toWrite({ change, baseWriteId: previous?.writeId ?? null }),
    );
    if (result.outcome === 'refused')
      throw new Error(`Seeding ${entity} was refused with ${result.code}.`);
    return id;
  });
}

/** Returns the profile's ID. */
export function seedProfile(
  backend: MemoryBackend,
  owner: User,
  data: EntityData['profile'],
  edits: readonly RecordEdit[] = [],
): string {
  const profileId = randomUUID();
  seedRecords(backend, owner, profileId, [{ entity: 'profile', data }, ...edits]);
  return profileId;
}

export function seedCaregiver(
  { state }: MemoryBackend,
  profileId: string,
  caregiver: User,
  { role = 'caregiver', accessEndsAt = null }: Omit<Schemas['InviteRequest'], 'email'> = {},
): void {
  const profile = state.tables.profiles[profileId];
  if (!profile) throw new Error(`Profile ${profileId} does not exist.`);
  profile.roles[caregiver.id] = role;
  state.updateTerms(profile, caregiver.id, {
    accessEndsAt,
    isConfirmed: true,
    joinedAt: state.getTime(),
  });
}

/** Restores `backup` as if every phone had signed in again at once, with its earlier token. */
export function restoreKeepingSessions(backend: MemoryBackend, backup: string): void {
  const { users, sessions, expiredSessions } = backend.state.tables;
  backend.restoreBackup(backup);
  Object.assign(backend.state.tables, { users, sessions, expiredSessions });
}

/** Leaves the phone signed in, synced and with the app closed, ready for a test to launch it. */
export async function signInPhone(
  backend: MemoryBackend,
  services: DataServices,
  email: string,
): Promise<void> {
  const stores = createStores(services);
  await stores.start();
  const { requestCode, signIn } = stores.session.actions;
  await signIn(await requestCode(email), backend.getSignInCode(email));
  await stores.session.getSession().syncNow();
  await stores.stop();
}
