import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useStores } from '@/context/StoresContext';
import { isOwner } from '@/domain/careTeam/members';
import type { Profile } from '@/types/records';

type EndedProfile = Pick<Profile, 'id' | 'displayName'>;

interface EndedProfiles {
  endedProfiles: readonly EndedProfile[];
  dismissProfile(profileId: string): void;
}

const EndedProfilesContext = createContext<EndedProfiles | null>(null);

/**
 * Tracks the shared profiles to which the user has lost access. The list is held in memory only,
 * because nothing of such a profile may stay in storage, its name included.
 */
export function EndedProfilesProvider({ children }: { children: ReactNode }): ReactElement {
  const { data, session } = useStores();
  const [endedProfiles, setEndedProfiles] = useState<readonly EndedProfile[]>([]);

  useEffect(
    () =>
      data.subscribe(({ profiles, pausedProfiles }, previous) => {
        if (profiles === previous.profiles) return;
        const { user, session: userSession } = session.getState();
        const isSignedIn = user !== null;
        const sharedProfiles = previous.profiles
          .filter((profile) => !isOwner(profile) && !userSession?.leavingProfileIds.has(profile.id))
          .filter(({ id }) => !pausedProfiles.some((profile) => profile.id === id))
          .map(({ id, displayName }) => ({ id, displayName }));
        setEndedProfiles((earlierProfiles) =>
          [...earlierProfiles, ...sharedProfiles].filter(
            ({ id }) => isSignedIn && !profiles.some((profile) => profile.id === id),
          ),
        );
      }),
    [data, session],
  );

  const value = useMemo(
    () => ({
      endedProfiles,
      dismissProfile: (profileId: string) =>
        setEndedProfiles((profiles) => profiles.filter(({ id }) => id !== profileId)),
    }),
    [endedProfiles],
  );
  return <EndedProfilesContext value={value}>{children}</EndedProfilesContext>;
}

export function useEndedProfiles(): EndedProfiles {
  const value = use(EndedProfilesContext);
  if (!value) throw new Error('useEndedProfiles requires an EndedProfilesProvider.');
  return value;
}
