import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/context/StoresContext';
import { getMemberName } from '@/domain/careTeam/members';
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

/** Looks up a record's `enteredBy`. It gives null for someone who has left the care team. */
export function useMemberName(profileId?: string): (userId: string | null) => MemberName | null {
  const activeProfile = useActiveProfile();
  const { members } = useProfiles().find(({ id }) => id === profileId) ?? activeProfile;
  const currentUserId = useSession().user?.id;
  return useCallback(
    (userId) => {
      const member = members.find((candidate) => candidate.userId === userId);
      if (!member) return null;
      return { name: getMemberName(member), isCurrentUser: userId === currentUserId };
    },
    [members, currentUserId],
  );
}
