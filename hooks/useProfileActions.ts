import { useMemo } from 'react';

import type { EntityData, RecordEdit } from '@/types/records';

import { useUserSession } from './useSession';
import { useStorageAction } from './useStorageAction';

export interface ProfileActions {
  /**
   * Saves a profile with its first records, offline too, and makes it active. Resolves to its ID,
   * or shows the error and gives null.
   */
  createProfile(data: EntityData['profile'], edits?: readonly RecordEdit[]): Promise<string | null>;
  /** Shows the error and resolves to false if the choice cannot be stored. */
  setActiveProfile(profileId: string): Promise<boolean>;
  /** Needs a connection, and rejects with `ApiError`. */
  deleteProfile(profileId: string): Promise<void>;
  /** Needs a connection, and rejects with `ApiError`. */
  leaveProfile(profileId: string): Promise<void>;
}

export function useProfileActions(): ProfileActions {
  const session = useUserSession();
  const runStorageAction = useStorageAction();
  return useMemo(
    () => ({
      createProfile: (data, edits) => runStorageAction(session.createProfile(data, edits)),
      setActiveProfile: async (profileId) =>
        (await runStorageAction(session.setActiveProfile(profileId))) !== null,
      deleteProfile: (profileId) => session.deleteProfile(profileId),
      leaveProfile: (profileId) => session.leaveProfile(profileId),
    }),
    [session, runStorageAction],
  );
}
