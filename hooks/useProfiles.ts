import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/context/StoresContext';
import { getAuthorNames } from '@/domain/careTeam/members';
import type { AccessibleProfile } from '@/types/sync';

import { useLastNonNull } from './useLastNonNull';
import { useSession } from './useSession';

/** The profiles that the user owns or has joined, by name. */
export function useProfiles(): readonly AccessibleProfile[] {
  return useStore(useStores().data, (state) => state.profiles);
}

/** Null while signed out and before the first profile exists. */
export function useOptionalActiveProfile(): AccessibleProfile | null {
  return useStore(useStores().data, (state) => state.activeProfile);
}

/** For screens that are only reachable with a profile. */
export function useActiveProfile(): AccessibleProfile {
  return useLastNonNull(useOptionalActiveProfile(), 'an active profile');
}

export interface MemberName {
  /** The display name, or else the email address. */
  name: string;
  isCurrentUser: boolean;
}

/** Looks up a record's `enteredBy`. It gives null for someone whose account was deleted. */
export function useMemberName(profileId?: string): (userId: string | null) => MemberName | null {
  const activeProfile = useActiveProfile();
  const { members, formerMembers } =
    useProfiles().find(({ id }) => id === profileId) ?? activeProfile;
  const currentUserId = useSession().user?.id;
  return useCallback(
    (userId) => {
      const name = getAuthorNames({ members, formerMembers }).get(userId);
      return name === undefined ? null : { name, isCurrentUser: userId === currentUserId };
    },
    [members, formerMembers, currentUserId],
  );
}
