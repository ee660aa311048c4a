import { useStore } from 'zustand';

import type { ApiClient } from '@/api/client';
import { useStores } from '@/context/StoresContext';
import type { SessionActions, SessionState } from '@/stores/sessionStore';
import type { UserSession } from '@/stores/userSession';

import { useLastNonNull } from './useLastNonNull';

/** `loading_profiles` lasts until a returning user's first pull ends: part of it gives wrong totals. */
export type SessionStatus = 'signed_out' | 'loading_profiles' | 'needs_profile' | 'ready';

export type Session = Pick<SessionState, 'user' | 'expiredUser' | 'isRevoked' | 'challenge'> &
  SessionActions & { status: SessionStatus };

export function useSession(): Session {
  const stores = useStores();
  const { user, expiredUser, isRevoked, challenge, isNewUser } = useStore(stores.session);
  const signedInStatus = useStore(
    stores.data,
    ({ activeProfile, isDownloading }): SessionStatus => {
      if (isDownloading && !isNewUser) return 'loading_profiles';
      return activeProfile ? 'ready' : 'needs_profile';
    },
  );
  return {
    ...stores.session.actions,
    user,
    expiredUser,
    isRevoked,
    challenge,
    status: user ? signedInStatus : 'signed_out',
  };
}

/** For screens that are only reachable while signed in. */
export function useUserSession(): UserSession {
  const session = useStore(useStores().session, (state) => state.session);
  return useLastNonNull(session, 'a signed-in user');
}

export function useApi(): ApiClient {
  return useUserSession().api;
}
